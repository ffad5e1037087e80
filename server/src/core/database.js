import pg from 'pg';
import { unavailable } from './errors.js';

const DEADLOCK = '40P01';
const DEADLOCK_TRIES = 3;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
// A date stays YYYY-MM-DD; as a Date it would shift with the server's zone.
types.setTypeParser(pg.types.builtins.DATE, String);

export class UnknownOrganisation extends Error {
  name = 'UnknownOrganisation';
}

export function openPool(url, log, options) {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 10_000, ...options });
  // Unheard, a dropped connection would end the process. The pool replaces it by itself.
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'database connection lost')),
  );
  pool.on('error', () => {});
  return pool;
}

const camelCase = (column) => column.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

/** Queries on one connection. Rows come back with camelCase keys. */
export function queriesOn(client) {
  async function rows(text, values) {
    const result = await client.query({ text, values, types, rowMode: 'array' });
    const keys = result.fields.map((field) => camelCase(field.name));
    return result.rows.map((cells) => {
      const row = {};
      keys.forEach((key, index) => (row[key] = cells[index]));
      return row;
    });
  }

  return {
    rows,
    row: async (text, values) => (await rows(text, values))[0],
    /** The first column of each row. */
    values: async (text, values) => (await rows(text, values)).map((row) => Object.values(row)[0]),
    /** Resolves to the number of rows written. */
    run: async (text, values) => (await client.query(text, values)).rowCount,
  };
}

/** `onCommitted` hears what each transaction announced, once it has been committed. */
export function openDatabase({ url, log, onCommitted }) {
  const pool = openPool(url, log, { max: 16, options: '-c jit=off' });

  async function connect() {
    try {
      return await pool.connect();
    } catch (err) {
      log.error({ err }, 'database unreachable');
      throw unavailable();
    }
  }

  async function transact(orgId, work) {
    const client = await connect();
    const events = [];
    let result;
    try {
      const [, entered] = await client.query(`
        BEGIN;
        SELECT id, name, mail_domain AS "mailDomain",
               set_config('search_path', storage_space_id, true) AS "storageSpaceId"
          FROM registry.organisations WHERE id = ${pg.escapeLiteral(orgId)}`);
      const [organisation] = entered.rows;
      if (!organisation) throw new UnknownOrganisation();
      // `atHand` never leaves this process. It spares the relay here from reading the rows back.
      const announce = (type, ids, atHand) => void events.push([{ type, orgId, ...ids }, atHand]);
      result = await work({ ...queriesOn(client), organisation, announce });
      const { command } = await client.query('COMMIT');
      // PostgreSQL answers a COMMIT with ROLLBACK when the work swallowed a failed query.
      if (command !== 'COMMIT') throw new Error('The transaction had already failed');
    } catch (error) {
      await client.query('ROLLBACK').catch(() => {});
      throw error;
    } finally {
      client.release();
    }
    for (const [event, atHand] of events) onCommitted(event, atHand);
    return result;
  }

  return {
    /** Single statements on the tables that all organisations share. */
    registry: queriesOn(pool),

    /**
     * The one way to an organisation's tables: runs `work(space)` in a transaction that sees only them.
     * `work` runs again after a deadlock, so it must do nothing outside the database.
     */
    async inSpace(orgId, work) {
      for (let tries = 1; ; tries += 1) {
        try {
          return await transact(orgId, work);
        } catch (error) {
          if (error.code !== DEADLOCK || tries === DEADLOCK_TRIES) throw error;
        }
      }
    },

    pool,
    close: () => pool.end(),
  };
}
