// Clients choose some ids, so every room's name starts with its organisation.

export const organisationRoom = (orgId) => `${orgId}:everyone`;

export const userRoom = (orgId, userId) => `${orgId}:user:${userId}`;

/** This process's sockets in a room. */
export const localSocketsIn = (io, room) =>
  [...(io.sockets.adapter.rooms.get(room) ?? [])].map((id) => io.sockets.sockets.get(id));

/** Sends an event to this process's sockets of those users. */
export function emitToUsers(io, orgId, userIds, ...event) {
  const rooms = userIds.map((userId) => userRoom(orgId, userId));
  // To Socket.IO, no rooms means every socket.
  if (rooms.length > 0) io.local.to(rooms).emit(...event);
}
