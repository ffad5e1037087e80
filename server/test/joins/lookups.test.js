import { randomUUID } from 'node:crypto';
import { DAY_MS, isoOf } from '@turna/common/calendar/times';
import { expect, test } from 'vitest';
import { teamForThisFile, textsOf } from '../chat/support.js';
import { statusOf } from '../support.js';

const { turna, deniz, ayse, can } = await teamForThisFile();

test('a to-do leads back to a chat message, if its owner may read that', async () => {
  const team = await ayse.openChannel('finans', deniz);
  const parent = await ayse.say(team, 'Ay sonu');
  const reply = await ayse.say(team, 'Raporu gönder', { parentId: parent.id });
  const todo = { text: reply.text, people: ['Ayşe Demir', 'Ay'], chatMessageId: reply.id };
  await deniz.post('/todos', todo);
  expect((await deniz.get('/today')).todos).toMatchObject([
    {
      chatMessage: { id: reply.id, channelId: team.id, parentId: parent.id },
      addresses: [{ name: 'Ayşe Demir', email: ayse.email }],
    },
  ]);
  expect(await statusOf(can, 'POST', '/todos', todo)).toBe(404);
});

test('mentions are listed until they are read', async () => {
  const team = await ayse.openChannel('satış', deniz, can);
  const { position, text } = await ayse.say(team, '@Deniz Aksoy bakar mısın?');
  expect(textsOf((await deniz.get('/chat/mentions')).items)).toEqual([text]);
  expect((await can.get('/chat/mentions')).items).toEqual([]);
  await deniz.post(`/channels/${team.id}/read`, { position });
  expect((await deniz.get('/chat/mentions')).items).toEqual([]);
});

test('mail with a person is what they sent and were sent, not what names them', async () => {
  const [work, home] = ['selin.koc@mavikil.example', 's@ev.example'];
  await turna.deliver({ from: work, to: deniz.email, subject: 'Ondan', text: 'Merhaba' });
  await turna.deliver({ from: 'a@b.example', to: deniz.email, subject: 'Onu anan', text: work });
  await deniz.post('/messages/send', {
    id: randomUUID(),
    to: [{ email: home }],
    subject: 'Ona',
    bodyText: 'Selam',
  });
  const path = `/messages/search?people=${work.toUpperCase()},${home}`;
  expect((await deniz.get(path)).items.map(({ subject }) => subject)).toEqual(['Ona', 'Ondan']);
  expect((await ayse.get(path)).items).toEqual([]);
});

test('events are found by words and people, the coming ones first, and only in my calendar', async () => {
  const plan = (title, days, more) => {
    const start = Date.now() + days * DAY_MS;
    return deniz.post('/events', {
      title,
      allDay: false,
      start: isoOf(start),
      end: isoOf(start + 3_600_000),
      attendees: [],
      ...more,
    });
  };
  await plan('Eski bütçe', -400);
  await plan('BÜTÇE onayı', 90, { attendees: [{ email: ayse.email }] });
  await plan('Haftalık bütçe', -30, { repeat: { rule: 'FREQ=WEEKLY', until: null } });
  await plan('Depo sayımı', 2);
  const found = async (user, q) =>
    (await user.get(`/events/search?q=${q}`)).items.map(({ title }) => title);

  expect(await found(deniz, 'butceyi')).toEqual(['Haftalık bütçe', 'BÜTÇE onayı', 'Eski bütçe']);
  expect(await found(deniz, 'ayşe bütçe')).toEqual(['BÜTÇE onayı']);
  expect(await found(deniz, '!!')).toEqual([]);
  expect(await found(can, 'bütçe')).toEqual([]);
});

test('an invitation is listed until it is answered or over, also months ahead', async () => {
  const invite = (days) =>
    deniz.post('/events', {
      title: 'Fuar',
      start: isoOf(Date.now() + days * DAY_MS),
      end: isoOf(Date.now() + (days + 1) * DAY_MS),
      attendees: [{ email: can.email }],
    });
  await invite(-3);
  const { id } = await invite(120);
  expect((await can.get('/events/invitations')).items).toMatchObject([{ id }]);
  expect((await deniz.get('/events/invitations')).items).toEqual([]);
  await can.post(`/events/${id}/rsvp`, { response: 'accepted' });
  expect((await can.get('/events/invitations')).items).toEqual([]);
});
