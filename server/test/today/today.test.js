import { feed } from '@turna/common/schemas/notifications';
import { describe, expect, test } from 'vitest';
import { nextEvent, receive, serverForThisFile } from '../support.js';
import { REQUEST, settledToday } from './support.js';

const turna = await serverForThisFile();
const company = await turna.createCompany();

describe('the daily summary', () => {
  test('is empty for an empty inbox, and is replaced for free when mail comes', async () => {
    const user = await company.addUser('Deniz Aksoy');
    expect(await settledToday(user)).toMatchObject({ summary: { bullets: [] }, todos: [] });

    const { id } = await receive(turna, user, REQUEST);
    const { summary } = await settledToday(user);
    expect(summary).toMatchObject({ regenCount: 0, sourceMessageIds: [id] });
    expect(summary.bullets).toHaveLength(3);
    expect(summary.bulletSources[0]).toEqual([id]);
  });

  test('can be regenerated three times a day, however many are asked for at once', async () => {
    const user = await company.addUser('Elif Şahin');
    await receive(turna, user, REQUEST);
    await settledToday(user);
    const answers = await Promise.all(
      Array.from({ length: 6 }, () => user.call('POST', '/today/regenerate')),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 200, 429, 429, 429]);
  });

  test('covers fifty mails, Important first, and counts those left out and those since', async () => {
    const user = await company.addUser('Mert Kaya');
    const old = await receive(turna, user, REQUEST);
    await company.sql(
      `UPDATE messages SET received_at = now() - interval '25 hours' WHERE id = $1`,
      [old.id],
    );
    const { id } = await receive(turna, user, REQUEST);
    const news = { to: user.email, subject: 'Bilgi', text: 'Araçlar yola çıktı.' };
    await Promise.all(Array.from({ length: 52 }, () => turna.deliver(news)));
    await settledToday(user);
    await turna.deliver(news);

    const { summary } = await user.get('/today');
    expect(summary).toMatchObject({ arrivedCount: 53, newCount: 1 });
    expect(summary.sourceMessageIds).toHaveLength(50);
    expect(summary.sourceMessageIds[0]).toBe(id);
    expect(summary.sourceMessageIds).not.toContain(old.id);
    expect(summary.sources).toContainEqual(expect.objectContaining({ id, subject: 'Rapor' }));
  });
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
