// How the parts of an iCalendar event, from a mail or a file, build and change a user's own copy.
import { withoutTag } from '@turna/common/addresses';
import { detailsOf, lengthOf, occurrenceOf, sameTimes } from '@turna/common/calendar/occurrences';
import { dayIn, isDay, isoOf } from '@turna/common/calendar/times';
import { answerOf, newSeries, personOf } from './series.js';

/** The day that names the occurrence which a RECURRENCE-ID or EXDATE points to. */
export const occurrenceDayOf = (series, { moment, timeZone }) =>
  dayIn(moment, series.allDay && timeZone !== 'UTC' ? timeZone : series.timeZone);

const versionOf = ({ sequence, stamp }) => ({ sequence, stamp });

function supersedes(part, known) {
  if (part.sequence !== known.sequence) return part.sequence > known.sequence;
  return known.cancelled ? part.stamp > known.stamp : part.stamp >= known.stamp;
}

/** A copy that no part has filled yet. Until its series comes, its start names its occurrences. */
export function emptyCopy(owner, { uid, parts: [first] }, organiser) {
  const { moment, timeZone } = first.recurrenceId ?? { moment: isoOf(0), timeZone: 'UTC' };
  return newSeries({
    uid,
    ownerId: owner.userId,
    organiser,
    ...detailsOf({ title: first.title, allDay: isDay(moment), start: moment, end: moment }),
    timeZone,
    onlyExceptions: true,
    attendees: attendeesIn(first, { owner, organiser, response: 'needsAction' }),
  });
}

export const isOwner = (owner) => (person) => owner.emails.includes(withoutTag(person.email));

/** The owner is always among them, also when the mail came through a list. */
function attendeesIn(part, { owner, organiser, response }) {
  const others = part.attendees.filter(
    (one) => !isOwner(owner)(one) && one.email !== organiser.email,
  );
  if (organiser.userId === owner.userId) return others;
  const { email } = part.attendees.find(isOwner(owner)) ?? owner;
  return [{ ...personOf(owner), email, response }, ...others];
}

/** A file says what its owner once answered. A mail cannot: there, their answer stands until the time changes. */
function ownResponse(series, day, part, { owner, fromFile }) {
  if (fromFile) return part.attendees.find(isOwner(owner))?.response ?? 'accepted';
  const me = series.attendees.find(({ userId }) => userId === owner.userId);
  const stands =
    !series.cancelled &&
    !series.exceptions[day]?.cancelled &&
    sameTimes(occurrenceOf(series, day), part) &&
    (day || series.repeat?.rule === part.repeat?.rule);
  return stands ? answerOf(series, day, me).response : 'needsAction';
}

function addedOccurrence(part, start) {
  const end = isoOf(Date.parse(start) + lengthOf(part)).slice(0, start.length);
  return { added: true, details: { ...detailsOf(part), start, end } };
}

function takeSeries(series, part, reader) {
  const response = ownResponse(series, null, part, reader);
  const keepsTimes = sameTimes(series, part) && series.repeat?.rule === part.repeat?.rule;
  // Outlook leaves changed occurrences out of a series' update; they end only with a new time.
  const outlives = ({ sequence, cancelled, added }) =>
    sequence === undefined
      ? keepsTimes && !cancelled && !added
      : keepsTimes || series.onlyExceptions || sequence > part.sequence;
  // "This and the following" comes as the old series cut short, and a new one.
  const isCutOff = (day, { added }) => !added && day > (part.repeat?.until ?? day);
  const exceptions = Object.fromEntries(
    Object.entries(series.exceptions).filter(([day, one]) => outlives(one) && !isCutOff(day, one)),
  );

  for (const when of part.added) {
    if (when.moment !== part.start && isDay(when.moment) === part.allDay)
      exceptions[occurrenceDayOf(part, when)] ??= addedOccurrence(part, when.moment);
  }
  for (const when of part.leftOut) exceptions[occurrenceDayOf(part, when)] = { cancelled: true };

  Object.assign(series, detailsOf(part), versionOf(part), {
    timeZone: part.timeZone,
    repeat: part.repeat,
    exceptions,
    onlyExceptions: false,
    cancelled: false,
    attendees: attendeesIn(part, { ...reader, organiser: series.organiser, response }),
  });
}

function exceptionFrom(series, day, part, reader) {
  if (part.cancelled) return { ...versionOf(part), cancelled: true };
  const response = ownResponse(series, day, part, reader);
  const answers = attendeesIn(part, { ...reader, organiser: series.organiser, response }).map(
    (attendee) => [attendee.email, { response: attendee.response }],
  );
  return {
    ...versionOf(part),
    added: series.exceptions[day]?.added,
    details: detailsOf(part),
    answers: Object.fromEntries(answers),
  };
}

/**
 * The copy after those parts that are newer than what it holds, or nothing if none is.
 * `reader` is `{ owner, fromFile }`.
 */
export function withParts(copy, parts, reader) {
  const series = structuredClone(copy);
  let taken = false;
  for (const part of parts) {
    const day = part.recurrenceId && occurrenceDayOf(series, part.recurrenceId);
    // Occurrences count their versions apart, so one that comes with its series is never behind it.
    const known =
      series.exceptions[day]?.sequence === undefined
        ? !(day && taken) && series
        : series.exceptions[day];
    if (known && !supersedes(part, known)) continue;
    taken = true;
    if (day) series.exceptions[day] = exceptionFrom(series, day, part, reader);
    else if (part.cancelled) Object.assign(series, versionOf(part), { cancelled: true });
    else takeSeries(series, part, reader);
  }
  return taken ? series : undefined;
}
