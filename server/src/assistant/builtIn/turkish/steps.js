import { wordLists } from '../../text/phrases.js';
import { tidy, wordsOf } from '../../text/words.js';
import { conjugate } from './verbs.js';

const { opener, vague, notObjects } = wordLists('turkishAsks');

const ACCUSATIVE = /...([yn][iu]|l[ae]r[iu]|[^aeiouklc][iu])$|'y?[iu]$/;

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

export const hasOwnObject = ({ before }) =>
  wordsOf(before).some(({ key }) => ACCUSATIVE.test(key) && !notObjects.is(key));
