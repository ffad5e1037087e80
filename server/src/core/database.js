import { Socket } from 'node:net';
import pg from 'pg';
import { unavailable } from './errors.js';
import { prepared, queriesOn } from './queries.js';
import { transactionOn } from './transaction.js';

const DEADLOCK = '40P01';
const DEADLOCK_TRIES = 3;
const READ_ONLY = prepared('BEGIN READ ONLY');
const READ_WRITE = prepared('BEGIN');
const ENTER_SPACE = prepared(`
  SELECT id, name, mail_domain, set_config('search_path', storage_space_id, true) AS storage_space_id
    FROM registry.organisations WHERE id = $1`);

/** Sends all the statements of one turn of the event loop in one write. */
class GatheringSocket extends Socket {
  uncork() {
    setImmediate(() => super.uncork());
  }
}

export class UnknownOrganisation extends Error {
  name = 'UnknownOrganisation';
}

// A machine that loses power closes nothing. With these, both ends notice within a minute,
// where PostgreSQL would otherwise keep that machine's locks for two hours.
const OUR_KEEPALIVES = { keepAlive: true, keepAliveInitialDelayMillis: 30_000 };
const POSTGRES_KEEPALIVES =
  '-c tcp_keepalives_idle=30 -c tcp_keepalives_interval=10 -c tcp_keepalives_count=3 -c tcp_user_timeout=60s';

export function openPool(url, log, { options = '', ...more }) {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    options: `${POSTGRES_KEEPALIVES} ${options}`,
    ...OUR_KEEPALIVES,
    ...more,
  });
  // Unheard, a dropped connection would end the process. The pool replaces it by itself.
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'database connection lost')),
  );
  pool.on('error', () => {});
  return pool;
}

/** `onCommitted` hears what each transaction announced, once it has been committed. */
export function openDatabase({ url, log, onCommitted }) {
  const pool = openPool(url, log, {
    min: 2,
    max: 16,
    options: '-c jit=off',
    pipeline: true,
    stream: () => new GatheringSocket(),
  });
  // An organisation's row never changes, so work can start while its existence is being checked.
  const seenOrganisations = new Map();

  async function connect() {
    try {
      return await pool.connect();
    } catch (err) {
      log.error({ err }, 'database unreachable');
      throw unavailable();
    }
  }

  async function enter(client, orgId, access) {
    const { run, row } = queriesOn(client);
    const [, organisation] = await Promise.all([run(access), row(ENTER_SPACE, [orgId])]);
    if (!organisation) {
      seenOrganisations.delete(orgId);
      throw new UnknownOrganisation();
    }
    seenOrganisations.set(orgId, organisation);
    return organisation;
  }

  async function transact(orgId, access, work) {
    const client = await connect();
    const entering = enter(client, orgId, access);
    const transaction = transactionOn(client, entering);
    const events = [];
    // `atHand` never leaves this process. It spares the relay here from reading the rows back.
    const announce = (type, ids, atHand) => void events.push([{ type, orgId, ...ids }, atHand]);
    let result;
    try {
      const organisation = seenOrganisations.get(orgId) ?? (await entering);
      result = await work({ ...queriesOn(transaction), organisation, announce });
      await entering;
    } catch (error) {
      await transaction.rollBack();
      await entering;
      throw error;
    }
    if (access === READ_ONLY) transaction.leave();
    else await transaction.commit();
    for (const [event, atHand] of events) onCommitted(event, atHand);
    return result;
  }

  const spaceFor = (access) => async (orgId, work) => {
    for (let tries = 1; ; tries += 1) {
      try {
        return await transact(orgId, access, work);
      } catch (error) {
        if (error.code !== DEADLOCK || tries === DEADLOCK_TRIES) throw error;
      }
    }
  };

  return {
    /** Single statements on the tables that all organisations share. */
    registry: queriesOn(pool),

    /**
     * The way to an organisation's tables: runs `work(space)` in a transaction that sees only them.
     * `work` runs again after a deadlock, so it must do nothing outside the database.
     * Statements that it starts together travel together, and run in the order they were started.
     */
    inSpace: spaceFor(READ_WRITE),

    /** The same for work that neither writes nor locks, and so need not wait for a commit. */
    readSpace: spaceFor(READ_ONLY),

    pool,
    close: () => pool.end(),
  };
}
