import { patternOf, wordLists } from '../../text/phrases.js';
import { suffixAfter } from '../../text/suffixes.js';
import { foldInPlace } from '../../text/words.js';

const { stems, softening, alsoNouns, onlyVerbs, notBeforeCommand } = wordLists('verbs');

const softened = (verb) => (softening.entries.includes(verb) ? `${verb.slice(0, -1)}d` : verb);

/** A verb with a suffix in the notation of `suffixAfter`: "et" and "(y)AcAğIm" give "edeceğim". */
export function conjugate(verb, suffix) {
  const ending = suffixAfter(verb, suffix);
  return (/^[aeıiuü]/.test(ending) ? softened(verb) : verb) + ending;
}

function causativeOf(verb) {
  const isLong = verb.match(/[aeıioöuü]/g).length > 1;
  return conjugate(verb, isLong && /[aeıioöuülr]$/.test(verb) ? 't' : 'DIr');
}

const listed = [...stems.entries, ...softening.entries];
const causatives = listed.map(causativeOf);
const VERBS = new Map(
  [...causatives.map(causativeOf), ...causatives, ...listed].map((verb) => [
    foldInPlace(verb),
    verb,
  ]),
);
const SOFTENED = new Map(softening.entries.map((verb) => [foldInPlace(softened(verb)), verb]));

/** The properly spelt verb for a folded stem, if it is a known one. */
export const verbOf = (stem) => VERBS.get(stem) ?? SOFTENED.get(stem);

const LONGEST_STEM = 16;
const TENSES = new RegExp(
  `^${patternOf(['(Il)(In)(n)((y)Abil)(((y)A)mA)'])}${patternOf([
    'DI(m)(k)(n)(nIz)(lAr)',
    '(A)(I)r(Im)(Iz)(sIn)(sInIz)(lAr)(dI)(dIm)',
    'z(dI)(dIm)',
    '(y)AlIm',
    '(y)AyIm',
    'sIn(lAr)',
    '(y)Iver(in)',
    'sAn(Iz)A',
    '(y)(I)cAm/(y)(I)cAz',
  ])}$`,
);
const SURE_TENSES = new RegExp(
  `..${patternOf(['Iyor(Im)(Iz)(sIn)(sInIz)(lAr)(dI)(dIm)(dIk)(mIş)', 'Iyo(m)(z)(lAr)', 'AcAğI(m)(z)', 'AcAktIr', 'mIştIr', 'mAktAdIr', 'mAktAyIz'])}(?<!g[iu])$`,
);
const LIKELY_TENSES = new RegExp(
  `..${patternOf(['AcAk(lAr)(sIn)(sInIz)(mIş)', 'mIş(lAr)(tI)(tIm)(tIk)', 'mAlI(yIz)(sIn)(sInIz)', 'DIr', 'lAndI', 'IldI', 'lAdI(m)(k)', 'rmIs(I)n(Iz)', 'DAyIm', 'DAyIz'])}$`,
);

function hasKnownStem(key) {
  // The past tense takes t only after a voiceless sound: "toplantı" and "üretim" are nouns.
  if (/[^cfhkpst]t[iu]([mkn]|n[iu]z|l[ae]r)?$/.test(key)) return false;
  for (let length = Math.min(key.length - 1, LONGEST_STEM); length > 1; length -= 1) {
    if (TENSES.test(key.slice(length)) && verbOf(key.slice(0, length))) return true;
  }
  return false;
}

/** Whether a folded word is a finite verb wherever it stands. */
export const isSurelyFinite = (key) =>
  SURE_TENSES.test(key) ||
  /m[iu]s[iu]?n([iu]z)?$/.test(key) ||
  (/[dt][iu][mk]?$/.test(key) && hasKnownStem(key));

/** Whether it is one when a pause follows: "gelecek" may also be an adjective. */
export const mayBeFinite = (key) =>
  isSurelyFinite(key) || LIKELY_TENSES.test(key) || hasKnownStem(key);

export const isPast = (key) =>
  /([dt][iu]([mk]|n[iu]z|l[ae]r)?|m[iu]s(t[iu]r)?)$/.test(key) && mayBeFinite(key);

/** "Şöyle" folds like "söyle", but nobody types a Turkish letter that a word lacks. */
const isSpeltOtherwise = (word, verb) =>
  [...word.toLowerCase().slice(0, verb.length)].some(
    (letter, at) => 'çğöşü'.includes(letter) && letter !== verb[at],
  );

/** The verb, if the word is a command (gönder, gönderin, gönderiniz) after the word `previous`. */
export function commandOf({ text, key, mark }, previous) {
  const verb =
    VERBS.get(key) ??
    [/y[iu]n([iu]z)?$/, /[iu]n([iu]z)?$/]
      .filter((ending) => ending.test(key))
      .map((ending) => verbOf(key.replace(ending, '')))
      .find(Boolean);
  const isInName = previous && !previous.mark && /^\p{Lu}\p{Ll}/u.test(text);
  if (!verb || isInName || isSpeltOtherwise(text, verb) || text + mark === 'soyle:')
    return undefined;
  if (/^(cikar|gider)$/.test(key) && !/[iu]$|[dt][ae]n$|^kadar$/.test(previous?.key))
    return undefined; // Also "it leaves", "it goes".
  if (!alsoNouns.is(key)) return verb;
  const followsObject =
    previous &&
    !previous.mark &&
    !notBeforeCommand.is(previous.key) &&
    (key === 'et' ||
      /([aeiu]|[dt][ae]n|bugun|yarin|hemen|lutfen|kadar|acil|tekrar|mesaj|mail)$/.test(
        previous.key,
      ));
  return followsObject ? verb : undefined;
}

const ONLY_VERBS = new Set(onlyVerbs.entries.flatMap((verb) => [verb, causativeOf(verb)]));

/** "Veriniz" and "gönderiniz" are also your data and your parcel. */
export const isSurelyCommand = (word, previous) =>
  !/^(ver|gonder)iniz$/.test(word.key) && ONLY_VERBS.has(commandOf(word, previous));

export const endsInPast = (folded) => isPast(folded.slice(folded.lastIndexOf(' ') + 1));
