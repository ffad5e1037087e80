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

async function onServer(url, work) {
  const client = new pg.Client({
    connectionString: withDatabaseName(url, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await work(client, pg.escapeIdentifier(nameOf(url)));
  } catch (error) {
    throw new SetupError(explain(error, url));
  } finally {
    await client.end();
  }
}

export const checkDatabaseServer = () => onServer(devDatabaseUrl(), () => {});

export const createDatabaseIfMissing = (url) =>
  onServer(url, async (client, name) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      nameOf(url),
    ]);
    if (rowCount === 0)
      await client.query(`CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`);
  });

export const dropDatabase = (url) =>
  onServer(url, (client, name) => client.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`));
