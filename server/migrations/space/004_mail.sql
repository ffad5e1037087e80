-- Up Migration

CREATE TABLE mailboxes (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  change_no bigint NOT NULL DEFAULT 0,
  used_bytes bigint NOT NULL DEFAULT 0,
  quota_bytes bigint NOT NULL DEFAULT 50::bigint * 1024 * 1024 * 1024
);

CREATE TABLE folders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES mailboxes ON DELETE CASCADE,
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('inbox', 'sent', 'drafts', 'archive', 'junk', 'trash', 'custom')),
  -- Kept by count_messages(), below.
  total_count integer NOT NULL DEFAULT 0,
  unread_important integer NOT NULL DEFAULT 0,
  unread_other integer NOT NULL DEFAULT 0,
  unread_can_wait integer NOT NULL DEFAULT 0
);
CREATE INDEX ON folders (user_id);
CREATE UNIQUE INDEX ON folders (user_id, kind) WHERE kind <> 'custom';

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES mailboxes ON DELETE CASCADE,
  folder_id uuid NOT NULL REFERENCES folders,
  change_no bigint NOT NULL,
  state text NOT NULL CHECK (state IN ('draft', 'queued', 'sent', 'failed', 'received')),
  origin text NOT NULL CHECK (origin IN ('smtp', 'colleague', 'import', 'own')),
  authentication text NOT NULL CHECK (authentication IN ('pass', 'fail', 'unknown')),
  fingerprint text,
  internet_id text,
  thread_key text NOT NULL,
  from_name text,
  from_email text NOT NULL,
  to_list jsonb NOT NULL,
  cc_list jsonb NOT NULL,
  bcc_list jsonb NOT NULL DEFAULT '[]',
  subject text NOT NULL,
  -- Milliseconds, so that a page cursor made in JavaScript names a row exactly.
  received_at timestamptz(3) NOT NULL,
  read boolean NOT NULL DEFAULT false,
  flagged boolean NOT NULL DEFAULT false,
  priority text NOT NULL DEFAULT 'other' CHECK (priority IN ('important', 'other', 'canWait')),
  priority_manual boolean NOT NULL DEFAULT false,
  priority_reason text,
  warnings jsonb NOT NULL DEFAULT '[]',
  meeting jsonb,
  expects_reply boolean NOT NULL DEFAULT false,
  ai_summary text,
  ai_status text NOT NULL DEFAULT 'pending' CHECK (ai_status IN ('pending', 'done', 'failed')),
  size_bytes bigint NOT NULL,
  raw_key text REFERENCES stored_files,
  UNIQUE (user_id, fingerprint)
);
CREATE INDEX ON messages (folder_id, received_at DESC, id DESC);
CREATE INDEX ON messages (folder_id, priority, received_at DESC, id DESC);
CREATE INDEX ON messages (user_id, received_at DESC, id DESC) WHERE flagged;
CREATE INDEX ON messages (user_id, thread_key);
CREATE INDEX ON messages (user_id, change_no);
CREATE INDEX ON messages (user_id, internet_id);
CREATE INDEX ON messages (raw_key);

-- Counts follow every statement that writes messages, so they are always right and cost nothing to read.
CREATE FUNCTION count_messages() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  step integer := TG_ARGV[0];
BEGIN
  UPDATE folders
     SET total_count = total_count + step * c.total,
         unread_important = unread_important + step * c.important,
         unread_other = unread_other + step * c.other,
         unread_can_wait = unread_can_wait + step * c.can_wait
    FROM (SELECT folder_id, count(*) AS total,
                 count(*) FILTER (WHERE NOT read AND priority = 'important') AS important,
                 count(*) FILTER (WHERE NOT read AND priority = 'other') AS other,
                 count(*) FILTER (WHERE NOT read AND priority = 'canWait') AS can_wait
            FROM counted GROUP BY folder_id) c
   WHERE folders.id = c.folder_id;
  RETURN NULL;
END $$;
CREATE TRIGGER count_inserted AFTER INSERT ON messages REFERENCING NEW TABLE AS counted
  EXECUTE FUNCTION count_messages('1');
CREATE TRIGGER count_updated AFTER UPDATE ON messages REFERENCING NEW TABLE AS counted
  EXECUTE FUNCTION count_messages('1');
CREATE TRIGGER uncount_updated AFTER UPDATE ON messages REFERENCING OLD TABLE AS counted
  EXECUTE FUNCTION count_messages('-1');
CREATE TRIGGER uncount_deleted AFTER DELETE ON messages REFERENCING OLD TABLE AS counted
  EXECUTE FUNCTION count_messages('-1');

-- What was deleted for good, so that devices drop their copies.
CREATE TABLE removed_messages (
  user_id uuid NOT NULL REFERENCES mailboxes ON DELETE CASCADE,
  message_id uuid NOT NULL,
  change_no bigint NOT NULL,
  PRIMARY KEY (user_id, message_id)
);
CREATE INDEX ON removed_messages (user_id, change_no);

-- Narrow, with the words kept in the row, so that scanning the newest mail is quick.
CREATE TABLE message_words (
  message_id uuid PRIMARY KEY REFERENCES messages ON DELETE CASCADE,
  user_id uuid NOT NULL,
  received_at timestamptz(3) NOT NULL,
  words tsvector NOT NULL
) WITH (toast_tuple_target = 8160);
CREATE INDEX ON message_words (user_id, received_at DESC, message_id DESC);
-- Each search reads through the words that are not merged into the index yet, so few may wait (kB).
-- The owner is text here, so that the planner cannot take the index above in this one's place.
CREATE INDEX message_words_index ON message_words USING gin ((user_id::text), words)
  WITH (gin_pending_list_limit = 512);

CREATE TABLE sender_rules (
  user_id uuid NOT NULL REFERENCES mailboxes ON DELETE CASCADE,
  email text NOT NULL,
  rule text NOT NULL CHECK (rule IN ('blocked', 'important', 'other', 'canWait')),
  PRIMARY KEY (user_id, email)
);

-- Apart from messages, so that lists and flag changes never touch the large columns.
-- Short bodies stay uncompressed, since a page of search results reads fifty.
CREATE TABLE message_bodies (
  message_id uuid PRIMARY KEY REFERENCES messages ON DELETE CASCADE,
  body_html text NOT NULL,
  body_text text NOT NULL,
  -- The only addresses that the image proxy will fetch for this message.
  remote_images text[] NOT NULL DEFAULT '{}',
  trackers jsonb NOT NULL DEFAULT '[]',
  reply_to jsonb NOT NULL,
  reference_ids text[] NOT NULL,
  headers jsonb NOT NULL
) WITH (toast_tuple_target = 8160);
CREATE INDEX ON message_bodies (message_id) WHERE trackers <> '[]';

CREATE TABLE attachments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
  position integer NOT NULL,
  file_name text NOT NULL,
  mime_type text NOT NULL,
  size_bytes bigint NOT NULL,
  storage_key text NOT NULL REFERENCES stored_files,
  -- Set, without angle brackets, for an image that the body shows as "cid:…".
  content_id text,
  -- Shown in the body only, and so not listed among the message's files.
  inline boolean NOT NULL DEFAULT false
);
CREATE INDEX ON attachments (message_id, position);
CREATE INDEX ON attachments (storage_key);
