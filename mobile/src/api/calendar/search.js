import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { eventFilter, nearestFirst } from '@turna/common/search/events';
import { askOrElse } from '../askOrElse';
import { useMe } from '../profile/hooks';
import { useSession } from '../session/context';
import { nearEventsQuery } from './queries';

export function useEventSearch(typed) {
  const session = useSession();
  const { timeZone } = useMe();

  async function searchDevice() {
    const { items } = await session.queryClient.ensureQueryData(nearEventsQuery(session));
    return { items: nearestFirst(items.filter(eventFilter(typed)), Date.now(), timeZone) };
  }

  return useQuery({
    queryKey: ['events', 'search', typed],
    queryFn: ({ signal }) =>
      askOrElse(
        session,
        () => session.http.get('/events/search', { params: { q: typed }, signal }),
        searchDevice,
      ),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { transient: true },
  });
}
