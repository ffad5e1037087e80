// An English ask, reworded as a to-do, as a line of a summary, and as an answer.
import { tableOf, wordLists } from '../../text/phrases.js';
import { foldInPlace, mapWords, tidy } from '../../text/words.js';
import { withoutDeadline } from '../dueDates.js';

const { haste, swapped, filler, purpose } = wordLists('englishAsks');
const SWAPPED = tableOf(swapped);

const withoutPurpose = (words) => tidy(words.slice(0, purpose.firstIn(foldInPlace(words))?.index));

export function asTodo(ask, { receivedOn, writer }) {
  if (ask.kind === 'question') return `Answer: ${ask.words}?`;
  if (!ask.verb) return filler.cutFromStart(ask.words);
  const object = haste
    .cutFrom(withoutDeadline(withoutPurpose(ask.before), receivedOn))
    .replace(/\b(me|us)\b/g, writer?.split(' ')[0] ?? 'them')
    .replace(/\b(my|our)\b/g, 'their');
  return tidy(`${ask.verb} ${object}`);
}

export const asReport = (ask) =>
  ask.verb &&
  !ask.isImplied &&
  ask.strength === 'firm' &&
  ask.words.endsWith(ask.before) &&
  !/\d|day\b/.test(ask.words.slice(0, -ask.before.length))
    ? tidy(`Please ${ask.verb} ${ask.before.replace(/,? please\b/, '')}`)
    : null;

/** Null where "you" or a form of "be" would need more than a swap of words. */
function answered({ verb, before }) {
  const object = verb && haste.cutFrom(withoutPurpose(before));
  if (!verb || /\b(i am|i was|i'm|(to|for|with|from|suits?) you)\b/i.test(object)) return null;
  return tidy(
    `${verb} ${mapWords(object, (word, key) => (key === 'you' ? 'we' : (word !== 'US' && SWAPPED.get(key)) || word))}`,
  );
}

export function asPromise(ask, { isLate, receivedOn }) {
  const action = answered(ask);
  return (
    action &&
    `I will ${isLate ? withoutDeadline(action, receivedOn, { keepsClock: false }) : action}`
  );
}

export function asRefusal(ask) {
  const action = answered(ask);
  return action && `I will not be able to ${action.replace(/\bnot? later than\b/, 'by')}`;
}
