import { buffer } from 'node:stream/consumers';
import { hasThumbnail } from '@turna/common/chat/rules';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import { notFound } from '../../core/errors.js';
import { asDownload } from '../../formats/downloads.js';
import { thumbnailOf } from '../../formats/thumbnails.js';
import { findChatFile } from '../../repositories/chat/files.js';

// Half of Node's worker threads, which files and passwords need too.
const darkroom = new PQueue({ concurrency: 2 });

// Every member asks for a new photo at the same moment.
const recent = new LRUCache({
  max: 200,
  ignoreFetchAbort: true,
  fetchMethod: (storageKey, _stale, { context: files }) =>
    darkroom.add(async () => thumbnailOf(await buffer(await files.read(storageKey)))),
});

export async function readThumbnail({ db, gateways }, actor, fileId) {
  const file = await db.readSpace(actor.orgId, (space) =>
    findChatFile(space, actor.userId, fileId),
  );
  const bytes =
    file &&
    hasThumbnail(file) &&
    (await recent.fetch(file.storageKey, { context: gateways.files }));
  if (!bytes) throw notFound('Önizleme bulunamadı');
  return asDownload(bytes, { fileName: 'onizleme.jpg', mimeType: 'image/jpeg' });
}
