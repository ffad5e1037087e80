import { capitalise } from '@turna/common/turkish';
import { languageOf } from '../text/language.js';
import { isFirstName } from '../text/names.js';
import { wordLists } from '../text/phrases.js';
import { foldInPlace, lowerTurkish, mapWords, wordsOf } from '../text/words.js';

const { common, leaning } = wordLists('summary');
const { english } = wordLists('language');
const { months } = wordLists('dates');
const { alsoWords, places } = wordLists('names');
const { needsTurkishLetters } = wordLists('turkishAsks');

const KEPT_IN_CAPITALS = /^(tl|usd|eur|kdv|sgk|iban|erp|pdf)$|\d/;

export const isShouted = (text) =>
  !/\p{Ll}/u.test(text) && /\p{Lu}{4} .*\p{Lu}{4}/u.test(text.slice(0, 200));

const hasTurkishLetters = (text) => /[çğıöşüÇĞİÖŞÜ]/.test(text);

export const lacksTurkishLetters = (text) =>
  !hasTurkishLetters(text) && needsTurkishLetters.isIn(foldInPlace(text));

export const withCapital = (text, language) =>
  language === 'tr' ? capitalise(text) : text.charAt(0).toUpperCase() + text.slice(1);

/** Text typed in capitals, as an ordinary sentence. */
export function calmed(text) {
  if (!isShouted(text)) return text;
  // One İ proves nothing: "ACİL INVOICE".
  const lower =
    hasTurkishLetters(text.replace('İ', '')) || !text.includes('I')
      ? lowerTurkish
      : (word) => word.replaceAll('İ', 'I').toLowerCase();
  const calm = mapWords(text, (word, key) => {
    if (KEPT_IN_CAPITALS.test(key.split("'")[0])) return word.replace(/['’].*/, lower);
    return key.includes("'") || months.is(key) ? word[0] + lower(word.slice(1)) : lower(word);
  });
  return text[0] + calm.slice(1);
}

function opensWithName(sentence, context) {
  const [first, second] = wordsOf(sentence);
  if (!/^\p{Lu}\p{Ll}*$/u.test(first.text) || first.text === 'I') return true;
  if ([common, leaning, english].some((list) => list.is(first.key))) return false;
  if (isFirstName(first.key) && !alsoWords.is(first.key)) return true;
  if (months.is(first.key) || places.is(first.key)) return true;
  if (/[qwx]/.test(first.key) && languageOf(sentence, 'tr') === 'tr') return true;
  if (second && !first.mark && /^\p{Lu}\p{Ll}/u.test(second.text)) return true;
  const isMidSentence = (before) => /[\p{Ll},]/u.test(before.slice(-1));
  return context.split(` ${first.text}`).slice(0, -1).some(isMidSentence);
}

/** A sentence as the second half of another. It keeps its capital for a name, which `context` may reveal. */
export function continued(sentence, context = '') {
  const opening = sentence.slice(0, 80);
  if (wordsOf(opening)[0]?.start !== 0 || opensWithName(opening, context)) return sentence;
  return (
    (hasTurkishLetters(sentence) ? lowerTurkish(sentence[0]) : sentence[0].toLowerCase()) +
    sentence.slice(1)
  );
}
