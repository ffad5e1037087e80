import { Socket } from 'node:net';
import pg from 'pg';
import { unavailable } from './errors.js';
import { loanOf } from './loan.js';
import { prepared, queriesOn } from './queries.js';

const DEADLOCK = '40P01';
const NO_SUCH_TABLE = '42P01';
const DEADLOCK_TRIES = 3;
// How long a reading connection may stay in a space without asking whether that still exists.
const STAY_MS = 1000;

const BEGIN = prepared('BEGIN');
const ENTER_SPACE = prepared(`
  SELECT id, name, mail_domain,
         set_config('search_path', coalesce(storage_space_id, ''), $2) AS storage_space_id
    FROM (SELECT) always LEFT JOIN registry.organisations ON id = $1`);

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

const OPTIONS_PARAMETER = /(?<=[?&])options=[^&]*/;

/** pg would let an address's own `options` replace ours. */
function withOptions(url, ours) {
  const theirs = new URLSearchParams(url.match(OPTIONS_PARAMETER)?.[0]).get('options');
  return {
    connectionString: url.replace(OPTIONS_PARAMETER, ''),
    options: [POSTGRES_KEEPALIVES, theirs, ours].join(' '),
  };
}

export function openPool(url, log, { options, ...more }) {
  const pool = new pg.Pool({
    ...withOptions(url, options),
    connectionTimeoutMillis: 10_000,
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
  const pipelining = { min: 1, pipeline: true, stream: () => new GatheringSocket() };
  const pool = openPool(url, log, { ...pipelining, max: 10, options: '-c jit=off' });
  const readers = openPool(url, log, {
    ...pipelining,
    max: 8,
    options: '-c jit=off -c default_transaction_read_only=on',
  });
  // An organisation's row never changes, so work can start while its existence is being checked.
  const seenOrganisations = new Map();
  const stays = new WeakMap();

  const borrow = (from) =>
    from.connect().catch((err) => {
      log.error({ err }, 'database unreachable');
      throw unavailable();
    });

  async function enter(client, orgId, { forTransaction }) {
    const { run, row } = queriesOn(client);
    const [, organisation] = await Promise.all([
      forTransaction && run(BEGIN),
      row(ENTER_SPACE, [orgId, forTransaction]),
    ]);
    if (!organisation.id) {
      seenOrganisations.delete(orgId);
      throw new UnknownOrganisation();
    }
    seenOrganisations.set(orgId, organisation);
    return organisation;
  }

  function enterToRead(client, orgId) {
    const stay = stays.get(client);
    if (stay?.orgId === orgId && performance.now() < stay.until) return stay.entering;
    const entering = enter(client, orgId, { forTransaction: false });
    stays.set(client, { orgId, entering, until: performance.now() + STAY_MS });
    return entering;
  }

  async function perform(work, { orgId, entering, loan, announce }) {
    const organisation = seenOrganisations.get(orgId) ?? (await entering);
    const result = await work({ ...queriesOn(loan), organisation, announce });
    await entering;
    return result;
  }

  async function transact(orgId, work) {
    const client = await borrow(pool);
    const entering = enter(client, orgId, { forTransaction: true });
    const loan = loanOf(client, entering);
    const events = [];
    // `atHand` never leaves this process. It spares the relay here from reading the rows back.
    const announce = (type, ids, atHand) => void events.push([{ type, orgId, ...ids }, atHand]);
    const result = await perform(work, { orgId, entering, loan, announce }).catch(async (error) => {
      await loan.rollBack();
      await entering;
      throw error;
    });
    await loan.commit();
    for (const [event, atHand] of events) onCommitted(event, atHand);
    return result;
  }

  async function inSpace(orgId, work) {
    for (let tries = 1; ; tries += 1) {
      try {
        return await transact(orgId, work);
      } catch (error) {
        if (error.code !== DEADLOCK || tries === DEADLOCK_TRIES) throw error;
      }
    }
  }

  async function readSpace(orgId, work) {
    const client = await borrow(readers);
    const entering = enterToRead(client, orgId);
    const loan = loanOf(client, entering);
    const result = await perform(work, { orgId, entering, loan }).catch(async (error) => {
      stays.delete(client);
      // A table is missing when its organisation was deleted during the stay.
      const checking = error.code === NO_SUCH_TABLE ? enterToRead(client, orgId) : entering;
      await Promise.all([checking, loan.breakOff()]);
      throw error;
    });
    loan.leave();
    return result;
  }

  return {
    /** Single statements on the tables that all organisations share. */
    registry: queriesOn(pool),

    /**
     * The way to an organisation's tables: runs `work(space)` in a transaction that sees only them.
     * `work` runs again after a deadlock, so it must do nothing outside the database.
     * Statements that it starts together travel together, and run in the order they were started.
     */
    inSpace,

    /** The same for work that neither writes nor locks. It needs no transaction, and costs half as much. */
    readSpace,

    pool,
    close: () => Promise.all([pool.end(), readers.end()]),
  };
}
