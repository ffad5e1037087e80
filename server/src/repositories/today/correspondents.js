import { prepared } from '../../core/queries.js';

export const insertCorrespondents = (space, userId, addresses, { writtenTo, seenAt }) =>
  space.run(
    prepared(`INSERT INTO correspondents AS c (user_id, email, name, written_to, first_seen_at)
     SELECT DISTINCT $1::uuid, email, left(coalesce(name, ''), 200), $3::boolean, $4::timestamptz
       FROM jsonb_to_recordset($2) AS given (name text, email text)
      WHERE length(email) BETWEEN 3 AND 320
     ON CONFLICT (user_id, email, name, written_to) DO UPDATE SET first_seen_at = $4
      WHERE c.first_seen_at > $4`),
    [userId, JSON.stringify(addresses), writtenTo, seenAt],
  );

const asSender = (userId, email, name) =>
  `user_id = ${userId} AND email = ${email} AND name = left(coalesce(${name}, ''), 200) AND NOT written_to`;

const AS_SENDER = asSender('$1', '$2', '$3');

/** Of a row of `messages m`. */
export const SENDER_IS_TRUSTED = `
  (SELECT trusted FROM correspondents WHERE ${asSender('m.user_id', 'm.from_email', 'm.from_name')})`;

export const findSender = (space, userId, { email, name }) =>
  space.row(`SELECT first_seen_at, trusted FROM correspondents WHERE ${AS_SENDER}`, [
    userId,
    email,
    name,
  ]);

export const markSenderTrusted = (space, userId, { email, name }) =>
  space.run(`UPDATE correspondents SET trusted = true WHERE ${AS_SENDER}`, [userId, email, name]);

/** Colleagues, contacts, then those whom the user knew before a time, longest known first. */
export const listKnownAddresses = (space, userId, { before, limit }) =>
  space.rows(
    `SELECT email, display_name AS name, true AS colleague, true AS chosen, true AS trusted,
            NULL::timestamptz AS since
       FROM users
      UNION ALL
    (SELECT unnest(emails), name COLLATE "default", false, true, true, '-infinity'::timestamptz
       FROM contacts WHERE shared OR owner_id = $1 LIMIT $3)
      UNION ALL
    (SELECT email, name, false, written_to, trusted, first_seen_at
       FROM correspondents WHERE user_id = $1 AND first_seen_at < $2
      ORDER BY written_to DESC, first_seen_at DESC LIMIT $3)
      ORDER BY since NULLS FIRST`,
    [userId, before, limit],
  );
