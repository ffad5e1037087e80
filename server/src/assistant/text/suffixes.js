import { lowerTurkish } from './words.js';

const NARROW = {
  a: 'ı',
  â: 'ı',
  ı: 'ı',
  e: 'i',
  i: 'i',
  î: 'i',
  o: 'u',
  u: 'u',
  û: 'u',
  ö: 'ü',
  ü: 'ü',
};

const narrowVowelAfter = (word) => NARROW[[...word].findLast((letter) => letter in NARROW)] ?? 'i';

const SOUNDS = {
  A: (word) => ('ıu'.includes(narrowVowelAfter(word)) ? 'a' : 'e'),
  I: narrowVowelAfter,
  D: (word) => (/[çfhkpsşt]$/.test(word) ? 't' : 'd'),
};

/**
 * A suffix as it sounds after the word. It is written as grammars do: A is a or e, I is ı, i, u or ü,
 * D is d or t, and a letter in brackets stands only after a vowel. "(y)AcAğIm" after "ara" is "yacağım".
 */
export function suffixAfter(word, suffix) {
  const stem = lowerTurkish(word);
  const letters = suffix.replace(/^\((.)\)/, stem.at(-1) in NARROW ? '$1' : '');
  const whole = [...letters].reduce((built, sign) => built + (SOUNDS[sign]?.(built) ?? sign), stem);
  return whole.slice(stem.length);
}

// Their l is soft, so they take front vowels: Kemal’e.
const SOFT_L = /(?<=Kem|Cem|Cel|Bil|Hil|Nih|Mer|İcl|Zuh)al$/;

export const inflectName = (name, suffix) =>
  `${name}’${suffixAfter(name.replace(SOFT_L, 'el'), suffix)}`;
