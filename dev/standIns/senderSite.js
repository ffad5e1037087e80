import { createServer } from 'node:http';
import { listen } from '@turna/server/core/listen';
import { stripedPng } from '../harness/png.js';

/**
 * A mail sender's web server on loopback, which counts `connections` and keeps `requests`.
 * It answers with a picture, unless `handlers` has a function for the path.
 */
export async function startSenderSite() {
  const site = { connections: 0, requests: [], handlers: {}, picture: stripedPng(600, 200) };
  const server = createServer((request, response) => {
    site.requests.push({ path: request.url, headers: request.headers });
    if (request.url in site.handlers) site.handlers[request.url](response);
    else response.setHeader('Set-Cookie', 'okur=1').end(site.picture);
  });
  server.on('connection', () => (site.connections += 1));
  const port = await listen(server, { host: '127.0.0.1', port: 0 });

  return Object.assign(site, {
    port,
    url: `http://127.0.0.1:${port}`,
    paths: () => site.requests.map(({ path }) => path).sort(),
    stop: () => new Promise((resolve) => server.close(resolve).closeAllConnections()),
  });
}
