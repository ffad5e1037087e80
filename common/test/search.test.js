import fc from 'fast-check';
import { expect, test } from 'vitest';
import { searchFilter, searchHits, snippetOf } from '../src/search/hits.js';
import { lexemesOf } from '../src/search/lexemes.js';
import { tsqueryOf } from '../src/search/query.js';

const finds = (typed, text) => searchFilter(typed)(lexemesOf(text));
const marked = (text, typed) => searchHits(text, typed).map((range) => text.slice(...range));

const word = fc.string({ unit: fc.constantFrom(...'abçdeğıiİIklmöprsştü09'), minLength: 1 });
const gap = fc.constantFrom(' ', ', ', '\n', '-', '@', '.', ' 😀 ', ' (');
const passage = fc.array(fc.tuple(word, gap), { minLength: 1, maxLength: 200, size: 'max' });

test.each([
  ['sozlesme', 'Sözleşmesini gönderdim'],
  ['sözleşmeleri', 'Yeni sözleşme'],
  ['faturası', 'fatura.pdf'],
  ['hesap', 'Hesabınıza geçti'],
  ['hesabı', 'Cari hesap'],
  ['gümrük', 'Gümrüğe takıldı'],
  ["İzmir'e", 'IZMIR deposu'],
  ['brien', "Pat O'Brien"],
  ['mavikil.example', 'selin@mavikil.example'],
  ['ftr-2027/0042', 'Fatura no: FTR-2027/0042'],
  ['0042', 'FTR-2027/0042'],
  ['Q4 rapor', 'Q4_Raporu.xlsx'],
])('"%s" finds "%s"', (typed, text) => expect(finds(typed, text)).toBe(true));

test.each([
  ['kaya', 'Kasım kampanyası'],
  ['toplantı', 'Toplam tutar'],
  ['ek', 'Ekim ayı'],
  ['izmir fatura', 'İzmir deposu'],
  ['FTR-2027/0042', 'FTR-2027/0043 ve 0042'],
])('"%s" does not find "%s"', (typed, text) => expect(finds(typed, text)).toBe(false));

test('each word of a text finds it, in either letter case, and shows marked in the snippet', () => {
  fc.assert(
    fc.property(passage, fc.nat(), (pairs, choice) => {
      const text = pairs.flat().join('');
      const typed = pairs[choice % pairs.length][0].toLocaleUpperCase('tr');
      expect(finds(typed, text.normalize('NFD'))).toBe(true);
      expect(marked(snippetOf(text, typed), typed)).not.toEqual([]);
      const edges = searchHits(text, typed).flat();
      expect(edges).toEqual(edges.toSorted((left, right) => left - right));
    }),
  );
});

test('a hit covers as much of a word or an address as was typed', () => {
  expect(marked('Sözleşmesini selin@mavikil.example yolladı', 'sozlesme selin@mavi')).toEqual([
    'Sözleşme',
    'selin@mavi',
  ]);
});

test('whatever is typed stays text in the query', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.string(), (unusual, ascii) => {
      const operators = tsqueryOf(unusual + ascii).replace(/'[\p{L}\p{N}.]+'(:\*)?/gu, '');
      expect(operators).toMatch(/^(\(\|*\)&?)*$/);
    }),
  );
});
