import { setTimeout as sleep } from 'node:timers/promises';
import { openPool } from '../core/database.js';
import { queriesOn } from '../core/queries.js';
import { freeJobsOf, holdRunnerLocks, listUnvouchedJobs } from '../repositories/jobs.js';

const ROUND_MS = 3000;

/**
 * Puts back the jobs that are taken but that nobody works on, which the queue would leave for four
 * hours. `runners` maps this process's runner ids to `{ replace }`, and `running` holds their job ids.
 */
export function startRescue({ settings, log }, { runners, running }) {
  const pool = openPool(settings.DATABASE_URL, log, {
    max: 1,
    idleTimeoutMillis: 0,
  });
  const connection = queriesOn(pool);
  const stopping = new AbortController();
  const vouch = () => holdRunnerLocks(connection, [...runners.keys()]);

  // A job must look idle twice: after a database restart, a live runner needs a round to lock again.
  async function round(idleBefore) {
    await vouch();
    const idle = (await listUnvouchedJobs(connection)).filter(({ id }) => !running.has(id));
    const lost = idle.filter((job) =>
      idleBefore.some(({ id, runnerId }) => id === job.id && runnerId === job.runnerId),
    );
    if (lost.length > 0) log.warn({ jobs: lost.length }, 'interrupted jobs will run again');
    for (const runnerId of new Set(lost.map((job) => job.runnerId))) {
      // The queue frees all of a runner's jobs or none, so one of ours has to finish and go first.
      if (runners.has(runnerId)) await runners.get(runnerId).replace().then(vouch);
      else await freeJobsOf(connection, [runnerId]);
    }
    return idle;
  }

  async function watch({ signal }) {
    let idle = [];
    while (!signal.aborted) {
      idle = await round(idle).catch((err) => {
        log.warn({ err }, 'interrupted jobs could not be looked for');
        return [];
      });
      await sleep(ROUND_MS, null, { signal }).catch(() => {});
    }
  }

  const watching = watch(stopping);
  return {
    /** The locks are kept until `lastJobs` has resolved. */
    async stop(lastJobs) {
      stopping.abort();
      await watching;
      await lastJobs();
      await pool.end();
    },
  };
}
