import { domainOf } from '@turna/common/addresses';
import { createAssistant } from '../../assistant/assistant.js';
import { chooseEngine } from '../../assistant/chooseEngine.js';
import { createModelServer } from '../../gateways/modelServer.js';

const failed = ({ message }) => ({ priority: 'other', summary: null, todos: [], error: message });

/**
 * Runs the assistant on mail that is in no mailbox, as on the day that it came. Nothing is known
 * of its sender but what it says itself, and that the owner's domain means a colleague.
 */
export function createTrial(settings) {
  const assistant = createAssistant(
    chooseEngine(settings.AI_URL ? createModelServer(settings) : null),
  );

  return async ({ id, headers, sender, ...given }) => {
    const mail = {
      ...given,
      headers: Object.fromEntries(
        Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
      ),
      sender: { colleague: domainOf(given.from.email) === domainOf(given.owner.email), ...sender },
    };
    const assessment = await assistant.assess(mail).catch(failed);
    const drafts = await assistant.drafts(mail, { now: mail.receivedAt }).catch(() => []);
    return { id, ...assessment, drafts };
  };
}
