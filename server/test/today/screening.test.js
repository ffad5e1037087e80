import { expect, test, vi } from 'vitest';
import { deliverMail, findRecipient } from '../../src/services/mail/delivery.js';
import { screenArrivals } from '../../src/services/today/screening.js';
import { serverForThisFile } from '../support.js';

const turna = await serverForThisFile();
const { organisation, admin, sql } = await turna.createCompany();
await turna.stopServers();
const { context } = turna;
const mailbox = { orgId: organisation.id, userId: admin.id };

async function deliver(subject, from = 'selin@mavikil.example') {
  const raw = Buffer.from(`From: ${from}\r\nSubject: ${subject}\r\n\r\nMerhaba`);
  const recipients = [await findRecipient(context, admin.email)];
  await deliverMail(context, { raw, recipients, returnPath: '', origin: 'smtp' });
}

const countJobs = async (task) =>
  (await sql('SELECT FROM graphile_worker.jobs WHERE task_identifier = $1', [task])).length;

test('a mailbox whose job is overdue gets another, and its mail is still passed on once', async () => {
  await deliver('Bir');
  await deliver('Iki');
  expect(await countJobs('screenArrivals')).toBe(1);
  await sql("UPDATE arrivals SET arrived_at = now() - interval '2 minutes'");
  await deliver('Son');
  expect(await countJobs('screenArrivals')).toBe(2);

  const screen = () => screenArrivals(context, mailbox);
  await Promise.all([screen(), screen()]);
  expect(await sql('SELECT FROM arrivals')).toEqual([]);
  expect(await countJobs('assessMessages')).toBe(1);
});

test('a mail whose check PostgreSQL broke off waits for the next try', async () => {
  await deliver('Kesilen', 'hans@kunde.example');
  const inSpace = vi
    .fn(context.db.inSpace)
    .mockImplementationOnce((orgId) =>
      context.db.inSpace(orgId, (space) =>
        space.run('SELECT pg_cancel_backend(pg_backend_pid()), pg_sleep(5)'),
      ),
    );
  await expect(
    screenArrivals({ ...context, db: { ...context.db, inSpace } }, mailbox),
  ).rejects.toThrow('canceling');
  expect(await sql('SELECT FROM arrivals')).toHaveLength(1);
});
