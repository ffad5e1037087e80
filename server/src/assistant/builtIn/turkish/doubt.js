// Where the grammar of a request is in doubt, it is quoted rather than reworded.
import { wordLists } from '../../text/phrases.js';
import { foldInPlace, wordsOf } from '../../text/words.js';
import { lacksTurkishLetters } from '../casing.js';
import { hasUnownedThing } from './persons.js';
import { isSurelyFinite } from './verbs.js';

const { innerClause, reporting } = wordLists('turkishAsks');

const LONGEST_UNMARKED = 6;
const NOT_TO_SEN = /n[iu]z|[^s][iu]n$|[ae]c[ae]k$/;

const holdsClause = (words) =>
  words.some(
    ({ key }, at) => (innerClause.is(key) || isSurelyFinite(key)) && words[at + 1]?.key !== 'diye',
  );

const mayRunOn = (words, sentence) =>
  words.length > LONGEST_UNMARKED && !sentence.includes(',') && lacksTurkishLetters(sentence);

/** Whether the words before the verb may hold more than its own: a question, a clause, a subject. */
export const mayBeMisread = ({ verb, before, clause }) =>
  Boolean(verb) &&
  (holdsClause(wordsOf(before)) ||
    reporting.isIn(clause.folded) ||
    mayRunOn(wordsOf(before), clause.sentence.text));

/** Unless the request says "siz", "ekibine" may be "to your team" as well as "to their team". */
const maySaySen = ({ kind, before, words }) =>
  kind === 'command' && !NOT_TO_SEN.test(foldInPlace(words)) && hasUnownedThing(before);

/** Whether the request cannot safely be put in another person: "göndermeniz", "göndereceğim". */
export const isUnturnable = (ask) => mayBeMisread(ask) || maySaySen(ask);
