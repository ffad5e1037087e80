// Asks that have a verb of their own: "gönderir misiniz", "göndermenizi rica ederim", "gönder".
import { asWholeWords, patternOf, wordLists } from '../../text/phrases.js';
import { foldInPlace, lowerTurkish, wordsOf } from '../../text/words.js';
import { isPredicate } from './clauses.js';
import { ANY_ENDING, FORMS } from './forms.js';
import { hasOwnObject } from './steps.js';
import { commandOf, verbOf } from './verbs.js';

const { afterCommand, pending, ungoverned, governingNouns, harmless } = wordLists('turkishAsks');
const { notStems } = wordLists('verbs');

const VERBAL_NOUN = patternOf(['mAnIz(I)', 'mAnI', 'mAsI(nI)']);
const LINKED = new RegExp(`(?<![a-z'])([a-z]+?)(${VERBAL_NOUN})(?:[,;] (?:ve )?| ve )`, 'g');
const ALTERNATIVE = asWholeWords(
  `([a-z]+?)(?:${VERBAL_NOUN}|y?[iu]n(?:[iu]z)?),? (?:veya|ya da|yahut)`,
);
const SPANS_ANOTHER = new RegExp(`^m[ae]\\S+ .*${VERBAL_NOUN} `);
const READERS = /n[iu]z[iu]\b|\bs(iz|en)den\b/;
const TRAILING = new RegExp(`(?:,? ${afterCommand.pattern}){0,4}(?: \\([^()]*\\))?$`);

/** The verb whose stem a pattern cut off, one letter too early where the stem ends in a vowel or y. */
function verbAt(text, start, stem, anyVerb) {
  const longer = foldInPlace(text.slice(start, start + stem.length + 1));
  const known = verbOf(stem) ?? (/[aeiuy]$/.test(longer) ? verbOf(longer) : undefined);
  const isNegative = /m[ae]$/.test(stem);
  if (known || !anyVerb || isNegative) return known;
  return lowerTurkish(text.slice(start, start + (/l[ae]$/.test(longer) ? longer : stem).length));
}

/** "Formu doldurmanızı, faturayı da ödemenizi rica ederim" asks for two things under one ending. */
function linkedAsks(before, asking, last) {
  const asks = [];
  let from = 0;
  for (const { 0: words, 1: stem, 2: ending, index } of foldInPlace(before).matchAll(LINKED)) {
    const isPassive = ending[2] === 's';
    const verb = isPassive
      ? /((?<!b)[iu]l|[aeiu]n)$/.test(stem) && verbAt(before, index, stem, true)
      : verbOf(stem);
    if (verb && isPassive === (last.kind === 'passive')) {
      const own = before.slice(from, index + stem.length + ending.length);
      asks.push({ ...last, before: before.slice(from, index), words: own, verb });
      from = index + words.length;
    }
  }
  if (asks.length === 0) return [{ ...last, before }];
  return [...asks, { ...last, before: before.slice(from), words: before.slice(from) + asking }];
}

/** Speech puts words after the verb: "gönderir misin raporu yarına kadar". */
function afterthought(text) {
  const words = wordsOf(text);
  const belongs =
    /^ [^,(:]+$/.test(text) &&
    words.length < 6 &&
    /([aeiu]|kadar|yarin|bugun)$/.test(words.at(-1)?.key);
  return belongs && !words.some((word) => isPredicate(word) || word.key === 'diye') ? text : '';
}

/** "Onaylamanız veya reddetmeniz" leaves a choice of two verbs. A longer choice is quoted. */
function withAlternative(ask) {
  const match = ALTERNATIVE.exec(foldInPlace(ask.before));
  if (!match || !(verbOf(match[1]) || ask.kind === 'passive')) return ask;
  const isBesideVerb = !ask.before.slice(match.index + match[0].length).trim();
  const orVerb = isBesideVerb && verbOf(match[1]);
  return orVerb
    ? { ...ask, orVerb, before: ask.before.slice(0, match.index) }
    : { kind: 'quote', strength: ask.strength };
}

/** Whether a match only looks like a request. `rest` is the clause from the end of its stem. */
function isFalseMatch(words, stem, before, rest) {
  const following = /^m[ae]\S* (.*)/.exec(rest)?.[1];
  if (following === undefined) return false;
  // "Açıklamanızı bekliyoruz" awaits a thing, "nedenini açıklamanızı bekliyoruz" an act.
  const isNoun =
    notStems.is(stem) &&
    rest[2] === 'n' &&
    !governingNouns.opens(following) &&
    !(verbOf(stem) && hasOwnObject({ before }));
  const isPurpose = following.startsWith('icin ') && !governingNouns.opens(following.slice(5));
  return (
    isNoun ||
    isPurpose ||
    Boolean(ungoverned.opens(following)) ||
    SPANS_ANOTHER.test(words.slice(stem.length))
  );
}

export function inflectedAsks(text, folded) {
  if (!ANY_ENDING.test(folded)) return null;
  for (const { pattern, ending, anyVerb, inverts, quoted, ask } of FORMS) {
    if (!ending.test(folded)) continue;
    pattern.lastIndex = 0;
    for (let match = pattern.exec(folded); match; match = pattern.exec(folded)) {
      const { 0: words, index } = match;
      const stem = match.slice(1).find(Boolean);
      pattern.lastIndex = index + stem.length;
      const verb = verbAt(text, index, stem, anyVerb);
      const [before, rest] = [text.slice(0, index), folded.slice(pattern.lastIndex)];
      if (!verb || (ask.warns ? harmless.isIn(folded) : isFalseMatch(words, stem, before, rest)))
        continue;
      // "Görürseniz" only supposes.
      if (verb === 'gör' && ask.strength === 'dated') continue;
      if (ask.kind === 'joint' && folded.startsWith(' diye', index + words.length)) continue;
      // "Teklifinizi alabilir miyiz?" awaits the reader's thing; nobody is asked to take it.
      if (ask.kind === 'joint' && words.startsWith('alabilir') && READERS.test(folded)) continue;
      if (quoted)
        return [{ kind: 'quote', strength: pending.isIn(folded) ? 'firm' : ask.strength }];
      const moved = inverts ? afterthought(text.slice(index + words.length)) : '';
      const asking = text.slice(index, index + words.length);
      return linkedAsks(before + moved, asking, { ...ask, verb }).map(withAlternative);
    }
  }
  return null;
}

export function plainCommand(text, folded) {
  const words = wordsOf(text.slice(0, folded.search(TRAILING)));
  // The object may stand before a particle: "dökümünü de çıkar".
  const places = /^d[ae]$/.test(words.at(-2)?.key) ? [-2, -3] : [-2];
  const verb =
    words.length > 0 && places.map((at) => commandOf(words.at(-1), words.at(at))).find(Boolean);
  if (!verb) return null;
  const before = text.slice(0, words.at(-1).start);
  return [withAlternative({ kind: 'command', strength: 'firm', verb, before })];
}
