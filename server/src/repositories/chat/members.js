import { prepared } from '../../core/queries.js';

export const countUsers = (space, userIds) =>
  space.value('SELECT count(*) FROM users WHERE id = ANY($1)', [userIds]);

/** Newcomers can read the history, but none of it counts as unread. */
export const insertMembers = (space, channelId, userIds) =>
  space.run(
    `INSERT INTO channel_members (channel_id, user_id, read_position, read_count)
     SELECT id, unnest($2::uuid[]), change_no, message_count FROM channels WHERE id = $1
     ON CONFLICT DO NOTHING`,
    [channelId, userIds],
  );

export const deleteMember = (space, channelId, userId) =>
  space.run('DELETE FROM channel_members WHERE channel_id = $1 AND user_id = $2', [
    channelId,
    userId,
  ]);

export const listActiveMembers = (space, channelId) =>
  space.rows(
    `SELECT u.id, u.display_name, u.email, m.muted FROM channel_members m JOIN users u ON u.id = m.user_id
      WHERE m.channel_id = $1 AND NOT u.disabled`,
    [channelId],
  );

/** Read for every live event, so the ids come as one value rather than a row each. */
export const activeMemberIdsOf = (placeholder) => `
  (SELECT string_agg(user_id::text, ' ') FROM channel_members
    WHERE channel_id = ${placeholder} AND user_id NOT IN (SELECT id FROM users WHERE disabled))`;

export async function listActiveMemberIds(space, channelId) {
  const ids = await space.value(`SELECT ${activeMemberIdsOf('$1')}`, [channelId]);
  return ids?.split(' ') ?? [];
}

export const setMuted = (space, channelId, userId, muted) =>
  space.run('UPDATE channel_members SET muted = $3 WHERE channel_id = $1 AND user_id = $2', [
    channelId,
    userId,
    muted,
  ]);

/** Moves it to the last message at or before `position`, and never backwards. */
export const advanceReadPosition = (space, channelId, userId, position) =>
  space.run(
    prepared(`UPDATE channel_members SET read_position = seen.position, read_count = seen.ordinal
       FROM (SELECT position, ordinal FROM chat_messages
              WHERE channel_id = $1 AND parent_id IS NULL AND position <= $3
              ORDER BY position DESC LIMIT 1) seen
      WHERE channel_id = $1 AND user_id = $2 AND read_position < seen.position`),
    [channelId, userId, position],
  );
