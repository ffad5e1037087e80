// What can be told of a stored series, and how answers change it. Nothing here touches the database.
//
// An exception is `{ cancelled }`, or any of: `details` for a changed occurrence, `added` for one that
// no rule gives, `answers` by address, and its own `sequence`, `stamp` and `askedIn`.
import { randomUUID } from 'node:crypto';
import { detailsOf, occurrenceOf } from '@turna/common/calendar/occurrences';

export const personOf = ({ email, displayName, userId }) => ({ email, name: displayName, userId });

export const newSeries = ({ id = randomUUID(), ...fields }) => ({
  id,
  firstSender: null,
  sequence: 0,
  stamp: '',
  askedIn: 0,
  cancelled: false,
  repeat: null,
  exceptions: {},
  onlyExceptions: false,
  attendees: [],
  ...fields,
});

export const isOrganisedHere = (series) => series.organiser.userId !== null;

/** The users in whose calendars it belongs. */
export const memberIdsOf = ({ ownerId, attendees }) => [
  ...new Set([ownerId, ...attendees.flatMap(({ userId }) => userId ?? [])]),
];

export const withException = (series, day, changes) => ({
  ...series,
  exceptions: { ...series.exceptions, [day]: { ...series.exceptions[day], ...changes } },
});

/** An attendee's `{ response, stamp }` for one occurrence or, without a day, for the series. */
export const answerOf = (series, day, attendee) =>
  series.exceptions[day]?.answers?.[attendee.email] ?? attendee;

/** An answer to the series also replaces that person's answers to single occurrences. */
export function withAnswer(series, day, email, answer) {
  if (day)
    return withException(series, day, {
      answers: { ...series.exceptions[day]?.answers, [email]: answer },
    });
  const exceptions = Object.entries(series.exceptions).map(([key, exception]) => [
    key,
    { ...exception, answers: { ...exception.answers, [email]: undefined } },
  ]);
  return {
    ...series,
    exceptions: Object.fromEntries(exceptions),
    attendees: series.attendees.map((one) => (one.email === email ? { ...one, ...answer } : one)),
  };
}

/** An occurrence, by default the series itself, as the API gives it to one reader. */
export function eventFor(reader, series, shown = occurrenceOf(series)) {
  const attendees = series.attendees.map((attendee) => ({
    email: attendee.email,
    name: attendee.name,
    userId: attendee.userId,
    response: answerOf(series, shown.occurrence, attendee).response,
  }));
  const ownIn = (people) => people.find(({ userId }) => userId === reader.userId)?.response ?? null;
  return {
    id: series.id,
    orgId: reader.orgId,
    organiserId: series.organiser.userId,
    organiser: series.organiser,
    ...shown,
    attendees,
    response: ownIn(attendees),
    reminderMinutes: series.reminderMinutes,
    timeZone: series.timeZone,
    repeat: series.repeat,
    series: shown.occurrence && { ...detailsOf(series), response: ownIn(series.attendees) },
  };
}
