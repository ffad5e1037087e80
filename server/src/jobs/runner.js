import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, parseCronItems, run } from 'graphile-worker';
import { openPool, UnknownOrganisation } from '../core/database.js';
import { isOutage, ServerStopping } from '../core/errors.js';
import { startRescue } from '../services/jobRescue.js';
import { assistantTasks, atStart, importTasks, relayTasks, schedule, tasks } from './tasks.js';

const CONCURRENCY = 6;
const FEWEST_ASSISTANT_WORKERS = 4;
const IMPORT_WORKERS = 3;
// Each of the four runners keeps one to listen on.
const CONNECTIONS = 8;

export async function startJobs(context) {
  const { settings, log } = context;
  // Taking and closing a job need not wait for the disk: at worst it runs again.
  const options = '-c synchronous_commit=off';
  const pgPool = openPool(settings.DATABASE_URL, log, { max: CONNECTIONS, options });
  const runners = new Map();
  const running = new Set();

  // The queue does not await the query that closes a job, so an outage would end the process.
  function surviveOutage(err) {
    if (!isOutage(err)) throw err;
    log.warn({ err }, 'the end of a job could not be recorded');
  }
  process.on('unhandledRejection', surviveOutage);

  const perform =
    (name, task) =>
    async (ids, { job }) => {
      running.add(job.id);
      try {
        await task(context, ids);
      } catch (err) {
        if (err instanceof UnknownOrganisation) return;
        if (!(err instanceof ServerStopping))
          log.error({ err, task: name }, 'a job failed and will be tried again');
        // The queue stores this message outside the organisation's space.
        throw new Error(`${name} failed`, { cause: err });
      } finally {
        running.delete(job.id);
      }
    };

  async function startRunner(named, concurrency, cronTimes = {}) {
    let id;
    let stopped;
    const runner = await run({
      pgPool,
      events: new EventEmitter().once('pool:create', ({ workerPool }) => (id = workerPool.id)),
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

    const stop = () => (stopped ??= runner.stop().finally(() => runners.delete(id)));
    async function replace() {
      if (!stopped) await startRunner(named, concurrency, cronTimes);
      stop();
    }
    runners.set(id, { stop, replace });
    return runner;
  }

  const usual = await startRunner(tasks, CONCURRENCY, schedule);
  await startRunner(assistantTasks, Math.max(FEWEST_ASSISTANT_WORKERS, settings.AI_CONCURRENCY));
  await startRunner(relayTasks, CONCURRENCY);
  const stopping = new AbortController();
  await startRunner(importTasks(stopping.signal), IMPORT_WORKERS);
  for (const task of atStart) await usual.addJob(task, {}, { jobKey: task });
  const rescue = startRescue(context, { runners, running });

  return {
    async stop() {
      stopping.abort();
      await rescue.stop(() => Promise.all([...runners.values()].map((runner) => runner.stop())));
      // The last jobs' closing queries may still wait for a connection, and an ended pool gives none.
      while (pgPool.waitingCount > 0) await sleep(10);
      await pgPool.end();
      process.off('unhandledRejection', surviveOutage);
    },
  };
}
