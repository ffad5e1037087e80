/** Forgets an active administrator's password, authenticator and lock, and resolves to `{ id }`. */
export const clearAdministrator = (space, email) =>
  space.row(
    `UPDATE credentials
        SET password_hash = NULL, authenticator_secret = NULL, wrong_codes = 0, locked_until = NULL
       FROM users WHERE id = user_id AND email = $1 AND role = 'admin' AND NOT disabled
     RETURNING id`,
    [email],
  );

/** The phone goes too, since codes would otherwise still be sent there. */
export const sendCodesTo = (space, userId, recoveryEmail) =>
  space.run('UPDATE users SET recovery_email = $2, phone = NULL WHERE id = $1', [
    userId,
    recoveryEmail,
  ]);
