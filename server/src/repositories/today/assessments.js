import { prepared } from '../../core/queries.js';
import { SENDER_IS_TRUSTED } from './correspondents.js';

/** What the assistant may know of these mails and of their senders, oldest first. */
export const listMailForAssistant = (space, messageIds) =>
  space.rows(
    prepared(`SELECT m.id, m.user_id, m.thread_key, m.state, m.origin, m.authentication, m.ai_status,
            m.subject, m.received_at, b.body_text AS text, b.headers, b.reply_to,
            json_build_object('name', m.from_name, 'email', m.from_email) AS "from",
            m.to_list AS "to", m.cc_list AS cc, u.time_zone,
            json_build_object('name', u.display_name, 'email', u.email) AS owner,
            json_build_object(
              'colleague', m.origin = 'colleague',
              -- With EXISTS the planner would bet on an early hit, and read every contact.
              'contact', (SELECT count(*) > 0 FROM contacts c
                           WHERE c.emails @> ARRAY[m.from_email] AND (c.shared OR c.owner_id = m.user_id)),
              'writtenTo', EXISTS (SELECT FROM correspondents c
                                    WHERE c.user_id = m.user_id AND c.email = m.from_email AND c.written_to),
              'suspicious', m.warnings <> '[]') AS sender,
            ${SENDER_IS_TRUSTED} AS sender_is_trusted
       FROM messages m
       JOIN message_bodies b ON b.message_id = m.id
       JOIN LATERAL (SELECT * FROM users WHERE id = m.user_id OFFSET 0) u ON true
      WHERE m.id = ANY((SELECT $1::uuid[])::uuid[]) ORDER BY m.received_at`),
    [messageIds],
  );

export const findMailForAssistant = async (space, messageId) =>
  (await listMailForAssistant(space, [messageId]))[0];

/** Resolves to how the mails now stand, leaving out any with which another worker was first. */
export const saveAssessments = (space, assessments, changeNo) =>
  space.rows(
    `UPDATE messages m
        SET change_no = $3, ai_status = a.status, ai_summary = a.summary, expects_reply = a."expectsReply",
            meeting = a.meeting, priority_reason = a.reason,
            priority = CASE WHEN priority_manual THEN m.priority ELSE a.priority END
       FROM json_to_recordset($2) AS a (
              id uuid, status text, summary text, "expectsReply" boolean, meeting jsonb, reason text, priority text)
      WHERE m.id = ANY($1) AND m.id = a.id AND ai_status <> 'done'
  RETURNING m.id, m.priority, m.read, (SELECT kind FROM folders f WHERE f.id = m.folder_id) AS folder_kind`,
    [assessments.map(({ id }) => id), JSON.stringify(assessments), changeNo],
  );

export const markAssessmentPending = (space, messageId, changeNo) =>
  space.run(`UPDATE messages SET ai_status = 'pending', change_no = $2 WHERE id = $1`, [
    messageId,
    changeNo,
  ]);
