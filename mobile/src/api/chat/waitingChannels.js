import { withEdits } from './waitingMessages';

const inChannel = (change) => (channels, payload) =>
  channels.map((channel) =>
    channel.id === payload.channelId ? { ...channel, ...change(channel, payload) } : channel,
  );

const NOTHING_YET = {
  description: null,
  changeNo: 0,
  lastMessage: null,
  muted: false,
  readPosition: 0,
  unreadCount: 0,
  unreadMentions: [],
  unreadReplies: [],
};

export function afterReading(channel, { position, parentId }) {
  const isLeft = (unread) => unread.parentId !== parentId || unread.position > position;
  const left = {
    unreadMentions: channel.unreadMentions.filter(isLeft),
    unreadReplies: channel.unreadReplies.filter(isLeft),
  };
  if (parentId || position <= channel.readPosition) return left;
  const unreadCount = position < channel.lastMessage?.position ? channel.unreadCount : 0;
  return { ...left, unreadCount, readPosition: position };
}

/** What each kind of write does to the list of channels, both while it waits and once it is through. */
export const channelEffects = {
  createChannel: (channels, { channelId: id, ...details }) =>
    channels.some((channel) => channel.id === id)
      ? channels
      : [{ ...NOTHING_YET, ...details, id }, ...channels],
  changeChannel: inChannel((_, { changes }) => changes),
  addChatMembers: inChannel(({ memberIds }, added) => ({
    memberIds: [...new Set([...memberIds, ...added.memberIds])],
  })),
  removeChatMember: inChannel(({ memberIds }, { userId }) => ({
    memberIds: memberIds.filter((id) => id !== userId),
  })),
  leaveChannel: (channels, { channelId }) => channels.filter(({ id }) => id !== channelId),
  markChatRead: inChannel(afterReading),
};

const activityOf = ({ lastMessage, createdAt }) => Date.parse(lastMessage?.createdAt ?? createdAt);

/** The list as the user should see it, most recent first. A channel is `unsaved` until the server has it. */
export function withWaitingChannels(stored, entries) {
  const storedIds = new Set(stored.map(({ id }) => id));

  function asShown(channel) {
    const own = entries.filter(({ payload }) => payload.channelId === channel.id);
    const unsent = own.findLast(
      ({ kind, payload }) => kind === 'sendChatMessage' && !payload.parentId,
    );
    const last = unsent?.payload ?? channel.lastMessage;
    return {
      ...channel,
      unsaved: !storedIds.has(channel.id),
      hasFailure: own.some(({ error }) => error),
      lastMessage: last && withEdits(last, own),
    };
  }

  return entries
    .reduce(
      (channels, { kind, payload }) => channelEffects[kind]?.(channels, payload) ?? channels,
      stored,
    )
    .map(asShown)
    .sort((left, right) => activityOf(right) - activityOf(left));
}
