import { isFirstName, nameWordsOf } from '../../text/names.js';
import { wordLists } from '../../text/phrases.js';
import { foldInPlace, isCapitalised, tidy, wordsOf } from '../../text/words.js';

const { hello, group, anyone, titleAfter, titleBefore, alsoWords } = wordLists('names');
const { empty } = wordLists('language');

const LONGEST_ADDRESS = 100;
const SALUTATION = /^[^,!?\n]{1,70},\n/;
const AFTER_ADDRESS = /^( \([^()\n]*\)(?=,))?[\s,:;!.→–—]*(?:(?<!\n)->? )?/;
const PHRASES = Object.entries({ hello, group, anyone });

function roleOf(word, next, last, ownNames) {
  if (ownNames.includes(word.key.replace(/-san$|'?c[iu](g[iu])?m$/, '')))
    return last?.role === 'other' && !last.mark ? 'surname' : 'reader';
  if (titleAfter.is(word.key) || titleBefore.is(word.key)) return 'title';
  if (last && /^(ve|and)$/.test(word.key)) return 'link';
  // "Hallettim abi" and "tamam hocam" name nobody.
  const isTitled =
    next &&
    !word.mark &&
    titleAfter.is(next.key) &&
    (isFirstName(word.key) || isCapitalised(next.text) || /^(bey|hanim)$/.test(next.key));
  const followsName = last && !last.mark && ['reader', 'other', 'surname'].includes(last.role);
  if (followsName) return isCapitalised(word.text) && word.key === word.base ? 'surname' : null;
  if (isTitled || (isCapitalised(word.text) && isFirstName(word.key))) return 'other';
  const isGreeted =
    last && /^\.?$/.test(last.mark) && (last.role === 'hello' || titleBefore.is(last.key));
  return isGreeted && isCapitalised(word.text) ? 'other' : null;
}

/** The opening words that greet or name someone, each with its role. */
function addressParts(line, ownNames) {
  const folded = foldInPlace(line);
  const words = wordsOf(line);
  const parts = [];
  for (let at = 0; at < words.length; at += 1) {
    const rest = folded.slice(words[at].start);
    const [phraseRole, list] = PHRASES.find(([, each]) => each.opens(rest)) ?? [];
    const role = phraseRole ?? roleOf(words[at], words[at + 1], parts.at(-1), ownNames);
    if (!role) break;
    if (list) at += list.opens(rest).split(' ').length - 1;
    parts.push({ role, next: words[at + 1], ...words[at] });
  }
  return parts;
}

function closesAddress({ role, key, mark, next }, at, parts) {
  if (role === 'link' || titleBefore.is(key)) return false;
  if (!next || /^[,:;!.(→–—-]/.test(mark) || /^(sen|siz)(den)?$/.test(next.key)) return true;
  if (role === 'hello') return !/^(sayin|degerli|sevgili|kiymetli|dear|morning)$/.test(key);
  if (role === 'reader')
    return at === 0 && parts.length === 1 && (!alsoWords.is(key) || empty.is(next.key));
  return (
    role === 'title' &&
    (parts[at - 1]?.role === 'reader' || /^(abi|abla|hocam|sefim|mudurum)$/.test(key))
  );
}

function audienceOf(parts) {
  const roles = parts.map((part) => part.role);
  return ['reader', 'anyone', 'group', 'other'].find((role) => roles.includes(role)) ?? null;
}

function namesARole(parts) {
  const names = parts.filter(({ role }) => role === 'other' || role === 'surname');
  if (names.length === 0 || isFirstName(names[0].key) || parts.some(({ role }) => role === 'title'))
    return false;
  return (
    /^(sayin|degerli|sevgili|kiymetli)$/.test(parts[0].key) ||
    (/(er|or|s|team)$/.test(names.at(-1).key) && names.length > 1)
  );
}

/** "Sayın Satın Alma Müdürü," has a line to itself, so its words need not be known ones. */
function audienceOfSalutation(line, ownNames) {
  if (wordsOf(line).some((word) => ownNames.includes(word.key))) return 'reader';
  return group.isIn(foldInPlace(line)) ? 'group' : 'anyone';
}

/**
 * Reads "Deniz Bey merhaba," or "Arkadaşlar," off the start of a text. `audience` is 'reader',
 * 'group', 'other' or 'anyone', or null when nobody is named; `name` is the other's, and `rest` what follows.
 */
export function readAddress(text, owner) {
  const ownNames = nameWordsOf(owner?.name).map((word) => word.key);
  const [line] = text.slice(0, LONGEST_ADDRESS).split('\n');
  const parts = addressParts(line, ownNames);
  const address = parts.slice(0, parts.findLastIndex(closesAddress) + 1);
  const restAfter = (end) => text.slice(end).replace(AFTER_ADDRESS, '');

  if (
    parts[0]?.role === 'hello' &&
    SALUTATION.test(text) &&
    (parts.at(-1).next || namesARole(parts))
  )
    return { audience: audienceOfSalutation(line, ownNames), rest: restAfter(line.length) };
  const other = address.findIndex((part) => part.role === 'other');
  const name = address
    .slice(other, other + 2)
    .filter((part) => ['other', 'title'].includes(part.role));
  return {
    audience: audienceOf(address),
    name: name.map((part) => part.text).join(' '),
    rest: address.length > 0 ? restAfter(address.at(-1).end) : text,
  };
}

/** The text less the reader's name, if it names them as a doer: "Bütçe (Deniz)", "Deniz Bey hazırlayacak". */
export function withoutReader(text, owner) {
  const ownNames = nameWordsOf(owner?.name).map((word) => word.key);
  const words = wordsOf(text);
  const first = words.findIndex((word) => word.base === ownNames[0] && isCapitalised(word.text));
  if (first < 0) return null;
  let last = first;
  while (
    words[last + 1] &&
    (ownNames.includes(words[last + 1].base) || titleAfter.is(words[last + 1].base))
  )
    last += 1;
  if (words[last + 1]?.key === 'ile') return null;
  const before = text.slice(0, words[first].start).replace(/(sorumlu|owner): $/i, '');
  return {
    text: tidy(before + text.slice(words[last].end).replace(/^( ?[,:→]| ?->| d[ae]\b)/, '')),
    isSubject: words[last].key === words[last].base,
  };
}
