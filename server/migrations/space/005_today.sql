-- Up Migration

-- Mail from outside that waits to be checked for fraud. One job takes all of a mailbox's.
CREATE TABLE arrivals (
  message_id uuid PRIMARY KEY,
  user_id uuid NOT NULL,
  text_length integer NOT NULL,
  arrived_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON arrivals (user_id, arrived_at);

CREATE TABLE todos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  message_id uuid REFERENCES messages ON DELETE SET NULL,
  text text NOT NULL,
  people text[] NOT NULL,
  due_date date,
  done_at timestamptz,
  dismissed boolean NOT NULL DEFAULT false,
  edited boolean NOT NULL DEFAULT false,
  -- Where, when and in what words a mail asked for it. Null for one added by hand.
  thread_key text,
  asked_at timestamptz,
  asked_text text,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON todos (message_id);
CREATE INDEX ON todos (user_id, thread_key);
CREATE INDEX ON todos (user_id, done_at) WHERE NOT dismissed;

CREATE INDEX ON messages (folder_id, received_at) WHERE expects_reply;
CREATE INDEX ON messages (folder_id, received_at) WHERE warnings <> '[]';

CREATE TABLE daily_summaries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date date NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'ready', 'failed')),
  bullets text[] NOT NULL DEFAULT '{}',
  bullet_leads text[] NOT NULL DEFAULT '{}',
  bullet_sources jsonb NOT NULL DEFAULT '[]',
  source_message_ids uuid[] NOT NULL DEFAULT '{}',
  arrived_count integer NOT NULL DEFAULT 0,
  regen_count integer NOT NULL DEFAULT 0,
  requested_at timestamptz NOT NULL,
  built_at timestamptz,
  UNIQUE (user_id, date)
);

CREATE TABLE reply_drafts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
  tone text NOT NULL CHECK (tone IN ('short', 'detailed', 'decline')),
  body text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (message_id, tone)
);

-- Each address and name that a user has had mail from, or has written to.
CREATE TABLE correspondents (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  email text NOT NULL,
  name text NOT NULL,
  written_to boolean NOT NULL,
  first_seen_at timestamptz NOT NULL,
  -- It resembles nobody known earlier, or the user has vouched for it.
  trusted boolean NOT NULL DEFAULT false,
  PRIMARY KEY (user_id, email, name, written_to)
);

-- What a user has said of a mail's warning or reminder.
CREATE TABLE today_marks (
  message_id uuid PRIMARY KEY REFERENCES messages ON DELETE CASCADE,
  dismissed boolean NOT NULL DEFAULT false,
  verified boolean NOT NULL DEFAULT false
);
