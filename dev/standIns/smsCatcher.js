import { EventEmitter } from 'node:events';

/** An SMS gateway that keeps its messages, and emits 'caught' for each. */
export function createSmsCatcher() {
  const catcher = Object.assign(new EventEmitter(), {
    messages: [],
    async send(to, text) {
      const message = { to, text, caughtAt: new Date() };
      catcher.messages.push(message);
      catcher.emit('caught', message);
    },
  });
  return catcher;
}
