// An event repeats at most once a day and always at the same local time, so a rule only picks days.
import ICAL from 'ical.js';
import { addDays, daysBetween } from '../days.js';
import { isoOf } from './times.js';

const YEARS_AHEAD = 100;
const PERIOD_DAYS = { DAILY: 1, WEEKLY: 7 };

const listOf = (item) => `${item}(,${item}){0,30}`;
const WEEKDAY = '(MO|TU|WE|TH|FR|SA|SU)';
const EVERY = '(;INTERVAL=[1-9]\\d{0,2})?';
const ON_WEEKDAYS = `;BYDAY=${listOf(WEEKDAY)}`;
const IN_MONTH = `(${[
  `;BYMONTHDAY=${listOf('-?([1-9]|[12]\\d|3[01])')}`,
  `;BYDAY=${listOf(`-?[1-4]${WEEKDAY}`)}`,
  `${ON_WEEKDAYS}(;BYSETPOS=${listOf('-?[1-5]')})?`,
].join('|')})?`;

/** The RRULEs that calendar programs offer. On some others, ical.js would search for ever. */
export const KNOWN_RULE = new RegExp(
  `^FREQ=(${[
    `DAILY(${EVERY}|${ON_WEEKDAYS})`,
    `WEEKLY${EVERY}(${ON_WEEKDAYS})?`,
    `MONTHLY(${EVERY}${IN_MONTH}|;BYDAY=5${WEEKDAY})`,
    `YEARLY${EVERY}(;BYMONTH=${listOf('([1-9]|1[0-2])')}${IN_MONTH})?`,
  ].join('|')})(;WKST=${WEEKDAY})?$`,
);

const yearOf = (day) => Number(day.slice(0, 4));
const monthOf = (day) => 12 * yearOf(day) + Number(day.slice(5, 7)) - 1;

/** A day before `from` that is in step with `first`, so that a series' past costs nothing. */
function lateStart({ freq, interval }, first, from) {
  if (freq in PERIOD_DAYS) {
    const step = PERIOD_DAYS[freq] * interval;
    return addDays(first, Math.max(0, Math.floor(daysBetween(first, from) / step) - 1) * step);
  }
  const step = freq === 'YEARLY' ? 12 * interval : interval;
  for (let steps = Math.floor((monthOf(from) - monthOf(first)) / step) - 1; steps > 0; steps -= 1) {
    const day = isoOf(
      Date.UTC(yearOf(first), (monthOf(first) % 12) + steps * step, first.slice(8)),
    ).slice(0, 10);
    // Not every month has a 31st, nor every year a 29 February.
    if (day.endsWith(first.slice(8))) return day;
  }
  return first;
}

/** The days from `from` to `to`, both included, of a series that starts on `first`. */
export function* repeatDays({ rule, until }, first, { from, to }) {
  if (first >= from && first <= to) yield first;
  const [last] = [to, until ?? to, `${yearOf(first) + YEARS_AHEAD}-12-31`].sort();
  if (last < from) return;

  const recur = ICAL.Recur.fromString(rule);
  recur.until = ICAL.Time.fromDateString(last);
  const times = recur.iterator(ICAL.Time.fromDateString(lateStart(recur, first, from)));
  const months = recur.freq === 'YEARLY' && (recur.parts.BYMONTH ?? [Number(first.slice(5, 7))]);
  for (let time = times.next(); time; time = times.next()) {
    const day = time.toString();
    // ical.js turns a 29 February that does not exist into 1 March.
    if (day > first && day >= from && (!months || months.includes(time.month))) yield day;
  }
}
