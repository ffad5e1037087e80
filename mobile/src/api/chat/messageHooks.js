import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { chatLimits, listLimits } from '@turna/common/limits';
import { useEffect, useMemo } from 'react';
import { useWaiting } from '../outbox/hooks';
import { useSession } from '../session/context';
import { EMPTY_HISTORY, newestOf } from './historyRules';
import { chatKeys } from './keys';
import { syncHistory } from './syncHistory';
import { MESSAGE_WRITES, withWaitingMessages } from './waitingMessages';

/**
 * The newest messages of a channel or, with `parentId`, of a thread; with `around`, those about
 * that message. Shaped like a query, with `loadMore('older' | 'newer')`.
 */
export function useHistory({ id: channelId, ...channel }, parentId, around) {
  const { http, queryClient } = useSession();
  const waiting = useWaiting(...MESSAGE_WRITES);
  const scope = useMemo(() => ({ channelId, parentId, around }), [channelId, parentId, around]);
  const queryKey = useMemo(() => chatKeys.history(scope), [scope]);
  const limit = Math.min(listLimits.usualPage + channel.unreadCount, listLimits.largestPage);
  const cached = () => queryClient.getQueryData(queryKey);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey,
    queryFn: () => syncHistory(http, { ...scope, limit }, cached),
    enabled: !channel.unsaved,
    staleTime: 0,
    // Merging keeps unchanged messages as they are; a comparison by index would undo that.
    structuralSharing: false,
    ...(around && { gcTime: 0, meta: { transient: true } }),
  });

  useEffect(
    () => () => {
      queryClient.setQueryData(
        queryKey,
        (history) => history && newestOf(history, chatLimits.keptOffline),
      );
    },
    [queryClient, queryKey],
  );

  const stored = data ?? (channel.changeNo === 0 ? EMPTY_HISTORY : undefined);
  const shown = useMemo(
    () => withWaitingMessages(stored ?? EMPTY_HISTORY, scope, waiting),
    [stored, scope, waiting],
  );

  function loadMore(side) {
    if (!(side === 'older' ? cached()?.hasOlder : cached()?.hasNewer)) return;
    if (isFetching && cached().wanted === side) return;
    queryClient.setQueryData(queryKey, (history) => ({ ...history, wanted: side }));
    refetch();
  }

  // What was written offline shows even where no history was ever loaded.
  const showable = stored || (error && shown.items.length > 0);
  return { data: showable ? shown : undefined, error, isFetching, refetch, loadMore };
}

export function useChatSearch(typed) {
  const { http } = useSession();
  return useInfiniteQuery({
    queryKey: chatKeys.search(typed),
    queryFn: ({ pageParam: cursor, signal }) =>
      http.get('/chat/search', { params: { q: typed, cursor }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    enabled: Boolean(typed),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { transient: true },
  });
}
