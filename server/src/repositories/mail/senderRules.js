import { prepared } from '../../core/queries.js';

export const listRules = (space, userId) =>
  space.rows('SELECT email, rule FROM sender_rules WHERE user_id = $1 ORDER BY email', [userId]);

export const countRules = (space, userId) =>
  space.value('SELECT count(*) FROM sender_rules WHERE user_id = $1', [userId]);

/** 'blocked', a priority, or nothing. */
export const findSenderRule = (space, userId, email) =>
  space.value(prepared('SELECT rule FROM sender_rules WHERE user_id = $1 AND email = $2'), [
    userId,
    email,
  ]);

export const upsertRule = (space, userId, { email, rule }) =>
  space.run(
    `INSERT INTO sender_rules (user_id, email, rule) VALUES ($1, $2, $3)
     ON CONFLICT (user_id, email) DO UPDATE SET rule = $3`,
    [userId, email, rule],
  );

export const deleteRule = (space, userId, email) =>
  space.run('DELETE FROM sender_rules WHERE user_id = $1 AND email = $2', [userId, email]);
