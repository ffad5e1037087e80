// A "day" is a calendar date written YYYY-MM-DD. It has no zone, and sorts as text.
import { TZDate, tzOffset } from '@date-fns/tz';

export const DEFAULT_TIME_ZONE = 'Europe/Istanbul';

const DAY_MS = 24 * 60 * 60 * 1000;

export const inZone = (instant, timeZone) => new TZDate(new Date(instant), timeZone);

/** What the zone's clocks show, as YYYY-MM-DDTHH:mm. Far quicker than `inZone`, for the rows of lists. */
export function clockOf(instant, timeZone) {
  const date = new Date(instant);
  return new Date(date.getTime() + tzOffset(timeZone, date) * 60_000).toISOString().slice(0, 16);
}

export const dayOf = (instant, timeZone) => clockOf(instant, timeZone).slice(0, 10);

export const addDays = (day, count) =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** 0 for Monday to 6 for Sunday. */
export const weekdayOf = (day) => (new Date(day).getUTCDay() + 6) % 7;
