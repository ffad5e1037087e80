import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { serverForThisFile } from '../support.js';

// More than a pool has connections.
const CROWD = 14;

const turna = await serverForThisFile();
const { organisation, admin: busy } = await turna.createCompany();
const { admin: bystander } = await turna.createCompany();

/** Runs `lock` in a transaction that lasts until `release`, like a very slow request. */
async function hold(lock) {
  const client = new pg.Client(turna.environment.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`BEGIN; SET search_path = ${organisation.storageSpaceId}; ${lock}`);
  const blocked = 'SELECT FROM pg_locks WHERE NOT granted AND $1 = ANY(pg_blocking_pids(pid))';
  return {
    isInTheWay: async () => (await client.query(blocked, [client.processID])).rowCount > 0,
    release: () => client.query('COMMIT'),
  };
}

test.each([
  [
    'mails for a locked mailbox',
    'SELECT FROM mailboxes FOR NO KEY UPDATE',
    (n) => turna.deliver({ to: busy.email, subject: `Rapor ${n}`, text: 'Ekte.' }),
  ],
  [
    "one user's slow searches",
    'LOCK message_words',
    (n) => busy.get(`/messages/search?q=rapor${n}`),
  ],
])('%s leave connections for everyone else', async (name, lock, call) => {
  const { isInTheWay, release } = await hold(lock);
  const crowd = Promise.allSettled(Array.from({ length: CROWD }, (_, n) => call(n)));
  await expect.poll(isInTheWay).toBe(true);
  await sleep(500);

  await bystander.post('/folders', { name });

  await release();
  expect((await crowd).filter(({ reason }) => reason)).toEqual([]);
});
