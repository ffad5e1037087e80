import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { listen } from '@turna/server/core/listen';

const HOST = '127.0.0.1';

/** A way to the service at `targetUrl` that a test can cut and mend. Its `url` takes that one's place. */
export async function layCable(targetUrl, usualPort) {
  const { hostname, port: targetPort } = new URL(targetUrl);
  const sockets = new Set();
  let isStalled = false;
  const server = createServer({ noDelay: true }, (near) => {
    sockets.add(near.on('error', () => {}));
    if (isStalled) return;
    const far = connect({ host: hostname, port: targetPort || usualPort, noDelay: true });
    pipeline(near, far, near, () => sockets.delete(near));
  });
  const port = await listen(server, { host: HOST, port: 0 });

  return {
    url: Object.assign(new URL(targetUrl), { hostname: HOST, port }).href,
    mend: () => listen(server, { host: HOST, port }),
    /** Until it is cut, new connections are taken and never answered. */
    stall: () => void (isStalled = true),
    async cut() {
      isStalled = false;
      server.close();
      sockets.forEach((socket) => socket.destroy());
      await once(server, 'close');
    },
  };
}
