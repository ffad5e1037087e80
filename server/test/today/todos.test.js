import { randomUUID } from 'node:crypto';
import { addDays, dayOf } from '@turna/common/days';
import { expect, test } from 'vitest';
import { isSameTask } from '../../src/assistant/sameTask.js';
import { receive, serverForThisFile } from '../support.js';
import { REQUEST } from './support.js';

const turna = await serverForThisFile();
const company = await turna.createCompany();
const todosOf = async (user) => (await user.get('/today')).todos;

test('a request becomes a to-do with its person, time and date', async () => {
  const user = await company.addUser('Ayşe Demir');
  const message = await receive(turna, user, REQUEST);
  expect(message).toMatchObject({ priority: 'important', aiStatus: 'done' });
  expect(await todosOf(user)).toMatchObject([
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
  const [{ id }] = await todosOf(user);
  expect((await company.admin.call('PATCH', `/todos/${id}`, { done: true })).status).toBe(404);
  await user.patch(`/todos/${id}`, { done: true });
  expect(await todosOf(user)).toMatchObject([{ done: true }]);
  await company.sql(`UPDATE todos SET done_at = done_at - interval '7 days'`);
  expect(await todosOf(user)).toEqual([]);
});

test('one added by hand can be repeated, edited, dismissed and brought back', async () => {
  const user = await company.addUser('Deniz Aksoy');
  const own = { id: randomUUID(), text: ' Kaskoyu  yenile ' };
  await user.post('/todos', own);
  await user.post('/todos', own);
  await user.post('/todos', { text: 'Eski iş', dueDate: '2020-01-01' });
  expect(await todosOf(user)).toMatchObject([
    { text: 'Eski iş' },
    { text: 'Kaskoyu yenile', messageId: null },
  ]);
  expect((await company.admin.call('POST', '/todos', own)).status).toBe(409);
  for (const wrong of [
    { text: ' ' },
    { text: 'a'.repeat(141) },
    { text: 'a', dueDate: '0000-01-01' },
  ]) {
    expect((await user.call('POST', '/todos', wrong)).status).toBe(400);
  }

  const change = (changes) => user.patch(`/todos/${own.id}`, changes);
  await change({ done: true, dueDate: '2031-05-01' });
  expect(await change({ people: ['Onur'] })).toMatchObject({
    done: true,
    dueDate: '2031-05-01',
    people: ['Onur'],
  });
  expect((await change({ dueDate: null, dismissed: true })).dueDate).toBeNull();
  expect(await todosOf(user)).toHaveLength(1);
  await change({ dismissed: false });
  expect(await todosOf(user)).toHaveLength(2);
});

test('a thread repeats no to-do: a reminder moves its date, and only a new round brings a done one back', async () => {
  const user = await company.addUser('Elif Şahin');
  const inThread = (text) =>
    receive(turna, user, { subject: 'Rapor', text, references: '<r@mavikil.example>' });
  await inThread('Maliyet raporunu 3 Mart 2031 tarihine kadar gönderir misiniz?');
  await inThread('Raporu gönderir misiniz?');
  expect(await todosOf(user)).toMatchObject([{ dueDate: '2031-03-03' }]);

  const later = await inThread('Maliyet raporunu 5 Mart 2031 tarihine kadar gönderin.');
  const todos = await todosOf(user);
  expect(todos).toMatchObject([{ dueDate: '2031-03-05', messageId: later.id }]);

  await user.patch(`/todos/${todos[0].id}`, { done: true });
  await inThread('Raporu gönderir misiniz?');
  await inThread('Maliyet raporunu 5 Nisan 2031 tarihine kadar gönderin.');
  expect(await todosOf(user)).toMatchObject([
    { done: true },
    { done: false, dueDate: '2031-04-05' },
  ]);
});

test('moving a mail to Gereksiz hides its to-dos', async () => {
  const user = await company.addUser('Can Yıldız');
  const { id } = await receive(turna, user, REQUEST);
  await user.patch(`/messages/${id}`, { folderId: (await user.folder('junk')).id });
  expect(await todosOf(user)).toEqual([]);
});

test.each([
  ['Raporu 14:00’e kadar gönder', 'Maliyet raporunu gonder (16:30)', true],
  ['Raporu gönder', 'Raporu onayla', false],
  ['Satış raporunu gönder', 'Maliyet raporunu gönder', false],
  ['2027001 numaralı faturayı öde', '2027002 numaralı faturayı öde', false],
  ['Ara', 'Ayşe’yi ara', false],
])('"%s" and "%s" are one task: %s', (left, right, same) => {
  expect([isSameTask(left, right), isSameTask(right, left)]).toEqual([same, same]);
});
