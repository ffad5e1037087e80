// A "series" is an event as stored, repeating or not. An occurrence of a repeating one is named by
// the day, in the series' zone, on which the rule puts it; `exceptions` are kept under those days.
import { addDays, daysBetween } from '../days.js';
import { formatTime } from '../format.js';
import { repeatDays } from './recurrence.js';
import { DAY_MS, dayIn, isoOf, msAt, touches } from './times.js';

const DETAILS = ['title', 'location', 'notes', 'conferenceUrl', 'busy', 'allDay', 'start', 'end'];

/** What can differ between one occurrence and its series. */
export const detailsOf = (event) =>
  Object.fromEntries(DETAILS.map((field) => [field, event[field] ?? null]));

/** Whether an event takes up its people's time. Unless it says, an all-day one does not. */
export const isBusy = ({ busy, allDay }) => busy ?? !allDay;

export const lengthOf = ({ start, end }) => Date.parse(end) - Date.parse(start);

export const lastsADayOrMore = (event) => lengthOf(event) >= DAY_MS;

export const sameTimes = (left, right) => left.start === right.start && left.end === right.end;

export function timesOn(series, day) {
  const { allDay, start, end, timeZone } = series;
  if (allDay) return { start: day, end: addDays(day, daysBetween(start, end)) };
  const startMs = msAt(day, formatTime(start, timeZone), timeZone);
  return { start: isoOf(startMs), end: isoOf(startMs + lengthOf(series)) };
}

/** The details of the occurrence of that day or, without a day, of the series itself. */
export function occurrenceOf(series, day) {
  if (!day) return { ...detailsOf(series), occurrence: null };
  const details = series.exceptions[day]?.details;
  return { ...(details ?? { ...detailsOf(series), ...timesOn(series, day) }), occurrence: day };
}

const ruleDays = (series, bounds) =>
  repeatDays(series.repeat, dayIn(series.start, series.timeZone), bounds);

export function hasOccurrence(series, day) {
  const { cancelled, details } = series.exceptions[day] ?? {};
  if (cancelled) return false;
  return Boolean(
    details || (series.repeat && ruleDays(series, { from: day, to: day }).next().value),
  );
}

/** The occurrences that touch a range: first the changed ones, then the rest in order of time. */
export function* occurrencesIn(series, range) {
  for (const [day, { details }] of Object.entries(series.exceptions)) {
    if (details && touches(details, range)) yield occurrenceOf(series, day);
  }
  if (!series.repeat) {
    if (!series.onlyExceptions && touches(series, range)) yield occurrenceOf(series);
    return;
  }
  // A day more on each side, as the series' zone need not be the reader's.
  const from = addDays(range.days.start, -1 - Math.ceil(lengthOf(series) / DAY_MS));
  for (const day of ruleDays(series, { from, to: range.days.end })) {
    const { cancelled, details } = series.exceptions[day] ?? {};
    const occurrence = !cancelled && !details && occurrenceOf(series, day);
    if (occurrence && touches(occurrence, range)) yield occurrence;
  }
}
