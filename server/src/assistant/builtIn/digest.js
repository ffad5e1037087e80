import { assistantLimits } from '@turna/common/limits';
import { shorten } from '@turna/common/text';
import { withNearDays } from '../dates/nearDays.js';
import { languageOf } from '../text/language.js';
import { sentencesOf } from '../text/sentences.js';
import { suffixAfter } from '../text/suffixes.js';
import { foldInPlace, withoutEndMark, wordsOf } from '../text/words.js';
import { continued, withCapital } from './casing.js';
import { bulkLine, line, nameOf, quietDayLines, restLine, suspectLine } from './digestFacts.js';
import { troubleIn } from './priority/kinds.js';
import { bareSubject, stemOf, topicWordsOf } from './topics.js';
import { speaksOfWriter } from './turkish/persons.js';

const { fewestBullets, mostBullets } = assistantLimits;
const COMFORTABLE_LINE = 130;
const TELLING_POINT = 65;
const LONGEST_POINT = 210;
const REPORTED = /^([^;]*m[ae]n[ıi]z) isteniyor\.$/;
const ADDED_SUBJECT = / \(.*\)$/;
const NO_DUE_DATE = '9999';

const nearestDue = (mails) =>
  mails.flatMap((mail) => mail.todos.flatMap((todo) => todo.dueDate ?? [])).sort()[0] ??
  NO_DUE_DATE;

const isImportant = (mail) => mail.priority === 'important';
const isOpen = (mail) => mail.todos.length > 0 || !mail.answered;

/** Each thread's mails, newest first. Threads that need the reader soonest come first. */
function threadsOf(mails) {
  const threads = new Map();
  for (const mail of mails.toSorted(
    (left, right) => new Date(right.receivedAt) - new Date(left.receivedAt),
  )) {
    const key = mail.threadKey ?? mail.id;
    threads.set(key, [...(threads.get(key) ?? []), mail]);
  }
  const rank = (thread) =>
    `${Number(!thread.some(isImportant))}${Number(!thread.some(isOpen))}${nearestDue(thread)}`;
  return [...threads.values()].sort((left, right) => rank(left).localeCompare(rank(right)));
}

/** The part of a summary that shares the most words with the mail's to-dos. */
function askingPart(parts, todos) {
  const asked = todos.flatMap((todo) => wordsOf(todo.text.replace(ADDED_SUBJECT, '')).map(stemOf));
  const shares = parts.map(
    (part) => wordsOf(part).filter((word) => asked.includes(stemOf(word))).length,
  );
  return parts[shares.indexOf(Math.max(...shares))];
}

/** A vague request needs the summary's other point. A clear one needs only the trouble behind it. */
function completes(part, main, todos) {
  const length = part.length + main.length;
  if (todos.length === 1 && ADDED_SUBJECT.test(todos[0].text)) return length < LONGEST_POINT;
  const isClear = main.includes(' isteniyor') && topicWordsOf(main).length > 3;
  return (
    main.length < TELLING_POINT &&
    length <= COMFORTABLE_LINE &&
    (!isClear || troubleIn(foldInPlace(part)).length > 0)
  );
}

/** What a mail asks, or else its first point. */
function pointOf({ summary, subject, todos }, today) {
  if (!summary) return `${bareSubject(subject) || 'Konusuz bir e-posta gönderdi'}.`;
  const parts = sentencesOf(summary).flatMap((sentence) => sentence.split('; '));
  const main = askingPart(parts, todos) ?? summary;
  const other = parts.slice(0, 2).find((part) => part !== main && completes(part, main, todos));
  const asSentence = (part) =>
    withCapital(withNearDays(part, today), languageOf(part)) + (/[.?…]$/.test(part) ? '' : '.');
  return shorten(
    parts
      .filter((part) => part === main || part === other)
      .map(asSentence)
      .join(' ') || summary,
    LONGEST_POINT,
  );
}

/** "Aramanız, … göndermeniz" as what someone wants: "aramanızı, … göndermenizi". */
const asObjects = (wish) =>
  wish.replace(/m[ae]n[ıi]z(?=,|$)/g, (ending) => ending + suffixAfter(ending, 'I'));

function threadLine(thread, today) {
  const mail = thread.find((each) => each.todos.length > 0) ?? thread[0];
  const [name, point] = [nameOf(mail), pointOf(mail, today)];
  const wish = sentencesOf(point).length === 1 && REPORTED.exec(point)?.[1];
  const told = wish && !speaksOfWriter(wish) && continued(wish, ` ${mail.subject}`);
  const wants = nearestDue([mail]) < today ? 'istemişti' : 'istiyor';
  const text = told ? `${name}, ${asObjects(told)} ${wants}.` : `${name}: ${point}`;
  const notes = [
    thread.length > 1 && `${thread.length} ileti`,
    thread[0].answered && 'yanıtladınız',
  ].filter(Boolean);
  const noted =
    notes.length > 0
      ? `${/[?…]$/.test(text) ? text : withoutEndMark(text)} (${notes.join(', ')}).`
      : text;
  return line(name, noted.slice(name.length), [...new Set([mail, ...thread])]);
}

const isBulk = (mail) => !mail.suspicious && mail.priority === 'canWait';

/**
 * A line for the bulk mail, and one for the suspicious if the `wanted` lines before them leave
 * room: Bugün warns of that mail under the summary in any case.
 */
export function closingLines(mails, wanted) {
  const [suspect, bulk] = [mails.filter((mail) => mail.suspicious), mails.filter(isBulk)];
  const lines = bulk.length > 0 ? [bulkLine(bulk)] : [];
  const hasRoom = wanted + lines.length < mostBullets;
  return suspect.length > 0 && hasRoom ? [suspectLine(suspect), ...lines] : lines;
}

/**
 * A line for each thread that matters most, one for the remaining, and the closing lines.
 * A quiet day is filled out with its facts.
 */
export function digest(mails, { today }) {
  const threads = threadsOf(mails.filter((mail) => !mail.suspicious && !isBulk(mail)));
  const closing = closingLines(mails, threads.length);
  const room = mostBullets - closing.length;
  const told = threads.length > room ? threads.slice(0, room - 1) : threads;
  const rest = threads.slice(told.length).flat();
  const lines = [
    ...told.map((thread) => threadLine(thread, today)),
    ...(rest.length > 0 ? [restLine(rest)] : []),
    ...closing,
  ];
  return [...lines, ...quietDayLines(mails, today)].slice(0, Math.max(lines.length, fewestBullets));
}
