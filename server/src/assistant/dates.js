import { addDays, daysBetween, weekdayOf } from '@turna/common/days';
import { fold } from '@turna/common/turkish';

const WEEKDAYS =
  'pazartesi sali carsamba persembe cuma cumartesi pazar monday tuesday wednesday thursday friday saturday sunday'.split(
    ' ',
  );
const MONTHS =
  'ocak subat mart nisan mayis haziran temmuz agustos eylul ekim kasim aralik january february march april may june july august september october november december'.split(
    ' ',
  );
const FRIDAY = 4;

const weekday = `(${WEEKDAYS.join('|')})(?:'?y?[ae])?\\b`;
const month = `(${MONTHS.join('|')})`;
const weekdayNumber = (name) => WEEKDAYS.indexOf(name) % 7;
const monthNumber = (name) => (MONTHS.indexOf(name) % 12) + 1;

function realDay(year, monthOfYear, dayOfMonth) {
  const date = new Date(Date.UTC(year, monthOfYear - 1, dayOfMonth));
  return date.getUTCMonth() === monthOfYear - 1 ? date.toISOString().slice(0, 10) : null;
}

/** Without a year, a date long past means next year's. */
function nearestDay(from, monthOfYear, dayOfMonth) {
  const year = Number(from.slice(0, 4));
  const day = realDay(year, monthOfYear, dayOfMonth);
  return day && daysBetween(from, day) < -60 ? realDay(year + 1, monthOfYear, dayOfMonth) : day;
}

const inWeek = (from, weeksAhead, dayOfWeek) =>
  addDays(from, weeksAhead * 7 + dayOfWeek - weekdayOf(from));
const lastOfMonth = (from) => addDays(`${addDays(`${from.slice(0, 8)}01`, 31).slice(0, 8)}01`, -1);

// The most exact wording first.
const RULES = [
  [
    /\b(\d{1,2})[./](\d{1,2})[./](20\d\d)\b/,
    (from, day, monthOfYear, year) => realDay(+year, +monthOfYear, +day),
  ],
  [
    new RegExp(`\\b(\\d{1,2}) ${month} (20\\d\\d)`),
    (from, day, name, year) => realDay(+year, monthNumber(name), +day),
  ],
  [
    new RegExp(`\\b(\\d{1,2}) ${month}`),
    (from, day, name) => nearestDay(from, monthNumber(name), +day),
  ],
  [
    new RegExp(`\\b${month} (\\d{1,2})(?!\\d)`),
    (from, name, day) => nearestDay(from, monthNumber(name), +day),
  ],
  [
    new RegExp(`\\b(?:haftaya|gelecek hafta|next) ${weekday}`),
    (from, name) => inWeek(from, 1, weekdayNumber(name)),
  ],
  [/\b(?:obur gun|yarindan sonra)/, (from) => addDays(from, 2)],
  [/\b(?:yarina?|tomorrow)\b/, (from) => addDays(from, 1)],
  [/\b(?:bugun|bu aksam|gun sonu|today|tonight|eod\b)/, (from) => from],
  [new RegExp(`\\b(?:bu|this) ${weekday}`), (from, name) => inWeek(from, 0, weekdayNumber(name))],
  [
    new RegExp(`\\b${weekday}`),
    (from, name) => addDays(from, ((weekdayNumber(name) - weekdayOf(from) + 6) % 7) + 1),
  ],
  [
    /\b(?:bu hafta|hafta sonuna kadar|this week)/,
    (from) => inWeek(from, 0, Math.max(FRIDAY, weekdayOf(from))),
  ],
  [/\b(?:ay sonu|end of the month)/, lastOfMonth],
];

/** The day that Turkish or English words name, counted from the day `from`; null if they name none. */
export function findDueDate(words, from) {
  const folded = fold(words ?? '').replaceAll('’', "'");
  for (const [pattern, resolve] of RULES) {
    const match = pattern.exec(folded);
    if (match) return resolve(from, ...match.slice(1));
  }
  return null;
}

/** The clock time that the words name, as HH:mm, or null. */
export const findTime = (words) =>
  words.match(/\b([01]?\d|2[0-3]):[0-5]\d\b/)?.[0].padStart(5, '0') ?? null;
