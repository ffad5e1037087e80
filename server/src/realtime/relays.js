import { readNotificationCopies } from '../services/notifications.js';
import { relayChatChange, relayTyping } from './chatRelay.js';
import { emitToUsers, localSocketsIn, organisationRoom, userRoom } from './rooms.js';
import { dropEndedSessions, endSocket } from './sessionWatch.js';

/**
 * What each announced event means for this process's own sockets, by the event's type.
 * Every process runs these. An event holds only ids, so a relay reads the rows that it sends.
 */
export const relays = {
  hint(_context, io, { orgId, topic, userIds }) {
    if (userIds) emitToUsers(io, orgId, userIds, `${topic}:changed`);
    else io.local.to(organisationRoom(orgId)).emit(`${topic}:changed`);
  },

  async gap(context, io) {
    io.local.emit('everything:changed');
    await dropEndedSessions(context, io.sockets.sockets.values());
  },

  chatChanged: relayChatChange,

  chatRead(_context, io, { orgId, userId, channelId, parentId, position }) {
    emitToUsers(io, orgId, [userId], 'chat:read', { channelId, parentId, position });
  },

  typing: relayTyping,

  sessionsEnded(_context, io, { orgId, userId, sessionId, reason }) {
    for (const socket of localSocketsIn(io, userRoom(orgId, userId))) {
      if (!sessionId || socket.data.actor.sessionId === sessionId) endSocket(socket, reason);
    }
  },

  async notified(context, io, event) {
    if (!io.sockets.adapter.rooms.has(organisationRoom(event.orgId))) return;
    for (const { userId, ...notification } of await readNotificationCopies(context, event)) {
      io.local.to(userRoom(event.orgId, userId)).emit('notification', notification);
    }
  },
};
