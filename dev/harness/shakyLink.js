import axios from 'axios';
import { io } from 'socket.io-client';

const sendHttp = axios.getAdapter('http');

/** The network between a device and the server. Its `services` are the app's own ways out. */
export function createShakyLink() {
  const listeners = new Set();
  const underWay = new Set();
  let socket;
  let up = true;
  let repliesToLose = 0;

  async function carry(send, isWrite) {
    if (!up) throw new Error('No network');
    const reply = send();
    underWay.add(reply);
    await Promise.allSettled([reply]);
    underWay.delete(reply);
    const lost = isWrite && repliesToLose > 0;
    if (lost) repliesToLose -= 1;
    if (lost || !up) throw new Error('The reply was lost');
    return reply;
  }

  function connectSocket(url, options) {
    const own = io(url, { ...options, autoConnect: false });
    const { connect, emitWithAck } = own;
    own.connect = () => (up ? connect.call(own) : own);
    own.emitWithAck = (...event) => carry(() => emitWithAck.apply(own, event), true);
    socket = own;
    return own;
  }

  const link = {
    /** Given an axios request, it may answer or throw in the server's place. */
    intercept: null,

    services: {
      connectSocket,
      httpAdapter: async (request) =>
        (await link.intercept?.(request)) ??
        carry(() => sendHttp(request), request.method !== 'get'),
      onConnectivity(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },

    /** The server carries out the next write, but its reply never comes. */
    loseReply: () => (repliesToLose += 1),

    /** What is under way still reaches the server. The device is not told. */
    async cut() {
      up = false;
      await Promise.allSettled(underWay);
      socket?.disconnect();
    },

    mend() {
      up = true;
      listeners.forEach((listener) => listener(true));
      if (listeners.size > 0 && socket?.active === false) socket.connect();
    },

    isUp: () => up,
  };
  return link;
}
