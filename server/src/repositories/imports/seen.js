// What earlier imports have brought, so that a later one doubles nothing.

export const listBookmarks = (space, userId, account) =>
  space.rows(
    'SELECT path, uid_validity, last_uid FROM imported_folders WHERE user_id = $1 AND account = $2',
    [userId, account],
  );

export const upsertBookmark = (space, userId, { account, path, uidValidity, lastUid }) =>
  space.run(
    `INSERT INTO imported_folders VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (user_id, account, path) DO UPDATE SET uid_validity = $4, last_uid = $5`,
    [userId, account, path, uidValidity, lastUid],
  );

/** Whether the mailbox is `full`, and whether it holds this mail or was given it before (`known`). */
export const inspectMailbox = (space, userId, fingerprint) =>
  space.row(
    `SELECT used_bytes >= quota_bytes AS full,
            EXISTS (SELECT FROM imported_mails WHERE user_id = $1 AND fingerprint = $2) OR
            EXISTS (SELECT FROM messages WHERE user_id = $1 AND fingerprint = $2) AS known
       FROM mailboxes WHERE user_id = $1`,
    [userId, fingerprint],
  );

export const rememberMail = (space, userId, fingerprint) =>
  space.run('INSERT INTO imported_mails VALUES ($1, $2) ON CONFLICT DO NOTHING', [
    userId,
    fingerprint,
  ]);
