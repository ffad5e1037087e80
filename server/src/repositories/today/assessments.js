/** What the assistant may know of a mail. */
export const findMailForAssistant = (space, messageId) =>
  space.row(
    `SELECT m.id, m.user_id, m.state, m.origin, m.ai_status, m.subject, m.received_at,
            b.body_text AS text, b.headers,
            json_build_object('name', m.from_name, 'email', m.from_email) AS "from",
            m.to_list AS "to", m.cc_list AS cc, u.time_zone,
            json_build_object('name', u.display_name, 'email', u.email) AS owner
       FROM messages m
       JOIN message_bodies b ON b.message_id = m.id
       JOIN users u ON u.id = m.user_id
      WHERE m.id = $1`,
    [messageId],
  );

/** Resolves to the priority that now holds, or to nothing if another worker was first. */
export const saveAssessment = (space, messageId, { changeNo, status, priority, summary }) =>
  space.row(
    `UPDATE messages
        SET change_no = $2, ai_status = $3, ai_summary = $5,
            priority = CASE WHEN priority_manual THEN priority ELSE $4 END
      WHERE id = $1 AND ai_status = 'pending' RETURNING priority, read`,
    [messageId, changeNo, status, priority, summary],
  );

export const markAssessmentPending = (space, messageId, changeNo) =>
  space.run(`UPDATE messages SET ai_status = 'pending', change_no = $2 WHERE id = $1`, [
    messageId,
    changeNo,
  ]);
