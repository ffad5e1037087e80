const PRIORITY_OF_TURN = { first: -1, usual: 0, last: 1 };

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
    [task, { orgId, ...ids }, key && `${orgId}:${task}:${key}`, runAt, PRIORITY_OF_TURN[turn]],
  );
}

/** The queue's public view shows no payloads, so `addJob` flags each job with its organisation. */
export const deleteJobsOf = (registry, orgId) =>
  registry.run(
    `SELECT FROM graphile_worker.complete_jobs(
       ARRAY(SELECT id FROM graphile_worker.jobs WHERE flags ? $1))`,
    [orgId],
  );
