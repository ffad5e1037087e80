import { randomUUID } from 'node:crypto';
import { addDays, weekdayOf } from '@turna/common/days';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { workingDaysBack } from '../../src/services/today/followUps.js';
import { receive, serverForThisFile } from '../support.js';

const turna = await serverForThisFile();
const company = await turna.createCompany();

const SELIN = { name: 'Selin Koç', email: 'selin@mavikil.example' };
const QUESTION = { subject: 'Teklif', text: 'Teklifi yarın onaylayabilir misiniz?' };
const idsIn = async (user, list) => (await user.get('/today'))[list].map(({ id }) => id);

async function send(user, bodyText, more) {
  const id = randomUUID();
  await user.post('/messages/send', { id, to: [SELIN], subject: 'Teslim', bodyText, ...more });
  await expect.poll(async () => (await user.get(`/messages/${id}`)).state).toBe('sent');
  return id;
}

test('important mail waits, once for its thread, until it is answered or dismissed', async () => {
  const user = await company.addUser('Deniz Aksoy');
  await receive(turna, user, { ...QUESTION, messageId: '<1@mavikil.example>' });
  const { id } = await receive(turna, user, { ...QUESTION, references: '<1@mavikil.example>' });
  await receive(turna, user, { subject: 'Bilgi', text: 'Araçlar yola çıktı.' });
  expect(await idsIn(user, 'toAnswer')).toEqual([id]);

  const path = `/today/messages/${id}`;
  expect((await company.admin.call('PATCH', path, { dismissed: true })).status).toBe(404);
  await user.patch(path, { dismissed: true });
  expect(await idsIn(user, 'toAnswer')).toEqual([]);
  await user.patch(path, { dismissed: false });
  expect(await idsIn(user, 'toAnswer')).toEqual([id]);

  await send(user, 'Onaylıyorum.', { original: { mode: 'reply', messageId: id } });
  expect(await idsIn(user, 'toAnswer')).toEqual([]);
});

test('my own question is listed once it has waited, until a person answers it', async () => {
  const user = await company.addUser('Elif Şahin');
  const id = await send(user, 'Hangi gün teslim edebilirsiniz?');
  await send(user, 'Belgeler ektedir.');
  expect(await idsIn(user, 'awaited')).toEqual([]);

  await company.sql(
    `UPDATE messages SET received_at = now() - interval '16 days' WHERE user_id = $1`,
    [user.id],
  );
  await expect.poll(() => idsIn(user, 'awaited')).toEqual([id]);

  const [{ internetId: references }] = await company.sql(
    'SELECT internet_id FROM messages WHERE id = $1',
    [id],
  );
  await receive(turna, user, {
    references,
    text: 'İzindeyim.',
    headers: { 'Auto-Submitted': 'auto-replied' },
  });
  expect(await idsIn(user, 'awaited')).toEqual([id]);
  await receive(turna, user, { references, text: 'Salı günü.' });
  expect(await idsIn(user, 'awaited')).toEqual([]);
});

test('the assistant is told who is a colleague, a contact or written to', async () => {
  const user = await company.addUser('Mert Kaya');
  const assess = vi.spyOn(turna.context.assistant, 'assess');
  const lastSender = () => assess.mock.lastCall[0].sender;

  await receive(turna, user, { ...QUESTION, from: company.admin.email });
  expect(lastSender()).toMatchObject({ colleague: false, contact: false, writtenTo: false });
  await send(user, 'Merhaba.');
  await user.post('/contacts', { name: SELIN.name, emails: [SELIN.email], phones: [] });
  await receive(turna, user, QUESTION);
  expect(lastSender()).toMatchObject({ colleague: false, contact: true, writtenTo: true });
  await send(company.admin, 'Merhaba.', { to: [{ name: null, email: user.email }] });
  await expect.poll(lastSender).toMatchObject({ colleague: true });
});

test('three working days back pass over weekends and whole holidays', () => {
  const holiday = fc.record({ back: fc.integer({ min: 0, max: 12 }), halfDay: fc.boolean() });
  fc.assert(
    fc.property(fc.nat(3000), fc.array(holiday), (offset, given) => {
      const today = addDays('2026-01-01', offset);
      const holidays = given.map(({ back, halfDay }) => ({ date: addDays(today, -back), halfDay }));
      const worked = Array.from({ length: 30 }, (_, at) => addDays(today, -1 - at)).filter(
        (day) =>
          weekdayOf(day) < 5 && !holidays.some(({ date, halfDay }) => date === day && !halfDay),
      );
      expect(workingDaysBack(today, 3, holidays)).toBe(worked[2]);
    }),
  );
});
