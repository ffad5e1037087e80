import { isUtf8 } from 'node:buffer';
import { createHash } from 'node:crypto';
import { calendarLimits } from '@turna/common/limits';
import { email as emailAddress } from '@turna/common/schemas/fields';
import { oneLine, shorten, storable } from '@turna/common/text';
import ICAL from 'ical.js';
import { hasMoreThan } from '../separators.js';
import { momentsOf, repeatOf, timesOf, tooManyRepeats, Unusable } from './readTimes.js';
import { responseOf } from './responses.js';
import { zoneFinder } from './zones.js';

const { titleLength, locationLength, notesLength, mostAttendees, mostRepeats } = calendarLimits;
const UNREADABLE = 'Bilgileri okunamadı';
const NOT_UTF8 = 'Harfleri okunamadı. Dosyayı UTF-8 olarak kaydedip yeniden aktarın.';
const LONGEST_UID = 600;
// Lines, parameters and listed values: one for every ten bytes of the largest file.
const MOST_PIECES = calendarLimits.importBytes / 10;
const HIGHEST_SEQUENCE = 2 ** 31 - 1;
const BUSY_FIELDS = ['transp', 'x-microsoft-cdo-busystatus', 'x-microsoft-cdo-intendedstatus'];
const CONFERENCE_FIELDS = ['conference', 'x-google-conference', 'x-microsoft-skypeteamsmeetingurl'];

const textOf = (component, name) =>
  storable(String(component.getFirstPropertyValue(name) ?? ''))
    .normalize()
    .trim();

const lineOf = (component, name, length) => shorten(oneLine(textOf(component, name)), length);

const titleFrom = (summary = '') => shorten(oneLine(summary), titleLength) || 'Başlıksız etkinlik';

const titleOf = (vevent) => titleFrom(textOf(vevent, 'summary'));

function uidOf(vevent) {
  const content = ['summary', 'dtstart'].map((name) => vevent.getFirstProperty(name));
  return (
    lineOf(vevent, 'uid', LONGEST_UID) ||
    createHash('sha256').update(JSON.stringify(content)).digest('hex')
  );
}

function peopleOf(vevent, field) {
  const people = new Map();
  for (const property of vevent.getAllProperties(field).slice(0, mostAttendees)) {
    const address = String(property.getFirstValue());
    // Apple names its users by a path, and gives their address beside it.
    const { data: email } = emailAddress.safeParse(
      /^mailto:/i.test(address)
        ? address.slice(7)
        : (property.getFirstParameter('email') ?? address),
    );
    const name = shorten(oneLine(property.getFirstParameter('cn') ?? ''), titleLength);
    const response = responseOf(property.getFirstParameter('partstat'));
    if (email) people.set(email, { email, name: name || null, userId: null, response });
  }
  return [...people.values()];
}

function listedMoments(vevent, field, zones) {
  const properties = vevent.getAllProperties(field);
  if (properties.flatMap((property) => property.toJSON().slice(3)).length > mostRepeats)
    throw tooManyRepeats();
  return properties.flatMap((property) => momentsOf(property, zones));
}

/** Outlook can call an event OPAQUE and free at once, so any one field's word for free counts. */
function busyOf(vevent, { allDay }) {
  const said = BUSY_FIELDS.map((field) => textOf(vevent, field)).join('');
  const busy = !/FREE|TRANSPARENT/i.test(said);
  const isUsual = !said || busy === !allDay;
  return isUsual ? null : busy;
}

function detailsIn(vevent, zones) {
  const times = timesOf(vevent, zones);
  const links = CONFERENCE_FIELDS.map((field) => textOf(vevent, field));
  return {
    ...times,
    location: lineOf(vevent, 'location', locationLength) || null,
    notes: shorten(textOf(vevent, 'description'), notesLength) || null,
    conferenceUrl: links.find((link) => /^https:\/\/\S{1,2000}$/.test(link)) ?? null,
    busy: busyOf(vevent, times),
    repeat: vevent.hasProperty('recurrence-id') ? null : repeatOf(vevent, times),
    leftOut: listedMoments(vevent, 'exdate', zones),
    added: listedMoments(vevent, 'rdate', zones),
  };
}

function partOf(vevent, method, zones) {
  const cancelled = method === 'CANCEL' || textOf(vevent, 'status').toUpperCase() === 'CANCELLED';
  const recurrenceId = vevent.getFirstProperty('recurrence-id');
  if (recurrenceId?.getFirstParameter('range'))
    throw new Unusable('“Bu ve sonrakiler” biçimindeki değişiklikler desteklenmiyor');
  const [organiser] = peopleOf(vevent, 'organizer');
  const needsNoTime = (cancelled || method === 'REPLY') && !vevent.hasProperty('dtstart');
  return {
    recurrenceId: recurrenceId && momentsOf(recurrenceId, zones)[0],
    sequence: Math.min(
      Math.max(vevent.getFirstPropertyValue('sequence') || 0, 0),
      HIGHEST_SEQUENCE,
    ),
    stamp: storable(String(vevent.getFirstProperty('dtstamp')?.toJSON()[3] ?? '')).slice(0, 19),
    cancelled,
    organiser: organiser && { email: organiser.email, name: organiser.name, userId: null },
    attendees: peopleOf(vevent, 'attendee'),
    title: titleOf(vevent),
    ...(!needsNoTime && detailsIn(vevent, zones)),
  };
}

/** One broken line would fail a whole file, so each event is tried alone first. */
const withoutBrokenEvents = (text, skipped) =>
  text.replace(/^BEGIN:VEVENT$(?:(?!^BEGIN:VEVENT$).)*?^END:VEVENT$/gms, (vevent) => {
    try {
      ICAL.parse(vevent);
      return vevent;
    } catch {
      skipped.push({ title: titleFrom(/^SUMMARY.*?:(.*)/m.exec(vevent)?.[1]), cause: UNREADABLE });
      return '';
    }
  });

function calendarsIn(bytes, skipped) {
  // Unfolded before decoding, as some programs fold in the middle of a letter.
  const unfolded = Buffer.from(bytes)
    .toString('latin1')
    .replace(/(\r\n?|\n)[ \t]/g, '');
  const text = new TextDecoder()
    .decode(Buffer.from(unfolded, 'latin1'))
    .split(/[\r\n]+/)
    .map((line) => line.trimEnd())
    .join('\n');
  const parsed = ICAL.parse(withoutBrokenEvents(text, skipped));
  const roots = typeof parsed[0] === 'string' ? [parsed] : parsed;
  const calendars = roots.filter(([name]) => name === 'vcalendar');
  if (calendars.length === 0) throw new Error('The file holds no VCALENDAR');
  return calendars.map((root) => new ICAL.Component(root));
}

/**
 * An iCalendar file as `{ method, events, skipped }`. An event is `{ uid, parts }`, with a part for
 * its series and one for each changed occurrence. `skipped` names what could not be read, and why.
 * Throws if the file is not iCalendar at all.
 */
function readCalendar({ bytes, homeZone }) {
  if (hasMoreThan(MOST_PIECES, '\n;,', bytes)) throw new Error('Too many pieces');
  const skipped = [];
  const calendars = calendarsIn(bytes, skipped);
  const method = textOf(calendars[0], 'method').toUpperCase() || null;
  const events = new Map();
  const mayBeGarbled = !isUtf8(bytes);

  for (const calendar of calendars) {
    const zones = { homeZone, zoneOf: zoneFinder(calendar) };
    for (const todo of calendar.getAllSubcomponents('vtodo'))
      skipped.push({ title: titleOf(todo), cause: 'Bir etkinlik değil, görev' });
    for (const vevent of calendar.getAllSubcomponents('vevent')) {
      try {
        const part = partOf(vevent, method, zones);
        if (mayBeGarbled && JSON.stringify(part).includes('\ufffd')) throw new Unusable(NOT_UTF8);
        const uid = uidOf(vevent);
        if (!events.has(uid)) events.set(uid, { uid, parts: [] });
        events.get(uid).parts[part.recurrenceId ? 'push' : 'unshift'](part);
      } catch (error) {
        const cause = error instanceof Unusable ? error.message : UNREADABLE;
        skipped.push({ title: titleOf(vevent), cause });
      }
    }
  }
  return { method, events: [...events.values()], skipped };
}

/** For a worker thread: each event as JSON, since the main thread would unpack objects all in one go. */
export function readPackedCalendar(file) {
  const calendar = readCalendar(file);
  return { ...calendar, events: calendar.events.map((event) => JSON.stringify(event)) };
}
