-- Up Migration

CREATE TABLE imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES mailboxes ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('imap', 'mbox')),
  state text NOT NULL CHECK (state IN ('uploading', 'running', 'done', 'failed', 'stopped')),
  source jsonb NOT NULL,
  sealed_password text CHECK (sealed_password IS NULL OR state = 'running'),
  -- Raised by each worker that takes the import on, so that one it replaced can write no more.
  turn integer NOT NULL DEFAULT 0,
  fruitless_turns integer NOT NULL DEFAULT 0,
  -- In mails for IMAP, in bytes for a file.
  total bigint,
  passed bigint NOT NULL DEFAULT 0,
  folder_path text,
  imported integer NOT NULL DEFAULT 0,
  already_there integer NOT NULL DEFAULT 0,
  skipped integer NOT NULL DEFAULT 0,
  skipped_mails jsonb NOT NULL DEFAULT '[]',
  failure text,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON imports (user_id, created_at);
CREATE UNIQUE INDEX ON imports (user_id) WHERE kind = 'imap' AND state = 'running';

CREATE TABLE import_parts (
  import_id uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
  number integer NOT NULL,
  storage_key text NOT NULL REFERENCES stored_files,
  PRIMARY KEY (import_id, number)
);
CREATE INDEX ON import_parts (storage_key);

-- How far each folder of an old account has been read. It outlives the import, for the next one.
CREATE TABLE imported_folders (
  user_id uuid NOT NULL REFERENCES mailboxes ON DELETE CASCADE,
  account text NOT NULL,
  path text NOT NULL,
  uid_validity text NOT NULL,
  last_uid bigint NOT NULL,
  PRIMARY KEY (user_id, account, path)
);

-- Outlives the message, so that a later import does not bring back what the user has deleted.
CREATE TABLE imported_mails (
  user_id uuid NOT NULL REFERENCES mailboxes ON DELETE CASCADE,
  fingerprint text NOT NULL,
  PRIMARY KEY (user_id, fingerprint)
);
