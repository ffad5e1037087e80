import { useSession } from '../session/context';
import { useFolders, useMessageList } from './hooks';
import { mailKeys } from './keys';

export const useFolderOfKind = (kind) => useFolders().data?.find((folder) => folder.kind === kind);

export const useFolder = (id) => useFolders().data?.find((folder) => folder.id === id);

/** The list of Taslaklar, with what waits on this device, once it has loaded. */
export const useDraftList = () => useMessageList(useFolderOfKind('drafts')?.id).query.data;

export function useFolderWrites() {
  const { outbox, queryClient, services } = useSession();
  const trash = useFolderOfKind('trash');

  return {
    create(name) {
      const id = services.newId();
      // So that it opens before the server has heard of it.
      queryClient.setQueryData(mailKeys.list({ folderId: id }), {
        items: [],
        nextCursor: null,
        changeNo: 0,
      });
      outbox.add('createFolder', { id, name });
      return { id, name, kind: 'custom' };
    },
    rename: ({ id }, name) => outbox.add('renameFolder', { id, name }),
    remove: ({ id }) => outbox.add('deleteFolder', { id, trashId: trash.id }),
  };
}

/** Queues 'emptyFolder' or 'markFolderRead' for all of a list, loaded or not, as the user sees it now. */
export function useSweep(filter, list) {
  const { outbox } = useSession();

  return (kind) => {
    // On the server these get a later counter than the list's, though the user has seen them.
    const alsoIds = list.items.filter((row) => row.changedHere).map(({ id }) => id);
    outbox.add(kind, { ...filter, upTo: list.changeNo, alsoIds });
  };
}
