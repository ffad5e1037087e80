// The notation of the word lists in ../words/, which docs/assistant.md explains.
import { readFileSync } from 'node:fs';
import { foldInPlace, tidy } from './words.js';

const SIGNS = {
  '*': "[a-z']*",
  '(': '(?:',
  ')': ')?',
  '/': '|',
  '.': '\\.',
  '?': '\\?',
  '+': '\\+',
  $: '(?=[^a-z0-9]*$)',
  _: ' ?',
  A: '[ae]',
  I: '[iu]',
  D: '[dt]',
  N: '\\d[\\d.,]{0,14}',
};
const GAP = '(?:\\S+ ){0,6}?';

function wordPattern(word, slots) {
  if (word === '…') return GAP;
  const pattern = word.replace(/\{(\w+)\}|./g, (sign, slot) =>
    slot ? slots[slot] : (SIGNS[sign] ?? foldInPlace(sign)),
  );
  return /^\([^()]+\)$/.test(word) ? `(?:${pattern.slice(0, -1)} )?` : `(?:${pattern}) `;
}

/** The source of a regular expression for any of the phrases in folded text. */
export const patternOf = (phrases, slots) =>
  `(?:${phrases
    .map((phrase) => phrase.split(' ').map((word) => wordPattern(word, slots)))
    .map((words) => words.join('').trimEnd())
    .join('|')})`;

export const asWholeWords = (pattern, flags) =>
  new RegExp(`(?<![a-z0-9'])${pattern}(?![a-z0-9])`, flags);

function phraseList(entries) {
  const pattern = patternOf(entries.toSorted((left, right) => right.length - left.length));
  const first = asWholeWords(pattern);
  const every = asWholeWords(pattern, 'g');
  const whole = new RegExp(`^${pattern}$`);
  const opening = new RegExp(`^${pattern}(?![a-z0-9'])`);

  // All but the last two take folded text.
  return {
    entries,
    pattern,
    is: (folded) => whole.test(folded),
    isIn: (folded) => first.test(folded),
    opens: (folded) => opening.exec(folded)?.[0],
    firstIn: (folded) => first.exec(folded),
    allIn: (folded) => [...new Set(folded.match(every))],

    cutFrom(text) {
      const folded = foldInPlace(text);
      // `matchAll` copies its long pattern, which costs more than a search.
      const found = first.test(folded) ? [...folded.matchAll(every)] : [];
      const cut = (rest, { 0: words, index }) =>
        rest.slice(0, index) + rest.slice(index + words.length);
      return tidy(found.reduceRight(cut, text));
    },

    cutFromStart(text) {
      const words = this.opens(foldInPlace(text));
      return words ? this.cutFromStart(tidy(text.slice(words.length))) : text;
    },
  };
}

const files = new Map();

function readLists(name) {
  const file = readFileSync(new URL(`../words/${name}.txt`, import.meta.url), 'utf8');
  const sections = file.replace(/^#.*/gm, '').matchAll(/^\[(\w+)\]([^[]*)/gm);
  return Object.fromEntries(
    [...sections].map(([, title, body]) => [title, phraseList(body.trim().split(/, |,?\s*\n/))]),
  );
}

/** The lists of one file in ../words/, by their headings. */
export function wordLists(name) {
  if (!files.has(name)) files.set(name, readLists(name));
  return files.get(name);
}

/** A list of "from = to" entries as a Map, keyed by the folded left side. */
export const tableOf = (list) =>
  new Map(
    list.entries.map((entry) => entry.split(/ = ?/)).map(([from, to]) => [foldInPlace(from), to]),
  );

export const setOf = (list) => new Set(list.entries.map(foldInPlace));
