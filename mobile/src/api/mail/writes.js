import { replaceEqualDeep } from '@tanstack/react-query';
import { unlessGone } from '../ApiError';
import { foldersAfter, listAfter, messageAfter } from './effects';
import { mailKeys } from './keys';

function settle({ queryClient }, { changeNo }, write) {
  const update = (queryKey, change) => {
    for (const [key, data] of queryClient.getQueriesData({ queryKey })) {
      const changed = data && replaceEqualDeep(data, change(data, key.at(-1)));
      // Each one that is set is also saved on the device.
      if (changed !== data) queryClient.setQueryData(key, changed);
    }
  };
  // What was fetched after the write holds it already, and perhaps later changes too.
  const row = (known) => (known.changeNo < changeNo ? messageAfter([write], known) : known);

  update(mailKeys.folders, (folders) => foldersAfter([write], folders));
  update(mailKeys.lists, (list, filter) =>
    list.changeNo < changeNo ? listAfter([write], list, filter) : list,
  );
  update(mailKeys.rows, row);
  update(mailKeys.conversations, (rows) => rows.map(row));
  update(mailKeys.searches, (found) => ({
    ...found,
    pages: found.pages.map((page) => ({ ...page, items: page.items.map(row) })),
  }));
}

const calls = {
  changeMessages: (http, { messages, changes }) =>
    changes.priority
      ? http.post(`/messages/${messages[0].id}/priority`, changes)
      : http.patch('/messages', { ids: messages.map(({ id }) => id), ...changes }),
  deleteMessages: (http, { messages }) =>
    http.post('/messages/delete', { ids: messages.map(({ id }) => id) }),
  createFolder: (http, folder) => http.post('/folders', folder),
  renameFolder: (http, { id, name }) => http.patch(`/folders/${id}`, { name }),
  deleteFolder: async (http, { id }) => (await unlessGone(http.delete(`/folders/${id}`))) ?? {},
  emptyFolder: (http, { folderId, ...sweep }) => http.post(`/folders/${folderId}/empty`, sweep),
  markFolderRead: (http, { folderId, ...sweep }) => http.post(`/folders/${folderId}/read`, sweep),
};

// The server builds a reply, a forward or a chat card from the original, which must last until then.
const originalOf = ({ payload, error }) =>
  !error && (payload.draft?.original?.messageId ?? payload.mailId);
const waits = {
  deleteMessages: (earlier, { payload }) =>
    payload.messages.some(({ id }) => id === originalOf(earlier)),
  emptyFolder: originalOf,
};

export const mailWrites = Object.fromEntries(
  Object.entries(calls).map(([kind, call]) => [
    kind,
    {
      topic: 'mail',
      // One lane for all: a move must not overtake the making of its folder.
      lane: () => 'mailbox',
      waitsFor: waits[kind],
      send: ({ http }, payload) => call(http, payload),
      settle: (session, answer, payload) => settle(session, answer, { kind, payload }),
    },
  ]),
);
