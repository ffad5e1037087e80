import { dayOf, DEFAULT_TIME_ZONE } from '@turna/common/days';
import { checkedAssessment } from './check.js';
import { findDueDate } from './dates.js';
import { newTextOf } from './newText.js';

/**
 * The pipeline around an engine: take a mail's new text, ask, check the answer, resolve its dates.
 *
 * An engine has `assess(mail)`, giving `{ priority, summary, todos: [{ text, people, when }] }`,
 * where `when` holds the mail's own words for the due date, and `digest(mails, today)`,
 * giving `[{ text, sourceIds }]`.
 */
export function createAssistant(engine) {
  return {
    async assess({ timeZone = DEFAULT_TIME_ZONE, ...received }) {
      const mail = { ...received, text: newTextOf(received.text) };
      const { priority, summary, todos } = checkedAssessment(await engine.assess(mail), mail);
      const receivedOn = dayOf(mail.receivedAt, timeZone);
      return {
        priority,
        summary,
        todos: todos.map(({ text, people, when }) => ({
          text,
          people,
          dueDate: findDueDate(when, receivedOn),
        })),
      };
    },

    digest: async (mails, today) => (mails.length > 0 ? engine.digest(mails, today) : []),
  };
}
