import { wordLists } from '../text/phrases.js';
import { remembering, tidy, withoutEndMark, wordsOf } from '../text/words.js';
import { calmed } from './casing.js';

const { empty } = wordLists('language');
const { vague, vagueThing } = wordLists('turkishAsks');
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
