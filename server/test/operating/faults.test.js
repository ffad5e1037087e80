import { plainLog } from '@turna/dev/plainLog';
import { expect, test } from 'vitest';
import { receive, serverForThisFile } from '../support.js';

const turna = await serverForThisFile({ log: plainLog('silent') });
const { admin } = await turna.createCompany();

test('unreadable, oversized and unknown requests get a Turkish error in the usual shape', async () => {
  const post = (body) =>
    fetch(`${turna.url}/auth/login`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body,
    });
  const answers = [
    await post('{bozuk'),
    await post('[]'),
    await post(`["${'x'.repeat(20_000)}"]`),
    await fetch(`${turna.url}/yok`),
  ];
  const told = await Promise.all(
    answers.map(async (answer) => [answer.status, (await answer.json()).error.message]),
  );
  expect(told).toEqual([
    [400, 'İstek okunamadı'],
    [400, 'Geçersiz değer'],
    [413, 'Gönderilen veri çok büyük'],
    [404, 'Böyle bir adres yok'],
  ]);
});

test('the server recovers by itself when all its database connections are cut', async () => {
  await turna.context.db.registry.run(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid() AND usename = current_user',
  );
  await expect.poll(async () => (await admin.call('GET', '/me')).status).toBe(200);
  expect(await receive(turna, admin, { text: 'Yeniden buradayız.' })).toMatchObject({
    aiStatus: 'done',
  });
});
