// The writer's "I" and "you", as the reader would say them.
import { tableOf, wordLists } from '../../text/phrases.js';
import { suffixAfter } from '../../text/suffixes.js';
import { isCapitalised, mapWords, wordsOf } from '../../text/words.js';
import { verbOf } from './verbs.js';

const { swapped, familiar, notPossessed, shared, personal, nounsInIm } = wordLists('turkishAsks');
const SWAPPED = tableOf(swapped);
const FAMILIAR = tableOf(familiar);

const CASE = '(?=(?:[ıiuüae]|[ıiuü]n|d[ae](?:n|ki)?|l[ae]|c[ae])?$)';
const YOUR = new RegExp(`(?<=..[aeıiuüo])n([ıiuü])z${CASE}`);
const OUR = new RegExp(`(?<=..[aeıiuüo])m([ıiuü])z${CASE}`);
const THAT_I_DID = /(?<=[dt][ıiuü][ğg]|[ae]c[ae][ğg])([ıiuü])m$/;
const THAT_WE_DID = /(?<=[dt][ıiuü])ğ[ıiuü]m[ıiuü]z$/;
const IF_YOU = /..([ryz]|[ae]c[ae]k|m[iu]s)s[ae]n([iu]z)?$/;
const YOU_ARE = /s[iu]n[iu]z$/;

const staysAsItIs = (key) => notPossessed.is(key) || shared.is(key);

/** "Teklifinizi" becomes "teklifini", to agree with a command or with "sen". */
const inSingular = (word) => FAMILIAR.get(word.toLowerCase()) ?? word.replace(YOUR, 'n');

/** A word for the reader's own to-do list, where the writer is a third person: "gönderdiği dosya". */
export function inOwnNotes(word, key, isColleague) {
  if (staysAsItIs(key)) return word;
  const stem = word.replace(THAT_WE_DID, 'k');
  return stem !== word && !isColleague
    ? stem + suffixAfter(stem, 'lArI')
    : inSingular(word).replace(THAT_I_DID, '$1');
}

/** The writer's "our" is the reader's "your" and the other way round, unless both work for one firm. */
export const fromOtherSide = (text, { isFamiliar, isColleague }) =>
  mapWords(text, (word, key) => {
    if (staysAsItIs(key)) return word;
    if (YOUR.test(word)) return word.replace(YOUR, isColleague || personal.is(key) ? 'm' : 'm$1z');
    const turned =
      SWAPPED.get(key) ??
      (isColleague && key !== 'tarafimiza' ? word : word.replace(OUR, 'n$1z')).replace(
        THAT_I_DID,
        '$1n$1z',
      );
    return isFamiliar && turned !== word ? inSingular(turned) : turned;
  });

export const speaksOfWriter = (text) =>
  wordsOf(text).some(
    ({ text: word, key }) =>
      !notPossessed.is(key) &&
      (OUR.test(word) || THAT_I_DID.test(word) || (SWAPPED.has(key) && !key.startsWith('si'))),
  );

export const speaksOfReader = (text) =>
  wordsOf(text).some(({ text: word, key }) => YOUR.test(word) && !notPossessed.is(key));

/** Whether an "if you" or a "you are" is left, or a "my" that no rule tells from a plain noun: kâtibim, teslim. */
export const mayHidePerson = (text) =>
  wordsOf(text).some(({ text: word, key, mark }) => {
    if (key === 'kendi' || IF_YOU.test(key) || (mark && YOU_ARE.test(key))) return true;
    const stem = /^(.{3,}?)(?:[iu]m|m[ae]m)(?:[aeiu]|[iu]n|d[ae]n?|l[ae])?$/.exec(key)?.[1];
    return (
      stem &&
      !isCapitalised(word) &&
      !SWAPPED.has(key) &&
      !THAT_I_DID.test(word) &&
      !verbOf(stem) &&
      !nounsInIm.is(key.slice(0, stem.length + 2))
    );
  });
