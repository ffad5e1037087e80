import { addDays, dayOf } from '@turna/common/days';
import { feed } from '@turna/common/schemas/notifications';
import { today as todaySchema } from '@turna/common/schemas/today';
import { describe, expect, test, vi } from 'vitest';
import { nextEvent, receive, serverForThisFile } from '../support.js';

const turna = await serverForThisFile();
const company = await turna.createCompany();
const REQUEST = { subject: 'Rapor', text: "Yarın 14:00'te raporu gönder, Ayşe" };

async function readyToday(user) {
  await expect.poll(async () => (await user.get('/today')).summary.status).toBe('ready');
  return todaySchema.parse(await user.get('/today'));
}

describe('the daily summary', () => {
  test('is empty for an empty inbox, and is replaced for free when mail comes', async () => {
    const user = await company.addUser('Deniz Aksoy');
    expect(await readyToday(user)).toMatchObject({ summary: { bullets: [] }, todos: [] });

    const { id } = await receive(turna, user, REQUEST);
    const { summary } = await readyToday(user);
    expect(summary).toMatchObject({ regenCount: 0, sourceMessageIds: [id] });
    expect(summary.bullets).toHaveLength(3);
    expect(summary.bulletSources[0]).toEqual([id]);
  });

  test('can be regenerated three times a day, however many are asked for at once', async () => {
    const user = await company.addUser('Elif Şahin');
    await receive(turna, user, REQUEST);
    await readyToday(user);
    const answers = await Promise.all(
      Array.from({ length: 6 }, () => user.call('POST', '/today/regenerate')),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 200, 429, 429, 429]);
  });
});

describe('to-dos', () => {
  test('a request becomes a to-do with its person, time and date', async () => {
    const user = await company.addUser('Ayşe Demir');
    const message = await receive(turna, user, REQUEST);
    expect(message).toMatchObject({ priority: 'important', aiStatus: 'done' });
    expect((await user.get('/today')).todos).toMatchObject([
      {
        messageId: message.id,
        text: expect.stringContaining('14:00'),
        people: expect.arrayContaining(['Ayşe']),
        dueDate: addDays(dayOf(message.receivedAt, 'Europe/Istanbul'), 1),
      },
    ]);
  });

  test('only their owner can tick them, and done ones hide after seven days', async () => {
    const user = await company.addUser('Mert Kaya');
    await receive(turna, user, REQUEST);
    const [{ id }] = (await user.get('/today')).todos;
    expect((await company.admin.call('PATCH', `/todos/${id}`, { done: true })).status).toBe(404);
    await user.patch(`/todos/${id}`, { done: true });
    expect((await user.get('/today')).todos).toMatchObject([{ done: true }]);
    await company.sql(`UPDATE todos SET done_at = done_at - interval '7 days'`);
    expect((await user.get('/today')).todos).toEqual([]);
  });
});

test('a failed assessment leaves the mail in Diğer and is tried again on opening, keeping a manual priority', async () => {
  const user = await company.addUser('Can Yıldız');
  vi.spyOn(turna.context.assistant, 'assess').mockRejectedValueOnce(new Error('engine down'));
  await turna.deliver({ to: user.email, ...REQUEST });
  const newest = async () => (await user.mailIn('inbox'))[0];
  await expect
    .poll(newest)
    .toMatchObject({ aiStatus: 'failed', priority: 'other', aiSummary: null });

  const { id } = await newest();
  await user.post(`/messages/${id}/priority`, { priority: 'canWait' });
  await user.get(`/messages/${id}`);
  await expect.poll(newest).toMatchObject({ aiStatus: 'done', priority: 'canWait' });
});

test('important mail reaches the notification feed and the socket, unless the toggle is off', async () => {
  const user = await company.addUser('Gökçe Tunç');
  const live = nextEvent(await user.connect(), 'notification');
  const { id } = await receive(turna, user, REQUEST);
  const first = feed.parse(await user.get('/notifications'));
  expect(first.items).toMatchObject([
    { module: 'mail', title: 'Selin Koç', target: { type: 'message', id } },
  ]);
  expect(await live).toEqual(first.items[0]);

  await user.patch('/me', { notifications: { mail: false } });
  await receive(turna, user, REQUEST);
  expect((await user.get(`/notifications?since=${first.changeNo}`)).items).toEqual([]);
});
