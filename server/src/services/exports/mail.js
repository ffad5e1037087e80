import { buffer } from 'node:stream/consumers';
import { fold } from '@turna/common/turkish';
import { describeFile } from '../../formats/fileNames.js';
import { writeMboxEntry } from '../../formats/mbox/write.js';
import { writeMail } from '../../formats/outgoingMime.js';
import { listMailToExport } from '../../repositories/exports.js';
import { listFoldersWithCounts } from '../../repositories/mail/folders.js';
import { everyRow } from './rows.js';

async function bytesOf(store, message) {
  const { rawKey, from, to, cc, subject, text, receivedAt, attachments } = message;
  if (rawKey) return buffer(await store.read(rawKey));
  const files = [];
  for (const file of attachments)
    files.push({ ...file, content: await buffer(await store.read(file.storageKey)) });
  return writeMail({ from, to, cc, subject, text, date: receivedAt, files });
}

// The bytes that went out name no Bcc, but the sender's own copy should.
const bccHeader = ({ bcc, origin, rawKey }) =>
  bcc.length === 0 || (origin === 'import' && rawKey)
    ? ''
    : `Bcc: ${bcc.map(({ email }) => email).join(',\r\n ')}\r\n`;

async function* mboxOf({ gateways }, readSpace, folderId) {
  const messages = everyRow(readSpace, (space, page) => listMailToExport(space, folderId, page));
  for await (const message of messages) {
    const parts = [Buffer.from(bccHeader(message)), await bytesOf(gateways.files, message)];
    yield writeMboxEntry({ ...message, raw: Buffer.concat(parts) });
  }
}

/** `{ fileName, content }` for each of the user's folders. */
export async function* mboxFilesOf(context, readSpace, userId) {
  const taken = new Set();
  for (const { id, name } of await readSpace((space) => listFoldersWithCounts(space, userId))) {
    const { fileName: safe } = describeFile(name);
    // "A/B" and "A_B" would otherwise share a file.
    const unique = taken.has(fold(safe)) ? `${safe} ${id}` : safe;
    taken.add(fold(safe));
    yield { fileName: `${unique}.mbox`, content: mboxOf(context, readSpace, id) };
  }
}
