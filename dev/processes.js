import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { SetupError } from '@turna/server/core/errors';
import { execa } from 'execa';

const here = (path) => fileURLToPath(new URL(path, import.meta.url));

async function firstAnswer(url, signal) {
  for (;;) {
    const answer = await fetch(url, { signal }).catch(() => null);
    if (answer?.ok) return answer.text();
    await sleep(300, null, { signal });
  }
}

/** A Node child as `{ ready, ended, stop }`. `ended` rejects if it stops by itself. */
function startNode(name, args, options, waitUntilReady) {
  const stopping = new AbortController();
  const child = execa(process.execPath, args, {
    stdin: 'ignore',
    stdout: 'inherit',
    stderr: 'inherit',
    reject: false,
    cancelSignal: stopping.signal,
    ...options,
  });

  return {
    ready: waitUntilReady(stopping.signal),
    ended: child.then(({ exitCode }) => {
      if (exitCode) throw new SetupError(`${name} stopped; its own message is above.`);
    }),
    async stop() {
      stopping.abort();
      await child;
    },
  };
}

/** The server, restarted whenever its code changes. */
export const startServer = (environment) =>
  startNode(
    'The server',
    ['--watch', '--watch-preserve-output', here('server.js')],
    { env: environment },
    (signal) => firstAnswer(`http://127.0.0.1:${environment.PORT}/health`, signal),
  );

/** Metro, with the browser's bundle built once, so that the first visit is quick. */
export function startBundler({ METRO_PORT, DESK_PORT, PUBLIC_URL }, { lan }) {
  const expo = fileURLToPath(import.meta.resolve('expo/bin/cli'));
  const env = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // Otherwise Expo downloads React Native DevTools and announces itself on the network.
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_PUBLIC_SERVER_URL: PUBLIC_URL,
    EXPO_PUBLIC_DESK_URL: `http://localhost:${DESK_PORT}`,
  };

  return startNode(
    'The bundler',
    [expo, 'start', '--port', METRO_PORT, lan ? '--lan' : '--localhost'],
    { env, cwd: here('preview') },
    async (signal) => {
      const metro = `http://localhost:${METRO_PORT}`;
      const [, bundle] = (await firstAnswer(metro, signal)).match(/<script src="([^"]+)"/);
      await (await fetch(metro + bundle, { signal })).arrayBuffer();
    },
  );
}
