// What each write to the mailbox does to the data on the device. The same rules show a write
// while it waits and put it into the cache once it is done.
import { inShownOrder } from '@turna/common/folders';
import { withCounts, withCountsMoved } from './counts';
import { belongsIn, withMessages } from './listRules';

const GONE = { folderId: null };
const EMPTY_FOLDER = {
  kind: 'custom',
  totalCount: 0,
  unreadCount: 0,
  unreadByPriority: { important: 0, other: 0, canWait: 0 },
};

const folderIn = (folders, id) => folders.find((folder) => folder.id === id) ?? EMPTY_FOLDER;
const without = (folders, id) => folders.filter((folder) => folder.id !== id);

const isSwept = (sweep, message) =>
  belongsIn(sweep, message) &&
  (message.changeNo <= sweep.upTo || sweep.alsoIds.includes(message.id));

const onChosenMessages = (changesOf) => ({
  changesTo: (message, payload) =>
    payload.messages.some(({ id }) => id === message.id) && changesOf(payload),
  folders: (folders, payload) =>
    payload.messages.reduce(
      (shown, message) => withCountsMoved(shown, message, { ...message, ...changesOf(payload) }),
      folders,
    ),
});

const savingFolder = {
  folders: (folders, { id, name }) =>
    [...without(folders, id), { ...folderIn(folders, id), id, name }].sort(inShownOrder),
};

const effects = {
  changeMessages: onChosenMessages(({ changes }) => changes),
  deleteMessages: onChosenMessages(() => GONE),
  createFolder: savingFolder,
  renameFolder: savingFolder,

  deleteFolder: {
    changesTo: (message, { id, trashId }) => message.folderId === id && { folderId: trashId },
    folders: (folders, { id, trashId }) =>
      withCounts(without(folders, id), trashId, folderIn(folders, id), 1),
  },

  emptyFolder: {
    changesTo: (message, sweep) => isSwept(sweep, message) && GONE,
    folders: (folders, { folderId }) =>
      withCounts(folders, folderId, folderIn(folders, folderId), -1),
  },

  markFolderRead: {
    changesTo: (message, sweep) => isSwept(sweep, message) && { read: true },
    folders(folders, { folderId, priority }) {
      const unread = folderIn(folders, folderId).unreadByPriority;
      const unreadByPriority = priority ? { [priority]: unread[priority] } : unread;
      return withCounts(folders, folderId, { unreadByPriority }, -1);
    },
  },
};

export const MAILBOX_WRITES = Object.keys(effects);

export const foldersAfter = (writes, folders) =>
  writes.reduce((shown, { kind, payload }) => effects[kind].folders(shown, payload), folders);

export const messageAfter = (writes, message) =>
  writes.reduce((shown, { kind, payload }) => {
    const changes = effects[kind].changesTo?.(shown, payload);
    return changes ? { ...shown, ...changes, changedHere: true } : shown;
  }, message);

export function listAfter(writes, list, filter) {
  if (writes.length === 0) return list;
  // A write carries its messages' rows, so that the list they go to can show them offline.
  const rows = [...writes.flatMap(({ payload }) => payload.messages ?? []), ...list.items];
  return withMessages(
    list,
    filter,
    rows.map((row) => messageAfter(writes, row)),
  );
}
