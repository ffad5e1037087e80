import { addDays, daysBetween, weekdayOf } from '@turna/common/days';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createAssistant } from '../../src/assistant/assistant.js';
import { builtInEngine } from '../../src/assistant/builtIn/engine.js';
import { findDueDate } from '../../src/assistant/dates.js';

const mail = (text, more) => ({
  from: { name: 'Selin Koç', email: 'selin@mavikil.example' },
  sender: { colleague: false },
  headers: {},
  subject: 'Konu',
  receivedAt: '2027-01-07T09:00:00+03:00',
  text,
  ...more,
});
const assess = (...given) => createAssistant(builtInEngine).assess(mail(...given));

test.each([
  [
    'Sözleşmeyi cumaya kadar imzalayabilir misiniz?',
    'Sözleşmeyi cumaya kadar imzala',
    '2027-01-08',
  ],
  ['Listeyi 18 Ocak’a kadar iletmenizi rica ederim.', 'Listeyi 18 Ocak’a kadar ilet', '2027-01-18'],
  [
    'Could you please send the invoice by next Monday?',
    'Send the invoice by next Monday',
    '2027-01-11',
  ],
])('"%s" is a to-do', async (sentence, text, dueDate) => {
  expect((await assess(sentence)).todos).toMatchObject([{ text, dueDate }]);
});

test.each([
  'Raporu dün gönderdim.',
  'Raporu göndermeyin.',
  'Teşekkürler.\n\n> Raporu yarın gönderir misiniz?',
])('"%s" is none', async (text) => {
  expect(await assess(text)).toMatchObject({ priority: 'other', todos: [] });
});

test('"yarın" is counted from the day of arrival in the reader\'s zone', async () => {
  const dueIn = async (timeZone) =>
    (await assess('Yarın raporu gönder.', { receivedAt: '2027-01-07T22:30:00Z', timeZone }))
      .todos[0].dueDate;
  expect([await dueIn('Europe/Istanbul'), await dueIn('America/New_York')]).toEqual([
    '2027-01-09',
    '2027-01-08',
  ]);
});

test('a bare weekday is its next occurrence, from any day', () => {
  const names = ['pazartesi', 'salı', 'çarşamba', 'perşembe', 'cuma', 'cumartesi', 'pazar'];
  fc.assert(
    fc.property(fc.nat(3000), fc.nat(6), (offset, weekday) => {
      const from = addDays('2026-01-01', offset);
      const due = findDueDate(`${names[weekday]} günü`, from);
      expect(weekdayOf(due)).toBe(weekday);
      expect([1, 2, 3, 4, 5, 6, 7]).toContain(daysBetween(from, due));
    }),
  );
});

test("an engine's invented number fails the answer, and an invented name is dropped", async () => {
  const answering = (answer) =>
    createAssistant({
      assess: () => ({ priority: 'other', summary: '', todos: [], ...answer }),
    }).assess(mail('Ali Bey 500 TL bekliyor.'));
  await expect(answering({ summary: '900 TL bekleniyor.' })).rejects.toThrow();
  expect(
    (await answering({ todos: [{ text: 'Öde', people: ['Ali Bey', 'Veli'] }] })).todos[0].people,
  ).toEqual(['Ali Bey']);
});
