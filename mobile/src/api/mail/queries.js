import { priority as priorities } from '@turna/common/schemas/mail';
import { selectOutbox } from '../../store/outbox';
import { MAILBOX_WRITES } from './effects';
import { mailKeys } from './keys';
import { newestRowsOf, syncList } from './syncList';

export const foldersQuery = ({ http, store, queryClient }) => ({
  queryKey: mailKeys.folders,
  async queryFn() {
    const { items } = await http.get('/folders');
    // The server may already count a write that still waits here, which would then count twice.
    const isWriting = selectOutbox(store.getState()).some(({ kind }) =>
      MAILBOX_WRITES.includes(kind),
    );
    return (isWriting && queryClient.getQueryData(mailKeys.folders)) || items;
  },
});

export const listQuery = ({ http, queryClient }, filter) => ({
  queryKey: mailKeys.list(filter),
  queryFn: ({ queryKey }) => syncList(http, filter, queryClient.getQueryData(queryKey)),
  meta: { partToSave: newestRowsOf },
});

/** The inbox is shown as one list for each priority. */
export const listFiltersOf = ({ id: folderId, kind }) =>
  kind === 'inbox'
    ? priorities.options.map((priority) => ({ folderId, priority }))
    : [{ folderId }];
