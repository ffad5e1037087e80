const USER = `
  SELECT u.id, u.email, u.display_name, u.title, u.phone, u.recovery_email, u.role, u.disabled,
         b.used_bytes, c.password_hash IS NOT NULL AS activated,
         c.authenticator_secret IS NOT NULL AS has_authenticator,
         CASE WHEN c.locked_until > now() THEN c.locked_until END AS locked_until,
         (SELECT max(created_at) FROM sessions WHERE user_id = u.id) AS last_sign_in_at,
         (SELECT count(*) FROM sessions
           WHERE user_id = u.id AND revoked_at IS NULL AND expires_at > now()) AS device_count,
         ARRAY(SELECT group_id FROM colleague_groups WHERE user_id = u.id ORDER BY 1) AS group_ids
    FROM users u JOIN credentials c ON c.user_id = u.id JOIN mailboxes b ON b.user_id = u.id`;

export const listManagedUsers = (space) =>
  space.rows(`${USER} ORDER BY u.display_name COLLATE turkish`);

export const findManagedUser = (space, userId) => space.row(`${USER} WHERE u.id = $1`, [userId]);
