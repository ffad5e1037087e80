import { findDays } from '../dates/findDays.js';
import { wordLists } from '../text/phrases.js';
import { foldInPlace, tidy } from '../text/words.js';

const { attending, moving, postponing } = wordLists('turkishAsks');
const { meeting } = wordLists('priority');
const { deadlineNoun, pointingBack } = wordLists('dates');

const IF_DONE = /(?<=[a-z]{2})[aeiu]rs[ae](?:[mkn]|n[iu]z)?\b/;
// "Extend it to 30 September".
const CHANGED_TO = /(?<!prior|up) to $/;

// "Toplantıyı cumaya al" moves something to a day, and "cumadan kalan" comes from one.
const isObject = ({ ending, isDeadline }) =>
  !isDeadline && /^'?(s?[iu]n|[yn])?[ae]$|^'y?[iu]$|[dt][ae]n$|[iu]n$/.test(ending);

const isDestination = (found, text, verb) =>
  postponing.entries.includes(verb) &&
  !found.isDeadline &&
  /[^dt][ae]$/.test(text.slice(found.start, found.phraseEnd));

function cut(text, start, end) {
  const [before, after] = [text.slice(0, start), text.slice(end)];
  // No comma is left before a lone predicate: "yazı, yarın lazım".
  return `${/^ \S+$/.test(after) ? before.replace(/, $/, '') : before} ${after}`;
}

/** The text without any of its day phrases. */
export const withoutDays = (text, from) =>
  tidy(
    findDays(text, from).reduceRight(
      (rest, day) => cut(rest, day.phraseStart, day.phraseEnd),
      text,
    ),
  );

function deadlineIn(text, from) {
  const days = findDays(text, from).filter(
    (found) =>
      found.day >= from && !found.describes && !CHANGED_TO.test(text.slice(0, found.phraseStart)),
  );
  return (
    days.find((found) => found.isDeadline) ?? days.findLast((found) => !isObject(found)) ?? days[0]
  );
}

/** The text without the words that give its due date. A clock time stays, since a due date holds none. */
export function withoutDeadline(text, from, { keepsClock = true, verb } = {}) {
  const due = deadlineIn(text, from);
  const isDueBy = verb && !moving.entries.includes(verb) && /^'?y?[ae]$/.test(due?.ending);
  if (
    !due ||
    (isObject(due) && !isDueBy) ||
    isDestination(due, text, verb) ||
    /(son (\S+ )?(tarih|gun)\S*|degil,?) $/.test(foldInPlace(text.slice(0, due.phraseStart)))
  )
    return text;
  if (keepsClock && due.isImplied && /\d/.test(text.slice(due.start, due.end))) return text;
  if (!keepsClock || !due.clockStart) return tidy(cut(text, due.phraseStart, due.phraseEnd));
  return tidy(
    cut(text, due.start, due.clockStart).replace(
      /\b(?:on|(by|before)) +,? ?(at|by)\b/,
      (_all, first, second) => first ?? second,
    ),
  );
}

/** "Toplantıyı haftaya erteleyelim" is to be done now, not next week. */
export function movesToDay({ words, verb }, from) {
  const found = deadlineIn(words, from);
  return Boolean(found) && isDestination(found, words, verb);
}

const comingDayIn = (text, from) =>
  findDays(text, from).findLast((found) => found.day >= from && !found.isImplied);

/** In "bugün çıkarsa perşembe başlarlar" the day of the condition is the one that is asked for. */
function conditionDayIn(text, from) {
  const end = foldInPlace(text).search(IF_DONE);
  return end > 0 ? deadlineIn(text.slice(0, end), from) : null;
}

/**
 * The mail's own words for when an ask is due, or null. They are looked for in the ask, then where
 * it points ("o güne kadar"), then in a clause nearby that states a deadline or a condition.
 */
export function dueWordsOf(ask, clauses, { receivedOn, isOnlyAsk }) {
  const wordsIn = (text, find) => {
    const found = text && find(text, receivedOn);
    return found ? text.slice(found.start, found.phraseEnd) : null;
  };
  const firstIn = (some, find) => some.map((clause) => wordsIn(clause.text, find)).find(Boolean);

  const folded = foldInPlace(ask.words);
  const { index, sentence } = ask.clause;
  const others = clauses.filter(
    (clause) =>
      clause !== ask.clause &&
      clause.asks.every((other) => !other.verb && other.strength !== 'firm'),
  );
  const earlier = others
    .filter((clause) => clause.index < index)
    .slice(-4)
    .reverse();
  const isBeside = (clause) =>
    clause.sentence.line === sentence.line && Math.abs(clause.index - index) === 1;
  const near =
    ask.strength === 'dated' ? [] : others.filter((clause) => isOnlyAsk || isBeside(clause));
  const isTiedToEvent =
    pointingBack.isIn(folded) || (attending.entries.includes(ask.verb) && !/yardimci/.test(folded));
  const followsFirmAsk = (clause) => ask.strength === 'firm' && clause.index === index + 1;
  const isBareDay = (clause) =>
    clause.index === index + 1 &&
    withoutDays(clause.text, receivedOn).length < 12 &&
    clause.sentence.line === sentence.line;

  return (
    wordsIn(ask.words, deadlineIn) ??
    wordsIn(ask.heading, deadlineIn) ??
    (isTiedToEvent || (meeting.isIn(folded) && / icin | for /.test(folded))
      ? wordsIn(ask.words, comingDayIn)
      : null) ??
    firstIn(
      near.filter((clause) => deadlineNoun.isIn(clause.folded) || isBareDay(clause)),
      deadlineIn,
    ) ??
    firstIn(near.filter(followsFirmAsk), conditionDayIn) ??
    (isTiedToEvent ? firstIn(earlier, comingDayIn) : null) ??
    (ask.kind === 'quote' && ask.strength === 'hint' && !ask.needsDay
      ? firstIn(others, deadlineIn)
      : null) ??
    null
  );
}
