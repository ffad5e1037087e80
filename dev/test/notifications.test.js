import { randomUUID } from 'node:crypto';
import { sendReminders } from '@turna/server/services/calendar/reminders';
import { startMorningSummaries } from '@turna/server/services/today/morningRun';
import { expect, onTestFinished, test } from 'vitest';
import { receive, serverForThisFile } from '../../server/test/support.js';
import { REQUEST, zoneAt } from '../../server/test/today/support.js';
import { chatter } from '../harness/chat.js';
import { finishSending } from '../harness/sending.js';
import { createLocalPushChannel } from '../preview/localPushChannel.js';
import { inHours } from './offline/actions.js';

const turna = await serverForThisFile();
turna.catcher.refusals.set('yok@kunde.example', 550);

async function createOffice() {
  const company = await turna.createCompany();
  const burak = await chatter(company.admin);
  const deniz = await chatter(await company.addUser('Deniz Aksoy'));
  onTestFinished(() => [burak, deniz].forEach(({ socket }) => socket.close()));
  const channel = await burak.openChannel('genel', deniz);
  return { company, burak, deniz, channel, direct: await burak.openDirect(deniz) };
}

/** What the local PushChannel raises for a user. As in the app, it starts before the socket is up. */
async function listen({ socket, get }) {
  const polls = [];
  function poll(path, { params: { since } }) {
    polls.push(get(since === undefined ? path : `${path}?since=${since}`));
    return polls.at(-1);
  }
  const raised = [];
  const pushChannel = createLocalPushChannel();
  pushChannel.onNotification((notification) => raised.push(notification));
  socket.disconnect().connect();
  onTestFinished(pushChannel.register({ socket, http: { get: poll } }));
  await expect.poll(() => polls).toHaveLength(2);
  await Promise.all(polls);
  return raised;
}

async function causeEveryKind({ company, burak, deniz, channel, direct }) {
  await deniz.put('/sender-rules', { email: 'selin@mavikil.example', rule: 'important' });
  await receive(turna, deniz, REQUEST);

  const to = [{ email: 'yok@kunde.example' }];
  await deniz.post('/messages/send', { id: randomUUID(), to, subject: 'Teklif', bodyText: '' });
  await finishSending(company);

  await burak.say(direct, 'Müsait misin?');
  await burak.say(channel, '@Deniz Aksoy bakar mısın?');
  await burak.say(channel, 'Geldi', { parentId: (await deniz.say(channel, 'Evrak?')).id });

  const attendees = [{ email: deniz.email }];
  const times = { start: inHours(0.23), end: inHours(1), allDay: false };
  await burak.post('/events', { title: 'Bütçe', attendees, ...times });
  await company.sql(`UPDATE calendar_entries SET remind_at = now() - interval '5 minutes'`);
  await sendReminders(turna.context);

  await deniz.patch('/me', { timeZone: zoneAt(9) });
  await company.sql(`UPDATE users SET created_at = now() - interval '7 days'`);
  const built = `SELECT FROM daily_summaries WHERE user_id = $1 AND status = 'ready'`;
  await startMorningSummaries(turna.context);
  await expect.poll(() => company.sql(built, [deniz.id])).toHaveLength(1);
}

test('each of the eight kinds is raised once, naming what a tap opens', async () => {
  const office = await createOffice();
  const raised = await listen(office.deniz);
  await causeEveryKind(office);
  await expect
    .poll(() => raised.map(({ title, target }) => `${target.type}: ${title}`).sort())
    .toEqual([
      'conversation: Burak Öztürk',
      'conversation: Burak Öztürk · #genel',
      'draft: Gönderilemedi: Teklif',
      'event: Davet: Bütçe',
      'event: Hatırlatma: Bütçe',
      'message: Selin Koç',
      'thread: Burak Öztürk · #genel',
      'today: Günün özeti hazır',
    ]);
});

test('with every toggle off, none is', async () => {
  const office = await createOffice();
  const notifications = { today: false, mail: false, chat: false, calendar: false };
  await office.deniz.patch('/me', { notifications });
  await causeEveryKind(office);
  expect((await office.deniz.get('/notifications')).items).toEqual([]);
});

test('polling brings what the socket missed, but nothing old, muted or already raised', async () => {
  const { burak, deniz, channel, direct } = await createOffice();
  await deniz.patch(`/channels/${channel.id}`, { muted: true });
  await burak.say(direct, 'Eski');
  const raised = await listen(deniz);
  const bodies = () => raised.map(({ body }) => body);
  await burak.say(direct, 'Canlı');
  await expect.poll(bodies).toEqual(['Canlı']);

  deniz.socket.disconnect();
  await burak.say(channel, '@Deniz Aksoy sessiz');
  await burak.say(direct, 'Kaçan');
  deniz.socket.connect();
  await expect.poll(bodies).toEqual(['Canlı', 'Kaçan']);
});
