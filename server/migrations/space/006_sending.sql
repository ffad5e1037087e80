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

-- What a draft has beyond its message, until it has been sent.
CREATE TABLE drafts (
  message_id uuid PRIMARY KEY REFERENCES messages ON DELETE CASCADE,
  own_text text NOT NULL,
  signature text NOT NULL,
  -- A copy of the mail that is answered or forwarded, which may be deleted meanwhile.
  original jsonb,
  -- The draft's own id for each attachment that it copied from another message.
  copied_ids jsonb NOT NULL,
  undelivered jsonb NOT NULL
);

-- Outlives the message, so that no late save or repeat brings a sent mail back.
CREATE TABLE sent_ids (
  user_id uuid NOT NULL REFERENCES mailboxes ON DELETE CASCADE,
  message_id uuid NOT NULL,
  digest text NOT NULL,
  PRIMARY KEY (user_id, message_id)
);

CREATE TABLE out_of_office (
  user_id uuid PRIMARY KEY REFERENCES mailboxes ON DELETE CASCADE,
  enabled boolean NOT NULL,
  text text NOT NULL,
  first_day date,
  last_day date
);

CREATE TABLE automatic_replies (
  user_id uuid NOT NULL REFERENCES mailboxes ON DELETE CASCADE,
  email text NOT NULL,
  sent_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, email)
);
