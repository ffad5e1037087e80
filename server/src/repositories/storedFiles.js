const STILL_REFERRED_TO = '23503';

export const insertStoredFiles = (space, files) =>
  space.run(
    'INSERT INTO stored_files (key, size_bytes) SELECT * FROM unnest($1::text[], $2::bigint[])',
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
