import { asWholeWords, wordLists } from '../text/phrases.js';
import { foldInPlace, remembering } from '../text/words.js';
import { dayRulesFor, timeOfDayRule } from './rules.js';

const {
  cue,
  months,
  weekdays,
  afterName,
  afterSunday,
  beforeDeadline,
  partOfDay,
  afterDeadline,
  describing,
} = wordLists('dates');

const ANY_CUE = new RegExp(`\\d|\\b(?:${cue.pattern}\\b|${weekdays.pattern}|${months.pattern})`);
const DEADLINE_OPENING = asWholeWords(`(?:(${beforeDeadline.pattern})|on) $`);
const CLOCK =
  /^,? (?:saat |at |by |en gec )*(?:\d\d?[:.]\d\d(?: ?[ap]m)?|\d\d? ?[ap]m|\d\d?(?='|[dty]?[ae]\b))(?:'?[a-z]{1,3}\b| [dty]?[ae]\b)?/;
const TIME =
  /(?<![\d.,:])(?:([01]?\d|2[0-3])[:.]([0-5]\d)(?![.,]?\d| tarih)|(?<=saat )(\d\d?)\b|(\d\d?)(?= ?[ap]m\b|'[dt][ae]\b))( ?pm\b)?/g;

function isOtherWord(folded, { 0: words, index }) {
  const next = folded.slice(index + words.length + 1);
  if (/^(bu )?pazar(?!tesi)/.test(words)) return !afterSunday.opens(next);
  if (words.endsWith('sonu')) return /^(?!itibar)[a-z]/.test(next); // "yıl sonu sayımı"
  return words === 'cuma' && Boolean(afterName.opens(next));
}

function matchesOf(rules, folded, from) {
  const found = [];
  for (const [rank, { pattern, resolve }] of rules.entries()) {
    for (let match = pattern.exec(folded); match; match = pattern.exec(folded)) {
      const [start, end] = [match.index, pattern.lastIndex];
      if (found.some((other) => start < other.end && end > other.start)) continue;
      if (isOtherWord(folded, match)) continue;
      found.push({ start, end, rank, ending: match.groups.ending, day: resolve(from, match) });
    }
  }
  return found.filter(({ day }) => day).sort((left, right) => left.start - right.start);
}

/** "8 Ocak Cuma" and "yarın (cuma)" name one day, and the more exact words decide which. */
function joinNeighbours(matches, folded) {
  const joined = [];
  for (const match of matches) {
    const last = joined.at(-1);
    const between = last && !last.ending && folded.slice(last.end, match.start);
    const hasWeekday =
      between && weekdays.isIn(folded.slice(last.start, match.end - match.ending.length));
    if (between === ' (' || (hasWeekday && /^,? $/.test(between) && last.rank !== match.rank)) {
      last.end = match.end + (between === ' (' && folded[match.end] === ')' ? 1 : 0);
      last.ending = match.ending;
      if (match.rank < last.rank) last.day = match.day;
    } else joined.push(match);
  }
  return joined;
}

/** Widens a day to its whole phrase: "en geç | cuma | günü saat 10.00'a kadar". */
function withPhrase({ start, end, ending, day }, folded, isImplied) {
  const opening = DEADLINE_OPENING.exec(folded.slice(Math.max(0, start - 60), start));
  let phraseEnd = end;
  const take = (list) => {
    const words = folded[phraseEnd] === ' ' && list.opens(folded.slice(phraseEnd + 1));
    if (words) phraseEnd += words.length + 1;
    return Boolean(words);
  };
  while (take(partOfDay));
  const clockStart = phraseEnd;
  phraseEnd += CLOCK.exec(folded.slice(phraseEnd))?.[0].length ?? 0;
  const hasClock = phraseEnd > clockStart;
  const isDeadline =
    take(afterDeadline) ||
    Boolean(opening?.[1]) ||
    /^within|icinde$|bitmeden$/.test(folded.slice(start, phraseEnd));
  const describes =
    /k[iu]$|^'s$/.test(ending) ||
    Boolean(describing.opens(folded.slice(end + 1))) ||
    /\b(dated|from|since|of|for) $/.test(folded.slice(Math.max(0, start - 7), start));
  return {
    day,
    start,
    end,
    ending,
    phraseStart: start - (opening?.[0].length ?? 0),
    phraseEnd,
    clockStart: hasClock ? clockStart : null,
    isDeadline,
    isImplied,
    describes: describes && !isDeadline,
  };
}

/**
 * Every day that Turkish or English text names, counted from the day `from`. `start` and `end`
 * hold the day's own words. A day `describes` something in "yarınki toplantı" or "3 Ocak tarihli".
 */
export const findDays = (text, from) => daysFrom(from)(text);

const daysFrom = remembering((from) => remembering((text) => readDays(text, from)));

function readDays(text, from) {
  const folded = foldInPlace(text);
  if (!ANY_CUE.test(folded)) return [];
  const named = matchesOf(dayRulesFor(folded), folded, from);
  const matches = named.length > 0 ? named : matchesOf([timeOfDayRule], folded, from).slice(0, 1);
  return joinNeighbours(matches, folded).map((match) =>
    withPhrase(match, folded, named.length === 0),
  );
}

/** The day by which the words want something done, or null if they name none. */
export function findDueDate(words, from) {
  const days = findDays(words ?? '', from);
  return (
    (days.find((each) => each.isDeadline) ?? days.find((each) => !each.describes) ?? days[0])
      ?.day ?? null
  );
}

/** The clock times in the text, as HH:mm. */
export const findTimes = (text) =>
  [...foldInPlace(text).matchAll(TIME)].flatMap(
    ([, exact, minutes = '00', spoken, bare, afternoon]) => {
      const hour = Number(exact ?? spoken ?? bare);
      // Nobody at work means the night by "saat 3'te".
      const isAfternoon = hour < 12 && (afternoon || (!exact && hour < 7));
      return hour < 24
        ? [`${String(isAfternoon ? hour + 12 : hour).padStart(2, '0')}:${minutes}`]
        : [];
    },
  );
