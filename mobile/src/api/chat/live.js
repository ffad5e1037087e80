import { withLiveMessage } from './historyRules';
import { chatKeys } from './keys';
import { afterReading } from './waitingChannels';

export const NEW_MESSAGE_EVENTS = ['message:new', 'thread:reply'];

/** The channel's row once the message is in, or nothing if only the server can tell. */
function channelAfter(channel, message, myId) {
  const { id, parentId, authorId, position, changeNo, text, deleted, editedAt } = message;
  if (changeNo <= channel.changeNo) return channel;
  if (changeNo > channel.changeNo + 1 || deleted || editedAt || text.includes('@'))
    return undefined;
  const arrived = position === changeNo && !parentId;
  const unread = arrived && authorId !== myId && position > channel.readPosition;
  return {
    ...channel,
    changeNo,
    lastMessage: arrived || id === channel.lastMessage?.id ? message : channel.lastMessage,
    unreadCount: channel.unreadCount + Number(unread),
  };
}

/** What a mark short of the last message leaves unread, only the server can count. */
const channelAfterMark = (channel, mark) =>
  (mark.parentId || mark.position === channel.lastMessage?.position) && {
    ...channel,
    ...afterReading(channel, mark),
  };

// Patched in place where it can be: else one message would make every member fetch their list.
function updateList({ queryClient, refresh }, channelId, change) {
  const channels = queryClient.getQueryData(chatKeys.channels);
  const before = channels?.find(({ id }) => id === channelId);
  const after = before && change(before);
  if (after && after !== before) {
    const patched = channels.map((channel) => (channel === before ? after : channel));
    queryClient.setQueryData(chatKeys.channels, patched);
  }
  if (!after || queryClient.isFetching({ queryKey: chatKeys.channels })) refresh('chat');
}

function updateHistories({ queryClient, refresh }, message) {
  const filter = { queryKey: chatKeys.histories(message.channelId) };
  const histories = queryClient.setQueriesData(
    filter,
    (history) => history && withLiveMessage(history, message),
  );
  const behind = histories.some(([, history]) => history?.changeNo < message.changeNo);
  if (behind || queryClient.isFetching(filter)) refresh('chatHistory');
}

/** Puts a new or changed message into the cache, from a socket event or as a write's answer. */
export function takeInMessage(session, message) {
  updateHistories(session, message);
  const myId = session.store.getState().account.user?.id;
  updateList(session, message.channelId, (channel) => channelAfter(channel, message, myId));
}

export function followChat(session) {
  for (const event of [...NEW_MESSAGE_EVENTS, 'message:react', 'message:update'])
    session.socket.on(event, (message) => takeInMessage(session, message));
  session.socket.on('chat:read', (mark) =>
    updateList(session, mark.channelId, (channel) => channelAfterMark(channel, mark)),
  );
}
