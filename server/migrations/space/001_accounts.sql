-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  display_name text NOT NULL,
  title text,
  phone text,
  recovery_email text NOT NULL,
  role text NOT NULL CHECK (role IN ('member', 'admin')),
  disabled boolean NOT NULL DEFAULT false,
  time_zone text NOT NULL,
  signature text NOT NULL,
  notifications jsonb NOT NULL
    DEFAULT '{"today": true, "mail": true, "chat": true, "calendar": true}',
  created_by uuid REFERENCES users,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE credentials (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  password_hash text,
  authenticator_secret text,
  -- The last 30-second step that was accepted, so that a code works once.
  authenticator_step bigint NOT NULL DEFAULT 0,
  wrong_codes integer NOT NULL DEFAULT 0,
  locked_until timestamptz
);

CREATE TABLE activations (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  offered_secret text NOT NULL,
  expires_at timestamptz NOT NULL
);

-- A sign-in between its password and its code.
CREATE TABLE challenges (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  method text NOT NULL CHECK (method IN ('authenticator', 'sms', 'email')),
  code_hash bytea,
  code_sent_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON challenges (user_id);

-- Ended sessions stay, so that a device can be told why its token stopped working.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- Such as "Chrome · Windows", so that its owner can tell it from their others.
  device text,
  expires_at timestamptz NOT NULL,
  revoked_at timestamptz
);
CREATE INDEX ON sessions (user_id, created_at);

CREATE TABLE audit_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  action text NOT NULL,
  -- Null when the operator acted from the command line.
  actor_id uuid REFERENCES users,
  subject_id uuid REFERENCES users,
  detail text,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON audit_entries (subject_id, id);
