import {
  chatMessage,
  newChatMessage,
  reactionToggle,
  typingSign,
} from '@turna/common/schemas/chat';
import { announceTyping } from '../services/chat/live.js';
import { sendChatMessage, toggleReaction } from '../services/chat/messages.js';

/** Every event that a client may emit. */
export const socketEvents = [
  {
    name: 'message:send',
    summary: 'Send a chat message, or with parentId a reply in its thread',
    payload: newChatMessage,
    gives: chatMessage,
    perMinute: 1200,
    handle: (context, { actor, payload }) => sendChatMessage(context, actor, payload),
  },
  {
    name: 'react:toggle',
    summary: 'Put my reaction on a chat message, or take it off',
    payload: reactionToggle,
    gives: chatMessage,
    perMinute: 600,
    handle: (context, { actor, payload }) => toggleReaction(context, actor, payload),
  },
  {
    name: 'typing',
    summary: 'Tell the other members that I am writing',
    payload: typingSign,
    perMinute: 120,
    handle: (context, { actor, payload }) => announceTyping(context, actor, payload),
  },
];
