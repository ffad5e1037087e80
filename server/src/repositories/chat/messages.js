import { activeMemberIdsOf } from './members.js';

const SHOWN_REPLIERS = 3;

/** A ChatMessage from `chat_messages m`, under the API's field names. */
const MESSAGE = `
  m.id, m.channel_id, m.author_id, m.parent_id, m.position, m.change_no, m.text, m.reactions,
  m.reply_count, m.replier_ids, m.last_reply_at, m.created_at, m.edited_at, m.deleted, m.mail,
  (SELECT coalesce(json_agg(json_build_object(
            'id', f.id, 'fileName', f.file_name, 'mimeType', f.mime_type, 'sizeBytes', f.size_bytes)
            ORDER BY f.position), '[]')
     FROM chat_files f WHERE f.message_id = m.id) AS attachments`;

/**
 * Resolves to `{ message, memberIds }`, or to nothing when the id is taken. The clock and the
 * members are read under the channel's lock, so times keep the order and a removal is seen.
 */
export async function insertChatMessage(
  space,
  { id, channelId, authorId, parentId, text, lexemes, createdAt, mail },
) {
  const row = await space.row(
    `WITH raised AS (
       UPDATE channels
          SET change_no = change_no + 1, message_count = message_count + ($4::uuid IS NULL)::int
        WHERE id = $2 AND NOT EXISTS (SELECT FROM chat_messages WHERE id = $1)
       RETURNING change_no, message_count
     )
     INSERT INTO chat_messages AS m
       (id, channel_id, author_id, parent_id, position, change_no, ordinal, text, words, created_at, mail)
     SELECT $1, $2, $3, $4, change_no, change_no, message_count, $5, array_to_tsvector($6),
            coalesce($7, clock_timestamp()), $8
       FROM raised
     ON CONFLICT DO NOTHING RETURNING ${MESSAGE}, ${activeMemberIdsOf('$2')} AS audience`,
    [id, channelId, authorId, parentId, text, lexemes, createdAt, mail],
  );
  if (!row) return undefined;
  const { audience, ...message } = row;
  return { message, memberIds: audience?.split(' ') ?? [] };
}

/** Gives the row its channel's next change number. The values of `assignments` start at $3. */
const change = (space, { id, channelId }, assignments, values) =>
  space.row(
    `WITH raised AS (
       UPDATE channels SET change_no = change_no + 1 WHERE id = $2 RETURNING change_no
     )
     UPDATE chat_messages m SET change_no = raised.change_no, ${assignments}
       FROM raised WHERE m.id = $1 RETURNING ${MESSAGE}`,
    [id, channelId, ...values],
  );

export const setText = (space, message, text, lexemes) =>
  change(space, message, 'text = $3, words = array_to_tsvector($4), edited_at = now()', [
    text,
    lexemes,
  ]);

export const setReactions = (space, message, reactions) =>
  change(space, message, 'reactions = $3, reacted_no = raised.change_no', [reactions]);

export const setDeleted = (space, message) =>
  change(
    space,
    message,
    `deleted = true, text = '', words = '', reactions = '{}', mail = NULL`,
    [],
  );

/** Those with a reply in the thread, in the order that they joined it. */
export const listRepliers = (space, parentId) =>
  space.rows(
    `SELECT author_id AS id, count(*), max(created_at) AS last_at FROM chat_messages
      WHERE parent_id = $1 AND NOT deleted GROUP BY author_id ORDER BY min(position)`,
    [parentId],
  );

export const setRepliers = (space, parent, repliers) =>
  change(
    space,
    parent,
    `reply_count = $3, replier_ids = $4,
     last_reply_at = (SELECT max(at) FROM unnest($5::timestamptz[]) at)`,
    [
      repliers.reduce((sum, { count }) => sum + count, 0),
      repliers.slice(0, SHOWN_REPLIERS).map(({ id }) => id),
      repliers.map(({ lastAt }) => lastAt),
    ],
  );

export const findChatMessage = (space, id) =>
  space.row(`SELECT ${MESSAGE} FROM chat_messages m WHERE m.id = $1`, [id]);

export const listChatMessagesById = (space, ids) =>
  space.rows(`SELECT ${MESSAGE} FROM chat_messages m WHERE m.id = ANY($1)`, [ids]);

const listOutwards =
  (comparison, order) =>
  (space, { channelId, parentId }, position, limit) =>
    space.rows(
      `SELECT ${MESSAGE} FROM chat_messages m
      WHERE ${parentId ? 'm.parent_id = $1' : 'm.channel_id = $1 AND m.parent_id IS NULL'}
        AND m.position ${comparison} $2 AND (NOT m.deleted OR m.reply_count > 0)
      ORDER BY m.position ${order} LIMIT $3`,
      [parentId ?? channelId, position, limit],
    );

/** A channel's top-level messages, or a thread's replies, nearest to `position` first. */
export const listMessagesBefore = listOutwards('<', 'DESC');
export const listMessagesAfter = listOutwards('>', 'ASC');

export const readChannelChangeNo = (space, channelId) =>
  space.value('SELECT change_no FROM channels WHERE id = $1', [channelId]);

export const listChatChanges = (space, channelId, { since, limit }) =>
  space.rows(
    `SELECT ${MESSAGE}, m.reacted_no FROM chat_messages m
      WHERE m.channel_id = $1 AND m.change_no > $2 ORDER BY m.change_no LIMIT $3`,
    [channelId, since, limit],
  );

/** Newest first, starting below the `[createdAt, id]` position `before`. */
export const searchChatMessages = (space, userId, { tsquery, before = [], limit }) =>
  space.rows(
    `SELECT ${MESSAGE} FROM chat_messages m
      WHERE m.channel_id IN (SELECT channel_id FROM channel_members WHERE user_id = $1)
        AND m.words @@ $2::tsquery
        AND ($3::timestamptz IS NULL OR (m.created_at, m.id) < ($3, $4::uuid))
      ORDER BY m.created_at DESC, m.id DESC LIMIT $5`,
    [userId, tsquery, before[0], before[1], limit],
  );

export const listUnreadMentions = (space, userId, limit) =>
  space.rows(
    `SELECT ${MESSAGE} FROM unread_mentions u JOIN chat_messages m ON m.id = u.message_id
      WHERE u.user_id = $1 AND u.named ORDER BY m.created_at DESC LIMIT $2`,
    [userId, limit],
  );
