// What each clause would add to a summary.
import { findDays } from '../../dates/findDays.js';
import { wordLists } from '../../text/phrases.js';
import { foldInPlace, isCapitalised, wordsOf } from '../../text/words.js';
import { troubleIn } from '../priority/kinds.js';
import { stemOf, topicWordsOf } from '../topics.js';

const { currency, outcome, spans } = wordLists('summary');
const { noAction, resolved, selling, sellersTopic } = wordLists('priority');

// About what a mail list shows of a summary, less the length of a word.
const ROW_WIDTH = 52;
const CLOCK = /^\d\d?[:.]\d\d\b(?![.,]\d)/;

/** The `first` fact of a type has its full worth and each next one a `share` of the last. */
const WORTH = {
  task: { first: 400, share: 0.9, inRow: 0 },
  referent: { first: 150, share: 0.5, inRow: 0 },
  money: { first: 90, share: 0.45, inRow: 35 },
  opening: { first: 70, share: 0.5, inRow: 0 },
  day: { first: 65, share: 0.4, inRow: 20 },
  trouble: { first: 65, share: 0.4, inRow: 25 },
  topic: { first: 55, share: 0.7, inRow: 40 },
  number: { first: 55, share: 0.5, inRow: 15 },
  outcome: { first: 30, share: 0.4, inRow: 10 },
  offer: { first: 30, share: 0.5, inRow: 20 },
  time: { first: 20, share: 0.3, inRow: 0 },
  name: { first: 15, share: 0.5, inRow: 0 },
  theme: { first: 10, share: 0.7, inRow: 10 },
  word: { first: 4, share: 0.95, inRow: 3 },
};

function typeOfFigure(text, words, at) {
  const { key, start, end } = words[at];
  if (CLOCK.test(key)) return 'time';
  const hasSign = /[%$€£₺]/.test(text.slice(Math.max(0, start - 1), end + 2));
  return hasSign ||
    [words[at - 1], words[at + 1]].some((beside) => beside && currency.is(beside.base))
    ? 'money'
    : 'number';
}

/**
 * The facts in a text, as `[type, value, offset]`. `topics` are the stems of the subject's words,
 * and `themes` those that the mail repeats.
 */
export function factsIn(text, { topics, themes, receivedOn, isPromotion }) {
  const folded = foldInPlace(text);
  const words = wordsOf(text);
  const days = findDays(text, receivedOn);
  const facts = [];
  const addPhrases = (type, phrases) =>
    facts.push(...phrases.map((phrase) => [type, phrase, folded.indexOf(phrase)]));

  for (const [at, { text: word, key, base, start }] of words.entries()) {
    const topic = topics.find((stem) => key.startsWith(stem));
    if (topic) facts.push(['topic', topic, start]);
    if (at > 0 && isCapitalised(word)) facts.push(['name', base, start]);
    if (/\d/.test(key) && !days.some((day) => start >= day.start && start < day.end))
      facts.push([typeOfFigure(text, words, at), base, start]);
  }
  for (const word of topicWordsOf(text))
    facts.push([themes.has(stemOf(word)) ? 'theme' : 'word', stemOf(word), word.start]);
  for (const { day, isDeadline, start } of days)
    if (day > receivedOn || isDeadline) facts.push(['day', day, start]);

  addPhrases('number', spans.allIn(folded));
  addPhrases('trouble', isPromotion ? [] : troubleIn(folded));
  for (const list of [outcome, resolved, noAction]) addPhrases('outcome', list.allIn(folded));
  for (const list of isPromotion ? [selling, sellersTopic] : [])
    addPhrases('offer', list.allIn(folded));
  return facts;
}

/** The worth of some pieces' facts together. One that is told twice counts once. */
export function worthOf(pieces) {
  const seen = new Map();
  let worth = 0;
  for (const { facts } of pieces) {
    for (const [type, value] of facts) {
      if (!seen.has(type))
        seen.set(type, { values: [], next: WORTH[type].first, share: WORTH[type].share });
      const told = seen.get(type);
      if (told.values.includes(value)) continue;
      told.values.push(value);
      worth += told.next;
      told.next *= told.share;
    }
  }
  return worth;
}

export const rowWorthOf = (facts) =>
  facts.reduce((sum, [type, , offset]) => sum + (offset < ROW_WIDTH ? WORTH[type].inRow : 0), 0);
