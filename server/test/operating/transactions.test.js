import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase, UnknownOrganisation } from '../../src/core/database.js';
import { prepared } from '../../src/core/queries.js';
import { dropOrganisation } from '../../src/repositories/accounts/organisations.js';
import { addJob } from '../../src/repositories/jobs.js';
import { serverForThisFile } from '../support.js';

const turna = await serverForThisFile();
const { db } = turna.context;
const { organisation, admin, sql } = await turna.createCompany();
const rename = (space) => space.run("UPDATE users SET display_name = 'Başkası'");
const divideByZero = (space) => space.row('SELECT 1 / 0');

test('work that starts in a deleted organisation gets no answer and leaves nothing', async () => {
  const gone = (await turna.createCompany()).organisation;
  await dropOrganisation(db.registry, gone);
  const runAt = new Date(Date.now() + 60_000);
  for (const orgId of [gone.id, gone.id, randomUUID()]) {
    const answers = [];
    const work = async (space) => answers.push(await addJob(space, 'stray', {}, { runAt }));
    await expect(db.inSpace(orgId, work)).rejects.toThrow(UnknownOrganisation);
    expect(answers).toEqual([]);
  }
  const tasks = await db.registry.values('SELECT task_identifier FROM graphile_worker.jobs');
  expect(tasks).not.toContain('stray');
});

test('statements sent together all give the first failure, and none is kept', async () => {
  let outcomes;
  const swallowing = db.inSpace(organisation.id, async (space) => {
    outcomes = await Promise.allSettled([rename(space), divideByZero(space), rename(space)]);
  });
  await expect(swallowing).rejects.toThrow('already failed');
  expect(outcomes.map(({ reason }) => reason?.code)).toEqual([undefined, '22012', '22012']);
  expect(await sql('SELECT display_name FROM users')).toEqual([{ displayName: admin.displayName }]);
});

test('a reader cannot write, nor hide a failed statement', async () => {
  await expect(db.readSpace(organisation.id, rename)).rejects.toMatchObject({ code: '25006' });
  await expect(
    db.readSpace(organisation.id, (space) => divideByZero(space).catch(() => {})),
  ).rejects.toThrow('already failed');
});

test.each(['inSpace', 'readSpace'])('%s takes no statement after its end', async (enter) => {
  const space = await db[enter](organisation.id, (given) => given);
  await expect(space.row('SELECT 1')).rejects.toThrow('is over');
});

test.each(['inSpace', 'readSpace'])('%s reports a lost connection and goes on', async (enter) => {
  const hangUp = (space) => space.run('SELECT pg_terminate_backend(pg_backend_pid())');
  const readEmails = (space) => space.values('SELECT email FROM users');
  await expect(
    db[enter](organisation.id, (space) => Promise.all([hangUp(space), readEmails(space)])),
  ).rejects.toMatchObject({ code: '57P01' });
  expect(await db[enter](organisation.id, readEmails)).toEqual([admin.email]);
});

test('two organisations that share connections each read their own rows', async () => {
  const companies = [{ organisation, admin }, await turna.createCompany()];
  const asking = Array.from({ length: 200 }, (_, turn) => companies[turn % 2]);
  const found = await Promise.all(
    asking.map((company) =>
      db.readSpace(company.organisation.id, (space) => space.values('SELECT email FROM users')),
    ),
  );
  expect(found).toEqual(asking.map((company) => [company.admin.email]));
});

test.each(['inSpace', 'readSpace'])(
  '%s runs a prepared statement in the space at hand',
  async (enter) => {
    const companies = [{ organisation, admin }, await turna.createCompany()];
    const readEmails = (space) =>
      space.values(prepared('SELECT email FROM users WHERE $1'), [true]);
    // PostgreSQL settles on a plan after five runs.
    for (const company of [...companies, ...companies].flatMap((one) => Array(7).fill(one)))
      expect(await db[enter](company.organisation.id, readEmails)).toEqual([company.admin.email]);
  },
);

test('a reader that was just in a space gets nothing for an unknown or deleted organisation', async () => {
  const gone = (await turna.createCompany()).organisation;
  const answers = [];
  const work = async (space) => answers.push(await space.rows('SELECT FROM users'));
  await db.readSpace(organisation.id, work);
  await expect(db.readSpace(randomUUID(), work)).rejects.toThrow(UnknownOrganisation);
  await db.readSpace(gone.id, work);
  await dropOrganisation(db.registry, gone);
  await expect(db.readSpace(gone.id, work)).rejects.toThrow(UnknownOrganisation);
  expect(answers).toHaveLength(2);
});

test("options in the database's address are added to Turna's own", async () => {
  const url = new URL(turna.environment.DATABASE_URL);
  url.searchParams.set('options', '-c work_mem=7MB');
  url.searchParams.set('application_name', 'posta');
  const other = openDatabase({ url: url.href, log: turna.context.log });
  onTestFinished(other.close);
  const names = ['work_mem', 'application_name', 'jit', 'transaction_read_only'];
  const settings = await other.readSpace(organisation.id, (space) =>
    space.values('SELECT current_setting(unnest($1::text[]))', [names]),
  );
  expect(settings).toEqual(['7MB', 'posta', 'off', 'on']);
});
