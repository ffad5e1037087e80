import { randomUUID } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import {
  forgetFolderAtRest,
  listFoldersAtRest,
  listUnrecordedKeys,
  noteUnsweptFolders,
} from '../repositories/storedFiles.js';

// A file is written before its row, so a kill can leave it without one. Each process therefore writes
// into a folder that it has first noted in the database, and that is looked through once it is at rest.
// No other folder is, so a restored database leaves alone the folders that were made after its backup.

const FOLDER_MINUTES = 15;
// Far longer than any write takes from its first byte to its commit.
const REST_HOURS = 24;

const openFolders = new LRUCache({
  max: 10_000,
  ttl: FOLDER_MINUTES * 60_000,
  async fetchMethod(storageSpaceId, _expired, { context: inSpace }) {
    const folder = `${storageSpaceId}/${new Date().toISOString().slice(0, 10)}/${randomUUID().slice(0, 8)}`;
    await inSpace((space) => noteUnsweptFolders(space, [folder]));
    return folder;
  },
});

/** Keys for new files. Any of them that gets no row in `stored_files` is swept. */
export async function newStorageKeys({ db }, { id, storageSpaceId }, count) {
  const folder = await openFolders.fetch(storageSpaceId, {
    context: (work) => db.inSpace(id, work),
  });
  return Array.from({ length: count }, () => `${folder}/${randomUUID()}`);
}

export async function sweepStrayFiles({ db, gateways: { files } }, { orgId }) {
  const inSpace = (work) => db.inSpace(orgId, work);
  for (const folder of await inSpace((space) => listFoldersAtRest(space, REST_HOURS))) {
    for await (const keys of files.list(folder))
      for (const key of await inSpace((space) => listUnrecordedKeys(space, keys)))
        await files.remove(key);
    await inSpace((space) => forgetFolderAtRest(space, folder, REST_HOURS));
  }
}
