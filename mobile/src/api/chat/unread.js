/** What waits inside a channel's threads, mentions first. `unreadCount` leaves all of it out. */
export const unreadInThreads = ({ unreadMentions, unreadReplies }) => [
  ...unreadMentions.filter(({ parentId }) => parentId),
  ...unreadReplies,
];

export const unreadTotalOf = (channel) => channel.unreadCount + unreadInThreads(channel).length;
