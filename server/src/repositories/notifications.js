const COLUMNS = 'id, change_no, module, title, body, target, created_at';

/** Adds it to the feeds of those users who want the module's notifications, raising their counters. */
export const insertNotification = (space, userIds, { id, module, title, body, target }) =>
  space.run(
    `WITH feeds AS (
       INSERT INTO notification_feeds AS feed (user_id, change_no)
       SELECT id, 1 FROM users
        WHERE id = ANY($1) AND NOT disabled AND (notifications ->> $3)::boolean ORDER BY id
       ON CONFLICT (user_id) DO UPDATE SET change_no = feed.change_no + 1
       RETURNING user_id, change_no
     )
     INSERT INTO notifications (id, user_id, change_no, module, title, body, target)
     SELECT $2, user_id, change_no, $3, $4, $5, $6 FROM feeds`,
    [userIds, id, module, title, body, target],
  );

export const listNotificationCopies = (space, id) =>
  space.rows(`SELECT user_id, ${COLUMNS} FROM notifications WHERE id = $1`, [id]);

export const listNewestNotifications = (space, userId, { since, limit }) =>
  space.rows(
    `SELECT ${COLUMNS} FROM notifications
      WHERE user_id = $1 AND change_no > $2 ORDER BY change_no DESC LIMIT $3`,
    [userId, since, limit],
  );

export const deleteOldNotifications = (space, days) =>
  space.run('DELETE FROM notifications WHERE created_at < now() - make_interval(days => $1)', [
    days,
  ]);

export const deleteChatNotifications = (space, messageId) =>
  space.run(`DELETE FROM notifications WHERE module = 'chat' AND target ->> 'messageId' = $1`, [
    messageId,
  ]);
