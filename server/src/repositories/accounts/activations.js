export const replaceActivation = (space, { userId, tokenHash, offeredSecret, days }) =>
  space.run(
    `INSERT INTO activations (user_id, token_hash, offered_secret, expires_at)
     VALUES ($1, $2, $3, now() + make_interval(days => $4))
     ON CONFLICT (user_id) DO UPDATE
       SET token_hash = $2, offered_secret = $3, expires_at = excluded.expires_at`,
    [userId, tokenHash, offeredSecret, days],
  );

export const lockActivation = (space, tokenHash) =>
  space.row(
    'SELECT user_id, offered_secret FROM activations WHERE token_hash = $1 AND expires_at > now() FOR UPDATE',
    [tokenHash],
  );

export const deleteActivation = (space, userId) =>
  space.run('DELETE FROM activations WHERE user_id = $1', [userId]);
