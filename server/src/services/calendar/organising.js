import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { hasOccurrence } from '@turna/common/calendar/occurrences';
import { isDay } from '@turna/common/calendar/times';
import { forbidden, idTaken, invalid } from '../../core/errors.js';
import {
  deleteOutsideCopies,
  lockCalendar,
  lockEvent,
} from '../../repositories/calendar/events.js';
import { listPeopleByEmail } from '../../repositories/calendar/people.js';
import { checkedDetails, withOccurrenceEdited, withSeriesEdited } from './edits.js';
import { tellAttendees } from './outgoingMail.js';
import { findEvent, noSuchEvent } from './reading.js';
import { saveEvents } from './saving.js';
import { eventFor, memberIdsOf, newSeries, personOf } from './series.js';

const without = (people, others) =>
  people.filter(({ email }) => !others.some((other) => other.email === email));

/** Each wanted person once, colleagues by their own names, with the answers that they have given. */
async function attendeesFor(space, series, wanted) {
  const byEmail = (people) => new Map(people.map((person) => [person.email, person]));
  const found = await listPeopleByEmail(space, [...byEmail(wanted).keys()]);
  const behind = new Map(found.map(({ address, ...colleague }) => [address, colleague]));
  const people = wanted.map((person) => behind.get(person.email) ?? person);
  const invited = byEmail(without(people, [series.organiser]));
  const known = byEmail(series.attendees);
  const colleagues = byEmail([...behind.values()]);
  return [...invited.values()].map(({ email, name }) => ({
    email,
    name: name || null,
    userId: null,
    response: 'needsAction',
    ...known.get(email),
    ...colleagues.get(email),
  }));
}

async function lockAsOrganiser(space, actor, eventId) {
  const series = await lockEvent(space, eventId);
  if (!series || !memberIdsOf(series).includes(actor.userId)) throw noSuchEvent();
  if (series.organiser.userId !== actor.userId)
    throw forbidden('Etkinliği yalnızca düzenleyen değiştirebilir ya da silebilir');
  return series;
}

export const createEvent = ({ db }, actor, input) =>
  db.inSpace(actor.orgId, async (space) => {
    const { id = randomUUID(), attendees = [], repeat = null, timeZone = actor.timeZone } = input;
    await lockCalendar(space, actor.userId);
    const existing = await lockEvent(space, id);
    if (existing && existing.organiser.userId !== actor.userId) throw idTaken();
    if (existing?.cancelled) return eventFor(actor, { ...existing, reminderMinutes: null });
    if (existing) return findEvent(space, actor, id);

    const series = newSeries({
      id,
      uid: `${id}@${space.organisation.mailDomain}`,
      ownerId: actor.userId,
      organiser: personOf(actor),
      ...checkedDetails({ allDay: isDay(input.start), ...input }, timeZone),
      timeZone,
      repeat,
    });
    series.attendees = await attendeesFor(space, series, attendees);
    await saveEvents(space, [series]);
    await tellAttendees(space, actor, series, { invited: series.attendees });
    return findEvent(space, actor, id);
  });

export const changeEvent = ({ db }, actor, eventId, { occurrence, attendees, ...changes }) =>
  db.inSpace(actor.orgId, async (space) => {
    const before = await lockAsOrganiser(space, actor, eventId);
    if (before.cancelled || (occurrence && !hasOccurrence(before, occurrence))) throw noSuchEvent();
    if (occurrence && (attendees || changes.repeat !== undefined))
      throw invalid(
        'occurrence',
        'Katılımcılar ve yineleme yalnızca tüm seri için değiştirilebilir',
      );

    const sequence = before.sequence + 1;
    const people = await attendeesFor(space, before, attendees ?? before.attendees);
    const edited = occurrence
      ? withOccurrenceEdited({ ...before, attendees: people }, occurrence, changes, sequence)
      : withSeriesEdited({ ...before, attendees: people }, changes, sequence);

    if (!isDeepStrictEqual(edited, before)) {
      const series = { ...edited, sequence };
      await deleteOutsideCopies(space, series, memberIdsOf(series));
      await saveEvents(space, [series]);
      const invited = without(people, before.attendees);
      const onlyPeopleChanged = isDeepStrictEqual(
        { ...edited, attendees: before.attendees },
        before,
      );
      await tellAttendees(space, actor, series, {
        occurrence,
        invited,
        updated: onlyPeopleChanged ? [] : without(people, invited),
        cancelled: without(before.attendees, people),
      });
    }
    return findEvent(space, actor, eventId, occurrence);
  });

/** Deleting what is already deleted does nothing. */
export const deleteEvent = ({ db }, actor, eventId, { occurrence }) =>
  db.inSpace(actor.orgId, async (space) => {
    const before = await lockAsOrganiser(space, actor, eventId);
    if (before.cancelled || (occurrence && !hasOccurrence(before, occurrence))) return;
    const series = { ...before, sequence: before.sequence + 1 };
    const removal = occurrence
      ? { exceptions: { ...series.exceptions, [occurrence]: { cancelled: true } } }
      : { cancelled: true };
    await saveEvents(space, [{ ...series, ...removal }]);
    await tellAttendees(space, actor, series, { occurrence, cancelled: series.attendees });
  });
