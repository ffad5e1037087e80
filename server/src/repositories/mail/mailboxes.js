export const insertMailbox = (space, userId) =>
  space.run('INSERT INTO mailboxes (user_id) VALUES ($1)', [userId]);

export const findMailboxByAddress = (space, email) =>
  space.row(
    `SELECT b.user_id, b.used_bytes >= b.quota_bytes AS full
       FROM mailboxes b JOIN users u ON u.id = b.user_id WHERE u.email = $1`,
    [email],
  );

export const readChangeNo = async (space, userId) =>
  (await space.row('SELECT change_no FROM mailboxes WHERE user_id = $1', [userId])).changeNo;

/**
 * Every write to a mailbox starts here. The row stays locked until the commit,
 * so changes become visible in the order of their numbers and a reader skips none.
 */
export const raiseChangeNo = async (space, userId) =>
  (
    await space.row(
      'UPDATE mailboxes SET change_no = change_no + 1 WHERE user_id = $1 RETURNING change_no',
      [userId],
    )
  ).changeNo;

export const addUsedBytes = (space, userId, bytes) =>
  space.run('UPDATE mailboxes SET used_bytes = used_bytes + $2 WHERE user_id = $1', [
    userId,
    bytes,
  ]);
