// An event's `start` and `end` are ISO instants or, when it is `allDay`, days. The end is exclusive.
import { TZDate } from '@date-fns/tz';
import { addDays, dayOf, weekdayOf } from '../days.js';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const isDay = (moment) => moment.length === 'YYYY-MM-DD'.length;

export const isoOf = (ms) => new Date(ms).toISOString();

export const mondayOf = (day) => addDays(day, -weekdayOf(day));

/** The milliseconds at which clocks in the zone show `time` (HH:mm, or with seconds) on `day`. */
export function msAt(day, time, timeZone) {
  const [year, month, ...rest] = `${day}-${time}`.split(/[-:]/).map(Number);
  return new TZDate(year, month - 1, ...rest, timeZone).getTime();
}

const midnightOf = (day, timeZone) => msAt(day, '00:00', timeZone);

export const dayIn = (moment, timeZone) => (isDay(moment) ? moment : dayOf(moment, timeZone));

export const msOf = (moment, timeZone) =>
  isDay(moment) ? midnightOf(moment, timeZone) : Date.parse(moment);

/**
 * The days that a stretch touches. One that starts at a written midnight is taken as written,
 * whatever its offset; any other is read on the clocks of `timeZone`.
 */
export function wholeDays({ start, end }, timeZone) {
  const atMidnight = (moment) => /^[\d-]+(T00:00(:00(\.0+)?)?([Z+-].*))?$/.test(moment);
  if (atMidnight(start))
    return { start: start.slice(0, 10), end: addDays(end.slice(0, 10), atMidnight(end) ? 0 : 1) };
  return {
    start: dayOf(start, timeZone),
    end: addDays(dayOf(msOf(end, timeZone) - 1, timeZone), 1),
  };
}

/** A stretch to look for events in: `from` and `to` in milliseconds, and its `days` for all-day ones. */
export const rangeOf = (start, end, timeZone) => ({
  from: msOf(start, timeZone),
  to: msOf(end, timeZone),
  days: wholeDays({ start, end }, timeZone),
});

export const rangeOfDays = (first, count, timeZone) =>
  rangeOf(first, addDays(first, count), timeZone);

export function touches({ allDay, start, end }, { from, to, days }) {
  if (allDay) return start < days.end && end > days.start;
  // Other calendars have events of no length.
  return Date.parse(start) < to && (Date.parse(end) > from || Date.parse(start) === from);
}

export const byStart = (left, right) => Date.parse(left.start) - Date.parse(right.start);
