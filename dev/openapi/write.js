// `npm run openapi`
import { writeFile } from 'node:fs/promises';
import { describeApi, OPENAPI_FILE } from './document.js';

await writeFile(OPENAPI_FILE, describeApi());
