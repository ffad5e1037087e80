import { prepared } from '../core/queries.js';

const STILL_REFERRED_TO = '23503';

export const insertStoredFiles = (space, files) =>
  space.run(
    prepared(
      'INSERT INTO stored_files (key, size_bytes) SELECT * FROM unnest($1::text[], $2::bigint[])',
    ),
    [files.map((file) => file.storageKey), files.map((file) => file.sizeBytes)],
  );

/** Resolves to false, and deletes nothing, while any row still refers to the file. */
export async function deleteStoredFileIfUnused(space, key) {
  await space.run('SAVEPOINT file');
  try {
    await space.run('DELETE FROM stored_files WHERE key = $1', [key]);
    return true;
  } catch (error) {
    if (error.code !== STILL_REFERRED_TO) throw error;
    await space.run('ROLLBACK TO file');
    return false;
  }
}

export const listUnrecordedKeys = (space, keys) =>
  space.values(
    'SELECT k FROM unnest($1::text[]) k WHERE NOT EXISTS (SELECT FROM stored_files WHERE key = k)',
    [keys],
  );

/** A key from the first day and one from the last, if there are any files. */
export const listOutermostKeys = (space) =>
  space.values('SELECT unnest(array_remove(ARRAY[min(key), max(key)], NULL)) FROM stored_files');

export const noteUnsweptFolders = (space, folders) =>
  space.run(
    `INSERT INTO unswept_folders (folder) SELECT DISTINCT unnest($1::text[]) ORDER BY 1
     ON CONFLICT (folder) DO UPDATE SET noted_at = now()`,
    [folders],
  );

const AT_REST = 'noted_at < now() - make_interval(hours => $1)';

export const listFoldersAtRest = (space, hours) =>
  space.values(`SELECT folder FROM unswept_folders WHERE ${AT_REST} ORDER BY noted_at`, [hours]);

export const forgetFolderAtRest = (space, folder, hours) =>
  space.run(`DELETE FROM unswept_folders WHERE ${AT_REST} AND folder = $2`, [hours, folder]);
