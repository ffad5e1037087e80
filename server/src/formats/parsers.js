import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import { mapInTurns } from '../core/turns.js';

// At least two, so that small mail passes a large one.
const THREADS = Math.min(4, Math.max(2, Math.floor(availableParallelism() / 2)));
// Left to itself, each thread would keep some 50 MB for short-lived objects.
const THREAD_MEMORY = { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 1024 };
const PARSE_TIMEOUT_MS = 120_000;
const MAIL_READER = new URL('./mime.js', import.meta.url).href;

function asTooLarge(error) {
  if (error.name !== 'AbortError' && error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
  return { unreadable: 'Dosya tek seferde okunamayacak kadar büyük. Bölerek yükleyin.' };
}

/** Reads mail and imported files on worker threads: a large one would otherwise stall every other request. */
export function startParsers(log) {
  const pool = new Piscina({
    filename: MAIL_READER,
    name: 'parseMail',
    recordTiming: false,
    minThreads: 0,
    maxThreads: THREADS,
    idleTimeout: 10 * 60_000,
    resourceLimits: THREAD_MEMORY,
  });
  pool.on('error', (err) => log.error({ err }, 'a parser thread failed'));

  function onThread(file, name) {
    const filename = new URL(file, import.meta.url).href;
    return (input, timeoutMs = PARSE_TIMEOUT_MS) =>
      pool.run(input, { filename, name, signal: AbortSignal.timeout(timeoutMs) });
  }

  const fileReader = (file, name) => (bytes) => onThread(file, name)(bytes).catch(asTooLarge);
  const parseMail = onThread(MAIL_READER, 'parseMail');
  const wrapUnreadableMail = onThread(MAIL_READER, 'wrapUnreadableMail');
  const readPackedCalendar = onThread('./icalendar/read.js', 'readPackedCalendar');

  return {
    readMail: (raw) =>
      parseMail(raw).catch((err) => {
        log.warn({ err }, 'a mail could not be parsed and is kept as a download');
        return wrapUnreadableMail(raw);
      }),

    /** Resolves to nothing for a file that is not iCalendar, or takes too long to read. */
    readCalendar: (file, timeoutMs) =>
      readPackedCalendar(file, timeoutMs)
        .then(async ({ events, ...rest }) => ({
          ...rest,
          events: await mapInTurns(events, JSON.parse),
        }))
        // The error's own text can quote the file.
        .catch(({ name }) => void log.warn({ name }, 'a calendar could not be read')),

    readContactFile: fileReader('./contacts/contactFile.js', 'readContactFile'),
    readUserFile: fileReader('./users/readUserFile.js', 'readUserFile'),
    cleanOutgoingHtml: onThread('./html/outgoing.js', 'cleanOutgoingHtml'),
    close: () => pool.destroy(),
  };
}
