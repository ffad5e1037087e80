// Dates and sizes as Turkish readers write them.
import { format } from 'date-fns/format';
import { tr } from 'date-fns/locale/tr';
import { clockOf, dayOf, daysBetween } from './days.js';

const NEAR_DAYS = { '-1': 'Dün', 0: 'Bugün', 1: 'Yarın' };
const SIZE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

/** A day in a date-fns pattern; by default "7 Ocak 2027 Perşembe". */
export const formatDay = (day, pattern = 'd MMMM yyyy EEEE') =>
  format(new Date(`${day}T12:00`), pattern, { locale: tr });

export const formatTime = (instant, timeZone) => clockOf(instant, timeZone).slice(-5);

/** "Bugün", "Dün", "Yarın", a weekday within the week, else "29 Ara" (with the year when far). */
export function formatNearDay(day, today) {
  const distance = daysBetween(today, day);
  if (distance in NEAR_DAYS) return NEAR_DAYS[distance];
  if (Math.abs(distance) < 7) return formatDay(day, 'EEEE');
  return formatDay(day, Math.abs(distance) < 180 ? 'd MMM' : 'd MMM yyyy');
}

/** For list rows: the time for today, the day for anything older. */
export function formatListTime(instant, { today, timeZone }) {
  const day = dayOf(instant, timeZone);
  return day === today ? formatTime(instant, timeZone) : formatNearDay(day, today);
}

/** "Bugün 09:12", "29 Ara 16:40". */
export const formatMoment = (instant, { today, timeZone }) =>
  `${formatNearDay(dayOf(instant, timeZone), today)} ${formatTime(instant, timeZone)}`;

/** "246 KB", "1,8 MB". */
export function formatSize(bytes) {
  let size = bytes;
  let unit = 0;
  while (size >= 1000 && unit < SIZE_UNITS.length - 1) {
    size /= 1024;
    unit += 1;
  }
  return `${size.toFixed(unit < 2 ? 0 : 1).replace('.', ',')} ${SIZE_UNITS[unit]}`;
}

/** "14:59". */
export const formatCountdown = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
