import { prepared } from '../../core/queries.js';
import { DISMISSED, IN_INBOX, MAIL_HEADING } from './mailColumns.js';

const VERIFIED = 'EXISTS (SELECT FROM today_marks k WHERE k.message_id = m.id AND k.verified)';

/** A mail that the user has verified takes no warnings. */
export const saveWarnings = (space, messageId, { warnings, changeNo }) =>
  space.run(
    `UPDATE messages m SET warnings = $2, change_no = $3
      WHERE id = $1 AND NOT ${VERIFIED}`,
    [messageId, JSON.stringify(warnings), changeNo],
  );

export const markVerified = (space, messageId, changeNo) =>
  space.run(
    `WITH cleared AS (UPDATE messages SET warnings = '[]', change_no = $2 WHERE id = $1)
     INSERT INTO today_marks (message_id, verified) VALUES ($1, true)
     ON CONFLICT (message_id) DO UPDATE SET verified = true`,
    [messageId, changeNo],
  );

/** The newest undoubted mails that may name an account, from an address or a whole domain. */
export const listTextsWithAccounts = (space, userId, { party, before }) =>
  space.rows(
    `WITH theirs AS MATERIALIZED (
       SELECT m.id, m.subject, m.received_at,
              m.origin <> 'smtp' OR m.ai_status <> 'pending' OR ${VERIFIED} AS screened
         FROM messages m JOIN folders f ON f.id = m.folder_id
        WHERE m.user_id = $1 AND m.received_at < $3 AND m.warnings = '[]' AND f.kind <> 'junk'
          AND right('@' || m.from_email, length($2) + 1) = ANY(
                CASE WHEN $2 LIKE '%@%' THEN ARRAY['@' || $2] ELSE ARRAY['@' || $2, '.' || $2] END)
        ORDER BY m.received_at DESC LIMIT 500)
     SELECT subject, screened, left(b.body_text, 50000) AS text
       FROM theirs JOIN message_bodies b ON b.message_id = theirs.id
      WHERE left(b.body_text, 50000) ~* '\\m[a-z]{2}.?[0-9]{2}.?[a-z0-9]{4}.?[0-9]{4}'
      ORDER BY theirs.received_at DESC LIMIT 20`,
    [userId, party, before],
  );

export const listAlerts = (space, userId, { days, limit }) =>
  space.rows(
    prepared(`SELECT ${MAIL_HEADING}, m.warnings FROM messages m
      WHERE ${IN_INBOX} AND m.received_at > now() - make_interval(days => $2)
        AND m.warnings <> '[]' AND NOT ${DISMISSED}
      ORDER BY m.received_at DESC LIMIT $3`),
    [userId, days, limit],
  );
