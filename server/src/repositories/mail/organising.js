/** A priority given here is the user's own choice. Resolves to the messages that were this user's. */
export const updateMessages = (
  space,
  userId,
  ids,
  { changeNo, read, flagged, folderId, priority },
) =>
  space.rows(
    `UPDATE messages m
        SET change_no = $3,
            read = coalesce($4, read),
            flagged = coalesce($5, flagged),
            folder_id = coalesce($6, folder_id),
            priority = coalesce($7, priority),
            priority_manual = priority_manual OR $7 IS NOT NULL
       FROM folders former
      WHERE m.user_id = $1 AND m.id = ANY($2) AND former.id = m.folder_id
     RETURNING m.id, m.user_id, m.state, m.ai_summary, former.kind AS former_kind`,
    [userId, ids, changeNo, read, flagged, folderId, priority],
  );

export const listIdsInFolder = (space, folderId, { priority, upTo, alsoIds, unreadOnly = false }) =>
  space.values(
    `SELECT id FROM messages
      WHERE folder_id = $1 AND ($2::text IS NULL OR priority = $2)
        AND ($3::bigint IS NULL OR change_no <= $3 OR id = ANY($4)) AND NOT ($5 AND read)`,
    [folderId, priority, upTo, alsoIds, unreadOnly],
  );

export const listIdsInBins = (space, userId, ids) =>
  space.values(
    `SELECT m.id FROM messages m JOIN folders f ON f.id = m.folder_id
      WHERE m.user_id = $1 AND m.id = ANY($2) AND f.kind IN ('trash', 'junk')`,
    [userId, ids],
  );
