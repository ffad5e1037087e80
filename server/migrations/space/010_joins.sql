-- Up Migration

-- What a chat message's card says of the mail that it shares.
ALTER TABLE chat_messages ADD mail jsonb;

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

ALTER TABLE todos ADD chat_message_id uuid REFERENCES chat_messages ON DELETE SET NULL;
CREATE INDEX ON todos (chat_message_id) WHERE chat_message_id IS NOT NULL;

CREATE INDEX ON unread_mentions (user_id);
