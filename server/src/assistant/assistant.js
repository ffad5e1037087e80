import { dayOf, DEFAULT_TIME_ZONE } from '@turna/common/days';
import { checkedAssessment, checkedDigest, checkedDrafts } from './check.js';
import { findDueDate, findTime } from './dates.js';
import { languageOf } from './language.js';
import { newTextOf } from './newText.js';

function prepare({ timeZone = DEFAULT_TIME_ZONE, ...received }) {
  const text = newTextOf(received.text);
  return {
    ...received,
    text,
    language: languageOf(text || received.subject),
    receivedOn: dayOf(received.receivedAt, timeZone),
  };
}

function meetingAt(words, receivedOn) {
  const day = findDueDate(words, receivedOn);
  return day && { day, time: findTime(words) };
}

/**
 * The pipeline around an engine: take a mail's new text, ask, check the answer, resolve its dates.
 *
 * An engine is given the mail with its new `text`, its `language` ('tr' or 'en') and the day
 * `receivedOn`, and last the caller's options, such as `{ waiting: true }`. It has:
 * - `assess(mail)`: `{ priority, reason, summary, todos: [{ text, people, when }], expectsReply,
 *   meeting }`, where `when` and `meeting` are the mail's own words for a day and time, or null
 * - `drafts(mail)`: `[{ tone, body }]`
 * - `digest(mails, { today, timeZone })`: `[{ text, sourceIds, lead }]`
 */
export function createAssistant(engine) {
  return {
    async assess(received, options = {}) {
      const mail = prepare(received);
      const answer = checkedAssessment(await engine.assess(mail, options), mail);
      return {
        ...answer,
        todos: answer.todos.map(({ text, people, when }) => ({
          text,
          people,
          dueDate: findDueDate(when, mail.receivedOn),
        })),
        meeting: meetingAt(answer.meeting, mail.receivedOn),
      };
    },

    async drafts(received, options = {}) {
      const mail = prepare(received);
      return checkedDrafts(await engine.drafts(mail, options), mail);
    },

    async digest(mails, { today, timeZone = DEFAULT_TIME_ZONE }, options = {}) {
      if (mails.length === 0) return [];
      return checkedDigest(await engine.digest(mails, { today, timeZone }, options), mails);
    },

    /** Whether a mail that the user sent awaits an answer. Grammar tells, whatever the engine. */
    asksQuestion: (text) => /\p{L}\?(\s|$)/u.test(newTextOf(text)),
  };
}
