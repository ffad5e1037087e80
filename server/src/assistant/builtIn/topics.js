import { wordLists } from '../text/phrases.js';
import { foldInPlace, remembering, tidy, withoutEndMark, wordsOf } from '../text/words.js';
import { calmed } from './casing.js';
import { withoutDays } from './dueDates.js';
import { verbOf } from './turkish/verbs.js';

const { empty } = wordLists('language');
const { bareWish } = wordLists('summary');
const { vague, vagueThing, circumstanceEnd, politeness } = wordLists('turkishAsks');
const { weekdays, months, partOfDay, afterDeadline } = wordLists('dates');

const PREFIXES =
  /^(?:(?:re|fwd?|ynt|[iİ]lt|aw|wg|ac[iİ]l|urgent|önemli|hatırlatma|reminder) ?[:!-] ?|\[[^\]]{0,30}\] ?)+/i;
const SAYS_NOTHING = new RegExp(
  `^(?:..?|[\\d.:,]+|${empty.pattern}|${vague.pattern}|${vagueThing.pattern}|(?:${[weekdays, months, partOfDay, afterDeadline].map((list) => list.pattern).join('|')})(?:y?[ae])?)$`,
);

/** The words that say what a text is about. */
export const topicWordsOf = remembering((text) =>
  wordsOf(text).filter(({ base }) => !SAYS_NOTHING.test(base)),
);

const isStep = ({ key }) => /[iu]p$/.test(key) && verbOf(key.replace(/y?[iu]p$/, ''));

/** The words that say what an ask is about. "Göndermeden önce okuyup imzala" has none. */
export function objectWordsOf({ action, before, words }) {
  const text = action ?? before ?? words;
  const circumstance = before && circumstanceEnd.firstIn(foldInPlace(text));
  const rest = circumstance ? text.slice(circumstance.index + circumstance[0].length) : text;
  return topicWordsOf(politeness.cutFrom(rest)).filter((word) => !isStep(word));
}

/** "Ay sonuna kadar gelse iyi olur" means nothing without the clause that says what. */
export const isBareWish = (text, receivedOn) =>
  Boolean(bareWish.opens(foldInPlace(withoutDays(text, receivedOn))));

/** A word's first letters stand for it under any suffix. */
export const stemOf = ({ base }) => base.slice(0, 5);

/** A subject without "Re:", "ACİL:" or "hk.". */
export const bareSubject = (subject) =>
  calmed(
    tidy(
      withoutEndMark(subject.replace(PREFIXES, '').replace(/(?<=.{8}) \([^()]*\)$/, '')).replace(
        / (hk|hakkında)$/i,
        '',
      ),
    ),
  );
