import { unlessGone } from '../ApiError';
import { askSocket } from '../askSocket';
import { withUploads } from '../uploads/uploads';
import { chatKeys } from './keys';
import { takeInMessage } from './live';
import { channelEffects } from './waitingChannels';

const inConversation = { topic: 'chat', lane: ({ channelId }) => `chat ${channelId}` };

const removeMember = ({ http }, { channelId, userId }) =>
  http.delete(`/channels/${channelId}/members/${userId}`);

const channelCalls = {
  createChannel: ({ http }, { channelId: id, type, name, description, memberIds }) =>
    http.post('/channels', { id, type, name, description, memberIds }),
  changeChannel: ({ http }, { channelId, changes }) =>
    http.patch(`/channels/${channelId}`, changes),
  addChatMembers: ({ http }, { channelId, memberIds }) =>
    http.post(`/channels/${channelId}/members`, { memberIds }),
  removeChatMember: removeMember,
  leaveChannel: (session, payload) => unlessGone(removeMember(session, payload)),
  markChatRead: ({ http }, { channelId, ...mark }) =>
    unlessGone(http.post(`/channels/${channelId}/read`, mark)),
};

const channelWrites = Object.entries(channelCalls).map(([kind, send]) => {
  const settle = ({ queryClient }, _answer, payload) =>
    queryClient.setQueryData(
      chatKeys.channels,
      (channels) => channels && channelEffects[kind](channels, payload),
    );
  return [kind, { ...inConversation, send, settle }];
});

const onMessage = {
  ...inConversation,
  settle: (session, message) => message && takeInMessage(session, message),
};

export const chatWrites = {
  ...Object.fromEntries(channelWrites),
  sendChatMessage: {
    ...onMessage,
    authored: true,
    filesOf: ({ attachments }) => attachments,
    send(session, { id, channelId, parentId, text, attachments, mailId }) {
      const attachmentIds = attachments.map((file) => file.id);
      return withUploads(session, attachments, () =>
        askSocket(session, 'message:send', {
          id,
          channelId,
          parentId,
          text,
          attachmentIds,
          mailId,
        }),
      );
    },
  },
  editChatMessage: {
    ...onMessage,
    authored: true,
    send: ({ http }, { messageId, text }) => http.patch(`/chat/messages/${messageId}`, { text }),
  },
  deleteChatMessage: {
    ...onMessage,
    send: ({ http }, { messageId }) => unlessGone(http.delete(`/chat/messages/${messageId}`)),
  },
  reactToChatMessage: {
    ...onMessage,
    send: (session, { messageId, emoji, on }) =>
      askSocket(session, 'react:toggle', { messageId, emoji, on }),
  },
};
