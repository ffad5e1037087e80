export const insertAttachments = (space, messageId, attachments) =>
  space.run(
    `INSERT INTO attachments
       (id, message_id, position, file_name, mime_type, size_bytes, storage_key, content_id, inline)
     SELECT coalesce((a ->> 'id')::uuid, gen_random_uuid()),
            $1, position, a ->> 'fileName', a ->> 'mimeType', (a ->> 'sizeBytes')::bigint,
            a ->> 'storageKey', a ->> 'contentId', (a ->> 'inline')::boolean IS TRUE
       FROM jsonb_array_elements($2) WITH ORDINALITY AS given (a, position)`,
    [messageId, JSON.stringify(attachments)],
  );

/** Resolves to the keys of their files. */
export const deleteAttachments = (space, messageId) =>
  space.values('DELETE FROM attachments WHERE message_id = $1 RETURNING storage_key', [messageId]);

export const findAttachment = (space, userId, attachmentId) =>
  space.row(
    `SELECT a.file_name, a.mime_type, a.size_bytes, a.storage_key
       FROM attachments a JOIN messages m ON m.id = a.message_id
      WHERE m.user_id = $1 AND a.id = $2`,
    [userId, attachmentId],
  );
