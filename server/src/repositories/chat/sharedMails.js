/** The shared mails `s` in the conversations of the user $1. */
const READABLE = `
  shared_mails s JOIN chat_messages m ON m.id = s.id
  JOIN channel_members me ON me.channel_id = m.channel_id AND me.user_id = $1`;

const filesWhere = (condition) => `
  (SELECT coalesce(json_agg(json_strip_nulls(json_build_object(
            'id', a.id, 'fileName', a.file_name, 'mimeType', a.mime_type, 'sizeBytes', a.size_bytes,
            'contentId', a.content_id)) ORDER BY a.position), '[]')
     FROM shared_attachments a WHERE a.shared_mail_id = s.id AND ${condition})`;

/** Keeps the mail from being deleted until it is copied. */
export const lockMailToShare = (space, userId, mailId) =>
  space.row(
    `SELECT subject, json_build_object('name', from_name, 'email', from_email) AS "from",
            (SELECT count(*) FROM attachments WHERE message_id = m.id AND NOT inline) AS file_count,
            warnings <> '[]' AS suspicious
       FROM messages m WHERE user_id = $1 AND id = $2 AND state NOT IN ('draft', 'failed')
        FOR KEY SHARE`,
    [userId, mailId],
  );

export const insertSharedMail = (space, messageId, mailId) =>
  space.run(
    `WITH copied AS (
       INSERT INTO shared_mails
         (id, to_list, cc_list, received_at, body_html, body_text, remote_images, trackers)
       SELECT $1, to_list, cc_list, received_at, body_html, body_text, remote_images, trackers
         FROM messages m JOIN message_bodies b ON b.message_id = m.id WHERE m.id = $2)
     INSERT INTO shared_attachments
       (shared_mail_id, position, file_name, mime_type, size_bytes, storage_key, content_id, inline)
     SELECT $1, position, file_name, mime_type, size_bytes, storage_key, content_id, inline
       FROM attachments WHERE message_id = $2`,
    [messageId, mailId],
  );

/** Resolves to the keys of its files. */
export const deleteSharedMail = (space, messageId) =>
  space.values(
    `WITH gone AS (DELETE FROM shared_mails WHERE id = $1)
     SELECT storage_key FROM shared_attachments WHERE shared_mail_id = $1`,
    [messageId],
  );

export const findSharedMail = (space, userId, messageId) =>
  space.row(
    `SELECT s.id, m.mail -> 'subject' AS subject, m.mail -> 'from' AS "from",
            m.mail -> 'suspicious' AS suspicious, s.to_list AS "to", s.cc_list AS cc, s.received_at,
            m.author_id AS shared_by, s.body_html, s.body_text, s.trackers,
            cardinality(s.remote_images) AS remote_image_count,
            ${filesWhere('NOT a.inline')} AS attachments,
            ${filesWhere('a.content_id IS NOT NULL')} AS inline_images
       FROM ${READABLE} WHERE s.id = $2`,
    [userId, messageId],
  );

export const findSharedAttachment = (space, userId, attachmentId) =>
  space.row(
    `SELECT a.file_name, a.mime_type, a.size_bytes, a.storage_key
       FROM ${READABLE} JOIN shared_attachments a ON a.shared_mail_id = s.id WHERE a.id = $2`,
    [userId, attachmentId],
  );

export const findSharedRemoteImage = (space, userId, messageId, number) =>
  space.value(`SELECT s.remote_images[$3 + 1] FROM ${READABLE} WHERE s.id = $2`, [
    userId,
    messageId,
    number,
  ]);
