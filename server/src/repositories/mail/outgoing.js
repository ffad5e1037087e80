export async function insertOutgoing(space, { id, userId, messageId, content, emails }) {
  await space.run(
    'INSERT INTO outgoing_mails (id, user_id, message_id, content) VALUES ($1, $2, $3, $4)',
    [id, userId, messageId, content],
  );
  await space.run(
    'INSERT INTO outgoing_recipients (outgoing_id, email) SELECT DISTINCT $1::uuid, unnest($2::text[])',
    [id, emails],
  );
}

export const findOutgoing = (space, outgoingId) =>
  space.row(
    `SELECT o.id, o.user_id, o.message_id, o.content, o.tries, o.created_at,
            coalesce(o.content -> 'from',
                     jsonb_build_object('name', u.display_name, 'email', u.email)) AS "from",
            EXISTS (SELECT FROM messages m JOIN folders f ON f.id = m.folder_id
                     WHERE m.id = o.message_id AND f.kind = 'trash') AS in_trash,
            ARRAY(SELECT email FROM outgoing_recipients
                   WHERE outgoing_id = o.id AND state = 'waiting') AS waiting
       FROM outgoing_mails o JOIN users u ON u.id = o.user_id WHERE o.id = $1`,
    [outgoingId],
  );

/** Each outcome is `{ email, state, reason? }`. */
export const saveOutcomes = (space, outgoingId, outcomes) =>
  space.run(
    `UPDATE outgoing_recipients r SET state = given.state, reason = given.reason
       FROM jsonb_to_recordset($2) AS given (email text, state text, reason text)
      WHERE r.outgoing_id = $1 AND r.email = given.email`,
    [outgoingId, JSON.stringify(outcomes)],
  );

export const listOutcomes = (space, outgoingId) =>
  space.rows(
    'SELECT email, state, reason FROM outgoing_recipients WHERE outgoing_id = $1 ORDER BY email',
    [outgoingId],
  );

export const countTry = (space, outgoingId) =>
  space.run('UPDATE outgoing_mails SET tries = tries + 1 WHERE id = $1', [outgoingId]);

/** Resolves to 0 when it was gone already. */
export const deleteOutgoing = (space, outgoingId) =>
  space.run('DELETE FROM outgoing_mails WHERE id = $1', [outgoingId]);
