import { fileURLToPath } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { SetupError } from './errors.js';

const ignore = () => {};

// The runner leaves search_path set, so it gets a connection of its own, not one from the pool.
const migrate = (databaseUrl, folder, schema) =>
  runner({
    databaseUrl,
    dir: fileURLToPath(new URL(`../../migrations/${folder}`, import.meta.url)),
    schema,
    createSchema: true,
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: ignore,
  });

/** Brings the shared tables, the job queue's included, up to date. */
export async function migrateRegistry({ settings, db }) {
  await db.pool.query('SELECT 1').catch((error) => {
    throw new SetupError(
      `Turna cannot use the database at DATABASE_URL: ${error.message || error.code}`,
    );
  });
  await migrate(settings.DATABASE_URL, 'registry', 'registry');
  await runMigrations({ pgPool: db.pool, logger: new Logger(() => ignore) });
}

export const migrateSpace = ({ settings }, storageSpaceId) =>
  migrate(settings.DATABASE_URL, 'space', storageSpaceId);
