import { z } from 'zod';
import { KNOWN_RULE } from '../calendar/recurrence.js';
import { DAY_MS, dayIn, isDay } from '../calendar/times.js';
import { calendarLimits, searchLimits } from '../limits.js';
import {
  day,
  email,
  id,
  instant,
  line,
  listOf,
  pageQuery,
  paragraphs,
  timeZone,
} from './fields.js';

const { titleLength, locationLength, notesLength, mostAttendees, longestDays, eventsPerPage } =
  calendarLimits;

export const moment = z
  .union([instant, day], 'Geçerli bir tarih ve saat girin')
  .refine((text) => text >= '1900' && text < '2200', 'Tarih 1900 ile 2199 arasında olmalı');

const answer = z.enum(['accepted', 'tentative', 'declined']);
const response = z.enum(['needsAction', ...answer.options]);

const repeat = z.object({
  rule: z
    .string()
    .regex(KNOWN_RULE, 'Bu yineleme kuralı desteklenmiyor')
    .describe('An iCalendar RRULE, without COUNT or UNTIL.'),
  until: day.nullable().default(null).describe('The last day on which an occurrence may start.'),
});

export const eventTimes = z
  .looseObject({ allDay: z.boolean(), start: moment, end: moment })
  .refine(({ start, end }) => Date.parse(end) > Date.parse(start), {
    path: ['end'],
    error: 'Bitiş, başlangıçtan sonra olmalı',
  })
  .refine(({ start, end }) => Date.parse(end) - Date.parse(start) <= longestDays * DAY_MS, {
    path: ['end'],
    error: `Bir etkinlik en fazla ${longestDays} gün sürebilir`,
  })
  .refine(({ allDay, start, end }) => allDay || !(isDay(start) || isDay(end)), {
    path: ['start'],
    error: 'Tüm gün sürmeyen bir etkinlik için saat de girin',
  })
  .refine(
    (times) => !times.repeat?.until || times.repeat.until >= dayIn(times.start, times.timeZone),
    {
      path: ['repeat', 'until'],
      error: 'Yineleme, başlangıçtan önce bitemez',
    },
  );

export const eventFields = z.object({
  title: line(titleLength).min(1, 'Etkinliğe bir başlık verin'),
  start: moment,
  end: moment,
  allDay: z.boolean().optional(),
  busy: z.boolean().nullish(),
  location: line(locationLength).nullish(),
  notes: paragraphs(notesLength).nullish(),
  attendees: z
    .array(z.object({ email, name: line(titleLength).nullish() }))
    .max(mostAttendees, `En fazla ${mostAttendees} kişi davet edilebilir`)
    .optional(),
  repeat: repeat.nullish(),
  timeZone: timeZone
    .optional()
    .describe("The zone whose clocks a repeating event follows; by default the organiser's."),
});

export const newEvent = eventFields.extend({ id: id.optional() });

export const whichOccurrence = z.object({
  occurrence: day.nullish().describe('The day of one occurrence. Without it, the whole series.'),
});

export const eventChange = eventFields.partial().extend(whichOccurrence.shape);

export const rsvp = whichOccurrence.extend({ response: answer });

export const reminderChange = z.object({
  reminderMinutes: z.int().min(0).max(calendarLimits.earliestReminderMinutes).nullable(),
});

const person = z.object({ email: z.string(), name: z.string().nullable(), userId: id.nullable() });

const details = z.object({
  title: z.string(),
  location: z.string().nullable(),
  notes: z.string().nullable(),
  conferenceUrl: z.string().nullable(),
  busy: z.boolean().nullable().describe('Null for the usual: busy unless all day.'),
  allDay: z.boolean(),
  start: moment,
  end: moment,
});

export const event = details.extend({
  id,
  orgId: id,
  organiserId: id.nullable().describe('Null for an event that was organised outside Turna.'),
  organiser: person,
  attendees: z.array(person.extend({ response })),
  response: response.nullable().describe("The reader's own answer; null for the organiser."),
  ...reminderChange.shape,
  timeZone: z.string(),
  repeat: repeat.nullable(),
  occurrence: day.nullable(),
  series: details
    .extend({ response: response.nullable() })
    .nullable()
    .describe("For an occurrence, the details of its series and the reader's answer to that."),
});

export const eventsQuery = pageQuery
  .extend({
    from: moment,
    to: moment.describe('Exclusive.'),
    limit: z.coerce.number().int().min(1).max(eventsPerPage).default(eventsPerPage),
  })
  .refine(({ from, to }) => Date.parse(to) > Date.parse(from), {
    path: ['to'],
    error: 'Bitiş, başlangıçtan sonra olmalı',
  });

export const eventSearch = z.object({ q: line(searchLimits.queryLength).min(1) });

export const eventPage = listOf(event);

export const holidaysQuery = z.object({
  from: day.optional(),
  to: day.optional().describe('Included.'),
});

export const holidayDetails = z.object({
  date: day.refine((date) => date >= '1900', 'Geçerli bir tarih girin'),
  name: line(120).min(1),
  halfDay: z.boolean().default(false),
});

export const holidayYear = z.object({ year: z.int().min(2017).max(2100) });

export const holidayList = listOf(
  z.object({ date: day, name: z.string(), country: z.literal('TR'), halfDay: z.boolean() }),
);

export const availabilityQuestion = z.object({
  userIds: z.array(id).max(mostAttendees),
  day,
  minutes: z
    .int()
    .min(1)
    .max(24 * 60),
  eventId: id.optional().describe('The event that is being moved, which is not in its own way.'),
});

const period = z.object({ start: instant, end: instant });

export const availability = z.object({
  people: z.array(z.object({ userId: id, busy: z.array(period) })),
  suggestions: z.array(period),
});

export const mailInvitation = z.object({
  outcome: z.enum([
    'pending',
    'invited',
    'cancelled',
    'answered',
    'offered',
    'superseded',
    'refused',
    'unreadable',
    'none',
  ]),
  event: event.nullable(),
  proposal: details
    .pick({ allDay: true, start: true, end: true })
    .optional()
    .describe('The other time that an attendee asks for.'),
});

export const calendarImport = z.object({
  imported: z.int(),
  alreadyThere: z.int(),
  skipped: z.array(z.object({ title: z.string(), cause: z.string() })),
});
