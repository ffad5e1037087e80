import { assistantLimits } from '@turna/common/limits';
import { shorten } from '@turna/common/text';
import { languageOf } from '../text/language.js';
import { sentencesOf } from '../text/sentences.js';
import { suffixAfter } from '../text/suffixes.js';
import { withoutEndMark, wordsOf } from '../text/words.js';
import { continued, withCapital } from './casing.js';
import { bulkLine, line, nameOf, quietDayLines, restLine, suspectLine } from './digestFacts.js';
import { bareSubject, stemOf } from './topics.js';
import { speaksOfWriter } from './turkish/persons.js';

const { fewestBullets, mostBullets } = assistantLimits;
const COMFORTABLE_LINE = 130;
const TELLING_POINT = 65;
const LONGEST_POINT = 210;
const REPORTED = /^([^;]*m[ae]n[ıi]z) isteniyor\.$/;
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
  const asked = todos.flatMap((todo) => wordsOf(todo.text.replace(/ \(.*\)$/, '')).map(stemOf));
  const shares = parts.map(
    (part) => wordsOf(part).filter((word) => asked.includes(stemOf(word))).length,
  );
  return parts[shares.indexOf(Math.max(...shares))];
}

/** What a mail asks, or else its first point. One that says little alone gets the summary's other point too. */
function pointOf({ summary, subject, todos }) {
  if (!summary) return `${bareSubject(subject) || 'Konusuz bir e-posta gönderdi'}.`;
  const parts = sentencesOf(summary).flatMap((sentence) => sentence.split('; '));
  const main = askingPart(parts, todos) ?? summary;
  const fits = (part) => part !== main && part.length + main.length <= COMFORTABLE_LINE;
  const other = main.length < TELLING_POINT && parts.slice(0, 2).find(fits);
  const asSentence = (part) =>
    withCapital(part, languageOf(part)) + (/[.?…]$/.test(part) ? '' : '.');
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

function threadLine(thread) {
  const mail = thread.find((each) => each.todos.length > 0) ?? thread[0];
  const [name, point] = [nameOf(mail), pointOf(mail)];
  const wish = sentencesOf(point).length === 1 && REPORTED.exec(point)?.[1];
  const told = wish && !speaksOfWriter(wish) && continued(wish, ` ${mail.subject}`);
  const text = told ? `${name}, ${asObjects(told)} istiyor.` : `${name}: ${point}`;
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

/** One line for the suspicious mail and one for the bulk mail, where there is any. */
export function closingLines(mails) {
  const [suspect, bulk] = [mails.filter((mail) => mail.suspicious), mails.filter(isBulk)];
  return [suspect.length > 0 && suspectLine(suspect), bulk.length > 0 && bulkLine(bulk)].filter(
    Boolean,
  );
}

/**
 * A line for each thread that matters most, and one each for the remaining, the suspicious and
 * the bulk mail. A quiet day is filled out with its facts.
 */
export function digest(mails, { today }) {
  const threads = threadsOf(mails.filter((mail) => !mail.suspicious && !isBulk(mail)));
  const usualRoom = mostBullets - closingLines(mails).length;
  // Bulk mail gives up its own line before an important thread loses one.
  const isCrowded = threads.length > usualRoom && threads[usualRoom - 1].some(isImportant);
  const counted = isCrowded ? mails.filter(isBulk) : [];
  const closing = closingLines(mails.filter((mail) => !counted.includes(mail)));

  const told =
    threads.length > usualRoom ? threads.slice(0, mostBullets - closing.length - 1) : threads;
  const rest = [...threads.slice(told.length).flat(), ...counted];
  const lines = [...told.map(threadLine), ...(rest.length > 0 ? [restLine(rest)] : []), ...closing];
  return [...lines, ...quietDayLines(mails, today)].slice(0, Math.max(lines.length, fewestBullets));
}
