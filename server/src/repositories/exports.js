import { MESSAGE_ROW } from './mail/messages.js';

const CHAT_FILES = `
  (SELECT id, message_id, position, file_name, mime_type, storage_key FROM chat_files
   UNION ALL
   SELECT id, shared_mail_id, position, file_name, mime_type, storage_key FROM shared_attachments)`;

/** Oldest first, starting above the row `after`. Only unsent mail, which has no raw file, has `text`. */
export const listMailToExport = (space, folderId, { after, limit }) =>
  space.rows(
    `SELECT ${MESSAGE_ROW}, m.origin, m.raw_key,
            (SELECT body_text FROM message_bodies WHERE message_id = m.id AND m.raw_key IS NULL) AS text
       FROM messages m
      WHERE m.folder_id = $1 AND ($2::timestamptz IS NULL OR (m.received_at, m.id) > ($2, $3::uuid))
      ORDER BY m.received_at, m.id LIMIT $4`,
    [folderId, after?.receivedAt, after?.id, limit],
  );

export const listChannelsToExport = (space) =>
  space.rows(
    `SELECT id, type, name, description, created_by, created_at,
            ARRAY(SELECT user_id FROM channel_members WHERE channel_id = id) AS member_ids
       FROM channels ORDER BY created_at`,
  );

/** With replies, in the order they were sent, starting above the row `after`. */
export const listChatToExport = (space, channelId, { after, limit }) =>
  space.rows(
    `SELECT id, author_id, parent_id, text, reactions, created_at, edited_at, deleted,
            (SELECT coalesce(json_agg(json_build_object(
                      'id', f.id, 'fileName', f.file_name, 'mimeType', f.mime_type)
                      ORDER BY f.position), '[]')
               FROM ${CHAT_FILES} f WHERE f.message_id = m.id) AS attachments,
            (SELECT json_build_object(
                      'subject', m.mail -> 'subject', 'from', m.mail -> 'from', 'to', s.to_list,
                      'cc', s.cc_list, 'receivedAt', s.received_at, 'bodyText', s.body_text,
                      'bodyHtml', s.body_html)
               FROM shared_mails s WHERE s.id = m.id) AS mail
       FROM chat_messages m
      WHERE channel_id = $1 AND ($2::timestamptz IS NULL OR (created_at, id) > ($2, $3::uuid))
      ORDER BY created_at, id LIMIT $4`,
    [channelId, after?.createdAt, after?.id, limit],
  );

export const listChatFilesToExport = (space, { after, limit }) =>
  space.rows(
    `SELECT id, storage_key FROM ${CHAT_FILES} f WHERE $1::uuid IS NULL OR id > $1 ORDER BY id LIMIT $2`,
    [after?.id, limit],
  );
