import { withReaction } from '@turna/common/chat/rules';

const UNSTORED = { position: null, reactions: {}, replyCount: 0, editedAt: null, deleted: false };

const EDITS = {
  editChatMessage: (_, entry) => ({ text: entry.payload.text, entry }),
  deleteChatMessage: () => ({
    deleted: true,
    text: '',
    attachments: [],
    mail: null,
    reactions: {},
  }),
  reactToChatMessage: ({ reactions }, { payload }) => ({
    reactions: withReaction(reactions, payload),
  }),
};

export const MESSAGE_WRITES = ['sendChatMessage', ...Object.keys(EDITS)];

/** A message with the outbox's changes to it laid over. Waiting words carry their `entry`. */
export const withEdits = (message, entries) =>
  entries
    .filter(({ payload }) => payload.messageId === message.id)
    .reduce((shown, entry) => ({ ...shown, ...EDITS[entry.kind](shown, entry) }), message);

function withReplies(message, entries) {
  const replies = entries.filter(({ payload }) => payload.parentId === message.id);
  if (replies.length === 0) return message;
  const { authorId, createdAt } = replies.at(-1).payload;
  return {
    ...message,
    replyCount: message.replyCount + replies.length,
    replierIds: message.replyCount > 0 ? message.replierIds : [authorId],
    lastReplyAt: createdAt,
  };
}

/** A history as the user should see it: their unsent messages at the end, and deleted ones gone. */
export function withWaitingMessages(history, { channelId, parentId }, allEntries) {
  const entries = allEntries.filter(({ payload }) => payload.channelId === channelId);
  const unsent = entries
    .filter(({ kind, payload }) => kind === 'sendChatMessage' && payload.parentId === parentId)
    .filter(
      ({ payload }) => !history.hasNewer && !history.items.some(({ id }) => id === payload.id),
    )
    .map((entry) => ({ ...UNSTORED, ...entry.payload, entry }));

  return {
    ...history,
    parent: history.parent && withEdits(history.parent, entries),
    lastPosition: history.items.at(-1)?.position ?? 0,
    items: [...history.items, ...unsent]
      .map((message) =>
        entries.length > 0 ? withReplies(withEdits(message, entries), entries) : message,
      )
      .filter(({ deleted, replyCount }) => !deleted || replyCount > 0),
  };
}
