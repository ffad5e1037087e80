export const insertUnreadMentions = (space, { id, channelId, parentId, position }, userIds) =>
  space.run(
    `INSERT INTO unread_mentions (message_id, channel_id, parent_id, position, user_id)
     SELECT $1, $2, $3, $4, unnest($5::uuid[]) ON CONFLICT DO NOTHING`,
    [id, channelId, parentId, position, userIds],
  );

export const deleteMentionsExcept = (space, messageId, userIds) =>
  space.run('DELETE FROM unread_mentions WHERE message_id = $1 AND user_id <> ALL($2)', [
    messageId,
    userIds,
  ]);

export const deleteMentionsUpTo = (space, channelId, userId, { parentId, position }) =>
  space.run(
    `DELETE FROM unread_mentions
      WHERE channel_id = $1 AND user_id = $2 AND parent_id IS NOT DISTINCT FROM $3 AND position <= $4`,
    [channelId, userId, parentId, position],
  );
