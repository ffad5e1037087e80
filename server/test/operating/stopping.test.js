import { expect, test } from 'vitest';
import { serverForThisFile } from '../support.js';

const turna = await serverForThisFile();

test('a server that stops amid many jobs records the end of each that it had taken', async () => {
  const count = (where) =>
    turna.context.db.registry.run(`SELECT FROM graphile_worker.jobs WHERE ${where}`);
  await turna.context.db.registry.run(
    `SELECT graphile_worker.add_job('sendReminders') FROM generate_series(1, 500)`,
  );
  await expect.poll(() => count('true')).toBeLessThan(490);
  await turna.stopServers();
  expect(await count('locked_at IS NOT NULL')).toBe(0);
});
