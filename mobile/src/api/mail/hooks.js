import { useQuery } from '@tanstack/react-query';
import { listLimits } from '@turna/common/limits';
import { messageRow } from '@turna/common/schemas/mail';
import { useCallback, useMemo } from 'react';
import { useWaiting, useWrite } from '../outbox/hooks';
import { useSession } from '../session/context';
import { mailKeys } from './keys';
import { withCountsMoved, withMessages } from './listRules';
import { syncList } from './syncList';

const afterChange = ({ payload }) => ({ ...payload.message, ...payload.changes });

export function useFolders() {
  const { http } = useSession();
  const waiting = useWaiting('changeMessage');
  return useQuery({
    queryKey: mailKeys.folders,
    queryFn: async () => (await http.get('/folders')).items,
    select: useCallback(
      (folders) =>
        waiting.reduce(
          (shown, entry) => withCountsMoved(shown, entry.payload.message, afterChange(entry)),
          folders,
        ),
      [waiting],
    ),
  });
}

export function useMessageList(folderId, priority) {
  const { http, queryClient } = useSession();
  const waiting = useWaiting('changeMessage');
  const filter = useMemo(() => ({ folderId, priority }), [folderId, priority]);
  const queryKey = mailKeys.list(filter);
  const query = useQuery({
    queryKey,
    queryFn: () => syncList(http, filter, queryClient.getQueryData(queryKey)),
    select: useCallback(
      (list) => withMessages(list, filter, waiting.map(afterChange)),
      [filter, waiting],
    ),
  });

  function loadMore() {
    if (!query.data?.nextCursor) return;
    queryClient.setQueryData(queryKey, (list) => ({
      ...list,
      wanted: list.items.length + listLimits.usualPage,
    }));
    query.refetch();
  }

  return { query, loadMore };
}

/** `message` is there as soon as any list knows it; `body` is the query for its content. */
export function useMessage(id) {
  const { http, queryClient } = useSession();
  const path = `/messages/${encodeURIComponent(id)}`;
  const body = useQuery({
    queryKey: mailKeys.body(id),
    queryFn: () => http.get(path),
    staleTime: Infinity,
  });
  const row = useQuery({ queryKey: mailKeys.row(id), queryFn: () => http.get(`${path}/row`) });
  const waiting = useWaiting('changeMessage').filter(({ payload }) => payload.message.id === id);

  const listed = queryClient
    .getQueriesData({ queryKey: mailKeys.lists })
    .map(([, list]) => list?.items.find((item) => item.id === id));
  const [newest] = [row.data, body.data, ...listed]
    .filter(Boolean)
    .sort((left, right) => right.changeNo - left.changeNo);
  const message =
    newest && Object.assign({}, newest, ...waiting.map(({ payload }) => payload.changes));
  return { message, body };
}

/** Takes a message and `{ priority }`, or any of `{ read, folderId }`. */
export function useChangeMessage() {
  const write = useWrite('changeMessage');
  // Parsing leaves the body out of the outbox.
  return useCallback(
    (message, changes) => write({ message: messageRow.parse(message), changes }),
    [write],
  );
}
