import { setOf, wordLists } from './phrases.js';
import { isCapitalised, wordsOf } from './words.js';

const lists = wordLists('names');
const { weekdays, months } = wordLists('dates');
const [WOMEN, MEN, OTHERS, ALSO_WORDS, SELDOM_PEOPLE] = [
  'women',
  'men',
  'others',
  'alsoWords',
  'seldomPeople',
].map((name) => setOf(lists[name]));
const TITLE = new RegExp(
  `^(${lists.titleAfter.pattern})'?(?:y?[aeiu]|n?[iu]n|[dt][ae]n?|y?l[ae])?$`,
);

const isListed = (key) => WOMEN.has(key) || MEN.has(key) || OTHERS.has(key);

/** A listed name, or one made from it: Mertcan, Elifnur. */
export const isFirstName = (key) =>
  isListed(key) || isListed(key.replace(/(can|han|nur|gul|naz)$/, ''));

/** "Hanım" or "Bey" for a folded first name that only one sex bears. */
export const titleFor = (key) => (WOMEN.has(key) && 'Hanım') || (MEN.has(key) && 'Bey') || null;

/** The words of a display name, without "Dr." or what follows a bar, dash or bracket. */
export const nameWordsOf = (name) =>
  wordsOf((name ?? '').split(/ [|(–-]/)[0]).filter((word) => !lists.titleBefore.is(word.key));

/** A sender's name if it is a person's, else null. */
export function personName({ name, email }) {
  const words = nameWordsOf(name);
  if (
    words.length === 0 ||
    words.length > 4 ||
    words.some((word) => lists.organisation.is(word.key))
  )
    return null;
  const [mailbox, domain = ''] = email.toLowerCase().split('@');
  const ownsMailbox =
    words.length > 1 &&
    words.some(({ key }) => key.length > 2 && mailbox.includes(key)) &&
    !domain.includes(words[0].key);
  return isFirstName(words[0].key) || ownsMailbox ? words.map((word) => word.text).join(' ') : null;
}

const bare = (word) => word.text.slice(0, word.base.length);
const runsOn = (word, next) => Boolean(next) && !word.mark && word.key === word.base;

const isNameLike = (word) =>
  /^\p{Lu}\p{Ll}+$/u.test(bare(word)) &&
  ![lists.places, weekdays, months].some((list) => list.is(word.base));

/** An unlisted name shows by its place: "call Niamh", "Niamh'a sor". */
function standsAsName(words, at) {
  const [previous, word] = [words[at - 1], words[at]];
  const opensSentence = !previous || /[.!?]/.test(previous.mark);
  const continuesName = at > 1 && !previous.mark && isCapitalised(previous.text);
  if (!isNameLike(word) || continuesName || (opensSentence && word.key === word.base)) return false;
  const around = words
    .slice(Math.max(0, at - 2), at + 3)
    .map((each) => (each === word ? 'name' : each.key));
  const isAsked =
    /'y?[ae]$/.test(word.key) && words.slice(at).some(({ key }) => lists.speakingTo.is(key));
  return isAsked || lists.personFrame.isIn(around.join(' '));
}

function isUntitledName(words, at, known) {
  const [previous, word, next] = [words[at - 1], words[at], words[at + 1]];
  if (!isCapitalised(word.text)) return false;
  if (previous && lists.titleBefore.is(previous.key)) return !lists.titleBefore.is(word.key);
  const isKnown = known.includes(word.base);
  if (!isKnown && !isFirstName(word.base)) return standsAsName(words, at);

  const isAccompanied = /'y?l[ae]$/.test(word.key) || /^(ile|ve)$/.test(next?.key);
  const isSource = /'[dt][ae]n$/.test(word.key) && /^(al|iste|ogren)/.test(next?.key);
  if (!isKnown && SELDOM_PEOPLE.has(word.base))
    return !/^\d/.test(previous?.key) && (isAccompanied || isSource);
  return at > 0 || !ALSO_WORDS.has(word.base) || isAccompanied || word.key !== word.base;
}

/** The people whom a text names: "Ayşe", "Can Bey", "Selin Koç". `known` holds more folded first names. */
export function peopleIn(text, known = []) {
  const words = wordsOf(text.replace(/-san\b/g, ''));
  const people = [];
  for (let at = 0; at < words.length; at += 1) {
    const [word, next] = [words[at], words[at + 1]];
    const title = runsOn(word, next) && TITLE.exec(next.key)?.[1];
    const isTitled =
      title &&
      (isFirstName(word.key) ||
        (isCapitalised(word.text) &&
          isCapitalised(next.text) &&
          /^(bey|hanim|usta|hoca)/.test(title)));
    if (isTitled) {
      people.push(`${word.text} ${next.text.slice(0, title.length)}`);
      at += 1;
    } else if (isUntitledName(words, at, known)) {
      const start = at;
      while (runsOn(words[at], words[at + 1]) && isNameLike(words[at + 1])) at += 1;
      const run = words.slice(start, at + 1);
      if (!run.some((each) => lists.organisation.is(each.base)))
        people.push(run.slice(0, 3).map(bare).join(' '));
    }
  }
  return [...new Set(people)];
}
