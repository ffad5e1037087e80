// How an organiser's changes alter a series. Nothing here touches the database.
import {
  detailsOf,
  hasOccurrence,
  occurrenceOf,
  sameTimes,
  timesOn,
} from '@turna/common/calendar/occurrences';
import { isoOf, wholeDays } from '@turna/common/calendar/times';
import { eventTimes } from '@turna/common/schemas/calendar';
import { validated } from '../../core/errors.js';
import { withException } from './series.js';

const UNANSWERED = { response: 'needsAction' };

/** The details as they are stored: instants in UTC, whole days, and null for what is empty. */
export function checkedDetails(wanted, timeZone) {
  const { allDay, start, end } = validated(eventTimes, { ...wanted, timeZone });
  const times = allDay
    ? wholeDays({ start, end }, timeZone)
    : { start: isoOf(start), end: isoOf(end) };
  validated(eventTimes, { allDay, ...times });
  return detailsOf({
    ...wanted,
    ...times,
    location: wanted.location || null,
    notes: wanted.notes || null,
  });
}

/** A new time asks everyone again, for this occurrence only. */
export function withOccurrenceEdited(series, day, changes, sequence) {
  const before = occurrenceOf(series, day);
  const details = checkedDetails({ ...before, ...changes }, series.timeZone);
  if (Object.keys(details).every((field) => details[field] === before[field])) return series;
  if (sameTimes(before, details)) return withException(series, day, { details });
  const answers = Object.fromEntries(series.attendees.map(({ email }) => [email, UNANSWERED]));
  return withException(series, day, { details, answers, askedIn: sequence });
}

/** Changed occurrences take what changed in their series, and keep the rest of what is their own. */
function exceptionsAfter(before, after, moved) {
  const changed = Object.entries(detailsOf(after)).filter(
    ([field, value]) => value !== before[field],
  );
  const kept = Object.entries(before.exceptions)
    .filter(
      ([day, { added }]) =>
        added || before.onlyExceptions || hasOccurrence({ ...after, exceptions: {} }, day),
    )
    .map(([day, exception]) => {
      const { answers: _answers, askedIn: _askedIn, ...unanswered } = exception;
      const details = exception.details && {
        ...exception.details,
        ...Object.fromEntries(changed),
        ...(moved && { allDay: after.allDay, ...timesOn(after, day) }),
      };
      return [day, { ...(moved ? unanswered : exception), ...(details && { details }) }];
    });
  return Object.fromEntries(kept);
}

/** A new time or rule asks everyone again. */
export function withSeriesEdited(before, changes, sequence) {
  const { repeat = before.repeat, timeZone = before.timeZone } = changes;
  const details = checkedDetails({ ...detailsOf(before), ...changes, repeat }, timeZone);
  const after = { ...before, ...details, repeat, timeZone };
  const moved =
    !sameTimes(before, after) ||
    repeat?.rule !== before.repeat?.rule ||
    (repeat !== null && timeZone !== before.timeZone);

  after.exceptions = exceptionsAfter(before, after, moved);
  if (!moved) return after;
  const attendees = after.attendees.map((attendee) => ({ ...attendee, ...UNANSWERED }));
  return { ...after, attendees, askedIn: sequence };
}
