// What every engine's answer must pass: the limits, and nothing that the mail does not say.
import { assistantLimits } from '@turna/common/limits';
import { priority } from '@turna/common/schemas/mail';
import { oneLine, shorten, storable } from '@turna/common/text';
import { findDueDate, findTimes } from './dates/findDays.js';
import { pinDays } from './dates/pinDays.js';
import { groundOf } from './grounding.js';
import { sentencesOf } from './text/sentences.js';

const { summaryLength, summarySentences, todoLength, mostBullets } = assistantLimits;
const MOST_TODOS = 10;
const MOST_PEOPLE = 5;
const REASON_LENGTH = 60;
const NAME_LENGTH = 80;
const DRAFT_LENGTH = 2000;
const TONES = ['short', 'detailed', 'decline'];

function meetingAt(words, { receivedOn }, ground) {
  const day = findDueDate(words, receivedOn);
  return day && ground.holds(words.replace(/\d\d:\d\d/g, ''))
    ? { day, time: findTimes(words).findLast(ground.hasTime) ?? null }
    : null;
}

/**
 * An assessment within the limits and with its days resolved. A to-do that invents something is
 * dropped; a summary that does makes the whole answer fail.
 */
export function checkedAssessment(answer, mail) {
  const ground = groundOf(mail);
  const lasting = (text, length) => shorten(pinDays(oneLine(text), mail.receivedOn), length);

  const summary = sentencesOf(answer.summary).slice(0, summarySentences).join(' ');
  if (!ground.holds(summary))
    throw new Error('The summary holds a name, number or date that is not in the mail');

  const reason = oneLine(answer.reason ?? '');
  return {
    priority: priority.parse(answer.priority),
    reason: reason && ground.holds(reason) ? lasting(reason, REASON_LENGTH) : null,
    summary: lasting(summary, summaryLength) || null,
    todos: answer.todos
      .filter((todo) => oneLine(todo.text) && ground.holds(todo.text))
      .slice(0, MOST_TODOS)
      .map(({ text, people, when }) => ({
        text: lasting(text, todoLength),
        people: people
          .map(oneLine)
          .filter((name) => name && ground.hasName(name))
          .slice(0, MOST_PEOPLE)
          .map((name) => shorten(name, NAME_LENGTH)),
        dueDate: when && ground.holds(when) ? findDueDate(when, mail.receivedOn) : null,
      })),
    expectsReply: Boolean(answer.expectsReply),
    meeting: answer.meeting ? meetingAt(answer.meeting, mail, ground) : null,
  };
}

/** At most one draft of each tone. One that invents something is dropped; none left is a failure. */
export function checkedDrafts(drafts, mail) {
  const ground = groundOf(mail);
  const sound = TONES.flatMap((tone) => {
    const body = storable(drafts.find((draft) => draft.tone === tone)?.body ?? '').trim();
    if (!body || !ground.holds(body)) return [];
    // The mail's "yarın" is the reader's too only on the day that it came.
    const timely = mail.today > mail.receivedOn ? pinDays(body, mail.receivedOn) : body;
    return [{ tone, body: shorten(timely, DRAFT_LENGTH) }];
  });
  if (sound.length === 0) throw new Error('No draft passed the check');
  return sound;
}

/** Lines that cite only the mails given, and whose bold lead is really how they open. */
export function checkedDigest(lines, mails) {
  const known = new Set(mails.map((mail) => mail.id));
  return lines.slice(0, mostBullets).map(({ text, sourceIds, lead }) => ({
    text: shorten(oneLine(text), summaryLength),
    sourceIds: sourceIds.filter((id) => known.has(id)),
    lead: lead && oneLine(text).startsWith(lead) ? lead : '',
  }));
}
