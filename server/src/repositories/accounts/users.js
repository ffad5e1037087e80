import { searchKeyOf } from '@turna/common/contacts';

const COLLEAGUE = 'id, email, display_name, title, phone, disabled';
const PROFILE = `${COLLEAGUE}, role, time_zone, signature, notifications`;

const keyOf = ({ displayName, title, email }) =>
  searchKeyOf({ name: displayName, title, emails: [email], phones: [] });

/** Resolves to nothing when the id or the address is taken. */
export const insertUser = (space, user) =>
  space.row(
    `INSERT INTO users
       (id, email, display_name, title, phone, recovery_email, role, time_zone, signature, created_by, search_key)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT DO NOTHING RETURNING ${COLLEAGUE}`,
    [
      user.id,
      user.email,
      user.displayName,
      user.title,
      user.phone,
      user.recoveryEmail,
      user.role,
      user.timeZone,
      user.signature,
      user.createdBy,
      keyOf(user),
    ],
  );

export const findUserCreatedBy = (space, { id, email, createdBy }) =>
  space.row(`SELECT ${COLLEAGUE} FROM users WHERE id = $1 AND email = $2 AND created_by = $3`, [
    id,
    email,
    createdBy,
  ]);

export const findProfile = (space, userId) =>
  space.row(`SELECT ${PROFILE} FROM users WHERE id = $1`, [userId]);

/** The profile, with the `emails` that are the user's alone: their own address and its aliases. */
export const findAddressee = (space, userId) =>
  space.row(
    `SELECT ${PROFILE}, id AS user_id,
            email || ARRAY(SELECT a.email FROM aliases a WHERE a.user_id = $1) AS emails
       FROM users WHERE id = $1`,
    [userId],
  );

export const updateProfile = (space, userId, { signature, timeZone, notifications = {} }) =>
  space.run(
    `UPDATE users
        SET signature = coalesce($2, signature),
            time_zone = coalesce($3, time_zone),
            notifications = notifications || $4
      WHERE id = $1`,
    [userId, signature, timeZone, notifications],
  );

export const listColleagues = (space, since = 0) =>
  space.rows(`SELECT ${COLLEAGUE} FROM users WHERE change_no > $1`, [since]);

export const updateUser = (space, user) =>
  space.run(
    `UPDATE users SET display_name = $2, title = nullif($3, ''), phone = $4, recovery_email = $5,
                      role = $6, disabled = $7, search_key = $8
      WHERE id = $1`,
    [
      user.id,
      user.displayName,
      user.title,
      user.phone,
      user.recoveryEmail,
      user.role,
      user.disabled,
      keyOf(user),
    ],
  );

/** The administrators who can sign in. */
export const listAdministratorIds = (space) =>
  space.values(
    `SELECT u.id FROM users u JOIN credentials c ON c.user_id = u.id
      WHERE u.role = 'admin' AND NOT u.disabled AND c.password_hash IS NOT NULL`,
  );

/**
 * Makes changes to accounts and addresses take turns, so that two administrators cannot disable
 * each other, or give one address to two owners, at once.
 */
export const lockAdministration = (space) =>
  space.run('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
    `admin ${space.organisation.id}`,
  ]);
