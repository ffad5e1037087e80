/** What the assistant may know of a mail and of its sender. */
export const findMailForAssistant = (space, messageId) =>
  space.row(
    `SELECT m.id, m.user_id, m.thread_key, m.state, m.origin, m.authentication, m.ai_status,
            m.subject, m.received_at, b.body_text AS text, b.headers,
            json_build_object('name', m.from_name, 'email', m.from_email) AS "from",
            m.to_list AS "to", m.cc_list AS cc, u.time_zone,
            json_build_object('name', u.display_name, 'email', u.email) AS owner,
            json_build_object(
              'colleague', m.origin = 'colleague',
              'contact', EXISTS (SELECT FROM contacts c
                                  WHERE c.emails @> ARRAY[m.from_email] AND (c.shared OR c.owner_id = m.user_id)),
              'writtenTo', EXISTS (SELECT FROM correspondents c
                                    WHERE c.user_id = m.user_id AND c.email = m.from_email AND c.written_to),
              'suspicious', m.warnings <> '[]') AS sender
       FROM messages m
       JOIN message_bodies b ON b.message_id = m.id
       JOIN users u ON u.id = m.user_id
      WHERE m.id = $1`,
    [messageId],
  );

/** Resolves to how the mail now stands, or to nothing if another worker was first. */
export const saveAssessment = (space, messageId, assessment) =>
  space.row(
    `UPDATE messages m
        SET change_no = $2, ai_status = $3, ai_summary = $4, expects_reply = $5, meeting = $6,
            priority_reason = $7, priority = CASE WHEN priority_manual THEN priority ELSE $8 END
      WHERE id = $1 AND ai_status = 'pending'
  RETURNING priority, read, (SELECT kind FROM folders f WHERE f.id = m.folder_id) AS folder_kind`,
    [
      messageId,
      assessment.changeNo,
      assessment.status,
      assessment.summary,
      assessment.expectsReply,
      assessment.meeting,
      assessment.reason,
      assessment.priority,
    ],
  );

export const markAssessmentPending = (space, messageId, changeNo) =>
  space.run(`UPDATE messages SET ai_status = 'pending', change_no = $2 WHERE id = $1`, [
    messageId,
    changeNo,
  ]);
