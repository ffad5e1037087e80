import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { rangeOfDays, touches } from '@turna/common/calendar/times';
import { useCallback, useMemo } from 'react';
import { useWaiting, useWrite } from '../outbox/hooks';
import { postFile } from '../postFile';
import { useMe } from '../profile/hooks';
import { useSession } from '../session/context';
import { concerns, eventEffects, withWrites } from './effects';
import { fetchRange, holidaysQuery, nearEventsQuery, nearRange } from './queries';

const NO_HOLIDAYS = [];

const useEventWrites = () => useWaiting(...Object.keys(eventEffects));

function useEventQuery(options) {
  const waiting = useEventWrites();
  return useQuery({
    ...options,
    select: useCallback((cached) => withWrites(cached, waiting), [waiting]),
  });
}

export const useNearEvents = () => useEventQuery(nearEventsQuery(useSession()));

/** A query for unanswered invitations, also those beyond the near weeks. */
export function useInvitations() {
  const { http } = useSession();
  return useEventQuery({
    queryKey: ['events', 'invitations'],
    // No event has this id, so none that the user saves is added.
    queryFn: async () => ({ ...(await http.get('/events/invitations')), scope: { id: 'none' } }),
  });
}

/** A query for the events of the week that starts on `monday`. */
export function useWeekEvents(monday) {
  const { http } = useSession();
  const { timeZone } = useMe();
  const week = useMemo(() => rangeOfDays(monday, 7, timeZone), [monday, timeZone]);
  const near = useNearEvents();
  const kept = near.data?.scope ?? nearRange(timeZone);
  const isNear = kept.from <= week.from && week.to <= kept.to;
  const far = useEventQuery({
    queryKey: ['events', 'week', week.from],
    queryFn: () => fetchRange(http, week),
    enabled: !isNear,
  });

  const { data, error, refetch } = isNear ? near : far;
  const events = useMemo(() => data?.items.filter((event) => touches(event, week)), [data, week]);
  return { data: events, error, refetch };
}

/** A query for one occurrence or, without one, for the series. What a list holds is shown meanwhile. */
export function useEvent(id, occurrence = null) {
  const session = useSession();
  const waiting = useEventWrites();
  const scope = { id, occurrence };
  const near = useQuery(nearEventsQuery(session)).data;
  const { data, error, refetch } = useQuery({
    queryKey: ['events', 'one', id, occurrence],
    queryFn: async () => ({
      scope,
      items: [
        await session.http.get(`/events/${encodeURIComponent(id)}`, { params: { occurrence } }),
      ],
    }),
    meta: { transient: true },
    gcTime: 0,
  });

  const weeks = session.queryClient.getQueriesData({ queryKey: ['events', 'week'] });
  const listed = [near, ...weeks.map(([, week]) => week)]
    .flatMap((cached) => cached?.items.find((item) => concerns(item, scope)) ?? [])
    .map((item) => (occurrence ? item : { ...item, ...item.series, occurrence, series: null }));
  const items = error?.status === 404 ? [] : (data?.items ?? listed.slice(0, 1));
  return { data: withWrites({ scope, items }, waiting).items[0], error, refetch };
}

/** The outbox's entries for an event, oldest first. */
export const useWritesOf = (id) => useEventWrites().filter(({ payload }) => payload.id === id);

/** Its data is `{ outcome, proposal, items }`, with the mail's event as the one item if there is any. */
export function useMailInvitation(messageId) {
  const { http } = useSession();
  return useEventQuery({
    queryKey: ['events', 'mail', messageId],
    async queryFn() {
      const { event, ...said } = await http.get(`/messages/${messageId}/invitation`);
      const { id, occurrence } = event ?? { id: messageId };
      return { ...said, scope: { id, occurrence }, items: event ? [event] : [] };
    },
  });
}

export const useHolidays = () => useQuery(holidaysQuery(useSession())).data ?? NO_HOLIDAYS;

export function useAvailability(question) {
  const { http } = useSession();
  return useQuery({
    queryKey: ['events', 'availability', question],
    queryFn: () => http.post('/events/availability', question),
    placeholderData: keepPreviousData,
    staleTime: 0,
    meta: { transient: true },
  });
}

export function useImportCalendar() {
  const { http } = useSession();
  return useMutation({ mutationFn: (picked) => postFile(http, '/events/import', picked) });
}

export function useAddOfferedEvents(messageId) {
  const { http } = useSession();
  return useMutation({ mutationFn: () => http.post(`/messages/${messageId}/events`) });
}

export const useSaveEvent = () => useWrite('saveEvent');
export const useDeleteEvent = () => useWrite('deleteEvent');
export const useAnswerEvent = () => useWrite('answerEvent');
export const useSetEventReminder = () => useWrite('setEventReminder');
