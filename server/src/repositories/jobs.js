const PRIORITY_OF_TURN = { first: -1, usual: 0, last: 1 };

/**
 * Adds a job in the caller's transaction, so that it exists only if that commits.
 * The queue is shared by all organisations: `ids` must hold nothing but ids.
 * Of waiting jobs with one `key`, only the last is kept.
 */
export function addJob(space, task, ids, { key, runAt, turn = 'usual' } = {}) {
  const orgId = space.organisation.id;
  return space.run(
    'SELECT graphile_worker.add_job($1, $2, job_key => $3, run_at => $4, priority => $5)',
    [task, { orgId, ...ids }, key && `${orgId}:${task}:${key}`, runAt, PRIORITY_OF_TURN[turn]],
  );
}
