-- Up Migration

CREATE TABLE todos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  message_id uuid REFERENCES messages ON DELETE SET NULL,
  text text NOT NULL,
  people text[] NOT NULL,
  due_date date,
  done_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  UNIQUE (message_id, text)
);
CREATE INDEX ON todos (user_id, done_at);

CREATE TABLE daily_summaries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date date NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'ready', 'failed')),
  bullets text[] NOT NULL DEFAULT '{}',
  bullet_sources jsonb NOT NULL DEFAULT '[]',
  source_message_ids uuid[] NOT NULL DEFAULT '{}',
  regen_count integer NOT NULL DEFAULT 0,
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
