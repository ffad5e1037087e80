import { Logger, parseCronItems, run } from 'graphile-worker';
import { openPool, UnknownOrganisation } from '../core/database.js';
import { schedule, tasks } from './tasks.js';

const CONCURRENCY = 6;

export async function startJobs(context) {
  const { settings, log } = context;
  const pgPool = openPool(settings.DATABASE_URL, log, { max: CONCURRENCY });

  const perform = (name) => async (ids) => {
    try {
      await tasks[name](context, ids);
    } catch (err) {
      if (err instanceof UnknownOrganisation) return;
      log.error({ err, task: name }, 'a job failed and will be tried again');
      // The queue stores this message outside the organisation's space.
      throw new Error(`${name} failed`, { cause: err });
    }
  };

  const runner = await run({
    pgPool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => level === 'error' && log.warn(message)),
    taskList: Object.fromEntries(Object.keys(tasks).map((name) => [name, perform(name)])),
    parsedCronItems: parseCronItems(
      Object.entries(schedule).map(([task, match]) => ({ task, match })),
    ),
  });

  return {
    async stop() {
      await runner.stop();
      await pgPool.end();
    },
  };
}
