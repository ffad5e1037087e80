import { mailKeys } from './keys';
import { withCountsMoved, withMessages } from './listRules';

function settleChange({ queryClient }, saved, { message }) {
  for (const [key, list] of queryClient.getQueriesData({ queryKey: mailKeys.lists })) {
    if (list) queryClient.setQueryData(key, withMessages(list, key.at(-1), [saved]));
  }
  queryClient.setQueryData(mailKeys.row(saved.id), saved);
  queryClient.setQueryData(
    mailKeys.folders,
    (folders) => folders && withCountsMoved(folders, message, saved),
  );
}

export const mailWrites = {
  // The payload holds the row as it was, so that other lists and counts can show the change offline.
  changeMessage: {
    topic: 'mail',
    lane: ({ message }) => `message ${message.id}`,
    send: ({ http }, { message, changes }) =>
      changes.priority
        ? http.post(`/messages/${message.id}/priority`, changes)
        : http.patch(`/messages/${message.id}`, changes),
    settle: settleChange,
  },
};
