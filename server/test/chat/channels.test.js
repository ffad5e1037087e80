import { randomUUID } from 'node:crypto';
import { directIdOf } from '@turna/common/chat/directId';
import { channel as channelShape } from '@turna/common/schemas/chat';
import { chatter } from '@turna/dev/harness/chat';
import { expect, test } from 'vitest';
import { nextEvent, statusOf } from '../support.js';
import { heardIn, teamForThisFile, textsOf } from './support.js';

const { turna, company, join, deniz, ayse, can } = await teamForThisFile();

const viewOf = (user, { id }) => user.get(`/channels/${id}`);
const notificationsOf = async (user) => (await user.get('/notifications')).items.reverse();

test('a channel needs a name of 2 to 40 characters, and colleagues as members', async () => {
  const create = (body) => statusOf(deniz, 'POST', '/channels', { memberIds: [], ...body });
  expect(await create({ name: ' a ' })).toBe(400);
  expect(await create({ name: 'a'.repeat(41) })).toBe(400);
  expect(await create({ name: 'ab', memberIds: [randomUUID()] })).toBe(400);
  expect(await create({ name: 'ab', id: directIdOf(ayse.id, can.id) })).toBe(400);

  const wanted = { id: randomUUID(), name: 'Şube', memberIds: [ayse.id, ayse.id] };
  const made = channelShape.strict().parse(await deniz.post('/channels', wanted));
  expect(made.memberIds.toSorted()).toEqual([deniz.id, ayse.id].toSorted());
  expect(await deniz.post('/channels', wanted)).toEqual(made);
  expect(await statusOf(ayse, 'POST', '/channels', wanted)).toBe(409);
});

test('a pair has one direct conversation, also when both start it at once', async () => {
  const [mine, hers] = await Promise.all([deniz.openDirect(ayse), ayse.openDirect(deniz)]);
  expect(mine).toMatchObject({ id: hers.id, type: 'direct', name: 'Ayşe Demir' });
  expect(hers.memberIds).toHaveLength(2);
  const path = `/channels/${mine.id}`;
  expect(await statusOf(deniz, 'POST', `${path}/members`, { memberIds: [can.id] })).toBe(400);
  expect(await statusOf(deniz, 'DELETE', `${path}/members/${deniz.id}`)).toBe(400);
  expect(await statusOf(deniz, 'PATCH', path, { name: 'İkimiz' })).toBe(400);
  await expect(deniz.openDirect(deniz)).rejects.toThrow('400');
});

test('unread leaves out my own, deleted and earlier messages, and reading never goes back', async () => {
  const channel = await deniz.openChannel('sayaç', ayse);
  const unreadOf = async (user) => (await viewOf(user, channel)).unreadCount;
  const readTo = (position) => ayse.post(`/channels/${channel.id}/read`, { position });
  const first = await deniz.say(channel, 'Bir');
  await deniz.say(channel, 'Yanıt', { parentId: first.id });
  await ayse.say(channel, 'Benden');
  await deniz.delete(`/chat/messages/${(await deniz.say(channel, 'Yanlış')).id}`);
  await ayse.post(`/channels/${channel.id}/members`, { memberIds: [can.id] });
  await deniz.say(channel, 'İki');
  expect(await Promise.all([deniz, ayse, can].map(unreadOf))).toEqual([1, 2, 1]);

  await readTo(first.position);
  expect(await unreadOf(ayse)).toBe(1);
  await readTo(999);
  await readTo(first.position);
  await deniz.say(channel, 'Üç');
  expect(await unreadOf(ayse)).toBe(1);
});

test('direct messages, mentions and thread replies notify, unless muted', async () => {
  const irem = await join('İrem Çelik');
  const channel = await deniz.openChannel('bildirim', irem);
  const question = await irem.say(channel, 'Soru, @İrem Çelik');
  await deniz.say(channel, 'Herkese açık, irem@irem çelik');
  const mention = await deniz.say(channel, '@irem celik bakar mısın?');
  const reply = await deniz.say(channel, 'Yanıt', { parentId: question.id });
  await deniz.say(await deniz.openDirect(irem), 'Özel');
  expect(await notificationsOf(irem)).toMatchObject([
    { title: 'Deniz Aksoy · #bildirim', target: { type: 'conversation', messageId: mention.id } },
    { body: 'Yanıt', target: { type: 'thread', id: question.id, messageId: reply.id } },
    { title: 'Deniz Aksoy', body: 'Özel', module: 'chat' },
  ]);

  await irem.patch(`/channels/${channel.id}`, { muted: true });
  await deniz.say(channel, '@herkes toplantı');
  expect(await notificationsOf(irem)).toHaveLength(3);
  expect((await viewOf(irem, channel)).unreadMentions).toHaveLength(2);
  await deniz.delete(`/chat/messages/${mention.id}`);
  expect(await notificationsOf(irem)).toMatchObject([{ body: 'Yanıt' }, { body: 'Özel' }]);
});

test('a mention stays unread until its own place is read, or it is edited away', async () => {
  const channel = await deniz.openChannel('anma', ayse);
  const mentions = async () => (await viewOf(ayse, channel)).unreadMentions.map(({ id }) => id);
  const top = await deniz.say(channel, '@Ayşe Demir');
  const reply = await deniz.say(channel, '@Ayşe Demir’e soralım', { parentId: top.id });
  await ayse.post(`/channels/${channel.id}/read`, { position: 99 });
  expect(await mentions()).toEqual([reply.id]);
  await deniz.patch(`/chat/messages/${reply.id}`, { text: 'Vazgeçtim' });
  expect(await mentions()).toEqual([]);
  await deniz.patch(`/chat/messages/${reply.id}`, { text: 'Yine @Ayşe Demir' });
  expect(await mentions()).toEqual([reply.id]);
  await ayse.post(`/channels/${channel.id}/read`, { position: 99, parentId: top.id });
  expect(await mentions()).toEqual([]);
});

test('a reply is unread for those in its thread, until the thread is read or it is deleted', async () => {
  const channel = await deniz.openChannel('yanıtlar', ayse, can);
  const repliesFor = async (user, place = channel) =>
    (await viewOf(user, place)).unreadReplies.map(({ id }) => id);
  const { id: parentId } = await ayse.say(channel, 'Belge kimde?');
  const reply = await deniz.say(channel, 'Bende', { parentId });
  const wrong = await deniz.say(channel, 'Yanlış', { parentId });
  await deniz.delete(`/chat/messages/${wrong.id}`);
  await deniz.patch(`/chat/messages/${reply.id}`, { text: '@Can Yıldız’da' });
  await ayse.post(`/channels/${channel.id}/read`, { position: 99 });
  expect(await Promise.all([ayse, deniz, can].map((user) => repliesFor(user)))).toEqual([
    [reply.id],
    [],
    [],
  ]);
  expect((await ayse.get('/chat/mentions')).items.map(({ id }) => id)).not.toContain(reply.id);
  await ayse.post(`/channels/${channel.id}/read`, { position: 99, parentId });
  expect(await repliesFor(ayse)).toEqual([]);

  const direct = await deniz.openDirect(can);
  const addition = await deniz.say(direct, 'Ek', { parentId: (await deniz.say(direct, 'Not')).id });
  expect(await repliesFor(can, direct)).toEqual([addition.id]);
});

test('any member renames; only the creator removes others, until the creator has left', async () => {
  const channel = await deniz.openChannel('eski', ayse, can);
  const path = `/channels/${channel.id}`;
  await ayse.patch(path, { description: 'Konu' });
  expect(await ayse.patch(path, { name: 'yeni' })).toMatchObject({
    name: 'yeni',
    description: 'Konu',
  });
  expect(await statusOf(ayse, 'DELETE', `${path}/members/${can.id}`)).toBe(403);
  await deniz.delete(`${path}/members/${deniz.id}`);
  await ayse.delete(`${path}/members/${can.id}`);
  expect((await viewOf(ayse, channel)).memberIds).toEqual([ayse.id]);
});

test('someone removed, or from another organisation, can do nothing and hears nothing', async () => {
  const channel = await deniz.openChannel('gizli', ayse, can);
  const stranger = await chatter((await turna.createCompany()).admin);
  const path = `/channels/${channel.id}`;
  await deniz.delete(`${path}/members/${ayse.id}`);
  deniz.socket.emit('typing', { channelId: channel.id });
  const secret = await deniz.say(channel, 'Zamlar belli oldu');

  for (const outsider of [ayse, stranger]) {
    const overHttp = [
      ['GET', path],
      ['GET', `${path}/messages`],
      ['GET', `${path}/changes?since=0`],
      ['PATCH', path, { name: 'bizim' }],
      ['POST', `${path}/members`, { memberIds: [outsider.id] }],
      ['DELETE', `${path}/members/${can.id}`],
      ['POST', `${path}/read`, { position: 1 }],
      ['PATCH', `/chat/messages/${secret.id}`, { text: 'x' }],
      ['DELETE', `/chat/messages/${secret.id}`],
    ];
    const own = await outsider.openChannel('kendi');
    overHttp.push(['GET', `/channels/${own.id}/messages?parentId=${secret.id}`]);
    for (const call of overHttp) expect(await statusOf(outsider, ...call)).toBe(404);
    const answers = await Promise.all([
      outsider.say(channel, 'Merhaba'),
      outsider.say(own, 'Merhaba', { parentId: secret.id }),
      outsider.react(secret, '👍'),
      outsider.socket.emitWithAck('typing', { channelId: channel.id }),
    ]);
    expect(answers.map(({ error }) => error.status)).toEqual([404, 404, 404, 404]);
    expect((await outsider.get('/chat/search?q=zamlar')).items).toEqual([]);
    expect(heardIn(outsider, channel)).toEqual([]);
  }
  await expect.poll(() => heardIn(can, channel)).toHaveLength(2);
});

test('someone removed in the middle of a burst hears nothing that was stored after it', async () => {
  const channel = await ayse.openChannel('yoğun', deniz, can);
  const burst = Array.from({ length: 40 }, (_, at) => deniz.say(channel, `Sefer ${at}`));
  await burst[5];
  await ayse.delete(`/channels/${channel.id}/members/${can.id}`);
  const { changeNo } = await viewOf(ayse, channel);
  await deniz.say(channel, 'Son');
  await expect.poll(() => heardIn(ayse, channel)).toHaveLength(41);
  expect(heardIn(can, channel).at(-1).position).toBeLessThanOrEqual(changeNo);
});

test("a disabled user's socket gets and sends nothing, even before it is closed", async () => {
  const mert = await join('Mert Kaya');
  const channel = await deniz.openChannel('ayrılık', mert, ayse);
  await company.sql('UPDATE users SET disabled = true WHERE id = $1', [mert.id]);
  expect((await mert.say(channel, 'Hâlâ buradayım')).error.status).toBe(404);
  await deniz.say(channel, 'Mert ayrıldı');
  await expect.poll(() => textsOf(heardIn(ayse, channel))).toEqual(['Mert ayrıldı']);
  expect(mert.heard).toEqual([]);
});

test("a read mark reaches the reader's other devices", async () => {
  const { channelId, position } = await deniz.say(await deniz.openChannel('okundu', ayse), 'Bakın');
  const heard = nextEvent(ayse.socket, 'chat:read');
  await ayse.post(`/channels/${channelId}/read`, { position });
  expect(await heard).toEqual({ channelId, parentId: null, position });
});
