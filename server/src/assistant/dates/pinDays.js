import { formatDay } from '@turna/common/format';
import { inflectName } from '../text/suffixes.js';
import { foldInPlace, remembering } from '../text/words.js';
import { findDays } from './findDays.js';

const RELATIVE =
  /\b(?:bu ?gun|yarin|yrn|dun|obur gun|bu (?=sabah|aksam|gece|ogle)|(?<week>(?:haftaya|bu|gelecek|onumuzdeki)(?: hafta)?) (?=pazar|sali|carsamba|persembe|cuma)|(?<english>(?:the )?day after tomorrow|today|tonight|tomorrow|yesterday|this (?:morning|afternoon|evening)|next [a-z]+day))/;
const PART_OF_DAY = /^(?:bu|\S+) (sabah|aksam|gece)(y?[ae]|ki|[dt][ae]n)?\b/;
const PARTS = { sabah: 'sabahı', aksam: 'akşamı', gece: 'gecesi' };
const PART_ENDINGS = { a: 'na', ye: 'ne', tan: 'ndan', dan: 'ndan', den: 'nden' };
const CASES = [
  [/^y?[ae]$/, '(y)A'],
  [/^d[ae]n$/, 'DAn'],
  [/k[iu]$/, 'DAki'],
  [/^d[iu]r$/, 'DIr'],
];

const englishFormat = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'long',
  timeZone: 'UTC',
});

export const englishDay = (day) => englishFormat.format(new Date(day));

const dateOf = remembering((day) => formatDay(day, 'd MMMM'));
const withWeekdayOf = remembering((day) => formatDay(day, 'd MMMM EEEE'));

function partOfDay([, part, ending = '']) {
  if (ending === 'ki') return PARTS[part] + (part === 'gece' ? 'ndeki' : 'ndaki');
  return PARTS[part] + (PART_ENDINGS[ending] ?? '');
}

/** What to write for a relative day, and how many letters that replaces. `rest` starts at the day. */
function pinned({ day, start, end, ending, phraseEnd }, rest, written) {
  const length = end - start;
  const match = RELATIVE.exec(rest);
  if (match?.index !== 0 || /\d/.test(written)) return [written, length];
  if (match.groups.english) return [`${written} (${englishDay(day)})`, length];

  const date = dateOf(day);
  const suffix = CASES.find(([pattern]) => pattern.test(ending.replace("'", '')))?.[1];
  if (match.groups.week) {
    const withWeekday = withWeekdayOf(day);
    if (suffix === '(y)A') return [`${withWeekday} gününe`, length];
    return [
      suffix ? inflectName(date, suffix) : withWeekday + (phraseEnd > end ? '' : ' günü'),
      length,
    ];
  }
  const part = PART_OF_DAY.exec(rest);
  if (part) return [`${date} ${partOfDay(part)}`, part[0].length];
  if (match[0] === 'bu ') return [`${date} `, 3];

  if (suffix) return [inflectName(date, suffix), length];
  const after = rest.slice(length);
  const within = /^ (gun )?ic(eris)?inde\b/.exec(after)?.[0];
  if (within) return [inflectName(date, 'DA'), length + within.length];
  if (phraseEnd > end) return [withWeekdayOf(day), length];
  const staysBare =
    /^( (icin|itibar\w+|ile|ve|veya|degil|son)\b|[.!?;)]|$|[^.;,]{0,30} son gun)/.test(after);
  return [staysBare ? date : inflectName(date, 'DA'), length];
}

/**
 * Writes out the days that would go stale: "yarına kadar", written on `from`, becomes
 * "8 Ocak’a kadar". English is quoted, so it keeps its word: "tomorrow (8 January)".
 */
export function pinDays(text, from) {
  const folded = foldInPlace(text);
  if (!RELATIVE.test(folded)) return text;
  return findDays(text, from).reduceRight((result, found) => {
    const [words, length] = pinned(
      found,
      folded.slice(found.start),
      text.slice(found.start, found.end),
    );
    return result.slice(0, found.start) + words + result.slice(found.start + length);
  }, text);
}
