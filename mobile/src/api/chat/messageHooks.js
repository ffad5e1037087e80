import { useQuery } from '@tanstack/react-query';
import { chatLimits, listLimits } from '@turna/common/limits';
import { useEffect, useMemo } from 'react';
import { unlessGone } from '../ApiError';
import { useWaiting } from '../outbox/hooks';
import { useSession } from '../session/context';
import { useChannels } from './channelHooks';
import { EMPTY_HISTORY, newestOf } from './historyRules';
import { chatKeys } from './keys';
import { syncHistory } from './syncHistory';
import { MESSAGE_WRITES, withWaitingMessages } from './waitingMessages';

const keptPartOf = (history) => newestOf(history, chatLimits.keptOffline);

/**
 * The newest messages of a channel or, with `parentId`, of a thread; with `around`, those about
 * that message id or position. Shaped like a query, with `loadMore('older' | 'newer')`.
 */
export function useHistory({ id: channelId, ...channel }, parentId, around) {
  const { http, queryClient } = useSession();
  const waiting = useWaiting(...MESSAGE_WRITES);
  const scope = useMemo(() => ({ channelId, parentId, around }), [channelId, parentId, around]);
  const queryKey = useMemo(() => chatKeys.history(scope), [scope]);
  const limit = Math.min(listLimits.usualPage + channel.unreadCount, listLimits.largestPage);
  const cached = () => queryClient.getQueryData(queryKey);
  const {
    data: stored,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey,
    queryFn: () => syncHistory(http, { ...scope, limit }, cached),
    enabled: !channel.unsaved,
    // Else a new conversation's first message, sent while it loads, would have nowhere to go.
    initialData: channel.changeNo === 0 && !parentId && !around ? EMPTY_HISTORY : undefined,
    staleTime: 0,
    // Merging keeps unchanged messages as they are; a comparison by index would undo that.
    structuralSharing: false,
    meta: { partToSave: keptPartOf },
    ...(around && { gcTime: 0, meta: { transient: true } }),
  });

  useEffect(
    () => () => {
      queryClient.setQueryData(queryKey, (history) => history && keptPartOf(history));
    },
    [queryClient, queryKey],
  );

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

/** Shaped like a query. The copy on the device is not shown once the server has withdrawn it. */
export function useSharedMail(messageId) {
  const { http } = useSession();
  const path = `/chat/messages/${encodeURIComponent(messageId)}/mail`;
  const { data, error, refetch } = useQuery({
    queryKey: chatKeys.sharedMail(messageId),
    queryFn: () => unlessGone(http.get(path)),
    staleTime: 0,
  });
  return data === null
    ? { error: { status: 404 } }
    : { data: data && { ...data, path }, error, refetch };
}

/** The list of channels says which are unread, since it also follows what was read offline. */
export function useUnreadMentions() {
  const { http } = useSession();
  const unreadIds = new Set(
    useChannels().data?.flatMap(({ unreadMentions }) => unreadMentions.map(({ id }) => id)),
  );
  const { data = [] } = useQuery({
    queryKey: chatKeys.mentions,
    queryFn: async () => (await http.get('/chat/mentions')).items,
    enabled: unreadIds.size > 0,
    staleTime: 0,
  });
  return data.filter(({ id }) => unreadIds.has(id));
}
