import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, dayOf, daysBetween } from '../src/days.js';
import { formatDay, formatListTime, formatSize } from '../src/format.js';
import { initialsOf } from '../src/people.js';
import { toE164 } from '../src/phone.js';
import { shorten } from '../src/text.js';
import { fold, nameFilter, nameHits, nameKey } from '../src/turkish.js';

const turkishText = fc.string({ unit: fc.constantFrom(...'aâçgğıiİIöşü ÇŞ😀'), maxLength: 60 });

test('folding ignores letter case in either locale, accents and Unicode form', () => {
  expect(fold('IŞIK Tekstil İZMİR Özbay')).toBe('isik tekstil izmir ozbay');
  fc.assert(
    fc.property(turkishText, (text) => {
      const spellings = [
        text.toUpperCase(),
        text.toLocaleUpperCase('tr'),
        text.toLowerCase(),
        text.normalize('NFD'),
        fold(text),
      ];
      expect(spellings.map(fold)).toEqual(spellings.map(() => fold(text)));
    }),
  );
});

test('Latin text folds the same beside any other script', () => {
  const latin = fc.string({ unit: fc.nat(0x17f).map((code) => String.fromCharCode(code)) });
  fc.assert(fc.property(latin, (text) => void expect(fold(`${text}😀`)).toBe(`${fold(text)}😀`)));
});

test('a name is found by the starts of its words, however they are typed', () => {
  const found = (typed) => nameFilter(typed)(nameKey('IŞIK Özbay isik.ozbay@ege.example'));
  expect(['ışı', 'OZB is', 'ozbay@ege', '', 'bay'].map(found)).toEqual([
    true,
    true,
    true,
    true,
    false,
  ]);
  expect(nameHits('Onur Güneş', 'gu')).toEqual([[5, 7]]);
});

test('shortening keeps to the length and never splits an emoji', () => {
  fc.assert(
    fc.property(turkishText, fc.integer({ min: 2, max: 20 }), (text, length) => {
      expect(shorten(text, length).length).toBeLessThanOrEqual(length);
      expect(shorten(text, length).isWellFormed()).toBe(true);
    }),
  );
});

test('adding days and counting them agree', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -5000, max: 5000 }),
      (count) => void expect(daysBetween('2027-03-28', addDays('2027-03-28', count))).toBe(count),
    ),
  );
});

test('dates and sizes read as in Turkey', () => {
  const clock = { today: '2027-01-07', timeZone: 'Europe/Istanbul' };
  const instants = [
    '2027-01-06T21:12:00Z',
    '2027-01-06T20:00:00Z',
    '2027-01-05T09:00:00Z',
    '2026-12-29T09:00:00Z',
    '2025-03-01T09:00:00Z',
  ];
  expect(instants.map((instant) => formatListTime(instant, clock))).toEqual([
    '00:12',
    'Dün',
    'Salı',
    '29 Ara',
    '1 Mar 2025',
  ]);
  expect(formatDay(dayOf(instants[0], clock.timeZone))).toBe('7 Ocak 2027 Perşembe');
  expect([512, 251_904, 1_887_437].map(formatSize)).toEqual(['512 B', '246 KB', '1,8 MB']);
});

test('phone numbers become E.164, and initials use Turkish capitals', () => {
  expect(['0532 000 00 00', '(0212) 555 01 02', '+49 30 901820', '0532 00'].map(toE164)).toEqual([
    '+905320000000',
    '+902125550102',
    '+4930901820',
    null,
  ]);
  expect(['irem nur çelik', 'info@firma.example'].map(initialsOf)).toEqual(['İÇ', 'İ']);
});
