const MAILBOX = `
  SELECT u.id, u.email, u.display_name, u.disabled, b.used_bytes, b.quota_bytes, b.leaver_mail,
         b.redirect_to, ARRAY(SELECT email FROM aliases WHERE user_id = u.id ORDER BY email) AS aliases
    FROM mailboxes b JOIN users u ON u.id = b.user_id`;

export const listMailboxes = (space) =>
  space.rows(`${MAILBOX} ORDER BY u.display_name COLLATE turkish`);

export const findMailbox = (space, userId) => space.row(`${MAILBOX} WHERE u.id = $1`, [userId]);

export const setQuota = (space, userId, bytes) =>
  space.run('UPDATE mailboxes SET quota_bytes = $2 WHERE user_id = $1', [userId, bytes]);

export const setLeaverMail = (space, userId, { leaverMail, redirectTo }) =>
  space.run('UPDATE mailboxes SET leaver_mail = $2, redirect_to = $3 WHERE user_id = $1', [
    userId,
    leaverMail,
    redirectTo,
  ]);
