import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { layCable } from '@turna/dev/harness/cable';
import { createClient } from '@turna/dev/harness/client';
import { importMbox, mailWithFile, mboxOf } from '@turna/dev/harness/imports';
import { finishSending } from '@turna/dev/harness/sending';
import {
  addServerProcess,
  runProgramOf,
  startServerProcess,
} from '@turna/dev/harness/serverProcess';
import { startSeaweed } from '@turna/dev/interop/seaweed';
import { afterAll, expect, test } from 'vitest';
import { newStorageKeys } from '../src/services/strayFiles.js';
import { sweepNextDay } from '../test/faults/files.js';
import { receive, serverForThisFile } from '../test/support.js';

const UNAVAILABLE = { status: 503, body: { error: { code: 'unavailable' } } };
const content = randomBytes(9_000_000);
const mail = { subject: 'Rapor', text: 'Ekte.', attachments: [{ filename: 'rapor.pdf', content }] };

const seaweed = await startSeaweed();
const cable = await layCable(seaweed.settings.S3_URL);
afterAll(() => Promise.all([cable.cut(), seaweed.stop()]));
const turna = await serverForThisFile({ settings: { ...seaweed.settings, S3_URL: cable.url } });
const servers = [await startServerProcess(turna), await addServerProcess(turna)];
afterAll(() => Promise.all(servers.map((server) => server.stop())));
const { files } = turna.context.gateways;

const there = ({ token }) => createClient(servers[1].url, token);
const org = (...args) => runProgramOf(turna, 'cli/org', { args });
const keysOf = async ({ organisation }) =>
  (await Readable.from(files.list(organisation.storageSpaceId)).toArray()).flat().sort();
const statusOfStore = async (admin) =>
  (await admin.get('/admin/status')).items.find(({ service }) => service === 'files');
const isWhole = async (user, { attachments }) =>
  content.equals(await user.get(`/attachments/${attachments[0].id}`));

test('what is delivered, uploaded or imported through one process is read through the other', async () => {
  const company = await turna.createCompany();
  const { admin } = company;
  expect(await isWhole(there(admin), await receive(turna, admin, mail))).toBe(true);

  const { body: upload } = await there(admin).upload({ fileName: 'teklif.pdf', content });
  const to = [{ email: 'hans@kunde.example' }];
  await admin.post('/messages/send', { to, subject: 'Teklif', attachmentIds: [upload.id] });
  await finishSending(company);
  const [{ attachments }] = turna.catcher.mailsTo('hans@kunde.example');
  expect(content.equals(Buffer.from(attachments[0].content))).toBe(true);

  await importMbox(there(admin), admin, 'Archive.mbox', mboxOf(mailWithFile('Eski', content)));
  expect(await isWhole(admin, (await admin.mailIn('archive'))[0])).toBe(true);
  expect(await readdir(turna.environment.STORAGE_DIR)).toEqual([]);
});

test('without the bucket nothing is half taken, the status says why, and all works again afterwards', async () => {
  const { admin } = await turna.createCompany();
  const stored = await receive(turna, admin, mail);

  await cable.cut();
  await expect(turna.deliver({ to: admin.email, ...mail })).rejects.toMatchObject({
    responseCode: 451,
  });
  expect(await admin.upload({ fileName: 'teklif.pdf', content })).toMatchObject(UNAVAILABLE);
  expect(await admin.call('GET', `/attachments/${stored.attachments[0].id}`)).toMatchObject(
    UNAVAILABLE,
  );
  expect(await admin.get(`/messages/${stored.id}`)).toMatchObject({ bodyText: mail.text });
  expect(await statusOfStore(admin)).toMatchObject({
    state: 'failing',
    detail: expect.stringContaining('S3_ECONNREFUSED'),
  });

  await cable.mend();
  expect(await isWhole(admin, await receive(turna, admin, mail))).toBe(true);
  expect(await admin.mailIn('inbox')).toHaveLength(2);
  expect(await statusOfStore(admin)).toMatchObject({ state: 'working' });
});

test('an upload that breaks off leaves nothing, and a file without a row is swept', async () => {
  const company = await turna.createCompany();
  await receive(turna, company.admin, mail);
  const kept = await keysOf(company);

  const upload = company.admin.startUpload(2 * content.length);
  upload.write(content, () => upload.destroy());
  await once(upload, 'error');
  const [stray] = await newStorageKeys(turna.context, company.organisation, 1);
  await files.put(stray, content);

  await sweepNextDay(turna, company);
  expect(await keysOf(company)).toEqual(kept);
});

test('the status notices files that were not copied into the bucket', async () => {
  const { admin, organisation } = await turna.createCompany();
  await receive(turna, admin, mail);
  await files.removeSpace(organisation.storageSpaceId);
  expect((await statusOfStore(admin)).detail).toContain('depoda bulunamıyor');
});

test("org export reads from the bucket, and org delete empties that organisation's part", async () => {
  const [leaving, staying] = [await turna.createCompany(), await turna.createCompany()];
  for (const { admin } of [leaving, staying]) await receive(turna, admin, mail);

  const to = join(turna.environment.STORAGE_DIR, 'export');
  await org('export', '--domain', leaving.domain, '--to', to);
  const mbox = await readFile(
    join(to, `users/${leaving.admin.email}/mail/Gelen Kutusu.mbox`),
    'utf8',
  );
  expect(mbox.replace(/\s/g, '').includes(content.toString('base64'))).toBe(true);

  await org('delete', '--domain', leaving.domain, '--confirm', leaving.domain);
  expect(await keysOf(leaving)).toEqual([]);
  expect(await isWhole(staying.admin, (await staying.admin.mailIn('inbox'))[0])).toBe(true);
});

test.each([
  [{ S3_URL: '', S3_SECRET_KEY: '' }, /S3_URL is missing\n {2}S3_SECRET_KEY is missing$/],
  [
    { S3_SECRET_KEY: 'yanlis' },
    /^Turna cannot use the bucket at S3_URL: SignatureDoesNotMatch\. .*$/,
  ],
  [{ S3_URL: new URL(cable.url).origin }, /^Turna cannot use the bucket at S3_URL: .*$/],
])('the server does not start with %o', async (settings, message) => {
  expect(await runProgramOf(turna, 'main', { settings })).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(message),
  });
});
