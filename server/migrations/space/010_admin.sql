-- Up Migration

-- What becomes of new mail while the mailbox's owner is disabled.
ALTER TABLE mailboxes
  ADD leaver_mail text NOT NULL DEFAULT 'kept' CHECK (leaver_mail IN ('kept', 'redirected', 'refused')),
  ADD redirect_to uuid REFERENCES users,
  ADD CHECK ((leaver_mail = 'redirected') = (redirect_to IS NOT NULL));

CREATE TABLE aliases (
  email text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON aliases (user_id);

CREATE TABLE group_addresses (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  name text NOT NULL
);

CREATE TABLE group_address_members (
  address_id uuid NOT NULL REFERENCES group_addresses ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (address_id, user_id)
);
CREATE INDEX ON group_address_members (user_id);

-- Every address of the organisation, once for each person who receives its mail and may send from it.
CREATE VIEW held_addresses AS
  SELECT email, id AS user_id, display_name AS name, 'own' AS kind, id AS owner_id FROM users
  UNION ALL
  SELECT a.email, u.id, u.display_name, 'alias', u.id FROM aliases a JOIN users u ON u.id = a.user_id
  UNION ALL
  SELECT g.email, m.user_id, g.name, 'group', g.id
    FROM group_addresses g JOIN group_address_members m ON m.address_id = g.id;

-- How the last use went, for services that cannot be tried without sending something.
CREATE TABLE service_outcomes (
  service text PRIMARY KEY,
  -- Null after a success.
  failure text,
  noted_at timestamptz NOT NULL DEFAULT now()
);
