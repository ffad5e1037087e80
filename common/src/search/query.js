import { searchLimits } from '../limits.js';
import { wordsOf } from './lexemes.js';

const SHORTEST_PREFIX = 3;
const SHORTEST_STEM = 4;

// "İzmir'e" and "14'te", but not "O'Brien".
const SUFFIX_AFTER_APOSTROPHE = /([\p{L}\p{M}]{2}|\p{N})['’][\p{L}\p{M}]+/gu;

const PLURAL = 'l[ae]r';
const POSSESSIVE = '[iu]?[mn][iu]z|s?[iu]';
const CASE = 'n?[dt][ae]n?|n?[iu]n|y?l[ae]|[yn]?[aeiu]';
const NOUN_ENDING = new RegExp(`^(${PLURAL})?(?:${POSSESSIVE})?(?:${CASE})?$`);

// A last consonant softens before a vowel: hesap, hesabı.
const SOFTENED = { p: 'b', t: 'd', k: 'g' };
const HARDENED = { b: 'p', d: 't', g: 'k' };
const VOWELS = [...'aeiu'];

const startOfWord = (text) => [{ text, prefix: true }];
const wholeWord = (text) => [{ text, prefix: false }, ...startOfWord(`${text}.`)];

function softenedForms(stem) {
  const soft = SOFTENED[stem.at(-1)];
  return soft ? VOWELS.flatMap((vowel) => startOfWord(stem.slice(0, -1) + soft + vowel)) : [];
}

function stemForms(stem, ending) {
  const [isEnding, isPlural] = NOUN_ENDING.exec(ending) ?? [];
  if (!isEnding) return [];
  // A short stem or a one-letter ending may be chance, so it does not stand for longer words.
  const isLong = stem.length > SHORTEST_STEM;
  const isSure = isPlural || (isLong && ending.length > 1);
  const forms = isSure ? [...startOfWord(stem), ...softenedForms(stem)] : wholeWord(stem);

  const hard = VOWELS.includes(ending[0]) && HARDENED[stem.at(-1)];
  if (!hard) return forms;
  return [...forms, ...(isLong ? startOfWord : wholeWord)(stem.slice(0, -1) + hard)];
}

function formsOf(word) {
  if (word.length < SHORTEST_PREFIX) return wholeWord(word);
  if (word.length < SHORTEST_STEM || !/^[a-z]+$/.test(word)) return startOfWord(word);
  const forms = [...startOfWord(word), ...softenedForms(word)];
  for (let cut = SHORTEST_STEM; cut < word.length; cut += 1)
    forms.push(...stemForms(word.slice(0, cut), word.slice(cut)));
  return forms;
}

export const fitsForm = (lexeme, { text, prefix }) =>
  prefix ? lexeme.startsWith(text) : lexeme === text;

// Each form costs an index scan.
const withoutCovered = (forms) =>
  forms.filter(({ text }) => !forms.some((other) => other.text !== text && fitsForm(text, other)));

/** For each typed word, the forms `{ text, prefix }` of which a text must hold one. */
export function termsOf(typed) {
  return wordsOf(typed.replace(SUFFIX_AFTER_APOSTROPHE, '$1'))
    .filter((_, index, words) => !words[index - 1]?.joined)
    .slice(0, searchLimits.queryWords)
    .map(({ lexeme }) => formsOf(lexeme));
}

/** Bind it as `$1::tsquery`; `to_tsquery` would parse the words again. Empty when no word was typed. */
export const tsqueryOf = (typed) =>
  termsOf(typed)
    .map(withoutCovered)
    .map((forms) => forms.map(({ text, prefix }) => `'${text}'${prefix ? ':*' : ''}`).join('|'))
    .map((term) => `(${term})`)
    .join('&');
