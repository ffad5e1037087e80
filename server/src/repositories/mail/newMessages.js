export const findThreadKey = async (space, userId, internetIds) =>
  (
    await space.row(
      'SELECT thread_key FROM messages WHERE user_id = $1 AND internet_id = ANY($2) LIMIT 1',
      [userId, internetIds],
    )
  )?.threadKey;

/** Takes into a reply's thread the mail that came before the link between them was known. */
export const joinThreads = (space, { userId, threadKey, internetId, referenceIds, changeNo }) =>
  space.run(
    'UPDATE messages SET thread_key = $2, change_no = $4 WHERE user_id = $1 AND thread_key = ANY($3)',
    [userId, threadKey, [internetId, ...referenceIds].filter((key) => key !== threadKey), changeNo],
  );

/** Whether the mailbox holds this very mail under another id, or has deleted this id for good. */
export const isSpent = async (space, { userId, id, fingerprint }) =>
  (
    await space.row(
      `SELECT EXISTS (SELECT FROM messages WHERE user_id = $1 AND fingerprint = $3 AND id <> $2)
           OR EXISTS (SELECT FROM removed_messages WHERE user_id = $1 AND message_id = $2) AS spent`,
      [userId, id, fingerprint],
    )
  ).spent;

/**
 * Inserts the row, or rewrites its owner's draft or failed mail. Resolves to nothing when the id is
 * taken by any other message, else to `{ former }`: the size and raw file that were replaced, or null.
 */
export const upsertMessage = (space, message) =>
  space.row(
    `INSERT INTO messages AS m
       (id, user_id, folder_id, change_no, state, origin, authentication, fingerprint, internet_id,
        thread_key, from_name, from_email, to_list, cc_list, bcc_list, subject, received_at,
        size_bytes, raw_key, read, priority, priority_manual, ai_status, flagged)
     VALUES ($1, $2, coalesce($24, (SELECT id FROM folders WHERE user_id = $2 AND kind = $3)),
             $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21, $22, $23,
             $25)
     ON CONFLICT (id) DO UPDATE
        SET folder_id = excluded.folder_id, change_no = $4, state = $5, fingerprint = $8,
            internet_id = $9, thread_key = $10, from_name = $11, from_email = $12, to_list = $13,
            cc_list = $14, bcc_list = $15, subject = $16, received_at = $17, size_bytes = $18, raw_key = $19
      WHERE m.user_id = $2 AND m.state IN ('draft', 'failed')
     RETURNING (SELECT json_build_object('sizeBytes', size_bytes, 'rawKey', raw_key)
                  FROM messages WHERE id = $1) AS former`,
    [
      message.id,
      message.userId,
      message.folderKind,
      message.changeNo,
      message.state,
      message.origin,
      message.authentication,
      message.fingerprint,
      message.internetId,
      message.threadKey,
      message.from.name,
      message.from.email,
      JSON.stringify(message.to),
      JSON.stringify(message.cc),
      JSON.stringify(message.bcc),
      message.subject,
      message.receivedAt,
      message.sizeBytes,
      message.raw?.storageKey,
      message.read,
      message.priority,
      message.priorityManual,
      message.aiStatus,
      message.folderId,
      message.flagged,
    ],
  );

/** Makes room for a draft's next version. Resolves to the keys of the files that were attached. */
export const deleteMessageContent = async (space, messageId) =>
  (
    await space.rows(
      `WITH body AS (DELETE FROM message_bodies WHERE message_id = $1),
            words AS (DELETE FROM message_words WHERE message_id = $1)
       DELETE FROM attachments WHERE message_id = $1 RETURNING storage_key`,
      [messageId],
    )
  ).map((row) => row.storageKey);

export const insertMessageBody = (space, message) =>
  space.run(
    `INSERT INTO message_bodies
       (message_id, body_html, body_text, remote_images, trackers, reply_to, reference_ids, headers)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [
      message.id,
      message.bodyHtml,
      message.bodyText,
      message.remoteImages,
      JSON.stringify(message.trackers),
      JSON.stringify(message.replyTo),
      message.referenceIds,
      message.headers,
    ],
  );
