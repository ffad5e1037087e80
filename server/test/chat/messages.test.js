import { randomUUID } from 'node:crypto';
import { chatChanges, chatMessage, historyPage } from '@turna/common/schemas/chat';
import { expect, test } from 'vitest';
import { statusOf } from '../support.js';
import { heardIn, teamForThisFile, textsOf } from './support.js';

const { company, deniz, ayse, can } = await teamForThisFile();

const numbered = (count, prefix = '') => Array.from({ length: count }, (_, at) => prefix + at);

test('a message, a reply, reactions, an edit and typing reach a member on another process', async () => {
  const channel = await deniz.openChannel('operasyon', ayse);
  const heardNext = (expected) =>
    expect.poll(() => heardIn(ayse, channel).at(-1)).toMatchObject(expected);

  const sent = chatMessage.strict().parse(await deniz.say(channel, 'ş'.repeat(4000)));
  await heardNext({ event: 'message:new', ...sent });
  await deniz.say(channel, 'Yanıt', { parentId: sent.id });
  await heardNext({ event: 'message:update', id: sent.id, replyCount: 1, replierIds: [deniz.id] });
  expect(heardIn(ayse, channel, 'thread:reply')).toMatchObject([{ parentId: sent.id }]);
  await deniz.react(sent, '👍');
  await heardNext({ event: 'message:react', reactions: { '👍': [deniz.id] } });
  expect((await deniz.react(sent, '👍\uFE0F')).reactions).toEqual({});
  await deniz.patch(`/chat/messages/${sent.id}`, { text: 'Kısa' });
  await heardNext({ event: 'message:update', text: 'Kısa', editedAt: expect.any(String) });
  deniz.socket.emit('typing', { channelId: channel.id });
  await heardNext({ event: 'typing', userId: deniz.id });
  expect(heardIn(deniz, channel, 'typing')).toEqual([]);
  expect(await ayse.historyOf(channel)).toMatchObject([{ text: 'Kısa', replyCount: 1 }]);
});

test("the sender's own process relays just what another reads from the database", async () => {
  const channel = await deniz.openChannel('yerel', ayse, can);
  const uploadId = randomUUID();
  await deniz.upload({ id: uploadId, fileName: 'liste.txt', content: '3 koli' });
  const heardByBoth = async (count) => {
    await expect.poll(() => heardIn(ayse, channel)).toHaveLength(count);
    await expect.poll(() => heardIn(can, channel)).toEqual(heardIn(ayse, channel));
  };

  const parent = await deniz.say(channel, 'Soru');
  await heardByBoth(1);
  await deniz.react(parent, '👍');
  await heardByBoth(2);
  const reply = await deniz.say(channel, 'Ekte', {
    parentId: parent.id,
    attachmentIds: [uploadId],
  });
  await heardByBoth(4);
  await deniz.delete(`/chat/messages/${reply.id}`);
  await heardByBoth(6);
});

test("writers on two processes give everyone one order, which keeps each writer's own", async () => {
  const channel = await deniz.openChannel('yarış', ayse, can);
  const writers = [deniz, ayse, can];
  await Promise.all(
    writers.flatMap((user) => numbered(25, user.email).map((text) => user.say(channel, text))),
  );
  const stored = textsOf(await deniz.historyOf(channel));
  for (const user of writers) {
    expect(stored.filter((text) => text.startsWith(user.email))).toEqual(numbered(25, user.email));
    await expect.poll(() => textsOf(heardIn(user, channel))).toEqual(stored);
  }
});

test('live events go on after a restored backup has set the counter back', async () => {
  const channel = await deniz.openChannel('yedek', can);
  for (const text of numbered(3)) await deniz.say(channel, text);
  await expect.poll(() => heardIn(can, channel)).toHaveLength(3);
  await company.sql('DELETE FROM chat_messages WHERE channel_id = $1', [channel.id]);
  await company.sql('UPDATE channels SET change_no = 0 WHERE id = $1', [channel.id]);
  await deniz.say(channel, 'Yeniden');
  await expect.poll(() => heardIn(can, channel).at(-1).text).toBe('Yeniden');
});

test('a repeat after a lost acknowledgement gives one message, and leaves the reaction on', async () => {
  const channel = await deniz.openChannel('tekrar', ayse);
  const id = randomUUID();
  const first = await deniz.say(channel, 'Bir kez', { id });
  expect(await deniz.say(channel, 'Bir kez', { id })).toEqual(first);
  expect((await ayse.say(channel, 'Benim', { id })).error.status).toBe(409);
  await deniz.react(first, '👍', true);
  await deniz.react(first, '👍', true);
  expect(await ayse.historyOf(channel)).toMatchObject([
    { changeNo: 2, reactions: { '👍': [deniz.id] } },
  ]);
});

test('changes since a counter hold what an absent device missed', async () => {
  const channel = await deniz.openChannel('fark', ayse);
  const [edited, deleted, liked] = await Promise.all(numbered(4).map((n) => deniz.say(channel, n)));
  await deniz.patch(`/chat/messages/${edited.id}`, { text: 'Yeni' });
  await deniz.delete(`/chat/messages/${deleted.id}`);
  await deniz.react(liked, '🎉');
  const changesSince = (since) => ayse.get(`/channels/${channel.id}/changes?since=${since}`);
  expect(chatChanges.parse(await changesSince(4))).toMatchObject({
    changeNo: 7,
    items: [{ text: 'Yeni' }, { deleted: true, text: '' }, { reactions: { '🎉': [deniz.id] } }],
  });
  expect((await changesSince(8)).reload).toBe(true);
});

test('history pages backwards, forwards and around a message', async () => {
  const channel = await deniz.openChannel('sayfa');
  const sent = await Promise.all(numbered(9).map((text) => deniz.say(channel, text)));
  const page = async (query) =>
    historyPage.parse(await deniz.get(`/channels/${channel.id}/messages?limit=4&${query}`));
  const digits = ({ items }) => textsOf(items).join('');

  const newest = await page('');
  expect(digits(newest)).toBe('8765');
  expect(digits(await page(`cursor=${newest.nextCursor}`))).toBe('4321');
  expect(await page(`before=${sent[1].position}`)).toMatchObject({ nextCursor: null });
  expect(digits(await page(`after=${sent[6].position}`))).toBe('87');
  const around = await page(`around=${sent[3].id}`);
  expect([digits(around), around.hasNewer]).toEqual(['5432', true]);
});

test('a deleted parent stays for as long as its thread does', async () => {
  const channel = await deniz.openChannel('silme', ayse);
  const parent = await deniz.say(channel, 'Soru');
  const reply = await ayse.say(channel, 'Yanıt', { parentId: parent.id });
  expect(await statusOf(ayse, 'DELETE', `/chat/messages/${parent.id}`)).toBe(403);
  expect(await statusOf(ayse, 'PATCH', `/chat/messages/${parent.id}`, { text: 'x' })).toBe(403);
  await deniz.delete(`/chat/messages/${parent.id}`);
  expect(await ayse.historyOf(channel)).toMatchObject([{ deleted: true, text: '', replyCount: 1 }]);
  await ayse.delete(`/chat/messages/${reply.id}`);
  expect(await ayse.historyOf(channel)).toEqual([]);
});

test('a bad payload gets a Turkish error, stores nothing and leaves the socket open', async () => {
  const channel = await deniz.openChannel('hatalı');
  const parent = await deniz.say(channel, '🙂'.repeat(4000));
  const reply = await deniz.say(channel, 'Yanıt', { parentId: parent.id });
  const answers = await Promise.all([
    deniz.say(channel, 'a'.repeat(4001)),
    deniz.say(channel, ' \n\0'),
    deniz.say(channel, 'Yanıta yanıt', { parentId: reply.id }),
    deniz.say(channel, { text: 1 }),
    deniz.say({ id: 'yok' }, 'Merhaba'),
    deniz.say(channel, '', { attachmentIds: [randomUUID()] }),
    ...['__proto__', '1', '👍👍', ''].map((emoji) => deniz.react(parent, emoji)),
    ...['message:send', 'react:toggle', 'typing'].flatMap((name) => [
      deniz.socket.emitWithAck(name),
      deniz.socket.emitWithAck(name, null),
    ]),
  ]);
  expect(answers.filter(({ error }) => error?.status !== 400)).toEqual([]);
  expect(answers[0].error.message).toBe('Mesaj en fazla 4.000 karakter olabilir');
  expect((await deniz.socket.emitWithAck('constructor', {})).error.code).toBe('notFound');
  expect((await deniz.get(`/channels/${channel.id}`)).changeNo).toBe(3);
});

test('a file is for members only, is sent once, and goes with its message', async () => {
  const channel = await deniz.openChannel('dosya', ayse);
  const [id, uploadId] = [randomUUID(), randomUUID()];
  await deniz.upload({ id: uploadId, fileName: 'İrsaliye.txt', content: '12 palet' });
  const sent = await deniz.say(channel, '', { id, attachmentIds: [uploadId] });
  expect(await deniz.say(channel, '', { id, attachmentIds: [uploadId] })).toEqual(sent);

  const path = `/chat/files/${sent.attachments[0].id}`;
  expect(String(await ayse.get(path))).toBe('12 palet');
  expect(await statusOf(can, 'GET', path)).toBe(404);
  expect((await ayse.get('/chat/search?q=irsaliye')).items).toMatchObject([{ id }]);
  await deniz.delete(`/chat/messages/${id}`);
  expect(await statusOf(ayse, 'GET', path)).toBe(404);
  await expect.poll(() => company.sql('SELECT key FROM stored_files')).toEqual([]);
});

test('search folds Turkish, allows for suffixes, follows edits and pages', async () => {
  const channel = await deniz.openChannel('arama', ayse);
  const first = await deniz.say(channel, 'IĞDIR konteynerleri yolda');
  await deniz.say(channel, 'Iğdır’a varmış', { parentId: first.id });
  const search = (query) => ayse.get(`/chat/search?${query}`);
  expect((await search('q=igdir+konteyner')).items).toMatchObject([{ id: first.id }]);
  const page = await search('q=ığdır&limit=1');
  expect(page.items).toMatchObject([{ parentId: first.id }]);
  expect((await search(`q=ığdır&cursor=${page.nextCursor}`)).items).toMatchObject([
    { id: first.id },
  ]);
  await deniz.patch(`/chat/messages/${first.id}`, { text: 'Tırlar yolda' });
  expect((await search('q=konteyner')).items).toEqual([]);
  expect((await search("q=':*|!")).items).toEqual([]);
});
