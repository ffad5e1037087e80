import { prepared } from '../../core/queries.js';
import { ANSWERED, DISMISSED, IN_INBOX, MAIL_HEADING } from './mailColumns.js';

// Only a thread's last question is listed, so dismissing it does not bring up the one before.
const lastQuestions = (among, stillOpen) => `
  SELECT ${MAIL_HEADING}, m.to_list AS "to"
    FROM (SELECT DISTINCT ON (m.thread_key) m.* FROM messages m
           WHERE ${among} AND m.expects_reply AND m.origin <> 'import'
             AND m.received_at > now() - make_interval(days => $2)
           ORDER BY m.thread_key, m.received_at DESC) m
   WHERE ${stillOpen} AND NOT ${DISMISSED}
   ORDER BY m.received_at DESC LIMIT $3`;

export const listMailToAnswer = (space, userId, { days, limit }) =>
  space.rows(
    prepared(
      lastQuestions(
        `${IN_INBOX} AND m.state = 'received' AND m.priority = 'important' AND m.warnings = '[]'`,
        `NOT ${ANSWERED}`,
      ),
    ),
    [userId, days, limit],
  );

/** An out-of-office note is no answer. */
export const listUnansweredQuestions = (space, userId, { days, limit, sentBefore }) =>
  space.rows(
    prepared(
      lastQuestions(
        `m.folder_id = (SELECT id FROM folders WHERE user_id = $1 AND kind = 'sent') AND m.state = 'sent'`,
        `m.received_at < $4 AND NOT EXISTS (
         SELECT FROM messages reply JOIN message_bodies b ON b.message_id = reply.id
          WHERE reply.user_id = $1 AND reply.thread_key = m.thread_key AND reply.state = 'received'
            AND reply.received_at >= m.received_at
            AND coalesce(b.headers->>'auto-submitted', b.headers->>'x-autoreply', 'no') = 'no')`,
      ),
    ),
    [userId, days, limit, sentBefore],
  );

export const markAsQuestion = (space, messageId, asks) =>
  space.run('UPDATE messages SET expects_reply = $2 WHERE id = $1 AND expects_reply <> $2', [
    messageId,
    asks,
  ]);

/** Resolves to 0 if the mail is not this user's. */
export const markDismissed = (space, userId, messageId, dismissed) =>
  space.run(
    `INSERT INTO today_marks (message_id, dismissed)
     SELECT id, $3 FROM messages WHERE user_id = $1 AND id = $2
     ON CONFLICT (message_id) DO UPDATE SET dismissed = $3`,
    [userId, messageId, dismissed],
  );
