import { folder, mailChanges, messagePage } from '@turna/common/schemas/mail';
import { expect, test } from 'vitest';
import { nextEvent, receive, serverForThisFile } from '../support.js';

const turna = await serverForThisFile();
const company = await turna.createCompany();

test('pages run newest first, without gaps or bodies, even when mails share an instant', async () => {
  const user = await company.addUser('Deniz Aksoy');
  await Promise.all(
    Array.from({ length: 7 }, (_, n) =>
      turna.deliver({ to: user.email, subject: `${n}`, text: 'x' }),
    ),
  );
  await company.sql(
    `UPDATE messages SET received_at = now() - (subject::int / 3) * interval '1 minute'`,
  );
  const inbox = await user.folder('inbox');

  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await user.get(`/messages?folderId=${inbox.id}&limit=2&cursor=${cursor}`);
    expect(page).toEqual(messagePage.parse(page));
    seen.push(...page.items);
    cursor = page.nextCursor;
  }
  expect(new Set(seen.map(({ id }) => id)).size).toBe(7);
  expect(seen.map(({ subject }) => Math.floor(subject / 3))).toEqual([0, 0, 0, 1, 1, 1, 2]);
  expect((await user.call('GET', `/messages?folderId=${inbox.id}&cursor=bozuk`)).status).toBe(400);
});

test('unread counts follow reading, moving and priority', async () => {
  const user = await company.addUser('Elif Şahin');
  const { id } = await receive(turna, user, { text: 'Bilginize.' });
  await user.post(`/messages/${id}/priority`, { priority: 'canWait' });
  expect(folder.parse(await user.folder('inbox'))).toMatchObject({
    unreadCount: 1,
    unreadByPriority: { canWait: 1, other: 0 },
  });

  await user.patch(`/messages/${id}`, { folderId: (await user.folder('archive')).id });
  expect([
    (await user.folder('inbox')).unreadCount,
    (await user.folder('archive')).unreadCount,
  ]).toEqual([0, 1]);
  expect(await user.patch(`/messages/${id}`, { read: true })).toMatchObject({
    priority: 'canWait',
    priorityManual: true,
  });
  expect((await user.folder('archive')).unreadCount).toBe(0);
});

test('a reader that follows the change counter misses none of many parallel deliveries', async () => {
  const user = await company.addUser('Mert Kaya');
  const seen = new Set();
  let since = 0;
  const catchUp = async () => {
    const changes = mailChanges.parse(await user.get(`/messages/changes?since=${since}`));
    changes.items.forEach(({ subject }) => seen.add(subject));
    since = changes.changeNo;
  };

  let delivering = true;
  const deliveries = Array.from({ length: 30 }, (_, n) =>
    turna.deliver({ to: user.email, subject: `${n}`, text: 'x' }),
  );
  const delivered = Promise.all(deliveries).finally(() => (delivering = false));
  while (delivering) await catchUp();
  await delivered;
  await catchUp();
  expect(seen.size).toBe(30);
  expect((await user.get(`/messages/changes?since=${since + 1000}`)).reload).toBe(true);
});

test("new mail is hinted to its owner's socket on another server process, and to nobody else", async () => {
  const user = await company.addUser('Can Yıldız');
  const second = await turna.addServer();
  const [own, colleagues] = [
    await user.connect(second.url),
    await company.admin.connect(second.url),
  ];
  const overheard = [];
  colleagues.on('mail:changed', () => overheard.push('mail'));
  const hints = Promise.all([nextEvent(own, 'mail:changed'), nextEvent(own, 'today:changed')]);
  await turna.deliver({ to: user.email, text: 'x' });
  await hints;
  expect(overheard).toEqual([]);
});

test("someone else's folder, message and attachment answer 404, also to an administrator", async () => {
  const owner = await company.addUser('Gökçe Tunç');
  const { id, folderId, attachments } = await receive(turna, owner, {
    text: 'Gizli',
    attachments: [{ filename: 'a.pdf', content: 'x' }],
  });
  for (const other of [company.admin, (await turna.createCompany()).admin]) {
    const answers = await Promise.all([
      other.call('GET', `/messages?folderId=${folderId}`),
      other.call('GET', `/messages/${id}`),
      other.call('PATCH', `/messages/${id}`, { read: true }),
      other.call('GET', `/attachments/${attachments[0].id}`),
      owner.call('PATCH', `/messages/${id}`, { folderId: (await other.folder('inbox')).id }),
    ]);
    expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
  }
});
