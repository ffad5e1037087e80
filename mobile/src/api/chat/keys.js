export const chatKeys = {
  channels: ['chat', 'channels'],
  // These are outside the "chat" topic, which is refetched on every hint and write.
  histories: (channelId) => ['chatHistory', channelId],
  history: ({ channelId, parentId, around }) => ['chatHistory', channelId, { parentId, around }],
  search: (typed) => ['chatSearch', typed],
  draft: (placeId) => ['chatDraft', placeId],
};
