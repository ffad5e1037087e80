import { timesOn } from '@turna/common/calendar/occurrences';
import { KNOWN_RULE, repeatDays } from '@turna/common/calendar/recurrence';
import { dayIn, isDay, isoOf, msAt, msOf, wholeDays } from '@turna/common/calendar/times';
import { addDays } from '@turna/common/days';
import { calendarLimits } from '@turna/common/limits';
import { eventTimes, moment as usableMoment } from '@turna/common/schemas/calendar';

const DAY_PARTS = ['BYMONTH', 'BYWEEKNO', 'BYYEARDAY', 'BYMONTHDAY', 'BYDAY', 'BYSETPOS'];
const TIME_PARTS = ['BYHOUR', 'BYMINUTE', 'BYSECOND'];
const WEEKDAYS = [null, 'SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

/** Why an event cannot be taken, in Turkish. */
export class Unusable extends Error {}

export const tooManyRepeats = () =>
  new Unusable(`Yineleme sayısı ${calendarLimits.mostRepeats} sınırını aşıyor`);

/** A property's values, each as `{ moment, timeZone }`. Times without a zone are in `homeZone`. */
export function momentsOf(property, { zoneOf, homeZone }) {
  // The values as written: ical.js would read a TZID that the file does not define as no zone at all.
  const [, { tzid }, , ...values] = property.toJSON();
  return values.map((value) => {
    const [, day, time, utc] = /^([\d-]*)(?:T(\d\d:\d\d:\d\d)(Z)?)?/.exec([value].flat()[0]);
    if (!usableMoment.safeParse(day).success)
      throw new Unusable('Tarihi okunamadı ya da 1900–2199 dışında');
    if (!time) return { moment: day, timeZone: homeZone };
    const localZone = tzid ? zoneOf(tzid, day) : homeZone;
    const timeZone = utc ? 'UTC' : localZone;
    if (!timeZone) throw new Unusable(`Saat dilimi tanınmıyor: ${tzid.slice(0, 80)}`);
    return { moment: isoOf(msAt(day, time, timeZone)), timeZone };
  });
}

function endOf(vevent, start, zones) {
  const dtend = vevent.getFirstProperty('dtend');
  if (dtend) return momentsOf(dtend, zones)[0].moment;
  const seconds = vevent.getFirstPropertyValue('duration')?.toSeconds() ?? 0;
  return isoOf(Date.parse(start) + seconds * 1000);
}

/** `{ allDay, start, end, timeZone }` of a VEVENT. */
export function timesOf(vevent, zones) {
  const dtstart = vevent.getFirstProperty('dtstart');
  if (!dtstart) throw new Unusable('Başlangıç zamanı yok');
  const [{ moment: start, timeZone }] = momentsOf(dtstart, zones);
  const end = endOf(vevent, start, zones);
  // Outlook writes an all-day meeting as midnight to midnight, and flags it.
  const allDay =
    isDay(start) || vevent.getFirstPropertyValue('x-microsoft-cdo-alldayevent') === 'TRUE';
  const dayZone = timeZone === 'UTC' ? zones.homeZone : timeZone;
  const times = allDay
    ? { allDay, timeZone: dayZone, ...wholeDays({ start, end }, dayZone) }
    : { allDay, timeZone, start, end: isoOf(msOf(end, timeZone)) };

  const hasNoLength = times.start === times.end;
  if (hasNoLength && allDay) times.end = addDays(times.start, 1);
  const { error } = eventTimes.safeParse(
    hasNoLength ? { ...times, end: isoOf(Date.parse(times.start) + 1) } : times,
  );
  if (error) throw new Unusable(error.issues[0].message);
  return times;
}

function lastDayOf({ count, until }, rule, times) {
  const first = dayIn(times.start, times.timeZone);
  if (until) {
    if (until.year >= 2200) return null;
    const written = until.toString();
    if (!written.endsWith('Z')) return written.slice(0, 10);
    const day = dayIn(written, times.timeZone);
    const startsLater = msOf(timesOn(times, day).start, times.timeZone) > Date.parse(written);
    return addDays(day, startsLater ? -1 : 0);
  }
  if (!count) return null;
  if (count > calendarLimits.mostRepeats) throw tooManyRepeats();
  const days = [];
  for (const day of repeatDays({ rule }, first, { from: first, to: '2199-12-31' })) {
    if (days.push(day) >= count) break;
  }
  return days.at(-1);
}

/** Outlook and Google restate the first day in a rule, which would pin a series that is moved later. */
function withoutFirstDay(rule, { start, timeZone }) {
  const day = dayIn(start, timeZone);
  const [, month, date] = day.split('-').map(Number);
  const weekday = WEEKDAYS[new Date(day).getUTCDay() + 1];
  const restated = {
    WEEKLY: `;BYDAY=${weekday}(;WKST=..)?$`,
    MONTHLY: `;BYMONTHDAY=${date}$`,
    YEARLY: `;BYMONTH=${month}(;BYMONTHDAY=${date})?$`,
  }[rule.split(/[=;]/)[1]];
  return restated ? rule.replace(new RegExp(restated), '') : rule;
}

/** A VEVENT's RRULE as `{ rule, until }`, or null if it has none. */
export function repeatOf(vevent, times) {
  const recur = vevent.getFirstPropertyValue('rrule');
  if (!recur) return null;
  const { freq, interval, parts, wkst } = recur;
  if (/SECOND|MINUTE|HOUR/.test(freq) || TIME_PARTS.some((part) => parts[part]?.length > 1))
    throw new Unusable('Günde birden çok kez yineleniyor');

  const rule = [
    `FREQ=${freq}`,
    interval > 1 && `INTERVAL=${interval}`,
    ...DAY_PARTS.map((part) => parts[part] && `${part}=${parts[part]}`.replaceAll('+', '')),
    freq === 'WEEKLY' && interval > 1 && WEEKDAYS[wkst] !== 'MO' && `WKST=${WEEKDAYS[wkst]}`,
  ]
    .filter(Boolean)
    .join(';');
  if (!KNOWN_RULE.test(rule) || vevent.getAllProperties('rrule').length > 1)
    throw new Unusable('Yineleme kuralı desteklenmiyor');
  return { rule: withoutFirstDay(rule, times), until: lastDayOf(recur, rule, times) };
}
