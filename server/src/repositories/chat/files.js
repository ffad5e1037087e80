export const insertChatFiles = (space, messageId, files) =>
  space.run(
    `INSERT INTO chat_files (id, message_id, position, file_name, mime_type, size_bytes, storage_key)
     SELECT gen_random_uuid(), $1, position, file ->> 'fileName', file ->> 'mimeType',
            (file ->> 'sizeBytes')::bigint, file ->> 'storageKey'
       FROM json_array_elements($2) WITH ORDINALITY AS given (file, position)`,
    [messageId, JSON.stringify(files)],
  );

export const deleteChatFiles = (space, messageId) =>
  space.rows('DELETE FROM chat_files WHERE message_id = $1 RETURNING storage_key', [messageId]);

export const findChatFile = (space, userId, fileId) =>
  space.row(
    `SELECT f.file_name, f.mime_type, f.size_bytes, f.storage_key
       FROM chat_files f
       JOIN chat_messages m ON m.id = f.message_id
       JOIN channel_members me ON me.channel_id = m.channel_id
      WHERE me.user_id = $1 AND f.id = $2`,
    [userId, fileId],
  );
