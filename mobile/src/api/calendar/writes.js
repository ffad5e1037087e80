import { unlessGone } from '../ApiError';
import { sameLane } from '../outbox/order';
import { withWrites } from './effects';

const CALLS = {
  // `event` is how it should look; `changes` is what the server is told.
  saveEvent: (http, { id, isNew, event, changes }) =>
    isNew
      ? http.post('/events', { id, ...changes })
      : http.patch(`/events/${id}`, { occurrence: event.occurrence, ...changes }),
  deleteEvent: (http, { id, occurrence }) =>
    unlessGone(http.delete(`/events/${id}`, { params: { occurrence } })),
  answerEvent: (http, { id, occurrence, response }) =>
    http.post(`/events/${id}/rsvp`, { occurrence, response }),
  setEventReminder: (http, { id, ...reminder }) => http.put(`/events/${id}/reminder`, reminder),
};

const writeOf = (kind) => ({
  topic: 'events',
  authored: kind === 'saveEvent',
  lane: ({ id }) => `event ${id}`,
  waitsFor: sameLane,
  replacesFailed: ({ occurrence }) => kind === 'deleteEvent' && !occurrence,
  send: ({ http }, payload) => CALLS[kind](http, payload),
  settle: ({ queryClient }, _answer, payload) =>
    queryClient.setQueriesData(
      { queryKey: ['events'] },
      (cached) => cached?.scope && withWrites(cached, [{ kind, payload }]),
    ),
});

export const calendarWrites = Object.fromEntries(
  Object.keys(CALLS).map((kind) => [kind, writeOf(kind)]),
);
