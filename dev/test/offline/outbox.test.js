import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { writes } from '@turna/mobile/src/api/areas';
import { writeText } from '@turna/mobile/src/strings/outbox';
import { expect, onTestFinished, test } from 'vitest';
import { receive, serverForThisFile } from '../../../server/test/support.js';
import { startDevice } from '../../harness/device.js';
import { finishSending } from '../../harness/sending.js';
import { aDraft, aTodo, inHours } from './actions.js';

const turna = await serverForThisFile();
const company = await turna.createCompany();
const deniz = await company.addUser('Deniz Aksoy');

async function readyDevice(expiresAt) {
  const device = await startDevice(turna, deniz, expiresAt);
  onTestFinished(device.kill);
  await expect.poll(() => [...device.rows.keys()].join()).toContain('today');
  return device;
}

test('every kind of write has words for Bekleyen işlemler', () => {
  expect(Object.keys(writeText).sort()).toEqual(Object.keys(writes).sort());
});

test('a tick waits behind its failed to-do, and follows the retry', async () => {
  const device = await readyDevice();
  const error = { code: 'invalid', message: 'Olmadı' };
  device.link.intercept = ({ url }) =>
    url === '/todos' ? Promise.reject({ response: { status: 400, data: { error } } }) : null;
  const todo = aTodo(randomUUID(), 'Raporu gönder');
  await device.write('addTodo', { todo });
  await device.write('markTodo', { todo, changes: { done: true } });
  await device.session().refresh();
  expect(device.waiting()).toMatchObject([{ error: 'Olmadı' }, { kind: 'markTodo' }]);

  device.link.intercept = null;
  await device.session().outbox.retry(device.waiting()[0]);
  await expect.poll(device.waiting).toEqual([]);
  expect((await deniz.get('/today')).todos).toMatchObject([{ id: todo.id, done: true }]);
});

test('a refused signature or automatic reply is kept, unless a later one replaces it', async () => {
  const device = await readyDevice();
  const refusal = { response: { status: 400, data: { error: { message: 'Olmadı' } } } };
  await device.link.cut();
  device.link.intercept = ({ data }) =>
    device.link.isUp() && data?.includes('Eski') ? Promise.reject(refusal) : null;
  await device.write('setOutOfOffice', { enabled: true, text: 'Eski' });
  await device.write('setSignature', { signature: 'Eski' });
  await device.write('setSignature', { signature: 'Yeni' });
  device.link.mend();
  await expect.poll(device.waiting).toMatchObject([{ kind: 'setOutOfOffice', error: 'Olmadı' }]);
  expect((await deniz.get('/me')).signature).toBe('Yeni');

  await device.write('setSignature', { signature: 'Eski' });
  await expect.poll(() => device.waiting()[1]?.error).toBe('Olmadı');
});

test('deleting a mail for good does not overtake its forward', async () => {
  const attachments = [{ filename: 'teklif.txt', content: 'fiyat' }];
  const mail = await receive(turna, deniz, { subject: 'Teklif', text: 'Ekte', attachments });
  await deniz.patch('/messages', { ids: [mail.id], folderId: (await deniz.folder('trash')).id });
  const device = await readyDevice();
  device.link.intercept = ({ url }) => (url === '/messages/send' ? pause(500) : null);

  const original = { mode: 'forward', messageId: mail.id };
  await device.write(
    'sendMail',
    aDraft(randomUUID(), 'İlt: Teklif', { original, attachments: mail.attachments }),
  );
  await device.write('deleteMessages', { messages: await deniz.mailIn('trash') });

  await expect.poll(device.waiting).toEqual([]);
  await finishSending(company);
  expect(turna.catcher.mails.at(-1).attachments).toMatchObject([{ filename: 'teklif.txt' }]);
  expect(await deniz.mailIn('trash')).toEqual([]);
});

test('a mail that another device sent otherwise is kept as one draft, however often it is tried', async () => {
  const id = randomUUID();
  await deniz.post('/messages/send', aDraft(id, 'İlk hâli').draft);
  const device = await readyDevice();
  device.link.intercept = ({ method }) => {
    if (method !== 'put') return;
    device.link.intercept = null;
    device.link.loseReply();
  };
  await device.write('sendMail', aDraft(id, 'Son hâli'));
  await expect.poll(device.waiting).toEqual([]);
  expect(await deniz.mailIn('drafts')).toMatchObject([{ subject: 'Son hâli' }]);
});

test('a call that times out while the server is there costs a try, and is not offline', async () => {
  const device = await readyDevice();
  device.link.intercept = (config) =>
    config.method === 'patch' ? Promise.reject({ code: 'ETIMEDOUT', config }) : null;
  await device.write('setSignature', { signature: 'Deniz' });
  await expect.poll(() => device.waiting()[0].failures).toBeGreaterThan(0);
  expect(device.state().connection.online).toBe(true);
});

test('so does one that Android reports as a plain network error', async () => {
  const device = await readyDevice();
  device.session().http.defaults.timeout = 1000;
  device.link.intercept = (config) =>
    config.method === 'patch'
      ? pause(1010).then(() => Promise.reject({ code: 'ERR_NETWORK', config }))
      : null;
  await device.write('setSignature', { signature: 'Deniz' });
  await expect.poll(() => device.waiting()[0].failures).toBeGreaterThan(0);
});

test('an unacknowledged chat message costs a try, and goes on a new connection', async () => {
  const device = await readyDevice();
  const { id: channelId } = await deniz.post('/channels', { name: 'depo', memberIds: [] });
  const { socket } = device.session();
  device.link.mend();
  await expect.poll(() => socket.connected).toBe(true);
  const { id: deadId, emitWithAck } = socket;
  socket.emitWithAck = (...event) =>
    socket.id === deadId ? Promise.reject(new Error('timed out')) : emitWithAck(...event);

  const message = { id: randomUUID(), channelId, parentId: null, text: 'Geldim', attachments: [] };
  await device.write('sendChatMessage', message);
  await expect.poll(() => device.waiting()[0].failures).toBe(1);
  await expect.poll(device.waiting).toEqual([]);
  expect((await deniz.get(`/channels/${channelId}/messages`)).items).toMatchObject([message]);
});

test('on a full disk the cache gives way to a write, and no write to another', async () => {
  const device = await readyDevice();
  await device.link.cut();
  device.capacity = device.usedLength();
  expect(await device.write('setSignature', { signature: 'Sığar' })).toBe(true);
  expect(await device.write('setSignature', { signature: 'x'.repeat(device.capacity) })).toBe(
    false,
  );
  expect(device.state().toast.text).toMatch('yer kalmadığı');

  await device.restart();
  device.link.mend();
  await expect.poll(async () => (await deniz.get('/me')).signature).toBe('Sığar');
});

test('a session that runs out offline ends, keeping only unsent work', async () => {
  const device = await readyDevice(inHours(0));
  await device.link.cut();
  await device.write('setSignature', { signature: 'Deniz' });
  await expect
    .poll(() => [...device.rows.keys()].filter((key) => !key.startsWith('persist')))
    .toEqual([expect.stringMatching(/^outbox/)]);
  expect(device.session()).toBeNull();
  expect(device.state().account).toMatchObject({ user: null, endedBecause: 'expired' });
});
