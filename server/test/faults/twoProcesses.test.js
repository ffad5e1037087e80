import { layCable } from '@turna/dev/harness/cable';
import { chatter } from '@turna/dev/harness/chat';
import { createClient } from '@turna/dev/harness/client';
import { lastCodeFor, signIn } from '@turna/dev/harness/company';
import { addServerProcess } from '@turna/dev/harness/serverProcess';
import { sendToTurna } from '@turna/dev/standIns/mailSender';
import pg from 'pg';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { nextEvent, receive, serverForThisFile } from '../support.js';
import { REQUEST, zoneAt } from '../today/support.js';
import { untilJobsAreDone } from './jobs.js';

// "Here" is the server in this process, and "there" the one in a process of its own.
const turna = await serverForThisFile();
const cable = await layCable(turna.environment.DATABASE_URL, 5432);
const other = await addServerProcess(turna, { DATABASE_URL: cable.url });
afterAll(() => Promise.all([other.stop('SIGKILL'), cable.cut()]));

const company = await turna.createCompany();
const there = (user) => ({ ...user, ...createClient(other.url, user.token) });
const deniz = await chatter(await company.addUser('Deniz Aksoy'));
const ayse = await chatter(there(await company.addUser('Ayşe Demir')));
const channel = await deniz.openChannel('depo', ayse);

/** Makes the same call many times at once, half of them on each process, and counts the statuses. */
async function statusesOnBoth(times, ...call) {
  const counts = {};
  const callers = [turna.stranger, there(turna.stranger)];
  const calls = Array.from({ length: times }, (_, n) => callers[n % 2].call(...call));
  for (const { status } of await Promise.all(calls)) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

test('messages, reactions and typing cross both ways, once each and in one order', async () => {
  const sent = await Promise.all(
    Array.from({ length: 10 }, (_, n) => [deniz, ayse][n % 2].say(channel, `Sayım ${n}`)),
  );
  await ayse.react(sent[0], '👍');
  const inOrder = [
    ...(await deniz.historyOf(channel)).map(({ id }) => ({ event: 'message:new', id })),
    { event: 'message:react', reactions: { '👍': [ayse.id] } },
  ];
  for (const user of [deniz, ayse]) await expect.poll(() => user.heard).toMatchObject(inOrder);

  for (const user of [deniz, ayse]) user.socket.emit('typing', { channelId: channel.id });
  await expect.poll(() => deniz.heard.slice(11)).toMatchObject([{ userId: ayse.id }]);
  await expect.poll(() => ayse.heard.slice(11)).toMatchObject([{ userId: deniz.id }]);
});

test('mail shows live on the other process, with its file, and is stored once if both get it', async () => {
  const mail = {
    ...REQUEST,
    from: 'selin@mavikil.example',
    attachments: [{ filename: 'rapor.pdf', content: 'rapor' }],
    messageId: '<rapor@mavikil.example>',
    date: new Date(),
    baseBoundary: 'rapor',
  };
  const hinted = nextEvent(ayse.socket, 'mail:changed');
  await turna.deliver({ ...mail, to: ayse.email });
  await hinted;
  const [{ attachments }] = await ayse.mailIn('inbox');
  expect(String(await ayse.get(`/attachments/${attachments[0].id}`))).toBe('rapor');

  await Promise.all(
    [turna, other].map(({ inboundPort }) => sendToTurna(inboundPort, { ...mail, to: deniz.email })),
  );
  await expect.poll(() => deniz.mailIn('inbox')).toMatchObject([{ aiStatus: 'done' }]);
});

test('five wrong codes and ten wrong passwords are counted across both', async () => {
  const { email, password, ...user } = await company.addUser('Can Yıldız');
  const { pendingToken } = await turna.stranger.post('/auth/login', { email, password });
  const code = lastCodeFor(turna, user);
  const wrong = { pendingToken, code: code === '000000' ? '000001' : '000000' };
  expect(await statusesOnBoth(12, 'POST', '/auth/verify', wrong)).toEqual({ 400: 4, 423: 8 });
  expect(await statusesOnBoth(2, 'POST', '/auth/verify', { pendingToken, code })).toEqual({
    423: 2,
  });

  const guess = { email, password: 'tahmin' };
  expect(await statusesOnBoth(14, 'POST', '/auth/login', guess)).toEqual({ 401: 10, 429: 4 });
});

test('signing out and disabling here end tokens and sockets there, at once', async () => {
  const phone = await company.addUser('Emre Polat');
  const laptop = await signIn(turna, phone);
  const endings = [
    [phone, 'revoked', () => phone.post('/auth/logout')],
    [laptop, 'disabled', () => company.admin.patch(`/admin/users/${phone.id}`, { disabled: true })],
  ];
  for (const [device, code, end] of endings) {
    await there(device).get('/me');
    const ended = nextEvent(await there(device).connect(), 'session:ended');
    await end();
    expect((await there(device).call('GET', '/me')).body.error).toMatchObject({ code });
    expect(await ended).toMatchObject({ code });
  }
});

test('the 07:00 run gives one summary and one notification, however often both start it', async () => {
  const user = await company.addUser('Mert Kaya');
  await user.patch('/me', { timeZone: zoneAt(9) });
  await receive(turna, user, REQUEST);
  await company.sql(`UPDATE users SET created_at = now() - interval '7 days' WHERE id = $1`, [
    user.id,
  ]);

  await company.sql(
    `SELECT graphile_worker.add_job('startMorningSummaries') FROM generate_series(1, 24)`,
  );
  await untilJobsAreDone(turna);
  const { items } = await there(user).get('/notifications');
  expect(items.filter(({ module }) => module === 'today')).toMatchObject([
    { title: 'Günün özeti hazır' },
  ]);
  expect((await there(user).get('/today')).summary).toMatchObject({
    status: 'ready',
    regenCount: 0,
  });
});

test('a process that was cut off has its devices catch up, and drops those signed out meanwhile', async () => {
  const leaver = await company.addUser('Elif Şahin');
  const socket = await there(leaver).connect();
  await socket.emitWithAck('typing', { channelId: channel.id });
  const ended = nextEvent(socket, 'session:ended');

  await cable.cut();
  const told = nextEvent(ayse.socket, 'everything:changed');
  await deniz.say(channel, 'Duyan var mı?');
  await leaver.post('/auth/logout');
  await cable.mend();

  await Promise.all([told, ended]);
  expect((await ayse.historyOf(channel)).at(-1).text).toBe('Duyan var mı?');
});

test('a sign-out that could not be passed on still ends the socket there', async () => {
  const leaver = await company.addUser('Kerem Yıldız');
  const socket = await leaver.connect(other.url);
  const { query } = pg.Pool.prototype;
  const failing = vi.spyOn(pg.Pool.prototype, 'query').mockImplementation(function (...given) {
    if (!String(given[1]).includes('sessionsEnded')) return query.apply(this, given);
    return Promise.reject(new Error('too many clients'));
  });
  onTestFinished(() => failing.mockRestore());

  await leaver.post('/auth/logout');
  await expect.poll(() => socket.connected, { timeout: 15_000 }).toBe(false);
});

test('when a process dies, the devices on the other catch up on what it may not have passed on', async () => {
  await ayse.say(channel, 'Son söz');
  await expect.poll(() => deniz.heard.at(-1).text).toBe('Son söz');
  const told = nextEvent(deniz.socket, 'everything:changed');
  await other.stop('SIGKILL');
  await told;
  expect(await deniz.say(channel, 'Devam')).toMatchObject({ text: 'Devam' });
});
