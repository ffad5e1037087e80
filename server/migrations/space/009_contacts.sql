-- Up Migration

-- The order of compareTurkish, so that the app can slot a contact into a list that we sorted.
CREATE COLLATION turkish (provider = icu, locale = 'tr-u-kn-true');

CREATE TABLE contact_groups (
  id uuid PRIMARY KEY,
  name text COLLATE turkish NOT NULL,
  folded_name text NOT NULL UNIQUE
);

CREATE TABLE colleague_groups (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  group_id uuid NOT NULL REFERENCES contact_groups ON DELETE CASCADE,
  PRIMARY KEY (user_id, group_id)
);

-- One row: the change counter of all colleagues and external contacts.
CREATE TABLE address_book (change_no bigint NOT NULL);
INSERT INTO address_book VALUES (0);

ALTER TABLE users
  ADD change_no bigint NOT NULL,
  -- A contact's search key, without the phone number.
  ADD search_key text NOT NULL DEFAULT '';
CREATE INDEX ON users (change_no);

CREATE FUNCTION number_colleague_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE address_book SET change_no = change_no + 1 RETURNING change_no INTO NEW.change_no;
  RETURN NEW;
END $$;

CREATE TRIGGER number_change BEFORE INSERT OR UPDATE OF email, display_name, title, phone, disabled
  ON users FOR EACH ROW EXECUTE FUNCTION number_colleague_change();

CREATE TABLE contacts (
  id uuid PRIMARY KEY,
  -- Null for the organisation's own entries.
  owner_id uuid REFERENCES users,
  shared boolean NOT NULL,
  -- Colleagues' devices may hold a copy, and must be told when it is no longer theirs to see.
  ever_shared boolean NOT NULL,
  -- A deleted contact stays as an emptied row, so that a late write cannot bring it back.
  deleted boolean NOT NULL DEFAULT false,
  name text COLLATE turkish NOT NULL,
  company text,
  title text,
  notes text,
  emails text[] NOT NULL,
  phones text[] NOT NULL,
  group_ids uuid[] NOT NULL,
  search_key text NOT NULL,
  change_no bigint NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON contacts (owner_id, deleted);
CREATE INDEX ON contacts (shared) WHERE shared;
CREATE INDEX ON contacts (name, id);
CREATE INDEX ON contacts (change_no);
CREATE INDEX ON contacts USING gin (emails);
