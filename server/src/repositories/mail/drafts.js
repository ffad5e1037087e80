import { MESSAGE_ROW } from './messages.js';

const FILE = `a.id, a.message_id, a.file_name, a.mime_type, a.size_bytes, a.storage_key,
              a.content_id, a.inline`;

/** A mail of the user's own writing, in any state. */
export const findDraft = (space, userId, messageId) =>
  space.row(
    `SELECT ${MESSAGE_ROW}, coalesce(d.own_text, '') AS body_text,
            coalesce(d.signature, '') AS signature, d.original, d.copied_ids,
            coalesce(d.undelivered, '[]') AS undelivered
       FROM messages m LEFT JOIN drafts d ON d.message_id = m.id
      WHERE m.user_id = $1 AND m.id = $2 AND m.state <> 'received'`,
    [userId, messageId],
  );

export const upsertDraft = (space, { id, bodyText, signature, original, copiedIds, undelivered }) =>
  space.run(
    `INSERT INTO drafts (message_id, own_text, signature, original, copied_ids, undelivered)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (message_id) DO UPDATE
        SET own_text = $2, signature = $3, original = $4, copied_ids = $5, undelivered = $6`,
    [id, bodyText, signature, original, copiedIds, JSON.stringify(undelivered ?? [])],
  );

export const findOriginal = (space, userId, messageId) =>
  space.row(
    `SELECT json_build_object('name', m.from_name, 'email', m.from_email) AS "from",
            m.to_list AS "to", m.cc_list AS cc, m.subject, m.received_at, m.thread_key,
            m.internet_id, b.reference_ids, b.body_text, b.body_html
       FROM messages m JOIN message_bodies b ON b.message_id = m.id
      WHERE m.user_id = $1 AND m.id = $2`,
    [userId, messageId],
  );

export const listOwnAttachments = (space, userId, attachmentIds) =>
  space.rows(
    `SELECT ${FILE} FROM attachments a JOIN messages m ON m.id = a.message_id
      WHERE m.user_id = $1 AND a.id = ANY($2)`,
    [userId, attachmentIds],
  );

export const listInlineImages = (space, messageId) =>
  space.rows(
    `SELECT ${FILE} FROM attachments a WHERE a.message_id = $1 AND a.inline ORDER BY a.position`,
    [messageId],
  );

export const findSentId = (space, userId, messageId) =>
  space.row('SELECT digest FROM sent_ids WHERE user_id = $1 AND message_id = $2', [
    userId,
    messageId,
  ]);

export const insertSentId = (space, userId, messageId, digest) =>
  space.run('INSERT INTO sent_ids (user_id, message_id, digest) VALUES ($1, $2, $3)', [
    userId,
    messageId,
    digest,
  ]);

export const deleteTombstone = (space, userId, messageId) =>
  space.run('DELETE FROM removed_messages WHERE user_id = $1 AND message_id = $2', [
    userId,
    messageId,
  ]);

/** Makes a queued mail one that can be written again. */
export const reopenMail = (space, userId, messageId, changeNo) =>
  space.run(
    `WITH forgotten AS (DELETE FROM sent_ids WHERE user_id = $1 AND message_id = $2)
     UPDATE messages SET state = 'draft', change_no = $3 WHERE id = $2`,
    [userId, messageId, changeNo],
  );

/** Resolves to how many bytes the message has grown by. */
export const markMailSent = (space, messageId, { changeNo, raw, bodyHtml }) =>
  space.value(
    `WITH draft AS (DELETE FROM drafts WHERE message_id = $1),
            body AS (UPDATE message_bodies SET body_html = $5 WHERE message_id = $1)
       UPDATE messages SET state = 'sent', change_no = $2, raw_key = $3, size_bytes = $4
        WHERE id = $1 RETURNING $4 - (SELECT size_bytes FROM messages WHERE id = $1) AS growth`,
    [messageId, changeNo, raw.storageKey, raw.sizeBytes, bodyHtml],
  );
