export const measureSpace = (space) =>
  space.row(
    `SELECT (SELECT count(*) FROM mailboxes) AS mailboxes,
            (SELECT coalesce(sum(size_bytes), 0)::bigint FROM stored_files) AS file_bytes,
            (SELECT sum(pg_total_relation_size(oid))::bigint FROM pg_class
              WHERE relnamespace = current_schema::regnamespace AND relkind = 'r') AS database_bytes`,
  );

/** Counts only, for the days from `firstDay` that have any mail. Imported mail is left out. */
export const countMailByDay = (space, firstDay, timeZone) =>
  space.rows(
    `SELECT (received_at AT TIME ZONE $2)::date AS day,
            count(*) FILTER (WHERE origin <> 'own') AS received,
            count(*) FILTER (WHERE state = 'sent') AS sent
       FROM messages
      WHERE folder_id = ANY (ARRAY(SELECT id FROM folders WHERE total_count > 0))
        AND received_at >= $1::timestamp AT TIME ZONE $2 AND origin <> 'import'
      GROUP BY 1`,
    [firstDay, timeZone],
  );
