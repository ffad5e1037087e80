-- Up Migration

-- One row per file in the space's folder. Whatever uses a file refers to its row,
-- so the database itself refuses to let go of a file that is still in use.
CREATE TABLE stored_files (
  key text PRIMARY KEY,
  size_bytes bigint NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
