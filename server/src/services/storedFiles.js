import { randomUUID } from 'node:crypto';
import { insertStoredFiles } from '../repositories/storedFiles.js';

function newStorageKey({ storageSpaceId }) {
  const id = randomUUID();
  return `${storageSpaceId}/${id.slice(0, 2)}/${id}`;
}

/**
 * Writes `contents` (byte arrays) to the organisation's folder, then runs `work(space, files)` in
 * the transaction that records them. If that fails, the files are removed again.
 */
export async function withNewFiles({ db, gateways }, organisation, contents, work) {
  const files = contents.map((content) => ({
    storageKey: newStorageKey(organisation),
    sizeBytes: content.byteLength,
  }));
  const keys = files.map((file) => file.storageKey);

  let mayBeCommitted = false;
  try {
    for (const [index, key] of keys.entries()) await gateways.files.put(key, contents[index]);
    return await db.inSpace(organisation.id, async (space) => {
      await insertStoredFiles(space, files);
      const result = await work(space, files);
      mayBeCommitted = true;
      return result;
    });
  } catch (error) {
    // A commit can succeed although its answer is lost. A stray file is better than a missing one.
    if (!mayBeCommitted) await Promise.allSettled(keys.map(gateways.files.remove));
    throw error;
  }
}
