const ACCOUNT = `
  SELECT u.id, u.email, u.display_name, u.phone, u.recovery_email, u.disabled,
         c.password_hash, c.authenticator_secret, c.authenticator_step, c.wrong_codes, c.locked_until
    FROM users u JOIN credentials c ON c.user_id = u.id`;

export const insertCredentials = (space, userId) =>
  space.run('INSERT INTO credentials (user_id) VALUES ($1)', [userId]);

export const findAccountByEmail = (space, email) =>
  space.row(`${ACCOUNT} WHERE u.email = $1`, [email]);

/** Holds the account until the transaction ends, so that parallel tries are counted one by one. */
export const lockAccount = (space, userId) =>
  space.row(`${ACCOUNT} WHERE u.id = $1 FOR NO KEY UPDATE`, [userId]);

export const setPasswordHash = (space, userId, passwordHash) =>
  space.run('UPDATE credentials SET password_hash = $2 WHERE user_id = $1', [userId, passwordHash]);

export const setAuthenticator = (space, userId, { secret, step }) =>
  space.run(
    'UPDATE credentials SET authenticator_secret = $2, authenticator_step = $3 WHERE user_id = $1',
    [userId, secret, step],
  );

export const setCodeTries = (space, userId, { wrongCodes, lockedUntil }) =>
  space.run('UPDATE credentials SET wrong_codes = $2, locked_until = $3 WHERE user_id = $1', [
    userId,
    wrongCodes,
    lockedUntil,
  ]);
