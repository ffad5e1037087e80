const POLL_MS = 30_000;

/** A PushChannel with no vendor: it raises the feed's notifications, from the socket and by polling, while the app is open. */
export function createLocalPushChannel() {
  const listeners = new Set();

  function register({ socket, http }) {
    const raised = new Set();
    let since;

    function raise(notification) {
      if (raised.has(notification.id)) return;
      raised.add(notification.id);
      listeners.forEach((listener) => listener(notification));
    }

    async function poll() {
      const feed = await http.get('/notifications', { params: { since } }).catch(() => null);
      if (!feed) return;
      // The first answer only says where the feed stands.
      if (since !== undefined) [...feed.items].reverse().forEach(raise);
      since = feed.changeNo;
    }

    socket.on('notification', raise).on('connect', poll);
    const timer = setInterval(poll, POLL_MS);
    poll();
    return () => {
      socket.off('notification', raise).off('connect', poll);
      clearInterval(timer);
    };
  }

  function onNotification(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { register, onNotification };
}
