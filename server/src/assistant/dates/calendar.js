import { addDays, daysBetween, weekdayOf } from '@turna/common/days';

export const FRIDAY = 4;
const LONG_PAST_DAYS = 120;

const written = (time) => new Date(time).toISOString().slice(0, 10);

export const partsOfDay = (day) => day.split('-').map(Number);

/** Null for a day that the calendar lacks, such as 31 April. */
export function realDay(year, month, dayOfMonth) {
  const time = Date.UTC(year, month - 1, dayOfMonth);
  return new Date(time).getUTCMonth() === month - 1 ? written(time) : null;
}

/** A day written without its year is the coming one, unless it passed only lately. */
export function nearestDay(from, month, dayOfMonth) {
  const [year] = partsOfDay(from);
  const days = [year - 1, year, year + 1].map((each) => realDay(each, month, dayOfMonth));
  return days.find((day) => day && daysBetween(day, from) <= LONG_PAST_DAYS) ?? null;
}

/** That day of a later month, or the month's last if it is shorter. */
export function inMonth(from, monthsAhead, dayOfMonth) {
  const [year, month] = partsOfDay(from);
  const last = Date.UTC(year, month + monthsAhead, 0);
  return written(Math.min(last, Date.UTC(year, month - 1 + monthsAhead, dayOfMonth)));
}

export const inWeek = (from, weeksAhead, weekday) =>
  addDays(from, weeksAhead * 7 + weekday - weekdayOf(from));

export const nextWeekday = (from, weekday) =>
  inWeek(from, weekday > weekdayOf(from) ? 0 : 1, weekday);

/** Skips weekends only, so a holiday can make the result early but never late. */
export function addBusinessDays(from, count) {
  const start = Math.min(weekdayOf(from), FRIDAY) + count;
  return count === 0 ? from : inWeek(from, Math.floor(start / 5), start % 5);
}
