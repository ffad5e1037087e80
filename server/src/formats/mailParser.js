import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import { mapInTurns } from '../core/turns.js';

// At least two, so that small mail passes a large one.
const THREADS = Math.min(4, Math.max(2, availableParallelism() - 1));
const THREAD_MEMORY_MB = 1024;
const PARSE_TIMEOUT_MS = 120_000;

/** Parses mail on worker threads: a large one would otherwise stall every other request. */
export function createMailParser(log) {
  const pool = new Piscina({
    filename: new URL('./mime.js', import.meta.url).href,
    name: 'parseMail',
    recordTiming: false,
    minThreads: 0,
    maxThreads: THREADS,
    idleTimeout: 10 * 60_000,
    resourceLimits: { maxOldGenerationSizeMb: THREAD_MEMORY_MB },
  });
  pool.on('error', (err) => log.error({ err }, 'a mail parser thread failed'));

  return {
    async parse(raw) {
      try {
        return await pool.run(raw, { signal: AbortSignal.timeout(PARSE_TIMEOUT_MS) });
      } catch (err) {
        log.warn({ err }, 'a mail could not be parsed and is kept as a download');
        return pool.run(raw, { name: 'wrapUnreadableMail' });
      }
    },

    cleanOutgoingHtml: (task) =>
      pool.run(task, {
        filename: new URL('./html/outgoing.js', import.meta.url).href,
        name: 'cleanOutgoingHtml',
      }),

    /** Resolves to nothing for a file that is not iCalendar, or takes too long to read. */
    readCalendar: (file, timeoutMs = PARSE_TIMEOUT_MS) =>
      pool
        .run(file, {
          filename: new URL('./icalendar/read.js', import.meta.url).href,
          name: 'readPackedCalendar',
          signal: AbortSignal.timeout(timeoutMs),
        })
        .then(async ({ events, ...rest }) => ({
          ...rest,
          events: await mapInTurns(events, JSON.parse),
        }))
        // The error's own text can quote the file.
        .catch(({ name }) => void log.warn({ name }, 'a calendar could not be read')),

    readContactFile: (bytes) =>
      pool.run(bytes, {
        filename: new URL('./contacts/contactFile.js', import.meta.url).href,
        name: 'readContactFile',
        signal: AbortSignal.timeout(PARSE_TIMEOUT_MS),
      }),

    readUserFile: (bytes) =>
      pool.run(bytes, {
        filename: new URL('./users/readUserFile.js', import.meta.url).href,
        name: 'readUserFile',
        signal: AbortSignal.timeout(PARSE_TIMEOUT_MS),
      }),

    close: () => pool.destroy(),
  };
}
