/* global BUILD */
// Keeps the app's own files, so that its page opens without a server. It never sees users' data.

const PAGE = '/app/';
const PATIENCE_MS = 4000;

const kept = (request) => caches.match(request, { cacheName: BUILD.name, ignoreVary: true });

/** The server's page, which names the newest release, unless that is long in coming. */
async function page(request) {
  const fresh = fetch(request);
  const late = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  const answer = await Promise.race([fresh.catch(() => null), late]);
  return answer?.status < 500 ? answer : ((await kept(PAGE)) ?? fresh);
}

async function dropOlderBuilds() {
  const older = (await caches.keys()).filter((name) => name !== BUILD.name);
  await Promise.all(older.map((name) => caches.delete(name)));
}

self.addEventListener('install', (event) => {
  // Where the browser can, calls to the API do not wake the worker at all.
  event.addRoutes?.([
    { condition: { urlPattern: `${PAGE}*` }, source: 'fetch-event' },
    { condition: { urlPattern: '/*' }, source: 'network' },
  ]);
  event.waitUntil(caches.open(BUILD.name).then((cache) => cache.addAll([PAGE, ...BUILD.files])));
  self.skipWaiting();
});

self.addEventListener('activate', (event) => event.waitUntil(dropOlderBuilds()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.mode === 'navigate') event.respondWith(page(request));
  else if (request.url.startsWith(self.registration.scope))
    event.respondWith(kept(request).then((file) => file ?? fetch(request)));
});
