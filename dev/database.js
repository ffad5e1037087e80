import { existsSync } from 'node:fs';
import { SetupError } from '@turna/server/core/errors';
import pg from 'pg';

const LOCAL_DEFAULT = 'postgres://postgres:postgres@localhost:5432/turna_dev';
const ENV_FILE = new URL('../.env', import.meta.url);
const SEE_README = 'The README shows how, under "Database user".';

export function devDatabaseUrl() {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  const url = process.env.DATABASE_URL || LOCAL_DEFAULT;
  if (!URL.canParse(url) || nameOf(url) === '') {
    throw new SetupError(
      'DATABASE_URL must look like postgres://user:password@localhost:5432/turna_dev',
    );
  }
  return url;
}

export const withDatabaseName = (url, name) => Object.assign(new URL(url), { pathname: name }).href;

const nameOf = (url) => decodeURIComponent(new URL(url).pathname.slice(1));

function explain(error, url) {
  const { host, username } = new URL(url);
  if (error.code?.startsWith('28') || /password/.test(error.message)) {
    return `PostgreSQL at ${host} refused the user "${username}". Set DATABASE_URL in .env to a login that works. ${SEE_README}`;
  }
  if (error.code === '42501')
    return `The PostgreSQL user "${username}" may not create databases. Give it CREATEDB. ${SEE_README}`;
  if (error instanceof pg.DatabaseError) return `PostgreSQL at ${host} said: ${error.message}`;
  return `PostgreSQL does not answer at ${host}. Start it, or set DATABASE_URL in .env to where it runs.`;
}

/** Runs `work(client)` in the database at `url`. A failure says what to do about it. */
export async function inDatabase(url, work) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return await work(client);
  } catch (error) {
    throw new SetupError(explain(error, url));
  } finally {
    await client.end();
  }
}

const onServer = (url, work) =>
  inDatabase(withDatabaseName(url, 'postgres'), (client) =>
    work(client, pg.escapeIdentifier(nameOf(url))),
  );

export const checkDatabaseServer = () => onServer(devDatabaseUrl(), () => {});

export const createDatabaseIfMissing = (url) =>
  onServer(url, async (client, name) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      nameOf(url),
    ]);
    if (rowCount === 0)
      await client.query(`CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`);
  });

/** Not the whole database: a DATABASE_URL left in the shell may be another project's. */
export const dropTurnaSchemas = (url) =>
  inDatabase(url, async (client) => {
    const { rows } = await client.query(
      `SELECT nspname FROM pg_namespace
        WHERE nspname ~ '^(registry|graphile_worker|space_[0-9a-f]{32})$'
          AND to_regclass('registry.organisations') IS NOT NULL`,
    );
    if (rows.length > 0)
      await client.query(`DROP SCHEMA ${rows.map((row) => row.nspname)} CASCADE`);
  });

// Not WITH (FORCE), which only a superuser may use while autovacuum is at work in the database.
export const dropDatabase = (url) =>
  onServer(url, async (client, name) => {
    await client.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
    await client.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = (parse_ident($1))[1] AND usename = current_user`,
      [name],
    );
    await client.query(`DROP DATABASE ${name}`);
  });
