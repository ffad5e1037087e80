-- Up Migration

CREATE TABLE holidays (
  date date PRIMARY KEY,
  name text NOT NULL,
  country text NOT NULL DEFAULT 'TR',
  -- An eve, on which work ends at 13:00.
  half_day boolean NOT NULL DEFAULT false
);
