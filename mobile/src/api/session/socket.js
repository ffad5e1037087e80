import { connectionChanged, onBackOnline } from '../../store/connection';

const RETRY_MS = 5000;

export function openSocket({ services, store, serverUrl, token, refresh, onSessionEnded }) {
  // WebSocket only: polling would tie a client to one server process.
  const socket = services.connectSocket(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
  });
  let retry;

  // The socket replays nothing, so every connect asks what was missed.
  socket.on('connect', () => {
    store.dispatch(connectionChanged(true));
    refresh();
  });

  // Any call tells whether the server has gone, or only the socket.
  socket.on('disconnect', () => refresh('profile'));

  socket.onAny((event) => {
    const [topic, happening] = event.split(':');
    if (happening === 'changed') refresh(topic === 'everything' ? undefined : topic);
  });

  socket.on('session:ended', ({ code }) => onSessionEnded(code));

  socket.on('connect_error', ({ data }) => {
    if (data?.status === 401) onSessionEnded(data.code);
    // Socket.IO does not try again by itself after the server has turned it away.
    else if (!socket.active) retry = setTimeout(() => socket.connect(), RETRY_MS);
  });

  // Skips what is left of Socket.IO's wait between tries.
  const stopHurrying = onBackOnline(store, () => socket.connected || socket.disconnect().connect());
  // A connection that died during sleep still looks open.
  const stopWaking = services.onWake?.(() => socket.disconnect().connect());

  function close() {
    stopHurrying();
    stopWaking?.();
    clearTimeout(retry);
    socket.disconnect();
  }

  return { socket, close };
}
