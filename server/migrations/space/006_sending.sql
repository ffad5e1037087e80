-- Up Migration

-- Mail on its way. The row goes once every recipient has it or has been given up on.
CREATE TABLE outgoing_mails (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES mailboxes ON DELETE CASCADE,
  -- The sender's own copy. Mail that Turna writes for a user has none.
  message_id uuid REFERENCES messages ON DELETE CASCADE,
  content jsonb NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON outgoing_mails (message_id);

CREATE TABLE outgoing_recipients (
  outgoing_id uuid NOT NULL REFERENCES outgoing_mails ON DELETE CASCADE,
  email text NOT NULL,
  state text NOT NULL DEFAULT 'waiting' CHECK (state IN ('waiting', 'delivered', 'refused')),
  reason text,
  PRIMARY KEY (outgoing_id, email)
);
