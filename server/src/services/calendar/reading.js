import { hasOccurrence, occurrenceOf, occurrencesIn } from '@turna/common/calendar/occurrences';
import { rangeOf, rangeOfDays } from '@turna/common/calendar/times';
import { calendarLimits } from '@turna/common/limits';
import { z } from 'zod';
import { notFound } from '../../core/errors.js';
import { readCursor, toPage, wholeList } from '../../core/paging.js';
import { findEventOf, listEventsOf } from '../../repositories/calendar/events.js';
import { listHolidays } from '../../repositories/calendar/holidays.js';
import { eventFor } from './series.js';

export const noSuchEvent = () => notFound('Etkinlik bulunamadı');

const byPosition = (left, right) => (left.position < right.position ? -1 : 1);

/** The first `count` occurrences past the position `after`. No series is followed further than that needs. */
export function firstOccurrences(list, range, { count, after = '' }) {
  let found = [];
  let cutOff;
  for (const series of list) {
    let taken = 0;
    for (const shown of occurrencesIn(series, range)) {
      const position = `${shown.start} ${series.id} ${shown.occurrence}`;
      const comesInOrder = !series.exceptions[shown.occurrence]?.details;
      if (comesInOrder && (taken === count || position > cutOff)) break;
      if (position <= after) continue;
      found.push({ series, shown, position });
      if (comesInOrder) taken += 1;
    }
    if (found.length >= 2 * count) {
      found = found.sort(byPosition).slice(0, count);
      cutOff = found.at(-1).position;
    }
  }
  return found.sort(byPosition).slice(0, count);
}

async function pageOfEvents(space, actor, range, { limit, cursor }) {
  const list = await listEventsOf(space, [actor.userId], range);
  const after = readCursor(cursor, z.string());
  const found = firstOccurrences(list, range, { count: limit + 1, after });
  const { items, nextCursor } = toPage(found, limit, ({ position }) => position);
  return { items: items.map(({ series, shown }) => eventFor(actor, series, shown)), nextCursor };
}

export const listEvents = ({ db }, actor, { from, to, ...page }) =>
  db.readSpace(actor.orgId, (space) =>
    pageOfEvents(space, actor, rangeOf(from, to, actor.timeZone), page),
  );

/** The day's events, without those that the user has declined. */
export async function eventsOfDay(space, actor, day) {
  const range = rangeOfDays(day, 1, actor.timeZone);
  const { items } = await pageOfEvents(space, actor, range, {
    limit: calendarLimits.eventsPerPage,
  });
  return items.filter(({ response }) => response !== 'declined');
}

/** Nothing if the event, or that occurrence of it, is not in the user's calendar. */
export async function findEvent(space, actor, eventId, occurrence) {
  const series = await findEventOf(space, actor.userId, eventId);
  if (!series || (occurrence && !hasOccurrence(series, occurrence))) return undefined;
  return eventFor(actor, series, occurrenceOf(series, occurrence));
}

export async function readEvent({ db }, actor, eventId, { occurrence }) {
  const event = await db.readSpace(actor.orgId, (space) =>
    findEvent(space, actor, eventId, occurrence),
  );
  if (!event) throw noSuchEvent();
  return event;
}

export const readHolidays = async ({ db }, actor, bounds) =>
  wholeList(await db.readSpace(actor.orgId, (space) => listHolidays(space, bounds)));
