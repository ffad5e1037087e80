import { EventEmitter } from 'node:events';
import { createServer } from 'node:http';
import { listen } from '@turna/server/core/listen';

/** Answers on loopback as Kannel would, keeps the messages, and emits 'caught' for each. */
export async function startSmsCatcher() {
  const catcher = Object.assign(new EventEmitter(), { messages: [] });

  const http = createServer((request, response) => {
    const { to, text } = Object.fromEntries(new URL(request.url, catcher.url).searchParams);
    const message = { to, text, caughtAt: new Date() };
    catcher.messages.push(message);
    catcher.emit('caught', message);
    response.writeHead(202, { Connection: 'close' }).end('0: Accepted for delivery');
  });
  const port = await listen(http, { host: '127.0.0.1', port: 0 });

  return Object.assign(catcher, {
    url: `http://127.0.0.1:${port}/cgi-bin/sendsms`,
    stop: () => new Promise((resolve) => http.close(resolve)),
  });
}
