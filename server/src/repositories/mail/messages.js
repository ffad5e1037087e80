import { MESSAGE_BODY } from './bodies.js';

/** A message without its body, from `messages m`, under the API's field names. */
export const MESSAGE_ROW = `
  m.id, m.user_id, m.folder_id, m.change_no, m.thread_key, m.state,
  json_build_object('name', m.from_name, 'email', m.from_email) AS "from",
  m.to_list AS "to", m.cc_list AS cc, m.bcc_list AS bcc, m.subject, m.received_at, m.read, m.flagged,
  m.priority, m.priority_manual, m.priority_reason, m.ai_summary, m.ai_status, m.warnings, m.meeting,
  (SELECT coalesce(json_agg(json_build_object(
            'id', a.id, 'messageId', a.message_id, 'fileName', a.file_name, 'mimeType', a.mime_type,
            'sizeBytes', a.size_bytes, 'storageKey', a.storage_key) ORDER BY a.position), '[]')
     FROM attachments a WHERE a.message_id = m.id AND NOT a.inline) AS attachments`;

/** Newest first, starting below the `[receivedAt, id]` position `before`. */
export const listMessagesInFolder = (space, { folderId, priority, before = [], limit }) =>
  space.rows(
    `SELECT ${MESSAGE_ROW} FROM messages m
      WHERE m.folder_id = $1
        AND ($2::text IS NULL OR m.priority = $2)
        AND ($3::timestamptz IS NULL OR (m.received_at, m.id) < ($3, $4::uuid))
      ORDER BY m.received_at DESC, m.id DESC LIMIT $5`,
    [folderId, priority, before[0], before[1], limit],
  );

export const listMessagesChangedSince = (space, userId, { since, limit }) =>
  space.rows(
    `SELECT ${MESSAGE_ROW} FROM messages m
      WHERE m.user_id = $1 AND m.change_no > $2 ORDER BY m.change_no LIMIT $3`,
    [userId, since, limit],
  );

export const findMessageRow = (space, userId, messageId) =>
  space.row(`SELECT ${MESSAGE_ROW} FROM messages m WHERE m.user_id = $1 AND m.id = $2`, [
    userId,
    messageId,
  ]);

export const findMessage = (space, userId, messageId) =>
  space.row(
    `SELECT ${MESSAGE_ROW}, ${MESSAGE_BODY}, b.reply_to
       FROM messages m JOIN message_bodies b ON b.message_id = m.id
      WHERE m.user_id = $1 AND m.id = $2`,
    [userId, messageId],
  );

/** A priority given here is the user's own choice. */
export const updateMessage = (space, userId, messageId, { changeNo, read, folderId, priority }) =>
  space.row(
    `UPDATE messages m
        SET change_no = $3,
            read = coalesce($4, read),
            folder_id = coalesce($5, folder_id),
            priority = coalesce($6, priority),
            priority_manual = priority_manual OR $6 IS NOT NULL
      WHERE m.user_id = $1 AND m.id = $2 RETURNING ${MESSAGE_ROW}`,
    [userId, messageId, changeNo, read, folderId, priority],
  );
