import PQueue from 'p-queue';
import { Piscina } from 'piscina';
import { createAssistant } from './assistant.js';
import { chooseEngine } from './chooseEngine.js';

const BUILT_IN_MAILS_AT_ONCE = 25;
const HUNG_AFTER_MS = 60_000;

/**
 * A server's assistant. One job takes `mailsAtOnce` mails: one for a language model, which is slow.
 * The built-in engine assesses on a thread of its own, so that a flood of mail holds up no request.
 */
export function startAssistant(modelServer, log) {
  const assistant = createAssistant(chooseEngine(modelServer));
  if (modelServer) return { ...assistant, mailsAtOnce: 1, close() {} };

  const thread = new Piscina({
    filename: new URL('./builtIn/thread.js', import.meta.url).href,
    name: 'assess',
    recordTiming: false,
    minThreads: 0,
    maxThreads: 1,
    concurrentTasksPerWorker: BUILT_IN_MAILS_AT_ONCE,
    idleTimeout: Infinity,
    resourceLimits: { maxYoungGenerationSizeMb: 12 },
  });
  thread.on('error', (err) => log.error({ err }, 'the assistant’s thread failed'));
  // Mails wait here, since those in Piscina's own queue would get no new thread when it dies.
  const waiting = new PQueue({ concurrency: BUILT_IN_MAILS_AT_ONCE });
  let watchdog;

  function expectAnswer() {
    clearTimeout(watchdog);
    if (waiting.pending > 0)
      watchdog = setTimeout(() => thread.threads[0]?.terminate(), HUNG_AFTER_MS);
  }
  waiting.on('next', expectAnswer);

  function assessOnThread(mail) {
    if (waiting.pending === 1) expectAnswer();
    return thread.run(mail);
  }

  return {
    ...assistant,
    assess: (mail) => waiting.add(() => assessOnThread(mail)),
    mailsAtOnce: BUILT_IN_MAILS_AT_ONCE,
    close: () => thread.destroy(),
  };
}
