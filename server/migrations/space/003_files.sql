-- Up Migration

-- One row per file in the space's folder. Whatever uses a file refers to its row,
-- so the database itself refuses to let go of a file that is still in use.
CREATE TABLE stored_files (
  key text PRIMARY KEY,
  size_bytes bigint NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- Folders of the store in which a failure may have left a file that has no row.
CREATE TABLE unswept_folders (
  folder text PRIMARY KEY,
  noted_at timestamptz NOT NULL DEFAULT now()
);

-- A file that a device has sent ahead of the mail or chat message that will claim it.
CREATE TABLE uploads (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  file_name text NOT NULL,
  mime_type text NOT NULL,
  size_bytes bigint NOT NULL,
  storage_key text NOT NULL REFERENCES stored_files,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON uploads (user_id);
CREATE INDEX ON uploads (storage_key);
