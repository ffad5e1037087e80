import { readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { layCable } from '@turna/dev/harness/cable';
import { chatter } from '@turna/dev/harness/chat';
import { finishSending, skipWaitFor } from '@turna/dev/harness/sending';
import { startServerProcess } from '@turna/dev/harness/serverProcess';
import { startScriptedModel } from '@turna/dev/standIns/scriptedModel';
import { afterAll, expect, test } from 'vitest';
import { removeUnusedFiles } from '../../src/services/storedFiles.js';
import { sweepStrayFiles } from '../../src/services/strayFiles.js';
import { receive, serverForThisFile } from '../support.js';
import { keysOnDisk, sweepNextDay } from './files.js';

const REQUEST = { subject: 'Rapor', text: 'Raporu yarın gönderir misiniz?' };
const UNAVAILABLE = { status: 503, body: { error: { code: 'unavailable' } } };
const TRY_LATER = { responseCode: 451 };

const turna = await serverForThisFile();
const company = await turna.createCompany();
const model = await startScriptedModel();
const cables = {
  database: await layCable(turna.environment.DATABASE_URL, 5432),
  relay: await layCable(turna.catcher.url),
  model: await layCable(model.url),
};
const start = () =>
  startServerProcess(turna, {
    DATABASE_URL: cables.database.url,
    SMTP_URL: cables.relay.url,
    AI_URL: cables.model.url,
  });
let server = await start();
afterAll(async () => {
  await server.stop('SIGKILL');
  await Promise.all([model.stop(), ...Object.values(cables).map((cable) => cable.cut())]);
});

const newestOf = (user) => async () => (await user.mailIn('inbox'))[0];

/** Resolves once a new mail's job waits for the model, to the function that lets the model answer. */
async function holdJob(user) {
  const asked = new Promise((resolve) => (model.script = () => new Promise(resolve)));
  await turna.deliver({ to: user.email, ...REQUEST });
  const answer = await asked;
  model.script = () => {};
  return answer;
}

test('after a kill the next server runs the job that was taken, and sweeps the file that got no row', async () => {
  const user = await company.addUser('Can Yıldız');
  await user.upload({ fileName: 'not.txt', content: 'not' });
  await holdJob(user);
  const kept = await keysOnDisk(turna, company);
  user
    .startUpload(2000)
    .on('error', () => {})
    .write('Yarısı');
  await expect.poll(() => keysOnDisk(turna, company)).toHaveLength(kept.length + 1);

  await server.stop('SIGKILL');
  server = await start();
  await expect.poll(newestOf(user)).toMatchObject({ aiStatus: 'done' });

  await sweepStrayFiles(turna.context, { orgId: company.organisation.id });
  expect(await keysOnDisk(turna, company)).toHaveLength(kept.length + 1);
  await sweepNextDay(turna, company);
  expect(await keysOnDisk(turna, company)).toEqual(kept);
});

test('a file that could not be removed with its row is swept too', async () => {
  const kept = await keysOnDisk(turna, company);
  const { body } = await company.admin.upload({ fileName: 'eski.txt', content: 'eski' });
  const [{ key }] = await company.sql(
    'DELETE FROM uploads WHERE id = $1 RETURNING storage_key AS key',
    [body.id],
  );
  const gateways = { files: { remove: () => Promise.reject(new Error('Disk error')) } };
  await expect(
    removeUnusedFiles(
      { ...turna.context, gateways },
      { orgId: company.organisation.id, keys: [key] },
    ),
  ).rejects.toThrow('Disk error');

  await sweepNextDay(turna, company);
  expect(await keysOnDisk(turna, company)).toEqual(kept);
});

test('without the database every door says "later", and a job that was under way is finished afterwards', async () => {
  const user = await chatter(await company.addUser('Ayşe Demir'));
  const channel = await user.openChannel('depo');
  const answer = await holdJob(user);

  await cables.database.cut();
  answer();
  await expect(turna.deliver({ to: user.email, text: 'Erken' })).rejects.toMatchObject(TRY_LATER);
  expect(await user.call('GET', '/health')).toMatchObject(UNAVAILABLE);
  expect(await user.call('GET', '/folders')).toMatchObject(UNAVAILABLE);
  const { email, password } = user;
  expect(await user.call('POST', '/auth/login', { email, password })).toMatchObject(UNAVAILABLE);
  expect(await user.say(channel, 'Erken')).toMatchObject(UNAVAILABLE.body);

  await cables.database.mend();
  await expect.poll(newestOf(user), { timeout: 40_000 }).toMatchObject({ aiStatus: 'done' });
  await user.say(channel, 'Buradayız');
  expect(await user.historyOf(channel)).toMatchObject([{ text: 'Buradayız' }]);
  await expect.poll(() => user.heard).toMatchObject([{ event: 'message:new' }]);
  user.socket.close();
});

test('without the relay a mail waits, and then goes out once', async () => {
  const user = await company.addUser('Deniz Aksoy');
  await cables.relay.cut();
  await user.post('/messages/send', { to: [{ email: 'hans@kunde.example' }], subject: 'Teklif' });
  await expect.poll(() => company.sql('SELECT tries FROM outgoing_mails')).toEqual([{ tries: 1 }]);
  expect((await company.admin.get('/admin/status')).items).toContainEqual(
    expect.objectContaining({ service: 'mailOut', state: 'failing' }),
  );

  await cables.relay.mend();
  await finishSending(company);
  expect(turna.catcher.mailsTo('hans@kunde.example')).toMatchObject([{ subject: 'Teklif' }]);
  expect(await user.mailIn('sent')).toMatchObject([{ state: 'sent' }]);
});

test('a relay that hangs does not hold up the analysis of incoming mail', async () => {
  const user = await company.addUser('Esra Uçar');
  cables.relay.stall();
  for (let count = 0; count < 8; count += 1)
    await user.post('/messages/send', {
      to: [{ email: 'eva@kunde.example' }],
      subject: `Teklif ${count}`,
    });
  expect(await receive(turna, user, REQUEST)).toMatchObject({ aiStatus: 'done' });
  expect(await company.sql('SELECT FROM outgoing_mails WHERE tries > 0')).toEqual([]);

  await cables.relay.cut();
  await cables.relay.mend();
  await finishSending(company);
  expect(turna.catcher.mailsTo('eva@kunde.example')).toHaveLength(8);
});

test('without the file store nothing is half taken, and stored mail can still be read', async () => {
  const user = await company.addUser('Elif Şahin');
  const mail = { ...REQUEST, attachments: [{ filename: 'rapor.pdf', content: 'rapor' }] };
  const { id, attachments } = await receive(turna, user, mail);
  const download = () => user.call('GET', `/attachments/${attachments[0].id}`);
  const upload = () => user.upload({ fileName: 'not.txt', content: 'not' });

  const [space] = await readdir(turna.environment.STORAGE_DIR);
  const folder = join(turna.environment.STORAGE_DIR, space);
  await rename(folder, `${folder}.away`);
  await writeFile(folder, '');
  await expect(turna.deliver({ to: user.email, ...mail })).rejects.toMatchObject(TRY_LATER);
  expect(await upload()).toMatchObject(UNAVAILABLE);
  expect(await download()).toMatchObject(UNAVAILABLE);
  expect(await user.get(`/messages/${id}`)).toMatchObject({ bodyText: REQUEST.text });

  await rm(folder);
  await rename(`${folder}.away`, folder);
  await receive(turna, user, mail);
  expect(await user.mailIn('inbox')).toHaveLength(2);
  expect((await upload()).status).toBe(200);
  expect(String((await download()).body)).toBe('rapor');
});

test('without the model mail still arrives, and is analysed by itself once the model is back', async () => {
  const user = await company.addUser('Mert Kaya');
  const FAILED = { aiStatus: 'failed', priority: 'other', read: false };
  await cables.model.cut();
  await turna.deliver({ to: user.email, ...REQUEST });
  await expect.poll(newestOf(user)).toMatchObject(FAILED);

  // It is back, but has not loaded its model yet.
  model.script = () => ({ status: 404 });
  model.requests = [];
  await cables.model.mend();
  const retried = async () => {
    await skipWaitFor(company, 'retryAssessment');
    return { ...(await newestOf(user)()), askedTwice: model.requests.length > 1 };
  };
  await expect.poll(retried).toMatchObject({ ...FAILED, askedTwice: true });

  model.script = () => {};
  await expect
    .poll(retried)
    .toMatchObject({ aiStatus: 'done', priority: 'important', read: false });
});
