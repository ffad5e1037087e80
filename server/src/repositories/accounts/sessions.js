import { prepared } from '../../core/queries.js';

const SESSION = `
  SELECT s.id, s.user_id, s.created_at, u.email, u.display_name, u.role, u.time_zone,
         CASE WHEN u.disabled THEN 'disabled'
              WHEN s.revoked_at IS NOT NULL THEN 'revoked'
              WHEN s.expires_at <= now() THEN 'expired' END AS ended
    FROM sessions s JOIN users u ON u.id = s.user_id`;

export const insertSession = (space, { tokenHash, userId, days, device }) =>
  space.row(
    `INSERT INTO sessions (token_hash, user_id, expires_at, device)
     VALUES ($1, $2, now() + make_interval(days => $3), $4) RETURNING expires_at`,
    [tokenHash, userId, days, device],
  );

export const findSession = (space, tokenHash) =>
  space.row(prepared(`${SESSION} WHERE s.token_hash = $1`), [tokenHash]);

export const listSessionsById = (space, ids) =>
  space.rows(`${SESSION} WHERE s.id = ANY($1)`, [ids]);

/** Revokes one of the user's sessions or, without `sessionId`, all of them. */
export const revokeSessions = (space, userId, sessionId) =>
  space.run(
    `UPDATE sessions SET revoked_at = now()
      WHERE user_id = $1 AND id = coalesce($2, id) AND revoked_at IS NULL`,
    [userId, sessionId],
  );

export const listOpenSessions = (space, userId) =>
  space.rows(
    `SELECT id, device, created_at FROM sessions
      WHERE user_id = $1 AND revoked_at IS NULL AND expires_at > now() ORDER BY created_at DESC`,
    [userId],
  );
