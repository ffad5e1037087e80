import { access, constants, mkdir, open, readdir, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { SetupError } from '../core/errors.js';

async function withHandle(path, flags, work) {
  const handle = await open(path, flags, 0o600);
  try {
    await work(handle);
  } finally {
    await handle.close();
  }
}

const syncFolder = (path) => withHandle(path, 'r', (folder) => folder.sync());

/** Keeps files under one folder. Keys are made by the server and written once. */
export function createFolderStore(storageDir) {
  const root = resolve(storageDir);

  return {
    /** Called at start. It tells the operator what is wrong with the settings. */
    async verify() {
      try {
        await mkdir(root, { recursive: true, mode: 0o700 });
        await access(root, constants.W_OK);
      } catch (error) {
        throw new SetupError(`Turna cannot write to STORAGE_DIR (${root}): ${error.code}`);
      }
    },

    /** Takes bytes or a stream, and resolves once they would survive a power cut. */
    async put(key, content) {
      const path = join(root, key);
      const firstMade = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await withHandle(path, 'wx', async (file) => {
        await file.writeFile(content);
        await Promise.all([file.datasync(), syncFolder(dirname(path))]);
      });
      for (
        let made = dirname(path);
        firstMade && made.startsWith(firstMade);
        made = dirname(made)
      ) {
        await syncFolder(dirname(made));
      }
    },

    read: async (key) => (await open(join(root, key))).createReadStream(),

    /** The keys in a folder that holds only files, in pages. */
    async *list(folder) {
      const names = await readdir(join(root, folder)).catch((error) => {
        if (error.code !== 'ENOENT') throw error;
        return [];
      });
      yield names.map((name) => `${folder}/${name}`);
    },

    remove: (key) => rm(join(root, key), { force: true }),

    /** Removes every file of one organisation. */
    removeSpace: (storageSpaceId) =>
      rm(join(root, storageSpaceId), { recursive: true, force: true, maxRetries: 3 }),
  };
}
