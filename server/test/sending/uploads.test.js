import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { uploadLimits } from '@turna/common/limits';
import { expect, test } from 'vitest';
import { clearOutExpired } from '../../src/services/housekeeping.js';
import { removeUnusedFiles } from '../../src/services/storedFiles.js';
import { serverForThisFile } from '../support.js';

const turna = await serverForThisFile();
const company = await turna.createCompany();
const deniz = await company.addUser('Deniz Aksoy');

async function storedUpload(id) {
  const [{ key }] = await company.sql('SELECT storage_key AS key FROM uploads WHERE id = $1', [id]);
  return { key, path: join(turna.environment.STORAGE_DIR, key) };
}

test('an upload is stored once under a safe name, and its id belongs to its maker', async () => {
  const file = { id: randomUUID(), fileName: '../Ödeme.pdf', content: randomBytes(300_000) };
  const first = await deniz.upload(file);
  expect(first.body).toMatchObject({ fileName: '.._Ödeme.pdf', sizeBytes: 300_000 });
  expect((await deniz.upload({ ...file, content: 'başka' })).body).toEqual(first.body);
  expect((await company.admin.upload(file)).status).toBe(409);
  expect(readFileSync((await storedUpload(file.id)).path).equals(file.content)).toBe(true);
});

test('a file over the limit, or a body that is no file, is refused', async () => {
  const content = Buffer.alloc(uploadLimits.fileBytes + 1);
  expect((await deniz.upload({ fileName: 'film.mp4', content })).status).toBe(413);
  const asJson = await deniz.call('PUT', `/uploads/${randomUUID()}?fileName=a.json`, { a: 1 });
  expect(asJson.status).toBe(400);
});

test('a file in use is never removed, and an unclaimed upload is swept', async () => {
  const { body } = await deniz.upload({ fileName: 'not.txt', content: 'not' });
  const { key, path } = await storedUpload(body.id);
  await removeUnusedFiles(turna.context, { orgId: company.organisation.id, keys: [key] });
  await clearOutExpired(turna.context);
  expect(existsSync(path)).toBe(true);

  await company.sql(`UPDATE uploads SET created_at = now() - interval '3 days'`);
  await clearOutExpired(turna.context);
  await expect.poll(() => existsSync(path)).toBe(false);
});
