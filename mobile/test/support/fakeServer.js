import { EventEmitter } from 'node:events';
import { aChallenge, aMessage, anInbox, aSession, aToday, folders } from './fixtures';

/** An answer that makes the fake server refuse. */
export const refusal = (status, error) => () =>
  Promise.reject({ response: { status, data: { error } } });

/** An in-memory socket with the real one's event names. `receive` plays the server's side. */
class MemorySocket extends EventEmitter {
  id = 'memory';
  connected = true;
  connect = () => this;
  disconnect = () => this;
  timeout = () => this;
  emitWithAck = (event, payload) => new Promise((resolve) => this.emit(event, payload, resolve));
  onAny = (listener) => this.on('*', listener);

  receive(event, payload) {
    super.emit('*', event, payload);
    super.emit(event, payload);
  }
}

/** Fixture JSON by "METHOD /path". Tests change `answers`, and read what was asked in `calls`. */
export function createFakeServer() {
  const server = {
    calls: [],
    socket: new MemorySocket(),
    answers: {
      'POST /auth/login': aChallenge,
      'POST /auth/verify': aSession,
      'GET /me': aSession.user,
      'GET /today': aToday,
      'GET /folders': { items: folders, nextCursor: null },
      'GET /channels': { items: [], nextCursor: null },
      'GET /messages': anInbox,
      'GET /sender-rules': { items: [], nextCursor: null },
      'GET /messages/changes': { items: [], removedIds: [], changeNo: 1, reload: false },
      [`GET /messages/${aMessage.id}`]: aMessage,
      [`GET /messages/${aMessage.id}/row`]: anInbox.items[0],
    },

    async httpAdapter({ method, url, data }) {
      const route = `${method.toUpperCase()} ${url}`;
      const body = data && JSON.parse(data);
      server.calls.push({ route, body });
      const answer = server.answers[route] ?? refusal(404, { code: 'notFound', message: route });
      return { status: 200, data: typeof answer === 'function' ? await answer(body) : answer };
    },
  };
  return server;
}
