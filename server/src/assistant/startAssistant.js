import { Piscina } from 'piscina';
import { createAssistant } from './assistant.js';
import { chooseEngine } from './chooseEngine.js';

const BUILT_IN_MAILS_AT_ONCE = 25;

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
  });
  thread.on('error', (err) => log.error({ err }, 'the assistant’s thread failed'));

  return {
    ...assistant,
    assess: (mail) => thread.run(mail),
    mailsAtOnce: BUILT_IN_MAILS_AT_ONCE,
    close: () => thread.destroy(),
  };
}
