import { addDays, daysBetween, weekdayOf } from '@turna/common/days';
import { formatDay } from '@turna/common/format';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findDueDate } from '../../src/assistant/dates/findDays.js';
import { pinDays } from '../../src/assistant/dates/pinDays.js';
import { assess } from './builtIn.js';

const TUESDAY = '2027-01-05';
const anyDay = fc.nat(3000).map((offset) => addDays('2026-01-01', offset));

test.each([
  ['2027-01-05', ['bugün', 'bu akşam', 'mesai bitimine kadar', "16:00'ya kadar", 'by EOD']],
  ['2027-01-06', ['YARIN', 'yarina kadar', '24 saat içinde', 'tomorrow']],
  ['2027-01-07', ['öbür gün', 'persembeye', 'iki iş günü içinde', 'the day after tomorrow']],
  ['2027-01-08', ['bu cuma', 'bu hafta', 'hafta sonuna kadar', '8 Ocak Cuma', 'end of week']],
  [
    '2027-01-12',
    ['salı', 'haftaya salı', '7 (yedi) gün içinde', 'Tuesday next week', 'January 12th'],
  ],
  [
    '2027-01-15',
    ['15.01.2027', '15/01/27', '2027-01-15', "ayın 15'ine kadar", '15 OCAKTA', 'by the 15th'],
  ],
  ['2027-01-31', ['ay sonuna kadar', 'ocak ayı sonu', 'end of the month']],
  ['2027-12-31', ['yıl sonuna kadar']],
  [
    null,
    ['acil', 'asap', 'Cuma Bey', 'pazar payı', 'dünya', 'yıl sonu sayımı', '31 Nisan', '12.500 TL'],
  ],
])('words for %s', (day, phrases) => {
  for (const phrase of phrases)
    expect([phrase, findDueDate(phrase, TUESDAY)]).toEqual([phrase, day]);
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

test('a bare weekday is its next occurrence, and a day without a year the coming one', () => {
  fc.assert(
    fc.property(anyDay, fc.integer({ min: 1, max: 200 }), (from, ahead) => {
      const day = addDays(from, ahead);
      expect(findDueDate(formatDay(day, 'd MMMM'), from)).toBe(day);
      expect(findDueDate(`${formatDay(day, 'EEEE')} günü`, from)).toBe(
        addDays(from, ((ahead - 1) % 7) + 1),
      );
    }),
  );
});

test('business days count every weekday once and end on one', () => {
  fc.assert(
    fc.property(anyDay, fc.integer({ min: 1, max: 60 }), (from, count) => {
      const due = findDueDate(`${count} iş günü içinde`, from);
      const passed = Array.from({ length: daysBetween(from, due) }, (_, at) =>
        addDays(from, at + 1),
      );
      expect(passed.filter((day) => weekdayOf(day) < 5)).toHaveLength(count);
      expect(weekdayOf(due)).toBeLessThan(5);
    }),
  );
});

test.each([
  ['yarın 17:00’ye kadar', '6 Ocak Çarşamba 17:00’ye kadar'],
  ['yarına kadar', '6 Ocak’a kadar'],
  ['yarınki toplantı', '6 Ocak’taki toplantı'],
  ['bugün içinde çıkar', '5 Ocak’ta çıkar'],
  ['bu akşama kadar', '5 Ocak akşamına kadar'],
  ['dün gece geldi', '4 Ocak gecesi geldi'],
  ['haftaya salıya kadar', '12 Ocak Salı gününe kadar'],
  ['by tomorrow', 'by tomorrow (6 January)'],
])('"%s" is written out as "%s"', (relative, lasting) => {
  expect(pinDays(relative, TUESDAY)).toBe(lasting);
});

test('a day that is written out means the same when read later', () => {
  const phrase = fc.constantFrom(
    'yarın gelir',
    'yarına kadar',
    'bu akşam',
    'öbür gün',
    'haftaya cuma',
  );
  fc.assert(
    fc.property(anyDay, phrase, fc.nat(30), (from, words, later) => {
      expect(findDueDate(pinDays(words, from), addDays(from, later))).toBe(
        findDueDate(words, from),
      );
    }),
  );
});

test.each([
  ['Perşembe 14:30’da toplantı yapalım mı?', { day: '2027-01-07', time: '14:30' }],
  ['Cuma günkü toplantı yarın 08:30’a alındı.', { day: '2027-01-06', time: '08:30' }],
  ['Dünkü toplantı için teşekkürler.', null],
  ['Yarınki toplantı iptal edildi.', null],
])('the meeting in "%s"', async (text, meeting) => {
  expect((await assess(text)).meeting).toEqual(meeting);
});
