import { prepared } from '../../core/queries.js';

const REWRITTEN = `state, fingerprint, internet_id, from_name, from_email, to_list, cc_list, bcc_list,
  subject, received_at, size_bytes, raw_key`;
const WRITTEN_ONCE = `id, user_id, origin, authentication, read, flagged, priority, priority_manual, ai_status`;
const BODY = 'body_html, body_text, remote_images, trackers, reply_to, reference_ids, headers';

const rewriting = (columns) => `(${columns}) = (${columns.replace(/\w+/g, 'excluded.$&')})`;

const SAVE_MESSAGE = prepared(`
  WITH given AS (SELECT * FROM json_populate_record(NULL::messages, $1)),
  former AS (SELECT size_bytes, raw_key FROM messages WHERE id = (SELECT id FROM given)),
  saved AS (
    INSERT INTO messages AS m (${WRITTEN_ONCE}, ${REWRITTEN}, change_no, folder_id, thread_key)
    SELECT ${WRITTEN_ONCE}, ${REWRITTEN},
           (SELECT change_no FROM mailboxes WHERE user_id = g.user_id),
           coalesce(folder_id, (SELECT id FROM folders WHERE user_id = g.user_id AND kind = $2)),
           coalesce(thread_key,
                    (SELECT thread_key FROM messages
                      WHERE user_id = g.user_id AND internet_id = ANY($3::text[]) LIMIT 1),
                    $3[1], internet_id, id::text)
      FROM given g
     WHERE NOT EXISTS (SELECT FROM messages
                        WHERE user_id = g.user_id AND fingerprint = g.fingerprint AND id <> g.id)
       AND NOT EXISTS (SELECT FROM removed_messages WHERE user_id = g.user_id AND message_id = g.id)
    ON CONFLICT (id) DO UPDATE SET ${rewriting(`${REWRITTEN}, change_no, folder_id, thread_key`)}
     WHERE m.user_id = excluded.user_id AND m.state IN ('draft', 'failed')
    RETURNING id, user_id, change_no, thread_key, received_at, size_bytes),
  body AS (
    INSERT INTO message_bodies (message_id, ${BODY}) SELECT id, $4, $5, $6, $7, $8, $3, $9 FROM saved
    ON CONFLICT (message_id) DO UPDATE SET ${rewriting(BODY)}),
  words AS (
    INSERT INTO message_words (message_id, user_id, received_at, words)
    SELECT id, user_id, received_at, array_to_tsvector(string_to_array($10, ' ')) FROM saved
    ON CONFLICT (message_id) DO UPDATE SET ${rewriting('received_at, words')}),
  usage AS (
    UPDATE mailboxes b SET used_bytes = used_bytes + size_bytes - coalesce((SELECT size_bytes FROM former), 0)
      FROM saved WHERE b.user_id = saved.user_id)
  SELECT change_no, thread_key, EXISTS (SELECT FROM former) AS is_rewritten,
         (SELECT raw_key FROM former) AS former_raw_key
    FROM saved`);

const rowOf = (message) => ({
  id: message.id,
  user_id: message.userId,
  folder_id: message.folderId,
  state: message.state,
  origin: message.origin,
  authentication: message.authentication,
  fingerprint: message.fingerprint,
  internet_id: message.internetId,
  thread_key: message.threadKey,
  from_name: message.from.name,
  from_email: message.from.email,
  to_list: message.to,
  cc_list: message.cc,
  bcc_list: message.bcc,
  subject: message.subject,
  received_at: message.receivedAt,
  size_bytes: message.sizeBytes,
  raw_key: message.raw?.storageKey,
  read: message.read,
  flagged: message.flagged,
  priority: message.priority,
  priority_manual: message.priorityManual,
  ai_status: message.aiStatus,
});

/**
 * Writes a message with its body and words, or rewrites its owner's draft or failed mail. It is one
 * statement, because the caller holds the mailbox's lock and every other delivery waits meanwhile.
 *
 * Resolves to nothing when the mailbox holds this very mail under another id, has deleted this id
 * for good, or the id is any other message's.
 */
export const saveMessage = (space, message, lexemes) =>
  space.row(SAVE_MESSAGE, [
    rowOf(message),
    message.folderKind,
    message.referenceIds,
    message.bodyHtml,
    message.bodyText,
    message.remoteImages,
    JSON.stringify(message.trackers),
    JSON.stringify(message.replyTo),
    message.headers,
    lexemes.join(' '),
  ]);

/** Takes into a reply's thread the mail that came before the link between them was known. */
export const joinThreads = (space, { userId, threadKey, internetId, referenceIds, changeNo }) =>
  space.run(
    'UPDATE messages SET thread_key = $2, change_no = $4 WHERE user_id = $1 AND thread_key = ANY($3)',
    [userId, threadKey, [internetId, ...referenceIds].filter((key) => key !== threadKey), changeNo],
  );
