/** Resolves to 0 when that part has come before. */
export const insertPart = (space, importId, { number, storageKey }) =>
  space.run('INSERT INTO import_parts VALUES ($1, $2, $3) ON CONFLICT DO NOTHING', [
    importId,
    number,
    storageKey,
  ]);

export const listPartKeys = (space, importId) =>
  space.values('SELECT storage_key FROM import_parts WHERE import_id = $1 ORDER BY number', [
    importId,
  ]);

export const deleteParts = (space, importId) =>
  space.values('DELETE FROM import_parts WHERE import_id = $1 RETURNING storage_key', [importId]);
