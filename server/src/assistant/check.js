import { assistantLimits } from '@turna/common/limits';
import { priority } from '@turna/common/schemas/mail';
import { oneLine, shorten } from '@turna/common/text';
import { fold } from '@turna/common/turkish';
import { sentencesOf } from './sentences.js';

const { summaryLength, summarySentences, todoLength } = assistantLimits;
const MOST_TODOS = 10;
const REASON_LENGTH = 60;
const TONES = ['short', 'detailed', 'decline'];

function groundOf(mail) {
  const source = fold([mail.from.name, mail.subject, mail.text].join('\n'));
  const numbers = new Set(source.match(/\d+/g));
  const isGrounded = (text) =>
    (fold(text).match(/\d+/g) ?? []).every((number) => numbers.has(number));
  return { source, isGrounded };
}

/**
 * Holds an engine's answer to the length limits, and to names and numbers that are in the mail.
 * A to-do that fails is dropped; a summary that fails makes the whole answer fail.
 */
export function checkedAssessment(answer, mail) {
  const { source, isGrounded } = groundOf(mail);

  const summary = sentencesOf(answer.summary).slice(0, summarySentences).join(' ');
  if (!isGrounded(summary)) throw new Error('The summary holds a number that is not in the mail');

  return {
    priority: priority.parse(answer.priority),
    reason: shorten(oneLine(answer.reason ?? ''), REASON_LENGTH) || null,
    expectsReply: Boolean(answer.expectsReply),
    meeting: answer.meeting ?? null,
    summary: shorten(summary, summaryLength) || null,
    todos: answer.todos
      .filter((todo) => isGrounded(todo.text))
      .slice(0, MOST_TODOS)
      .map((todo) => ({
        ...todo,
        text: shorten(oneLine(todo.text), todoLength),
        people: todo.people.filter((name) => source.includes(fold(name))),
      })),
  };
}

/** At most one draft of each tone. One that invents something is dropped; none left is a failure. */
export function checkedDrafts(drafts, mail) {
  const { isGrounded } = groundOf(mail);
  const sound = TONES.flatMap((tone) => {
    const body = drafts.find((draft) => draft.tone === tone)?.body.trim();
    return body && isGrounded(body) ? [{ tone, body }] : [];
  });
  if (sound.length === 0) throw new Error('No draft passed the check');
  return sound;
}

/** Lines that cite only the mails given, and whose bold lead is really how they open. */
export function checkedDigest(lines, mails) {
  const known = new Set(mails.map((mail) => mail.id));
  return lines.slice(0, assistantLimits.mostBullets).map(({ text, sourceIds, lead }) => ({
    text,
    sourceIds: sourceIds.filter((id) => known.has(id)),
    lead: lead && text.startsWith(lead) ? lead : '',
  }));
}
