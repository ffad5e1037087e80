import { tableOf, wordLists } from '../../text/phrases.js';
import { foldInPlace, tidy, wordsOf } from '../../text/words.js';
import { hasUnownedThing } from './persons.js';
import { conjugate } from './verbs.js';

const { opener, vague, notObjects, firstSteps } = wordLists('turkishAsks');
const FIRST_STEPS = tableOf(firstSteps);

const ACCUSATIVE = /...([yn][iu]|l[ae]r[iu]|[^aeiouklc][iu])$|'y?[iu]$/;
const PRONOUN = /^(bu|su|o)n(u|lari)\b/;

/** Two steps as one: "formu doldur" and "gönder" make "formu doldurup gönder". */
export function joinAsks(first, second) {
  const isChained = /[ıiuü]p\b/.test(`${first.before} ${second.before}`);
  if (isChained && vague.is(wordsOf(second.before).at(-1)?.key ?? '')) return first;
  const step = conjugate(first.verb, isChained ? '(y)ArAk' : '(y)Ip');
  return {
    ...second,
    before: tidy(`${first.before} ${step} ${opener.cutFromStart(second.before)}`),
  };
}

/** Speech sets two commands side by side: "bir otur konuş" is "oturup konuş". */
export const withFirstStep = (before) =>
  before.replace(
    /(?<!\S)(?:[Bb]ir? )?(\p{Ll}+)$/u,
    (words, last) => FIRST_STEPS.get(foldInPlace(last)) ?? words,
  );

/** "Git müşteriyle konuş" holds a command that no change to its last verb would reach. */
export const hasLooseStep = (before) => wordsOf(before).some(({ key }) => FIRST_STEPS.has(key));

export const hasOwnObject = ({ before }) =>
  wordsOf(before).some(({ key }) => ACCUSATIVE.test(key) && !notObjects.is(key));

/** Neither "kaşeli olarak gönder" nor "bir nüshasını gönder" nor "bunları gönder" says what. */
export const namesItsObject = (ask) =>
  hasOwnObject(ask) && !hasUnownedThing(ask.before) && !PRONOUN.test(foldInPlace(ask.before));
