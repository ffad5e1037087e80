export const listReplyDrafts = (space, messageId) =>
  space.rows(
    `SELECT id, message_id, tone, body, created_at FROM reply_drafts WHERE message_id = $1
      ORDER BY array_position(ARRAY['short', 'detailed', 'decline'], tone)`,
    [messageId],
  );

/** Saves nothing if the mail was deleted, or another request was first, in the meantime. */
export const insertReplyDrafts = (space, messageId, drafts) =>
  space.run(
    `INSERT INTO reply_drafts (message_id, tone, body)
     SELECT m.id, given.tone, given.body
       FROM messages m, jsonb_to_recordset($2) AS given (tone text, body text)
      WHERE m.id = $1
     ON CONFLICT (message_id, tone) DO NOTHING`,
    [messageId, JSON.stringify(drafts)],
  );

export const deleteReplyDrafts = (space, messageId) =>
  space.run('DELETE FROM reply_drafts WHERE message_id = $1', [messageId]);
