-- Up Migration

-- For indexing a mailbox id with its words, and parts of words. Both are trusted, so no superuser is needed.
CREATE EXTENSION IF NOT EXISTS btree_gin;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE organisations (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  mail_domain text NOT NULL UNIQUE,
  storage_space_id text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- The shape that rate-limiter-flexible expects. Keys are keyed hashes, never addresses.
CREATE TABLE rate_counters (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- The shape that Socket.IO's PostgreSQL adapter expects. Only ids pass through it.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
