import { setTimeout as pause } from 'node:timers/promises';

/** Brings forward the tries that a company's jobs have booked for later. */
export const skipWaitFor = (company, task) =>
  company.sql(
    `SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now()), pg_notify('jobs:insert', '{"count":1}')
       FROM graphile_worker.jobs WHERE key LIKE $1 AND run_at > now() AND last_error IS NULL`,
    [`${company.organisation.id}:${task}:%`],
  );

/** Resolves once a company's outgoing mail is delivered or given up on, without the waits between tries. */
export async function finishSending(company) {
  while ((await company.sql('SELECT FROM outgoing_mails')).length > 0) {
    await skipWaitFor(company, 'sendOutgoing');
    await pause(25);
  }
}
