import { prepared } from '../../core/queries.js';

const MOST_MENTIONS = 100;

/** Resolves to 0 when the id is taken. */
export const insertChannel = (space, { id, type, name, description, createdBy }) =>
  space.run(
    `INSERT INTO channels (id, type, name, description, created_by)
     VALUES ($1, $2, $3, nullif($4, ''), $5) ON CONFLICT DO NOTHING`,
    [id, type, name, description, createdBy],
  );

export const updateChannel = (space, { id, name, description }) =>
  space.run(`UPDATE channels SET name = $2, description = nullif($3, '') WHERE id = $1`, [
    id,
    name,
    description,
  ]);

const JOINED_CHANNEL = `
  SELECT c.id, c.type, c.name, c.description, c.created_by, c.change_no
    FROM channels c
    JOIN channel_members me ON me.channel_id = c.id
    JOIN users u ON u.id = me.user_id AND NOT u.disabled
   WHERE me.user_id = $1 AND c.id = $2`;

export const findJoinedChannel = (space, userId, channelId) =>
  space.row(prepared(JOINED_CHANNEL), [userId, channelId]);

/** The membership is locked too, so that a removal which we waited behind is seen. */
export const lockJoinedChannel = (space, userId, channelId) =>
  space.row(prepared(`${JOINED_CHANNEL} FOR NO KEY UPDATE OF c FOR KEY SHARE OF me`), [
    userId,
    channelId,
  ]);

const unreadPlaces = (condition) => `
  (SELECT coalesce(json_agg(place ORDER BY position), '[]')
     FROM (SELECT message_id AS id, parent_id AS "parentId", position FROM unread_mentions
            WHERE channel_id = c.id AND user_id = $1 AND ${condition}
            ORDER BY position LIMIT ${MOST_MENTIONS}) place)`;

/** A user's channels, or just one of them, the most recently written in first. */
export const listChannelsOf = (space, userId, channelId) =>
  space.rows(
    prepared(`SELECT c.id, c.type, c.description, c.created_by, c.created_at, c.change_no,
            me.muted, me.read_position, last.id AS last_message_id,
            coalesce(c.name, (SELECT u.display_name
                                FROM channel_members other JOIN users u ON u.id = other.user_id
                               WHERE other.channel_id = c.id AND other.user_id <> $1), '') AS name,
            (SELECT json_agg(user_id) FROM channel_members WHERE channel_id = c.id) AS member_ids,
            c.message_count - me.read_count
              - (SELECT count(*) FROM chat_messages
                  WHERE channel_id = c.id AND parent_id IS NULL AND ordinal > me.read_count
                    AND deleted)
              - (SELECT count(*) FROM chat_messages
                  WHERE channel_id = c.id AND parent_id IS NULL AND ordinal > me.read_count
                    AND author_id = $1 AND NOT deleted) AS unread_count,
            ${unreadPlaces('named')} AS unread_mentions,
            ${unreadPlaces('NOT named')} AS unread_replies
       FROM channel_members me
       JOIN channels c ON c.id = me.channel_id
       LEFT JOIN LATERAL (SELECT id, created_at FROM chat_messages
                           WHERE channel_id = c.id AND parent_id IS NULL
                           ORDER BY position DESC LIMIT 1) last ON true
      WHERE me.user_id = $1 AND ($2::uuid IS NULL OR c.id = $2)
      ORDER BY coalesce(last.created_at, c.created_at) DESC, c.id`),
    [userId, channelId],
  );
