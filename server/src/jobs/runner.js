import { Logger, parseCronItems, run } from 'graphile-worker';
import { openPool, UnknownOrganisation } from '../core/database.js';
import { ServerStopping } from '../core/errors.js';
import { assistantTasks, atStart, importTasks, schedule, tasks } from './tasks.js';

const CONCURRENCY = 6;
const FEWEST_ASSISTANT_WORKERS = 4;
const IMPORT_WORKERS = 3;

export async function startJobs(context) {
  const { settings, log } = context;
  const pgPool = openPool(settings.DATABASE_URL, log, { max: CONCURRENCY });

  const perform = (name, task) => async (ids) => {
    try {
      await task(context, ids);
    } catch (err) {
      if (err instanceof UnknownOrganisation) return;
      if (!(err instanceof ServerStopping))
        log.error({ err, task: name }, 'a job failed and will be tried again');
      // The queue stores this message outside the organisation's space.
      throw new Error(`${name} failed`, { cause: err });
    }
  };

  const startRunner = (named, concurrency, cronTimes = {}) =>
    run({
      pgPool,
      concurrency,
      noHandleSignals: true,
      logger: new Logger(() => (level, message) => level === 'error' && log.warn(message)),
      taskList: Object.fromEntries(
        Object.entries(named).map(([name, task]) => [name, perform(name, task)]),
      ),
      parsedCronItems: parseCronItems(
        Object.entries(cronTimes).map(([task, match]) => ({ task, match })),
      ),
    });

  const usual = await startRunner(tasks, CONCURRENCY, schedule);
  const assistant = await startRunner(
    assistantTasks,
    Math.max(FEWEST_ASSISTANT_WORKERS, settings.AI_CONCURRENCY),
  );
  const stopping = new AbortController();
  const imports = await startRunner(importTasks(stopping.signal), IMPORT_WORKERS);
  for (const task of atStart) await usual.addJob(task, {}, { jobKey: task });

  return {
    async stop() {
      stopping.abort();
      await Promise.all([usual.stop(), assistant.stop(), imports.stop()]);
      await pgPool.end();
    },
  };
}
