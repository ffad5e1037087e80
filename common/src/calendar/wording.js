// An event's times in Turkish, for screens, mails and notifications alike.
import ICAL from 'ical.js';
import { addDays, dayOf, daysBetween, weekdayOf } from '../days.js';
import { formatDay, formatTime } from '../format.js';
import { lastsADayOrMore, lengthOf } from './occurrences.js';
import { dayIn, MINUTE_MS } from './times.js';

const PERIODS = {
  DAILY: ['Her gün', 'günde bir'],
  WEEKLY: ['Her hafta', 'haftada bir'],
  MONTHLY: ['Her ay', 'ayda bir'],
  YEARLY: ['Her yıl', 'yılda bir'],
};
const WEEKDAYS = { MO: 'Pzt', TU: 'Sal', WE: 'Çar', TH: 'Per', FR: 'Cum', SA: 'Cmt', SU: 'Paz' };

/** Monday first. */
export const weekdayNames = Object.values(WEEKDAYS);

/** The first and the last day that an event touches. */
function daysOf({ allDay, start, end }, timeZone) {
  const lastMs = Math.max(Date.parse(start), Date.parse(end) - 1);
  return [dayIn(start, timeZone), allDay ? addDays(end, -1) : dayOf(lastMs, timeZone)];
}

/** "7 Ocak 2027 Perşembe", "7 Ocak – 9 Ocak 2027". */
export function formatEventDays(event, timeZone) {
  const [first, last] = daysOf(event, timeZone);
  if (first === last) return formatDay(first);
  return `${formatDay(first, 'd MMMM')} – ${formatDay(last, 'd MMMM yyyy')}`;
}

/** "15:00 – 16:00", "Sal 09:00 – Per 18:00", "Tüm gün". */
export function formatEventHours(event, timeZone) {
  if (event.allDay) return 'Tüm gün';
  const weekday = (instant) =>
    lastsADayOrMore(event) ? `${weekdayNames[weekdayOf(dayOf(instant, timeZone))]} ` : '';
  return [event.start, event.end]
    .map((instant) => weekday(instant) + formatTime(instant, timeZone))
    .join(' – ');
}

export const formatEventTime = (event, timeZone) =>
  `${formatEventDays(event, timeZone)}, ${formatEventHours(event, timeZone)}`;

/** "1 saat 30 dakika". */
export function formatMinutes(minutes) {
  const counts = {
    gün: Math.floor(minutes / (24 * 60)),
    saat: Math.floor(minutes / 60) % 24,
    dakika: Math.floor(minutes % 60),
  };
  return Object.entries(counts)
    .flatMap(([unit, count]) => (count > 0 ? `${count} ${unit}` : []))
    .join(' ');
}

export const formatEventLength = (event) =>
  event.allDay
    ? `${daysBetween(event.start, event.end)} gün`
    : formatMinutes(lengthOf(event) / MINUTE_MS);

/** "Her gün", "2 haftada bir (Sal, Per)". */
export function formatRule(rule) {
  const { freq, interval, parts } = ICAL.Recur.fromString(rule);
  const weekdays = ['DAILY', 'WEEKLY'].includes(freq) && parts.BYDAY;
  if (interval === 1 && String(weekdays) === 'MO,TU,WE,TH,FR') return 'Hafta içi her gün';
  const period = interval === 1 ? PERIODS[freq][0] : `${interval} ${PERIODS[freq][1]}`;
  return weekdays ? `${period} (${weekdays.map((day) => WEEKDAYS[day]).join(', ')})` : period;
}

export const formatRepeat = ({ rule, until }) =>
  formatRule(rule) + (until ? `, son gün ${formatDay(until, 'd MMMM yyyy')}` : '');
