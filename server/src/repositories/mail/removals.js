import { prepared } from '../../core/queries.js';

/** Leaves a tombstone for each. Resolves to their total size and the keys of their files. */
export const deleteMessages = (space, userId, ids, changeNo) =>
  space.row(
    `WITH gone AS (
            DELETE FROM messages WHERE user_id = $1 AND id = ANY($2) RETURNING id, size_bytes, raw_key),
          tombstones AS (
            INSERT INTO removed_messages (user_id, message_id, change_no) SELECT $1, id, $3 FROM gone)
     SELECT (SELECT coalesce(sum(size_bytes), 0)::bigint FROM gone) AS size_bytes,
            ARRAY(SELECT raw_key FROM gone WHERE raw_key IS NOT NULL
                  UNION SELECT storage_key FROM attachments JOIN gone ON gone.id = message_id) AS storage_keys`,
    [userId, ids, changeNo],
  );

export const listIdsRemovedSince = (space, userId, { since, limit }) =>
  space.values(
    prepared(
      'SELECT message_id FROM removed_messages WHERE user_id = $1 AND change_no > $2 LIMIT $3',
    ),
    [userId, since, limit],
  );
