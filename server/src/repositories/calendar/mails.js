import { CALENDAR_TYPES } from '@turna/common/calendar/fileTypes';

export const markCalendarMailPending = (space, { id, userId }) =>
  space.run(
    `INSERT INTO calendar_mails (message_id, user_id) VALUES ($1, $2)
     ON CONFLICT DO NOTHING`,
    [id, userId],
  );

const CALENDAR_PARTS = `
  SELECT c.message_id, m.from_email, m.origin, m.authentication, a.storage_key, a.size_bytes
    FROM calendar_mails c
    JOIN messages m ON m.id = c.message_id
    JOIN attachments a ON a.message_id = m.id AND a.mime_type = ANY($2)
   WHERE c.user_id = $1`;

/** The user's oldest mail that waits, with its first calendar part. */
export const findPendingCalendarMail = (space, userId) =>
  space.row(
    `${CALENDAR_PARTS} AND c.outcome = 'pending' ORDER BY c.arrival_no, a.position LIMIT 1`,
    [userId, CALENDAR_TYPES],
  );

export const listOfferedParts = (space, userId, messageId) =>
  space.rows(`${CALENDAR_PARTS} AND c.outcome = 'offered' AND m.id = $3 ORDER BY a.position`, [
    userId,
    CALENDAR_TYPES,
    messageId,
  ]);

export const lockPendingCalendarMail = (space, messageId) =>
  space.row(`SELECT FROM calendar_mails WHERE message_id = $1 AND outcome = 'pending' FOR UPDATE`, [
    messageId,
  ]);

export const settleCalendarMail = (space, messageId, { outcome, eventId, occurrence, proposal }) =>
  space.run(
    `UPDATE calendar_mails SET outcome = $2, event_id = $3, occurrence = $4, proposal = $5
      WHERE message_id = $1`,
    [messageId, outcome, eventId, occurrence, proposal],
  );

/** A mail that carries no invitation has the outcome 'none'. One that came as junk and no longer is, is `overlooked`. */
export const findCalendarMail = (space, userId, messageId) =>
  space.row(
    `SELECT coalesce(c.outcome, 'none') AS outcome, c.event_id, c.occurrence, c.proposal,
            c.outcome IS NULL AND m.origin = 'smtp' AND f.kind NOT IN ('junk', 'trash') AND EXISTS
              (SELECT FROM attachments WHERE message_id = m.id AND mime_type = ANY($3)) AS overlooked
       FROM messages m
       JOIN folders f ON f.id = m.folder_id
       LEFT JOIN calendar_mails c ON c.message_id = m.id
      WHERE m.user_id = $1 AND m.id = $2`,
    [userId, messageId, CALENDAR_TYPES],
  );
