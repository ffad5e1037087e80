const POLL_MS = 30_000;

/** A PushChannel with no vendor: it raises the feed's notifications, from the socket and by polling, while the app is open. */
export function createLocalPushChannel() {
  const listeners = new Set();

  function register({ socket, http }) {
    const raised = new Set();
    let since;
    let registered = true;

    function raise(notification) {
      if (raised.has(notification.id)) return;
      raised.add(notification.id);
      listeners.forEach((listener) => listener(notification));
    }

    async function poll() {
      // A poll with no `since` only learns where the feed stands, whichever answer comes first.
      const isFirst = since === undefined;
      const feed = await http.get('/notifications', { params: { since } }).catch(() => null);
      if (!feed || !registered) return;
      if (!isFirst) [...feed.items].reverse().forEach(raise);
      since = isFirst ? (since ?? feed.changeNo) : feed.changeNo;
    }

    socket.on('notification', raise).on('connect', poll);
    const timer = setInterval(poll, POLL_MS);
    poll();
    return () => {
      registered = false;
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
