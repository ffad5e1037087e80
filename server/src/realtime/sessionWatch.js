import { UnknownOrganisation } from '../core/database.js';
import { findEndedSessions, sessionEnded } from '../services/accounts/sessions.js';

export function endSocket(socket, reason) {
  socket.emit('session:ended', sessionEnded(reason).toJSON());
  socket.disconnect(true);
}

async function dropInOrganisation(context, orgId, sockets) {
  try {
    const sessionIds = sockets.map((socket) => socket.data.actor.sessionId);
    const ended = await findEndedSessions(context, orgId, sessionIds);
    const reasons = new Map(ended.map((session) => [session.id, session.ended]));
    for (const socket of sockets) {
      const reason = reasons.get(socket.data.actor.sessionId);
      if (reason) endSocket(socket, reason);
    }
  } catch (err) {
    if (err instanceof UnknownOrganisation)
      sockets.forEach((socket) => endSocket(socket, 'revoked'));
    else context.log.warn({ err }, 'open sockets could not be checked');
  }
}

/** Closes those of the sockets whose session has run out or was ended unheard. */
export async function dropEndedSessions(context, sockets) {
  const byOrganisation = new Map();
  for (const socket of sockets) {
    const { orgId } = socket.data.actor;
    if (!byOrganisation.has(orgId)) byOrganisation.set(orgId, []);
    byOrganisation.get(orgId).push(socket);
  }
  for (const [orgId, itsSockets] of byOrganisation)
    await dropInOrganisation(context, orgId, itsSockets);
}
