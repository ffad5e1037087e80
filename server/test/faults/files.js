import { readdir } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { expect } from 'vitest';
import { clearOutExpired } from '../../src/services/housekeeping.js';

/** The keys of the files in a company's folder. */
export async function keysOnDisk({ environment: { STORAGE_DIR } }, { organisation }) {
  const space = join(STORAGE_DIR, organisation.storageSpaceId);
  return (await readdir(space, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => relative(STORAGE_DIR, join(parentPath, name)))
    .sort();
}

/** Tomorrow's housekeeping. */
export async function sweepNextDay(turna, company) {
  await company.sql(`UPDATE unswept_folders SET noted_at = now() - interval '25 hours'`);
  await clearOutExpired(turna.context);
  await expect.poll(() => company.sql('SELECT FROM unswept_folders')).toEqual([]);
}
