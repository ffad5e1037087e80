export const findThreadKey = async (space, userId, internetIds) =>
  (
    await space.row(
      'SELECT thread_key FROM messages WHERE user_id = $1 AND internet_id = ANY($2) LIMIT 1',
      [userId, internetIds],
    )
  )?.threadKey;

/** Resolves to 0 when the mailbox already holds this very mail. */
export const insertMessage = (space, message) =>
  space.run(
    `INSERT INTO messages
       (id, user_id, folder_id, change_no, state, origin, authentication, fingerprint, internet_id,
        thread_key, from_name, from_email, to_list, cc_list, subject, received_at, size_bytes, raw_key)
     VALUES ($1, $2, (SELECT id FROM folders WHERE user_id = $2 AND kind = $3),
             $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18)
     ON CONFLICT (user_id, fingerprint) DO NOTHING`,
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
      message.subject,
      message.receivedAt,
      message.raw.sizeBytes,
      message.raw.storageKey,
    ],
  );

export const insertMessageBody = (space, message) =>
  space.run(
    `INSERT INTO message_bodies
       (message_id, body_html, body_text, remote_image_count, reply_to, reference_ids, headers)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [
      message.id,
      message.bodyHtml,
      message.bodyText,
      message.remoteImageCount,
      JSON.stringify(message.replyTo),
      message.referenceIds,
      message.headers,
    ],
  );
