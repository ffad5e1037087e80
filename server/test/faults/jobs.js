import { expect } from 'vitest';

/** A job that failed counts as not done. */
export function untilJobsAreDone({ context }) {
  const open = () =>
    context.db.registry.values(
      'SELECT task_identifier FROM graphile_worker.jobs WHERE run_at <= now() OR last_error IS NOT NULL',
    );
  return expect.poll(open, { interval: 10 }).toEqual([]);
}
