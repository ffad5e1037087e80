-- Up Migration

CREATE TABLE notification_feeds (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  change_no bigint NOT NULL
);

CREATE TABLE notifications (
  -- Shared by everyone who was told of the same thing.
  id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  change_no bigint NOT NULL,
  module text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  target jsonb NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (id, user_id),
  UNIQUE (user_id, change_no)
);
