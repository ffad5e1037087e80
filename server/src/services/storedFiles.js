import { dirname } from 'node:path/posix';
import { addJob } from '../repositories/jobs.js';
import {
  deleteStoredFileIfUnused,
  insertStoredFiles,
  noteUnsweptFolders,
} from '../repositories/storedFiles.js';
import { newStorageKeys } from './strayFiles.js';

const KEYS_PER_JOB = 50;

/**
 * Writes `contents` (byte arrays, or streams with a `byteLength`) to the organisation's folder, then
 * runs `work(space, files)` in the transaction that records them. If that fails, they are removed.
 */
export async function withNewFiles(context, organisation, contents, work) {
  const { db, gateways } = context;
  const keys = await newStorageKeys(context, organisation, contents.length);
  const files = keys.map((storageKey, at) => ({ storageKey, sizeBytes: contents[at].byteLength }));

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
    // A commit can succeed although its answer is lost. If it did not, the files are swept later.
    if (!mayBeCommitted) await Promise.allSettled(keys.map(gateways.files.remove));
    throw error;
  }
}

/** Call after deleting rows that referred to these files. Those that nothing else uses are removed. */
export async function releaseFiles(space, storageKeys) {
  const keys = [...new Set(storageKeys)].filter(Boolean);
  for (let start = 0; start < keys.length; start += KEYS_PER_JOB)
    await addJob(space, 'removeUnusedFiles', { keys: keys.slice(start, start + KEYS_PER_JOB) });
}

export async function removeUnusedFiles({ db, gateways }, { orgId, keys }) {
  const unused = await db.inSpace(orgId, async (space) => {
    const deleted = [];
    for (const key of keys) if (await deleteStoredFileIfUnused(space, key)) deleted.push(key);
    await noteUnsweptFolders(space, deleted.map(dirname));
    return deleted;
  });
  await Promise.all(unused.map((key) => gateways.files.remove(key)));
}
