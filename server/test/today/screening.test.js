import { expect, test } from 'vitest';
import { deliverMail, findRecipient } from '../../src/services/mail/delivery.js';
import { screenArrivals } from '../../src/services/today/screening.js';
import { serverForThisFile } from '../support.js';

const turna = await serverForThisFile();
const { organisation, admin, sql } = await turna.createCompany();
await turna.stopServers();
const { context } = turna;

async function deliver(subject) {
  const raw = Buffer.from(`From: selin@mavikil.example\r\nSubject: ${subject}\r\n\r\nMerhaba`);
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

  const screen = () => screenArrivals(context, { orgId: organisation.id, userId: admin.id });
  await Promise.all([screen(), screen()]);
  expect(await sql('SELECT FROM arrivals')).toEqual([]);
  expect(await countJobs('assessMessages')).toBe(1);
});
