// The writer's "I" and "you", as the reader would say them.
import { tableOf, wordLists } from '../../text/phrases.js';
import { suffixAfter } from '../../text/suffixes.js';
import { isCapitalised, mapWords, wordsOf } from '../../text/words.js';
import { verbOf } from './verbs.js';

const { swapped, familiar, notPossessed, shared, personal, nounsInIm, nounsInN, notOwners } =
  wordLists('turkishAsks');
const SWAPPED = tableOf(swapped);
const FAMILIAR = tableOf(familiar);

const CASE = '(?=(?:[ıiuüae]|[ıiuü]n|d[ae](?:n|ki)?|l[ae]|c[ae])?$)';
const YOUR = new RegExp(`(?<=..[aeıiuüo])n([ıiuü])z${CASE}`);
const OUR = new RegExp(`(?<=..[aeıiuüo])m([ıiuü])z${CASE}`);
const THAT_I_DID = /(?<=[dt][ıiuü][ğg]|[ae]c[ae][ğg])([ıiuü])m$/;
const THAT_WE_DID = /(?<=[dt][ıiuü])ğ[ıiuü]m[ıiuü]z$/;
const IF_YOU = /..([ryz]|[ae]c[ae]k|m[iu]s)s[ae]n([iu]z)?$/;
const YOU_ARE = /s[iu]n[iu]z$/;

const POSSESSED = /^(.{2,}[aeiu]n)(?:[aeiu]|d[ae](?:n|ki)?|l[ae])$/;
const OWNER = /..[iu]n$/;
const IN_A_CASE = /(?:[dt][ae]n|[^aeiu][dt][ae]|[yn][aeiu]|l[ae]r[aeiu]|yl[ae])$|'/;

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

/** With `onlyOwn`, "ofisime" and "beni" count, but "ofisimize" and "yazdığım" do not. */
export const speaksOfWriter = (text, { onlyOwn } = {}) =>
  wordsOf(text).some(({ text: word, key }) => {
    if (notPossessed.is(key)) return false;
    if (OUR.test(word) || THAT_I_DID.test(word) || key === 'bizim') return !onlyOwn;
    return SWAPPED.has(key) && !key.startsWith('si');
  });

/** Whether a thing is someone's, with no word to say whose: "bir nüshasını", but not "staj defterini". */
export const hasUnownedThing = (text) =>
  wordsOf(text).some(({ key }, at, words) => {
    const stem = POSSESSED.exec(key)?.[1];
    if (!stem || key.includes("'") || nounsInN.is(stem)) return false;
    const previous = words[at - 1];
    const endsCompound =
      previous && !previous.mark && !notOwners.is(previous.key) && !IN_A_CASE.test(previous.key);
    return (
      !endsCompound &&
      !words.slice(0, at).some((word) => OWNER.test(word.key) && !notOwners.is(word.key))
    );
  });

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
