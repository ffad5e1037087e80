import { isBusy, occurrenceOf, timesOn } from '@turna/common/calendar/occurrences';
import { isDay, isoOf } from '@turna/common/calendar/times';
import { inZone } from '@turna/common/days';
import ICAL from 'ical.js';
import { PARTSTATS } from './responses.js';
import { zoneDefinition } from './zones.js';

// The space that starts a folded line counts towards its 75 bytes, and ical.js does not count it.
ICAL.foldLength = 74;

const text = (name, value) => value && [name, {}, 'text', value.replace(/\r\n?/g, '\n')];

function time(name, moment, tzid) {
  if (isDay(moment)) return [name, {}, 'date', moment];
  if (!tzid) return [name, {}, 'date-time', `${moment.slice(0, 19)}Z`];
  return [name, { tzid }, 'date-time', inZone(moment, tzid).toISOString().slice(0, 19)];
}

const person = (field, { name, email }, more) => [
  field,
  { ...(name && { cn: name }), ...more },
  'cal-address',
  `mailto:${email}`,
];

// Only a repeating event needs its zone; all others are written in UTC.
const zoneOf = ({ repeat, allDay, timeZone }) =>
  repeat && !allDay && timeZone !== 'UTC' ? timeZone : undefined;

function repetition(series) {
  const { repeat, exceptions } = series;
  const dated = (name, day) => time(name, timesOn(series, day).start, zoneOf(series));
  const days = (kind) => Object.keys(exceptions).filter((day) => exceptions[day][kind]);
  const added = days('added').map((day) => dated('rdate', day));
  if (!repeat) return added;

  const recur = ICAL.Recur.fromString(repeat.rule).toJSON();
  if (repeat.until) recur.until = time('until', timesOn(series, repeat.until).start).at(-1);
  const leftOut = days('cancelled').map((day) => dated('exdate', day));
  return [['rrule', {}, 'recur', recur], ...leftOut, ...added];
}

function vevent(series, day, method) {
  const event = occurrenceOf(series, day);
  const { title, location, notes, conferenceUrl, start, end } = event;
  const tzid = zoneOf(series);
  const attendees = series.attendees.map((attendee) =>
    person('attendee', attendee, {
      partstat: PARTSTATS[(series.exceptions[day]?.answers?.[attendee.email] ?? attendee).response],
      ...(method === 'REQUEST' && { role: 'REQ-PARTICIPANT', rsvp: 'TRUE' }),
    }),
  );
  const properties = [
    text('uid', series.uid),
    time('dtstamp', isoOf(Date.now())),
    ['sequence', {}, 'integer', series.exceptions[day]?.sequence ?? series.sequence],
    time('dtstart', start, tzid),
    time('dtend', end, tzid),
    ...(day ? [time('recurrence-id', timesOn(series, day).start, tzid)] : repetition(series)),
    text('summary', title),
    text('location', location),
    text('description', notes),
    conferenceUrl && ['conference', {}, 'uri', conferenceUrl],
    text('transp', isBusy(event) ? 'OPAQUE' : 'TRANSPARENT'),
    text('status', method === 'CANCEL' ? 'CANCELLED' : 'CONFIRMED'),
    attendees.length > 0 && person('organizer', series.organiser),
    ...attendees,
  ];
  return ['vevent', properties.filter(Boolean), []];
}

function daysToWrite(series, { method, occurrence }) {
  if (occurrence || method === 'REPLY' || method === 'CANCEL') return [occurrence];
  const changed = Object.keys(series.exceptions).filter((day) => series.exceptions[day].details);
  return series.onlyExceptions ? changed : [null, ...changed];
}

/** A series as VEVENTs; with `occurrence`, only that one. */
export const writeSeries = (series, { method, occurrence }) =>
  daysToWrite(series, { method, occurrence })
    .map((day) => ICAL.stringify(vevent(series, day, method)))
    .join('');

/** The iCalendar file around the `written` series of `list`. */
export function writeCalendar(list, written, method) {
  const earliest = new Map();
  for (const { timeZone, start } of list.filter(zoneOf))
    earliest.set(timeZone, Math.min(earliest.get(timeZone) ?? Infinity, Date.parse(start)));
  return [
    `BEGIN:VCALENDAR\r\nPRODID:-//Turna//Takvim//TR\r\nVERSION:2.0\r\nMETHOD:${method}\r\n`,
    ...[...earliest].map(([timeZone, since]) => ICAL.stringify(zoneDefinition(timeZone, since))),
    ...written,
    'END:VCALENDAR\r\n',
  ].join('');
}
