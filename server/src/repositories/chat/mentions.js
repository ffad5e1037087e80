import { prepared } from '../../core/queries.js';

const insertUnread =
  (named) =>
  (space, { id, channelId, parentId, position }, userIds) =>
    space.run(
      `INSERT INTO unread_mentions (message_id, channel_id, parent_id, position, named, user_id)
     SELECT $1, $2, $3, $4, $5, unnest($6::uuid[])
     ON CONFLICT (channel_id, user_id, position) DO UPDATE SET named = excluded.named`,
      [id, channelId, parentId, position, named, [...new Set(userIds)]],
    );

export const insertUnreadMentions = insertUnread(true);
export const insertUnreadReplies = insertUnread(false);

export const deleteUnreadOf = (space, messageId) =>
  space.run('DELETE FROM unread_mentions WHERE message_id = $1', [messageId]);

export const deleteMentionsExcept = (space, messageId, userIds) =>
  space.run('DELETE FROM unread_mentions WHERE message_id = $1 AND named AND user_id <> ALL($2)', [
    messageId,
    userIds,
  ]);

export const deleteMentionsUpTo = (space, channelId, userId, { parentId, position }) =>
  space.run(
    prepared(`DELETE FROM unread_mentions
      WHERE channel_id = $1 AND user_id = $2 AND parent_id IS NOT DISTINCT FROM $3 AND position <= $4`),
    [channelId, userId, parentId, position],
  );
