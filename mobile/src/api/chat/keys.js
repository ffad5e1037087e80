export const chatKeys = {
  channels: ['chat', 'channels'],
  mentions: ['chat', 'mentions'],
  // These are outside the "chat" topic, which is refetched on every hint and write.
  histories: (channelId) => ['chatHistory', channelId],
  history: ({ channelId, parentId, around }) => ['chatHistory', channelId, { parentId, around }],
  sharedMail: (messageId) => ['sharedMail', messageId],
  search: (typed) => ['chatSearch', typed],
  draft: (placeId) => ['chatDraft', placeId],
  draftFiles: (placeId) => ['chatDraftFiles', placeId],
};
