-- Up Migration

CREATE TABLE holidays (
  date date PRIMARY KEY,
  name text NOT NULL,
  country text NOT NULL DEFAULT 'TR',
  -- An eve, on which work ends at 13:00.
  half_day boolean NOT NULL DEFAULT false
);

-- An event organised in Turna is one row for everyone in it. Of an outside event, each invitee
-- owns a copy, which only mail to them changes.
CREATE TABLE events (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  uid text NOT NULL,
  organiser jsonb NOT NULL,
  first_sender text,
  -- iCalendar's SEQUENCE and DTSTAMP, which tell a newer mail from an older one.
  sequence integer NOT NULL,
  stamp text NOT NULL,
  -- The sequence at which the time last changed. Answers to earlier ones no longer count.
  asked_in integer NOT NULL,
  -- A cancelled event stays, so that a late mail or a repeated create cannot bring it back.
  cancelled boolean NOT NULL,
  title text NOT NULL,
  location text,
  notes text,
  conference_url text,
  -- Null for the usual: busy unless all day.
  busy boolean,
  all_day boolean NOT NULL,
  -- ISO instants in UTC, or days when all_day. Searches by time use calendar_entries.
  start text NOT NULL,
  "end" text NOT NULL,
  time_zone text NOT NULL,
  repeat jsonb,
  exceptions jsonb NOT NULL,
  -- True when the owner was invited to single occurrences, not to their series.
  only_exceptions boolean NOT NULL,
  attendees jsonb NOT NULL,
  search_key text NOT NULL,
  UNIQUE (uid, owner_id)
);

-- A database may have had pg_trgm before Turna came, in any schema.
DO $$ BEGIN
  EXECUTE format('CREATE INDEX ON events USING gin (search_key %s.gin_trgm_ops)',
                 (SELECT extnamespace::regnamespace FROM pg_extension WHERE extname = 'pg_trgm'));
END $$;

-- Which events stand in whose calendar, and the time within which all their occurrences lie.
CREATE TABLE calendar_entries (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  first_at timestamptz NOT NULL,
  last_at timestamptz NOT NULL,
  reminder_minutes integer,
  remind_at timestamptz,
  PRIMARY KEY (event_id, user_id)
);
CREATE INDEX ON calendar_entries (user_id, last_at, first_at);
CREATE INDEX ON calendar_entries (remind_at) WHERE remind_at IS NOT NULL;

-- Mail that carries a calendar part, and what came of it.
CREATE TABLE calendar_mails (
  message_id uuid PRIMARY KEY REFERENCES messages ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  arrival_no bigint GENERATED ALWAYS AS IDENTITY,
  outcome text NOT NULL DEFAULT 'pending',
  event_id uuid REFERENCES events ON DELETE SET NULL,
  occurrence date,
  -- The other time that an attendee asks for.
  proposal jsonb
);
CREATE INDEX ON calendar_mails (user_id, arrival_no) WHERE outcome = 'pending';
CREATE INDEX ON calendar_mails (event_id);
