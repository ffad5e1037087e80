/** An unchanged outcome is written once a minute at most, so that busy work does not queue at the row. */
export const noteOutcome = (space, service, failure) =>
  space.run(
    `INSERT INTO service_outcomes (service, failure)
     SELECT $1, $2 WHERE NOT EXISTS (
       SELECT FROM service_outcomes
        WHERE service = $1 AND failure IS NOT DISTINCT FROM $2 AND noted_at > now() - interval '1 minute')
     ON CONFLICT (service) DO UPDATE SET failure = $2, noted_at = now()`,
    [service, failure],
  );

export const listOutcomes = (space) =>
  space.rows('SELECT service, failure, noted_at AS at FROM service_outcomes');

export const findLastArrival = (space, days) =>
  space.value(
    `SELECT max((SELECT max(received_at) FROM messages
                    WHERE folder_id = f.id AND origin = 'smtp'
                      AND received_at > now() - make_interval(days => $1)))
         FROM folders f WHERE total_count > 0`,
    [days],
  );

/** The queue is the whole server's. Jobs whose key names another organisation are left out. */
export const inspectJobs = (space) =>
  space.row(
    `SELECT min(run_at) FILTER (WHERE locked_at IS NULL AND attempts = 0 AND priority <= 0) AS next_due_at,
            array_agg(DISTINCT task_identifier) FILTER (WHERE last_error IS NOT NULL AND attempts > 1) AS failing
       FROM graphile_worker.jobs WHERE key IS NULL OR starts_with(key, $1)`,
    [space.organisation.id],
  );
