import { dayOf, DEFAULT_TIME_ZONE } from '@turna/common/days';
import { assistantLimits } from '@turna/common/limits';
import { oneLine } from '@turna/common/text';
import { asksAnything } from './builtIn/analysis.js';
import { cautiousAssessment, cautiousDrafts } from './caution.js';
import { checkedAssessment, checkedDigest, checkedDrafts } from './check.js';
import { languageOf } from './text/language.js';
import { partsOf } from './text/newText.js';

const LONGEST_SUBJECT = 300;

function prepare({ timeZone = DEFAULT_TIME_ZONE, ...received }) {
  const parts = partsOf(received.text, received.from.name);
  const subject = oneLine(received.subject.slice(0, LONGEST_SUBJECT)).normalize('NFC');
  return {
    to: [],
    cc: [],
    headers: {},
    sender: {},
    ...received,
    ...parts,
    subject,
    opening: `${parts.text}\n${parts.footer}`.slice(0, assistantLimits.classifierLength),
    language: languageOf(parts.text || parts.quoted || subject),
    receivedOn: dayOf(received.receivedAt, timeZone),
    timeZone,
  };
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
      const assessment = checkedAssessment(await engine.assess(mail, options), mail);
      return mail.sender.suspicious ? cautiousAssessment(assessment, mail) : assessment;
    },

    async drafts(received, { now = Date.now(), ...options } = {}) {
      const prepared = prepare(received);
      const mail = { ...prepared, today: dayOf(now, prepared.timeZone) };
      return mail.sender.suspicious
        ? cautiousDrafts(mail)
        : checkedDrafts(await engine.drafts(mail, options), mail);
    },

    async digest(mails, { today, timeZone = DEFAULT_TIME_ZONE }, options = {}) {
      if (mails.length === 0) return [];
      return checkedDigest(await engine.digest(mails, { today, timeZone }, options), mails);
    },

    /** Whether a mail that the user sent awaits an answer. Grammar tells, whatever the engine. */
    asksQuestion: (text) =>
      asksAnything(prepare({ text, subject: '', from: {}, receivedAt: Date.now() })),
  };
}
