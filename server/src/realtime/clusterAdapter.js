import { setTimeout as sleep } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import { openPool } from '../core/database.js';

// Catching up costs the database work, so it gets a moment to recover first.
const RECOVERY_MS = 5000;

/** Carries events between server processes through PostgreSQL. */
export function openClusterAdapter({ settings, log }) {
  const pool = openPool(settings.DATABASE_URL, log, { max: 3 });

  // The adapter never gives back a listening connection that was cut, which would drain the pool.
  const held = new Set();
  const giveBack = (client) => held.has(client) && client.release(true);
  pool.on('acquire', (client) => held.add(client));
  pool.on('release', (_error, client) => held.delete(client));
  pool.on('connect', (client) => client.once('end', () => giveBack(client)));

  let lostAt = Infinity;
  const adapter = createAdapter(pool, {
    tableName: 'registry.socket_io_attachments',
    errorHandler(err) {
      log.warn({ err }, 'an event did not reach the other server processes');
      lostAt = Math.min(lostAt, performance.now());
    },
  });

  /** True once, a while after an event could not be sent or read. */
  function takeLoss() {
    const isDue = performance.now() > lostAt + RECOVERY_MS;
    if (isDue) lostAt = Infinity;
    return isDue;
  }

  /** The connection on which this process hears the others, if it has one. */
  const listener = () => [...held].find((client) => client.listenerCount('notification') > 0);

  async function close() {
    while (pool.waitingCount > 0) await sleep(10);
    // Nor does it give back one that it was still opening when it was closed.
    const sweep = setInterval(() => held.forEach((client) => client.end()), 200);
    await pool.end();
    clearInterval(sweep);
  }

  return { adapter, listener, takeLoss, close };
}
