export const measureSpace = (space) =>
  space.row(
    `SELECT (SELECT count(*) FROM mailboxes) AS mailboxes,
            (SELECT coalesce(sum(size_bytes), 0)::bigint FROM stored_files) AS file_bytes,
            (SELECT sum(pg_total_relation_size(oid))::bigint FROM pg_class
              WHERE relnamespace = current_schema::regnamespace AND relkind = 'r') AS database_bytes`,
  );
