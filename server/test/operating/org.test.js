import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chatter } from '@turna/dev/harness/chat';
import { signIn, tokenIn } from '@turna/dev/harness/company';
import { importMbox } from '@turna/dev/harness/imports';
import { runProgramOf } from '@turna/dev/harness/serverProcess';
import { expect, onTestFinished, test } from 'vitest';
import { addJob, addServerJob } from '../../src/repositories/jobs.js';
import { receive, serverForThisFile } from '../support.js';

const turna = await serverForThisFile();
const org = (...args) => runProgramOf(turna, 'cli/org', { args });
const contract = { filename: 'sözleşme.pdf', content: '%PDF' };

test('org export writes mail that can be imported again, calendars, contacts and chat', async () => {
  const { admin, domain } = await turna.createCompany();
  const { admin: neighbour } = await turna.createCompany();
  const text = 'Merhaba\nFrom Ankara';
  const mail = await receive(turna, admin, { subject: 'Sözleşme', text, attachments: [contract] });
  await admin.patch(`/messages/${mail.id}`, { read: true, flagged: true });
  const bcc = [{ email: 'gizli@baska.example' }];
  await admin.put(`/drafts/${randomUUID()}`, { to: [], bcc, subject: 'Yarım', bodyText: 'Sayın' });
  for (const name of ['../A', '.._A']) await admin.post('/folders', { name });
  await admin.post('/contacts', { name: 'Selin Koç', emails: ['selin@mavikil.example'] });
  const times = { start: '2030-01-07T09:00:00Z', end: '2030-01-07T10:00:00Z' };
  await admin.post('/events', { title: 'Bütçe', allDay: false, attendees: [], ...times });
  const chat = await chatter(admin);
  const channel = await chat.openChannel('genel');
  const { body: upload } = await admin.upload({ fileName: 'not.txt', content: 'ek' });
  await chat.say(channel, 'Günaydın', { attachmentIds: [upload.id] });
  chat.socket.close();

  const folder = await mkdtemp(join(tmpdir(), 'turna-export-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  expect(await org('export', '--domain', domain, '--to', folder)).toMatchObject({ stderr: '' });
  const read = (path) => readFile(join(folder, path), 'utf8');
  const home = `users/${admin.email}`;

  expect(await readdir(join(folder, 'users'))).toEqual([admin.email]);
  expect(await readdir(join(folder, home, 'mail'))).toHaveLength(8);
  expect(await read(`${home}/calendar.ics`)).toContain('SUMMARY:Bütçe');
  expect(await read(`${home}/contacts.vcf`)).toContain('FN:Selin Koç');
  const [said] = JSON.parse(await read(`chat/${channel.id}.json`));
  expect(said).toMatchObject({ authorId: admin.id, text: 'Günaydın' });
  expect(await read(`chat/files/${said.attachments[0].id}`)).toBe('ek');

  for (const name of ['Gelen Kutusu.mbox', 'Taslaklar.mbox'])
    await importMbox(neighbour, neighbour, name, await read(`${home}/mail/${name}`));
  expect(await neighbour.mailIn('inbox')).toMatchObject([
    { subject: 'Sözleşme', read: true, flagged: true, attachments: [{ fileName: 'sözleşme.pdf' }] },
  ]);
  expect(await neighbour.mailIn('drafts')).toMatchObject([{ subject: 'Yarım', to: [], bcc }]);
});

test("org delete wants the domain twice, and takes one organisation's tables, files and jobs", async () => {
  const [leaving, staying] = [await turna.createCompany(), await turna.createCompany()];
  const { db } = turna.context;
  for (const { admin, organisation } of [leaving, staying]) {
    await receive(turna, admin, { subject: 'Sözleşme', attachments: [contract] });
    await db.inSpace(organisation.id, (space) => addJob(space, 'later', {}, { key: 'one' }));
  }
  async function partsOf({ organisation: { id, storageSpaceId }, admin }) {
    const count = (text, value) => db.registry.run(text, [value]);
    return {
      schemas: await count('SELECT FROM pg_namespace WHERE nspname = $1', storageSpaceId),
      jobs: await count('SELECT FROM graphile_worker.jobs WHERE key = $1', `${id}:later:one`),
      files: (await readdir(turna.environment.STORAGE_DIR)).includes(storageSpaceId),
      answer: (await admin.call('GET', '/folders')).status,
    };
  }
  const whole = { schemas: 1, jobs: 1, files: true, answer: 200 };

  const refused = await org('delete', '--domain', leaving.domain, '--confirm', staying.domain);
  expect(refused).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('Nothing was') });
  expect(await partsOf(leaving)).toEqual(whole);

  await org('delete', '--domain', leaving.domain, '--confirm', leaving.domain);
  expect(await partsOf(leaving)).toEqual({ schemas: 0, jobs: 0, files: false, answer: 401 });
  expect(await partsOf(staying)).toEqual(whole);

  await turna.context.gateways.files.put(`${leaving.organisation.storageSpaceId}/late`, 'geç');
  await addServerJob(db.registry, 'removeRemains', staying.organisation);
  await db.registry.run(`SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
                           FROM graphile_worker.jobs WHERE task_identifier = 'removeRemains'`);
  await expect.poll(() => partsOf(leaving)).toMatchObject({ files: false });
  expect(await partsOf(staying)).toEqual(whole);
  const { stdout } = await org('list');
  expect(stdout).toContain(staying.organisation.storageSpaceId);
  expect(stdout).not.toContain(leaving.domain);
});

test('org recover lets in an administrator who has lost everything', async () => {
  const { admin, sql } = await turna.createCompany();
  await sql(`UPDATE credentials SET authenticator_secret = 'x', locked_until = now() + '1 hour'`);
  await sql(`UPDATE users SET phone = '+905320000000'`);
  const anew = {
    email: admin.email,
    recoveryEmail: 'yeni@ev.example',
    password: 'yepyeni bir şifre',
  };

  const { stdout } = await org(
    'recover',
    '--admin',
    anew.email,
    '--recovery-email',
    anew.recoveryEmail,
  );
  expect((await admin.call('GET', '/folders')).status).toBe(401);
  const token = tokenIn(stdout.split('\n').at(-1));
  await turna.stranger.post('/auth/activate', { token, password: anew.password });
  expect((await (await signIn(turna, anew)).call('GET', '/admin/imports')).status).toBe(200);
});
