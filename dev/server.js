// The server's dev entry: the real server, with pages from the bundlers in place of built ones.
import { fileURLToPath } from 'node:url';
import { runProgram, stopSignal } from '@turna/server/core/program';
import { readSettings } from '@turna/server/core/settings';
import { createGateways } from '@turna/server/gateways/createGateways';
import { createServer } from '@turna/server/server';
import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { createServer as createVite } from 'vite';
import { plainLog } from './plainLog.js';

const METRO_PATHS =
  /^\/(app|assets|_expo|hot|message|symbolicate|favicon\.ico)(\/|$)|\.(bundle|map)$/;

await runProgram(async () => {
  const settings = readSettings(process.env);
  const pages = express.Router();
  const server = createServer({
    settings,
    gateways: createGateways(settings),
    pages,
    log: plainLog(),
  });

  const metro = createProxyMiddleware({
    target: `http://localhost:${process.env.METRO_PORT}`,
    pathFilter: (path) => METRO_PATHS.test(path),
  });
  const vite = await createVite({
    root: fileURLToPath(new URL('../panel', import.meta.url)),
    // The default loader imports a temporary file, whose removal would restart this process.
    configLoader: 'native',
    logLevel: 'warn',
    server: { middlewareMode: true, hmr: { server: server.http } },
  });

  // A worker that `npm start` left at this address would show its build whenever the bundler is slow.
  pages.get('/app/serviceWorker.js', (_request, response) =>
    response.type('js').send('self.skipWaiting(); self.registration.unregister();'),
  );

  pages.use((request, response, next) => {
    // Hot reloading needs inline scripts and eval.
    response.removeHeader('Content-Security-Policy');
    if (request.path === '/') return response.redirect('/app/');
    return (request.path.startsWith('/panel') ? vite.middlewares : metro)(request, response, next);
  });

  // Hot-reload sockets would keep the server from closing.
  const upgraded = new Set();
  server.http.on('upgrade', (request, socket, head) => {
    upgraded.add(socket.once('close', () => upgraded.delete(socket)));
    metro.upgrade(request, socket, head);
  });

  const stopped = stopSignal();
  try {
    await server.start();
    await stopped;
    upgraded.forEach((socket) => socket.destroy());
    await server.stop();
  } finally {
    await vite.close();
  }
});
