export const insertChallenge = (space, { tokenHash, userId, method, codeHash, minutes }) =>
  space.run(
    `INSERT INTO challenges (token_hash, user_id, method, code_hash, expires_at)
     VALUES ($1, $2, $3, $4, now() + make_interval(mins => $5))`,
    [tokenHash, userId, method, codeHash, minutes],
  );

export const lockChallenge = (space, tokenHash) =>
  space.row(
    `SELECT token_hash, user_id, method, code_hash, code_sent_at
       FROM challenges WHERE token_hash = $1 AND expires_at > now() FOR UPDATE`,
    [tokenHash],
  );

export const replaceChallengeCode = (space, tokenHash, codeHash) =>
  space.run('UPDATE challenges SET code_hash = $2, code_sent_at = now() WHERE token_hash = $1', [
    tokenHash,
    codeHash,
  ]);

export const deleteChallenge = (space, tokenHash) =>
  space.run('DELETE FROM challenges WHERE token_hash = $1', [tokenHash]);

export const deleteChallengesOf = (space, userId) =>
  space.run('DELETE FROM challenges WHERE user_id = $1', [userId]);

export const deleteExpiredChallenges = (space) =>
  space.run('DELETE FROM challenges WHERE expires_at < now()');
