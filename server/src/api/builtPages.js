import { existsSync } from 'node:fs';
import { dirname, extname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import express from 'express';
import helmet from 'helmet';

const SITES = { '/app': 'mobile/dist/web', '/panel': 'panel/dist' };
const NOT_BUILT = 'Bu sayfa henüz derlenmemiş. Sunucuda "npm run build" komutunu çalıştırın.';

const pagePolicy = helmet.contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    scriptSrc: ["'self'"],
    // react-native-web and antd write their styles at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    fontSrc: ["'self'", 'data:'],
    connectSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
});

function site(root) {
  // Only the files in subfolders carry a hash in their names. Those at the top name the current ones.
  const setHeaders = (response, path) =>
    dirname(path) === root && response.set('Cache-Control', 'no-cache');
  const files = express.static(root, { index: false, immutable: true, maxAge: '1y', setHeaders });
  const anyScreen = (request, response, next) => {
    if (
      request.method !== 'GET' ||
      (extname(request.path) && !request.get('Accept')?.includes('text/html'))
    )
      return next();
    if (!existsSync(join(root, 'index.html')))
      return response.status(503).type('text').send(NOT_BUILT);
    return response.set('Cache-Control', 'no-cache').sendFile('index.html', { root });
  };
  return [pagePolicy, files, anyScreen];
}

/** Serves what `npm run build` made: the browser app at /app/ and the panel at /panel/. */
export function builtPages() {
  const router = express.Router();
  router.get('/', (_request, response) => response.redirect('/app/'));
  for (const [path, folder] of Object.entries(SITES)) {
    router.use(path, site(fileURLToPath(new URL(`../../../${folder}`, import.meta.url))));
  }
  return router;
}
