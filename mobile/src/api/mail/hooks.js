import { useQuery } from '@tanstack/react-query';
import { isBin, isUnsent } from '@turna/common/folders';
import { listLimits, mailboxLimits } from '@turna/common/limits';
import { messageRow } from '@turna/common/schemas/mail';
import { useCallback, useMemo } from 'react';
import { useUnsentRows } from '../compose/unsentRows';
import { useWaiting } from '../outbox/hooks';
import { useSession } from '../session/context';
import { askOrRecall, latestFirst } from './cachedMail';
import { foldersAfter, listAfter, MAILBOX_WRITES, messageAfter } from './effects';
import { bodyMayChange, loadBody } from './keptBodies';
import { mailKeys } from './keys';
import { withMessages } from './listRules';
import { foldersQuery, listQuery } from './queries';

/** For queries that are answered offline from the cached lists and bodies. */
export const NOT_SAVED = { meta: { transient: true }, gcTime: 5 * 60_000 };

export const useWaitingChanges = () => useWaiting(...MAILBOX_WRITES);

export function useFolders() {
  const waiting = useWaitingChanges();
  return useQuery({
    ...foldersQuery(useSession()),
    select: useCallback((folders) => foldersAfter(waiting, folders), [waiting]),
  });
}

export function useMessageList(folderId, priority) {
  const session = useSession();
  const waiting = useWaitingChanges();
  const unsent = useUnsentRows(useFolders().data);
  const filter = useMemo(() => ({ folderId, priority }), [folderId, priority]);
  const query = useQuery({
    ...listQuery(session, filter),
    enabled: Boolean(folderId),
    select: useCallback(
      (list) => withMessages(listAfter(waiting, list, filter), filter, unsent),
      [filter, waiting, unsent],
    ),
  });

  function loadMore() {
    if (!query.data?.nextCursor) return;
    session.queryClient.setQueryData(mailKeys.list(filter), (list) => ({
      ...list,
      wanted: list.items.length + listLimits.largestPage,
    }));
    query.refetch();
  }

  // What waits on this device shows even in a folder that could never be loaded.
  const onDevice = !query.data && query.isError && withMessages({ items: [] }, filter, unsent);
  return { query: onDevice && onDevice.items.length > 0 ? { data: onDevice } : query, loadMore };
}

export function useMessageBody(id) {
  const session = useSession();
  return useQuery({
    ...NOT_SAVED,
    queryKey: mailKeys.body(id),
    queryFn: () => loadBody(session, id),
    staleTime: ({ state }) => (state.data && bodyMayChange(state.data) ? 0 : Infinity),
    enabled: Boolean(id),
  });
}

/** `message` is there as soon as any list knows it; `body` is the query for its content. */
export function useMessage(id) {
  const session = useSession();
  const waiting = useWaitingChanges();
  const body = useMessageBody(id);
  const findIn = (rows) => rows?.find((row) => row.id === id) ?? null;
  const row = useQuery({
    ...NOT_SAVED,
    queryKey: mailKeys.row(id),
    queryFn: () =>
      askOrRecall(
        session,
        () => session.http.get(`/messages/${encodeURIComponent(id)}/row`),
        findIn,
      ),
  });
  if (row.error?.status === 404) return { body: { error: row.error } };

  const listed = session.queryClient
    .getQueriesData({ queryKey: mailKeys.lists })
    .map(([, list]) => findIn(list?.items));
  // A kept body's own row may be weeks old, so it serves only when no other comes.
  const [latest] = [...listed, row.data, !row.isPending && body.data]
    .filter(Boolean)
    .sort(latestFirst);
  return { message: latest && messageAfter(waiting, latest), body };
}

/** The messages of this one's thread, itself among them, newest first. */
export function useConversation({ id, threadKey, folderId }) {
  const session = useSession();
  const waiting = useWaitingChanges();
  const { data: folders = [] } = useFolders();
  const { data = [] } = useQuery({
    ...NOT_SAVED,
    queryKey: mailKeys.conversation(id),
    queryFn: () =>
      askOrRecall(
        session,
        async () => (await session.http.get(`/messages/${id}/conversation`)).items,
        (rows) => rows.filter((row) => row.threadKey === threadKey && !isUnsent(row)),
      ),
  });
  const shownFolders = folders.filter((folder) => folder.id === folderId || !isBin(folder));
  return data
    .map((row) => messageAfter(waiting, row))
    .filter((row) => shownFolders.some((folder) => folder.id === row.folderId));
}

function useMessagesWrite(kind) {
  const { outbox } = useSession();
  return useCallback(
    (messages, changes) => {
      // Parsing leaves the body out of the outbox.
      const rows = messages.filter((one) => !one.onDevice).map((one) => messageRow.parse(one));
      while (rows.length > 0)
        outbox.add(kind, { messages: rows.splice(0, mailboxLimits.changedAtOnce), changes });
    },
    [outbox, kind],
  );
}

/** Takes messages and any of `{ read, flagged, folderId }`. */
export const useChangeMessages = () => useMessagesWrite('changeMessages');

/** The same for one message, which may instead be given a `{ priority }`. */
export function useChangeMessage() {
  const changeMessages = useChangeMessages();
  return useCallback((message, changes) => changeMessages([message], changes), [changeMessages]);
}

export const useDeleteForGood = () => useMessagesWrite('deleteMessages');

/** Opening a message on the server gives its failed summary another try. Offline, the next opening does. */
export function useRetrySummary() {
  const { http } = useSession();
  return ({ id }) => http.get(`/messages/${id}`).catch(() => {});
}
