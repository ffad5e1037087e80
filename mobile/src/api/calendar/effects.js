// Every cached answer about events is `{ scope, items }`. The scope says what belongs in it:
// a range of time, or one event's `{ id, occurrence }`. Each change here works on them all.
import { detailsOf, occurrenceOf, occurrencesIn } from '@turna/common/calendar/occurrences';
import { byStart, touches } from '@turna/common/calendar/times';

/** Whether an item is the one named or, if no occurrence is named, of its series. */
export const concerns = (item, { id, occurrence }) =>
  item.id === id && (!occurrence || item.occurrence === occurrence);

const mapConcerned = (items, named, change) =>
  items.map((item) => (concerns(item, named) ? { ...item, ...change(item) } : item));

function itemsFor(event, scope) {
  if (event.occurrence)
    return (scope.id ? concerns(scope, event) : touches(event, scope)) ? [event] : [];
  if (scope.id && scope.id !== event.id) return [];
  const series = { ...event, exceptions: {} };
  const shown = scope.id
    ? [occurrenceOf(series, scope.occurrence)]
    : [...occurrencesIn(series, scope)];
  return shown.map((one) => ({ ...event, ...one, series: one.occurrence && detailsOf(event) }));
}

export const eventEffects = {
  saveEvent({ scope, items }, { event, changes }) {
    if ('start' in changes || 'repeat' in changes)
      return [...items.filter((item) => !concerns(item, event)), ...itemsFor(event, scope)].sort(
        byStart,
      );
    return mapConcerned(items, event, ({ series }) => ({
      ...changes,
      ...(changes.attendees && { attendees: event.attendees }),
      series: series && !event.occurrence ? detailsOf(event) : series,
    }));
  },

  deleteEvent: ({ items }, named) => items.filter((item) => !concerns(item, named)),

  answerEvent: ({ items }, { userId, response, ...named }) =>
    mapConcerned(items, named, ({ attendees, series }) => ({
      response,
      series: series && !named.occurrence ? { ...series, response } : series,
      attendees: attendees.map((one) => (one.userId === userId ? { ...one, response } : one)),
    })),

  setEventReminder: ({ items }, { id, reminderMinutes }) =>
    mapConcerned(items, { id }, () => ({ reminderMinutes })),
};

export const withWrites = (cached, entries) =>
  entries.reduce(
    (shown, { kind, payload }) => ({ ...shown, items: eventEffects[kind](shown, payload) }),
    cached,
  );
