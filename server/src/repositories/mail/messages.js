import { prepared } from '../../core/queries.js';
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

const WHOLE_MESSAGE = `${MESSAGE_ROW}, ${MESSAGE_BODY}, b.reply_to`;

/** The `[receivedAt, id]` position above every message. */
export const TOP_OF_LIST = ['infinity', '00000000-0000-0000-0000-000000000000'];

// A limit that the planner cannot see keeps it from planning each page anew.
const pageOfFolder = (condition) =>
  prepared(`SELECT ${MESSAGE_ROW} FROM messages m
             WHERE m.folder_id = $1 AND (m.received_at, m.id) < ($2::timestamptz, $3::uuid) AND ${condition}
             ORDER BY m.received_at DESC, m.id DESC LIMIT (SELECT $4::integer)`);
const [PAGE_OF_ALL, PAGE_OF_PRIORITY] = ['true', 'm.priority = $5'].map(pageOfFolder);

/** Newest first, starting below the position `before`. */
export const listMessagesInFolder = (space, { folderId, priority, before = TOP_OF_LIST, limit }) =>
  priority
    ? space.rows(PAGE_OF_PRIORITY, [folderId, ...before, limit, priority])
    : space.rows(PAGE_OF_ALL, [folderId, ...before, limit]);

export const listMessagesChangedSince = (space, userId, { since, limit }) =>
  space.rows(
    prepared(`SELECT ${MESSAGE_ROW} FROM messages m
      WHERE m.user_id = $1 AND m.change_no > $2 ORDER BY m.change_no LIMIT $3`),
    [userId, since, limit],
  );

export const findMessageRow = (space, userId, messageId) =>
  space.row(prepared(`SELECT ${MESSAGE_ROW} FROM messages m WHERE m.user_id = $1 AND m.id = $2`), [
    userId,
    messageId,
  ]);

const FIND_MESSAGE = prepared(`
  SELECT ${WHOLE_MESSAGE} FROM messages m JOIN message_bodies b ON b.message_id = m.id
   WHERE m.user_id = $1 AND m.id = $2`);

export const findMessage = (space, userId, messageId) =>
  space.row(FIND_MESSAGE, [userId, messageId]);

/** Newest first, stopping after the one with which the bodies pass `bytes`. */
export const listWholeMessages = (space, userId, ids, bytes) =>
  space.rows(
    `WITH sized AS (
       SELECT m.id, sum(octet_length(b.body_html) + octet_length(b.body_text)) OVER (
                ORDER BY m.received_at DESC ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING) AS bytes_before
         FROM messages m JOIN message_bodies b ON b.message_id = m.id
        WHERE m.user_id = $1 AND m.id = ANY($2))
     SELECT ${WHOLE_MESSAGE} FROM sized JOIN messages m USING (id) JOIN message_bodies b ON b.message_id = m.id
      WHERE coalesce(bytes_before, 0) < $3 ORDER BY m.received_at DESC`,
    [userId, ids, bytes],
  );

/** Rows in the order of `ids`, each with the first `length` characters of its `bodyText`. */
export const listRowsWithText = (space, ids, length) =>
  space.rows(
    `SELECT ${MESSAGE_ROW}, substr(b.body_text, 1, $2) AS body_text
       FROM unnest($1::uuid[]) WITH ORDINALITY AS given (id, place)
       JOIN messages m USING (id) JOIN message_bodies b ON b.message_id = m.id
      ORDER BY place`,
    [ids, length],
  );

/**
 * Newest first. Deleted and junk mail counts only beside a message of the same folder.
 * A mail that the user also sent to themselves counts once.
 */
export const listThreadIds = (space, { id, userId, threadKey, folderId }, limit) =>
  space.values(
    `SELECT id FROM (
       SELECT DISTINCT ON (mail) m.id, m.received_at, coalesce(
                CASE WHEN m.origin IN ('own', 'colleague') THEN m.internet_id END, m.id::text) AS mail
         FROM messages m JOIN folders f ON f.id = m.folder_id
        WHERE m.user_id = $1 AND m.thread_key = $2 AND m.state NOT IN ('draft', 'failed')
          AND (f.kind NOT IN ('trash', 'junk') OR f.id = $3)
        ORDER BY mail, m.id <> $5, m.state = 'received') once
      ORDER BY received_at DESC, id DESC LIMIT $4`,
    [userId, threadKey, folderId, limit, id],
  );
