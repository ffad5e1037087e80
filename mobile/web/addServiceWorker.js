// Ends the browser build: writes the service worker into it, headed by the files that it keeps.
const { hash } = require('node:crypto');
const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join, sep } = require('node:path');

const folder = join(__dirname, '../dist/web');
// Their names carry a hash of their content.
const files = readdirSync(folder, { recursive: true })
  .map((path) => path.replaceAll(sep, '/'))
  .filter((path) => /^(_expo|assets)\/.*\.(js|css|ttf)$/.test(path))
  .sort();
const name = hash('sha256', files.join() + readFileSync(join(folder, 'index.html')));

writeFileSync(
  join(folder, 'serviceWorker.js'),
  `const BUILD = ${JSON.stringify({ name, files })};\n${readFileSync(join(__dirname, 'serviceWorker.js'))}`,
);
