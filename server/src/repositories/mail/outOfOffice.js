import { prepared } from '../../core/queries.js';

export const findOutOfOffice = (space, userId) =>
  space.row(
    prepared('SELECT enabled, text, first_day, last_day FROM out_of_office WHERE user_id = $1'),
    [userId],
  );

export const upsertOutOfOffice = (space, userId, { enabled, text, firstDay, lastDay }) =>
  space.run(
    `INSERT INTO out_of_office (user_id, enabled, text, first_day, last_day)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (user_id) DO UPDATE SET enabled = $2, text = $3, first_day = $4, last_day = $5`,
    [userId, enabled, text, firstDay, lastDay],
  );

export const deleteAutomaticReplies = (space, userId) =>
  space.run('DELETE FROM automatic_replies WHERE user_id = $1', [userId]);

/** Resolves to 0 when that address was answered within the last `days`. */
export const recordAutomaticReply = (space, userId, email, days) =>
  space.run(
    `INSERT INTO automatic_replies AS r (user_id, email) VALUES ($1, $2)
     ON CONFLICT (user_id, email) DO UPDATE SET sent_at = now()
      WHERE r.sent_at < now() - make_interval(days => $3)`,
    [userId, email, days],
  );
