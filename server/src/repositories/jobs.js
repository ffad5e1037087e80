const PRIORITY_OF_TURN = { first: -1, usual: 0, last: 1 };

const jobKeyOf = (space, task, key) => key && `${space.organisation.id}:${task}:${key}`;

/**
 * Adds a job in the caller's transaction, so that it exists only if that commits.
 * The queue is shared by all organisations: `ids` must hold nothing but ids.
 * Of waiting jobs with one `key`, only the last is kept.
 */
export function addJob(space, task, ids, { key, runAt, turn = 'usual' } = {}) {
  const orgId = space.organisation.id;
  return space.run(
    `SELECT graphile_worker.add_job(
       $1, $2, job_key => $3, run_at => $4, priority => $5, flags => ARRAY[$2::json ->> 'orgId'])`,
    [task, { orgId, ...ids }, jobKeyOf(space, task, key), runAt, PRIORITY_OF_TURN[turn]],
  );
}

/** Moves a job to the front of the queue, if it still waits there. */
export const hurryJob = (space, task, key) =>
  space.run(
    `SELECT FROM graphile_worker.reschedule_jobs(
       ARRAY(SELECT id FROM graphile_worker.jobs WHERE key = $1 AND priority > $2), priority => $2)`,
    [jobKeyOf(space, task, key), PRIORITY_OF_TURN.first],
  );

/** A job that belongs to no organisation. */
export const addServerJob = (registry, task, ids, runAt) =>
  registry.run('SELECT graphile_worker.add_job($1, $2, run_at => $3)', [task, ids, runAt]);

/** The queue's public view shows no payloads, so `addJob` flags each job with its organisation. */
export const deleteJobsOf = (registry, orgId) =>
  registry.run(
    `SELECT FROM graphile_worker.complete_jobs(
       ARRAY(SELECT id FROM graphile_worker.jobs WHERE flags ? $1))`,
    [orgId],
  );

/** Jobs that have used up their tries, or were replaced while they ran. The queue keeps them for ever. */
export const deleteSpentJobs = (registry, days) =>
  registry.run(
    `SELECT FROM graphile_worker.complete_jobs(ARRAY(
       SELECT id FROM graphile_worker.jobs
        WHERE attempts >= max_attempts AND updated_at < now() - make_interval(days => $1)))`,
    [days],
  );

/** Marks runners as alive for as long as this connection lasts. */
export const holdRunnerLocks = (connection, runnerIds) =>
  connection.run('SELECT pg_advisory_lock(hashtextextended(id, 0)) FROM unnest($1::text[]) id', [
    runnerIds,
  ]);

/** The jobs that are taken, but not by a runner that another connection marks as alive. */
export const listUnvouchedJobs = (connection) =>
  connection.rows(
    `SELECT id::text, locked_by AS runner_id FROM graphile_worker.jobs
      WHERE pg_try_advisory_xact_lock_shared(hashtextextended(locked_by, 0))`,
  );

export const freeJobsOf = (connection, runnerIds) =>
  connection.run('SELECT graphile_worker.force_unlock_workers($1)', [runnerIds]);
