-- Up Migration

-- A direct conversation's id is worked out from its pair, so the key keeps it unique.
CREATE TABLE channels (
  id uuid PRIMARY KEY,
  type text NOT NULL CHECK (type IN ('channel', 'direct')),
  name text,
  description text,
  -- Raised by one for each change to a message.
  change_no bigint NOT NULL DEFAULT 0,
  -- Top-level messages ever sent. Less a member's read_count, it gives the unread without counting.
  message_count bigint NOT NULL DEFAULT 0,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE channel_members (
  channel_id uuid NOT NULL REFERENCES channels ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  read_position bigint NOT NULL,
  read_count bigint NOT NULL,
  muted boolean NOT NULL DEFAULT false,
  PRIMARY KEY (channel_id, user_id)
);
CREATE INDEX ON channel_members (user_id);

-- A deleted message keeps its row, emptied, so that devices that were away learn of it.
CREATE TABLE chat_messages (
  id uuid PRIMARY KEY,
  channel_id uuid NOT NULL REFERENCES channels ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users,
  parent_id uuid REFERENCES chat_messages,
  -- The channel's change_no and message_count when it was stored.
  position bigint NOT NULL,
  ordinal bigint NOT NULL,
  change_no bigint NOT NULL,
  reacted_no bigint,
  text text NOT NULL,
  words tsvector NOT NULL,
  -- What its card says of the mail that it shares.
  mail jsonb,
  -- Not jsonb, which would reorder the emoji.
  reactions json NOT NULL DEFAULT '{}',
  reply_count integer NOT NULL DEFAULT 0,
  replier_ids uuid[] NOT NULL DEFAULT '{}',
  last_reply_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  edited_at timestamptz(3),
  deleted boolean NOT NULL DEFAULT false
);
CREATE INDEX ON chat_messages (channel_id, change_no);
CREATE INDEX ON chat_messages (channel_id, position) WHERE parent_id IS NULL;
CREATE INDEX ON chat_messages (parent_id, position) WHERE parent_id IS NOT NULL;
CREATE INDEX ON chat_messages (channel_id, ordinal) WHERE parent_id IS NULL AND deleted;
CREATE INDEX ON chat_messages (author_id, channel_id, ordinal) WHERE parent_id IS NULL;
CREATE INDEX ON chat_messages (created_at, id);
CREATE INDEX ON chat_messages USING gin (words);

CREATE TABLE chat_files (
  id uuid PRIMARY KEY,
  message_id uuid NOT NULL REFERENCES chat_messages ON DELETE CASCADE,
  position integer NOT NULL,
  file_name text NOT NULL,
  mime_type text NOT NULL,
  size_bytes bigint NOT NULL,
  storage_key text NOT NULL REFERENCES stored_files
);
CREATE INDEX ON chat_files (message_id);
CREATE INDEX ON chat_files (storage_key);

-- A copy, so that it outlives the original and leads to nothing else in the mailbox. It has no Bcc.
CREATE TABLE shared_mails (
  id uuid PRIMARY KEY REFERENCES chat_messages ON DELETE CASCADE,
  to_list jsonb NOT NULL,
  cc_list jsonb NOT NULL,
  received_at timestamptz(3) NOT NULL,
  body_html text NOT NULL,
  body_text text NOT NULL,
  remote_images text[] NOT NULL,
  trackers jsonb NOT NULL
);

CREATE TABLE shared_attachments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  shared_mail_id uuid NOT NULL REFERENCES shared_mails ON DELETE CASCADE,
  position integer NOT NULL,
  file_name text NOT NULL,
  mime_type text NOT NULL,
  size_bytes bigint NOT NULL,
  storage_key text NOT NULL REFERENCES stored_files,
  content_id text,
  inline boolean NOT NULL
);
CREATE INDEX ON shared_attachments (shared_mail_id);
CREATE INDEX ON shared_attachments (storage_key);

CREATE TABLE unread_mentions (
  channel_id uuid NOT NULL,
  user_id uuid NOT NULL,
  message_id uuid NOT NULL REFERENCES chat_messages ON DELETE CASCADE,
  parent_id uuid,
  position bigint NOT NULL,
  -- False for a reply that concerns the user without naming them.
  named boolean NOT NULL DEFAULT true,
  PRIMARY KEY (channel_id, user_id, position),
  FOREIGN KEY (channel_id, user_id) REFERENCES channel_members ON DELETE CASCADE
);
CREATE INDEX ON unread_mentions (message_id);
CREATE INDEX ON unread_mentions (user_id);

ALTER TABLE todos ADD chat_message_id uuid REFERENCES chat_messages ON DELETE SET NULL;
CREATE INDEX ON todos (chat_message_id) WHERE chat_message_id IS NOT NULL;

CREATE INDEX ON notifications ((target ->> 'messageId')) WHERE module = 'chat';
CREATE INDEX ON users (id) WHERE disabled;
