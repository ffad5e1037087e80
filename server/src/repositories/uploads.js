const UPLOAD = 'id, file_name, mime_type, size_bytes';

/** Resolves to 0 when the id is taken. */
export const insertUpload = (space, userId, { id, fileName, mimeType, sizeBytes, storageKey }) =>
  space.run(
    `INSERT INTO uploads (id, user_id, file_name, mime_type, size_bytes, storage_key)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING`,
    [id, userId, fileName, mimeType, sizeBytes, storageKey],
  );

export const findUpload = (space, userId, uploadId) =>
  space.row(`SELECT ${UPLOAD} FROM uploads WHERE user_id = $1 AND id = $2`, [userId, uploadId]);

export const sumUploadedBytes = (space, userId) =>
  space.value(
    'SELECT coalesce(sum(size_bytes), 0)::bigint AS bytes FROM uploads WHERE user_id = $1',
    [userId],
  );

export const takeUploads = (space, userId, uploadIds) =>
  space.rows(
    `DELETE FROM uploads WHERE user_id = $1 AND id = ANY($2) RETURNING ${UPLOAD}, storage_key`,
    [userId, uploadIds],
  );

export const deleteOldUploads = (space, hours) =>
  space.rows(
    'DELETE FROM uploads WHERE created_at < now() - make_interval(hours => $1) RETURNING storage_key',
    [hours],
  );
