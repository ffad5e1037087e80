import { useMemo } from 'react';
import { useMe } from '../profile/hooks';
import { useSession } from '../session/context';

const about = ({ id, channelId }) => ({ messageId: id, channelId });

function messageWrites({ outbox, services }, userId) {
  return {
    discard: outbox.giveUp,
    retry: outbox.retry,

    send: ({ parentId = null, attachments = [], ...message }) =>
      outbox.add('sendChatMessage', {
        ...message,
        id: services.newId(),
        parentId,
        attachments,
        authorId: userId,
        createdAt: new Date().toISOString(),
      }),

    react: (message, emoji) =>
      outbox.add('reactToChatMessage', {
        ...about(message),
        emoji,
        userId,
        on: !message.reactions[emoji]?.includes(userId),
      }),

    edit: ({ entry, ...message }, text) =>
      entry?.error
        ? outbox.retry({ ...entry, payload: { ...entry.payload, text } })
        : outbox.add('editChatMessage', { ...about(message), text }),

    // The server is told even of an unsent one: it may have it, and only its answer be lost.
    async remove(message) {
      const queued = await outbox.add('deleteChatMessage', about(message));
      if (queued && message.entry) await outbox.giveUp(message.entry);
    },
  };
}

/**
 * All that a user can do to chat messages. `send` takes `{ channelId, text, parentId?, attachments? }`
 * and, to share a mail, its `mailId` and the card `mail` to show meanwhile.
 */
export function useMessageWrites() {
  const session = useSession();
  const { id } = useMe();
  return useMemo(() => messageWrites(session, id), [session, id]);
}
