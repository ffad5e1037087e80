import { Server } from 'socket.io';
import { authenticate } from '../services/accounts/sessions.js';
import { openClusterAdapter } from './clusterAdapter.js';
import { startEventBus } from './eventBus.js';
import { createEventRouter, refusalFor } from './eventRouter.js';
import { socketEvents } from './events.js';
import { organisationRoom, userRoom } from './rooms.js';
import { dropEndedSessions } from './sessionWatch.js';

const LARGEST_PAYLOAD_BYTES = 256 * 1024;
const SESSION_CHECK_MS = 60_000;
const SHUTDOWN_GRACE_MS = 10_000;

/** The socket door. It shares `http` with the API, and closes it on stop. */
export function startRealtime(context, http) {
  const cluster = openClusterAdapter(context);
  const io = new Server(http, {
    adapter: cluster.adapter,
    serveClient: false,
    maxHttpBufferSize: LARGEST_PAYLOAD_BYTES,
  });

  io.use(async (socket, next) => {
    try {
      socket.data.actor = await authenticate(context, socket.handshake.auth.token);
      next();
    } catch (error) {
      const data = refusalFor(error, context.log);
      next(Object.assign(new Error(data.message), { data }));
    }
  });

  io.on('connection', (socket) => {
    const { orgId, userId } = socket.data.actor;
    socket.join([organisationRoom(orgId), userRoom(orgId, userId)]);
    // A session that ended during the handshake was announced before this socket could hear it.
    dropEndedSessions(context, [socket]);
  });

  io.on('connection', createEventRouter(context, socketEvents));

  const stopEventBus = startEventBus(context, io, cluster);
  const sessionCheck = setInterval(
    () => dropEndedSessions(context, io.sockets.sockets.values()),
    SESSION_CHECK_MS,
  );

  return {
    async stop() {
      clearInterval(sessionCheck);
      const impatience = setTimeout(() => http.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await io.close();
      clearTimeout(impatience);
    },

    /** Once every door has stopped, so that the other processes hear of the last work done here. */
    async leave() {
      stopEventBus();
      await cluster.close();
    },
  };
}
