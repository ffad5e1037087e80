import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { receive, serverForThisFile } from '../support.js';

const turna = await serverForThisFile();
const company = await turna.createCompany();

const ASK = 'Raporu yarın gönderir misiniz?';
const subjectsIn = async (user, kind) => (await user.mailIn(kind)).map(({ subject }) => subject);
const moveTo = async (user, kind, ...messages) =>
  user.patch('/messages', {
    ids: messages.map(({ id }) => id),
    folderId: (await user.folder(kind)).id,
  });
const statusesOf = async (calls) => (await Promise.all(calls)).map(({ status }) => status);

test("after any changes, made at the same time, every count is its folder's true count", async () => {
  const user = await company.addUser('Deniz Aksoy');
  const ids = [];
  for (const subject of 'abcde') ids.push((await receive(turna, user, { subject, text: 'x' })).id);
  const kinds = ['inbox', 'archive', 'trash'];
  const folderId = fc.constantFrom(
    ...(await Promise.all(kinds.map(user.folder))).map(({ id }) => id),
  );
  const marking = fc.record(
    { ids: fc.subarray(ids, { minLength: 1 }), read: fc.boolean(), folderId },
    { requiredKeys: ['ids'] },
  );
  const ranking = fc.record({
    id: fc.constantFrom(...ids),
    priority: fc.constantFrom('important', 'other', 'canWait'),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(marking, { maxLength: 3 }), ranking, async (markings, rank) => {
      await Promise.all([
        ...markings.map((body) => user.patch('/messages', body)),
        user.post(`/messages/${rank.id}/priority`, rank),
      ]);
      for (const kind of kinds) {
        const messages = await user.mailIn(kind);
        const unread = messages.filter(({ read }) => !read);
        expect(await user.folder(kind)).toMatchObject({
          totalCount: messages.length,
          unreadCount: unread.length,
          unreadByPriority: {
            [rank.priority]: unread.filter(({ priority }) => priority === rank.priority).length,
          },
        });
      }
    }),
    { numRuns: 15 },
  );
});

test('deleting for good frees the space and tells devices, and a shared file goes with its last owner', async () => {
  const firm = await turna.createCompany();
  const [first, second] = [firm.admin, await firm.addUser('Elif Şahin')];
  await turna.deliver({
    to: [first.email, second.email],
    text: 'x',
    attachments: [{ filename: 'a.pdf', content: 'içerik' }],
  });
  const [[own], [other]] = [await first.mailIn('inbox'), await second.mailIn('inbox')];

  await first.post('/messages/delete', { ids: [own.id] });
  expect(await first.mailIn('inbox')).toHaveLength(1);

  await moveTo(second, 'trash', other);
  const { changeNo } = await moveTo(first, 'trash', own);
  await first.post('/messages/delete', { ids: [own.id, other.id] });
  await first.post('/messages/delete', { ids: [own.id] });
  expect((await first.get(`/messages/changes?since=${changeNo}`)).removedIds).toEqual([own.id]);
  expect(String(await second.get(`/attachments/${other.attachments[0].id}`))).toBe('içerik');

  await second.post(`/folders/${(await second.folder('trash')).id}/empty`);
  expect(await firm.sql('SELECT DISTINCT used_bytes FROM mailboxes')).toEqual([{ usedBytes: 0 }]);
  expect((await second.folder('trash')).totalCount).toBe(0);
  await expect.poll(() => firm.sql('SELECT key FROM stored_files')).toEqual([]);
});

test('emptying Trash and marking all read spare what came after the user looked', async () => {
  const user = await company.addUser('Mert Kaya');
  const { changeNo: upTo } = await moveTo(
    user,
    'trash',
    await receive(turna, user, { subject: 'Eski', text: 'x' }),
  );
  await moveTo(user, 'trash', await receive(turna, user, { subject: 'Yeni', text: 'x' }));
  const trash = await user.folder('trash');

  await user.post(`/folders/${trash.id}/read`, { upTo });
  expect((await user.mailIn('trash')).map(({ read }) => read)).toEqual([false, true]);
  const { changeNo } = await user.patch(`/messages/${(await user.mailIn('trash'))[0].id}`, {
    flagged: true,
  });
  await user.post(`/folders/${trash.id}/empty`, { upTo: changeNo - 1 });
  expect(await user.mailIn('trash')).toMatchObject([{ subject: 'Yeni', flagged: true }]);
  expect(
    (await user.call('POST', `/folders/${(await user.folder('inbox')).id}/empty`)).status,
  ).toBe(400);
});

test('a folder is created once, renamed, and leaves its mail in Trash when deleted', async () => {
  const user = await company.addUser('Can Yıldız');
  const folder = { id: randomUUID(), name: ' İhracat\n' };
  expect(await user.post('/folders', folder)).toEqual(await user.post('/folders', folder));
  const inbox = await user.folder('inbox');
  expect(
    await statusesOf([
      user.call('POST', '/folders', { name: 'İHRACAT' }),
      user.call('PATCH', `/folders/${folder.id}`, { name: 'arşiv' }),
      company.admin.call('POST', '/folders', folder),
      user.call('POST', '/folders', { name: ' ' }),
      user.call('PATCH', `/folders/${inbox.id}`, { name: 'Kutu' }),
      user.call('DELETE', `/folders/${inbox.id}`),
    ]),
  ).toEqual([409, 409, 409, 400, 400, 400]);

  expect((await user.patch(`/folders/${folder.id}`, { name: 'ihracat' })).name).toBe('ihracat');
  const message = await receive(turna, user, { subject: 'Beyanname', text: 'x' });
  await expect(moveTo(user, 'drafts', message)).rejects.toThrow('400');
  await moveTo(user, 'custom', message);
  await user.delete(`/folders/${folder.id}`);
  expect(await user.folder('custom')).toBeUndefined();
  expect(await user.folder('trash')).toMatchObject({ totalCount: 1, unreadCount: 1 });
});

test("the gateway's spam and a blocked sender's mail go to Gereksiz and raise nothing until rescued", async () => {
  const user = await company.addUser('Gökçe Tunç');
  const send = (subject, more) => turna.deliver({ to: user.email, subject, text: ASK, ...more });
  const todos = async () => (await user.get('/today')).todos;
  await user.put('/sender-rules', { email: 'Satis@Israr.example', rule: 'blocked' });
  await send('Engelli', { from: 'SATIS@israr.example' });
  await send('İşaretli', { headers: { 'X-Spam-Flag': 'YES' } });
  await receive(turna, user, {
    subject: 'Temiz',
    text: 'Bilginize.',
    headers: { 'X-Spam-Status': 'No, tests=BAYES_00' },
  });
  expect(await subjectsIn(user, 'junk')).toEqual(['İşaretli', 'Engelli']);
  expect(await todos()).toEqual([]);
  expect(
    (await user.get('/notifications')).items.filter(({ module }) => module === 'mail'),
  ).toEqual([]);

  const [rescued] = await user.mailIn('junk');
  await moveTo(user, 'inbox', rescued);
  await expect.poll(todos).toHaveLength(1);
  await moveTo(user, 'junk', rescued);
  expect(await todos()).toEqual([]);
});

test("a sender's fixed priority holds for its owner alone, until it is taken away", async () => {
  const user = await company.addUser('Onur Güneş');
  const rule = { email: 'selin@mavikil.example', rule: 'canWait' };
  await user.put('/sender-rules', rule);
  expect((await user.get('/sender-rules')).items).toEqual([rule]);
  expect((await receive(turna, user, { text: ASK })).priority).toBe('canWait');
  expect((await receive(turna, company.admin, { text: ASK })).priority).toBe('important');
  await user.put('/sender-rules', { ...rule, rule: null });
  expect((await receive(turna, user, { text: ASK })).priorityManual).toBe(false);
});

test('a conversation spans folders, but leaves out deleted mail and look-alike subjects', async () => {
  const user = await company.addUser('Esra Uçar');
  const mail = (text, more) => receive(turna, user, { subject: 'Teklif', text, ...more });
  const first = await mail('Bir', { messageId: '<1@mavikil.example>' });
  const deleted = await mail('İki', { inReplyTo: '<1@mavikil.example>' });
  const last = await mail('Üç', { inReplyTo: '<1@mavikil.example>' });
  await mail('Başka');
  await moveTo(user, 'archive', first);
  await moveTo(user, 'trash', deleted);
  const { items } = await user.get(`/messages/${last.id}/conversation`);
  expect(items.map(({ snippet }) => snippet)).toEqual(['Üç', 'Bir']);
});

test('replies that name only their parent make one conversation, in whatever order they come', async () => {
  const user = await company.addUser('Sıra Dışı');
  const idOf = (number) => `<${number}@sira.example>`;
  for (const number of [4, 2, 1, 3]) {
    const inReplyTo = number > 1 ? idOf(number - 1) : undefined;
    await turna.deliver({ to: user.email, text: `${number}`, messageId: idOf(number), inReplyTo });
  }
  const [{ id }] = await user.mailIn('inbox');
  expect((await user.get(`/messages/${id}/conversation`)).items).toHaveLength(4);
});

test('fetching bodies ahead changes nothing, and a huge body comes without the rest', async () => {
  const user = await company.addUser('Emre Polat');
  const ids = [
    (await receive(turna, user, { text: 'Bir' })).id,
    (await receive(turna, user, { text: 'İki' })).id,
  ];
  await company.sql(`UPDATE messages SET ai_status = 'failed' WHERE id = ANY($1)`, [ids]);
  const before = await user.mailIn('inbox');
  const bodies = async (client) => (await client.get(`/messages/bodies?ids=${ids}`)).items;
  expect((await bodies(user)).map(({ bodyText }) => bodyText)).toEqual(['İki', 'Bir']);
  expect(await user.mailIn('inbox')).toEqual(before);
  expect(await bodies(company.admin)).toEqual([]);

  await company.sql(
    `UPDATE message_bodies SET body_text = repeat('x', 3000000) WHERE message_id = $1`,
    [ids[1]],
  );
  expect((await bodies(user)).map(({ id }) => id)).toEqual([ids[1]]);
});

test("someone else's folders and messages cannot be organised", async () => {
  const owner = await company.addUser('Zeynep Arslan');
  const { id } = await receive(turna, owner, { text: 'Gizli' });
  const path = `/folders/${(await owner.post('/folders', { name: 'Özel' })).id}`;
  const { call } = company.admin;
  const statuses = await statusesOf([
    call('PATCH', '/messages', { ids: [id], read: true }),
    call('GET', `/messages/${id}/conversation`),
    call('PATCH', path, { name: 'Benim' }),
    call('DELETE', path),
    call('POST', `${path}/read`),
    call('POST', `/folders/${(await owner.folder('trash')).id}/empty`),
  ]);
  expect(new Set(statuses)).toEqual(new Set([404]));
});
