import { prepared } from '../../core/queries.js';

export const insertMailbox = (space, userId) =>
  space.run('INSERT INTO mailboxes (user_id) VALUES ($1)', [userId]);

/**
 * The mailboxes that an address's mail goes into. A group address passes over its disabled members
 * while it has others; a disabled holder's mail is kept, redirected or refused.
 */
export const listMailboxesBehind = (space, email) =>
  space.rows(
    prepared(`WITH RECURSIVE holders AS (
       SELECT u.id, u.disabled FROM held_addresses h JOIN users u ON u.id = h.user_id WHERE h.email = $1
     ), reached AS (
       SELECT id FROM holders WHERE NOT disabled OR (SELECT bool_and(disabled) FROM holders)
       UNION
       SELECT b.redirect_to FROM reached r JOIN mailboxes b ON b.user_id = r.id
     )
     SELECT b.user_id, b.used_bytes >= b.quota_bytes AS full
       FROM reached r JOIN mailboxes b ON b.user_id = r.id WHERE b.leaver_mail = 'kept'`),
    [email],
  );

/** With a `folderId`, it resolves to nothing unless that folder is the user's. */
export const readChangeNo = (space, userId, folderId) =>
  space.value(
    prepared(`SELECT change_no FROM mailboxes
                 WHERE user_id = $1 AND ($2::uuid IS NULL OR $1 = (SELECT user_id FROM folders WHERE id = $2))`),
    [userId, folderId],
  );

/**
 * Every write to a mailbox starts here. The row stays locked until the commit,
 * so changes become visible in the order of their numbers and a reader skips none.
 */
export const raiseChangeNo = (space, userId) =>
  space.value(
    prepared(
      'UPDATE mailboxes SET change_no = change_no + 1 WHERE user_id = $1 RETURNING change_no',
    ),
    [userId],
  );

/** Takes the same lock, for work that changes nothing that a device keeps. */
export const lockMailbox = (space, userId) =>
  space.run(prepared('SELECT FROM mailboxes WHERE user_id = $1 FOR NO KEY UPDATE'), [userId]);

export const addUsedBytes = (space, userId, bytes) =>
  space.run('UPDATE mailboxes SET used_bytes = used_bytes + $2 WHERE user_id = $1', [
    userId,
    bytes,
  ]);
