import { languageOf } from '../../text/language.js';
import { wordLists } from '../../text/phrases.js';
import { readSentences } from '../../text/sentences.js';
import { foldInPlace, withoutEndMark, wordsOf } from '../../text/words.js';
import { readAddress } from './addressing.js';
import { calmed } from '../casing.js';
import { GRAMMARS } from './grammars.js';

const { aimedAtMachine } = wordLists('summary');
const { letterhead } = wordLists('layout');

const MOST_SENTENCES = 120;
const MOST_CLAUSES = 200;
const LONGEST_SENTENCE = 700;

const isInsideMarks = (text) => /\([^)]*$|“[^”]*$/.test(text) || text.split('"').length % 2 === 0;

function clausesOf(sentence) {
  const { text, grammar } = sentence;
  const words = wordsOf(text);
  const ends = grammar
    .clauseEnds(words)
    .filter(
      (at) =>
        !isInsideMarks(text.slice(0, words[at].end)) &&
        !(sentence.isField && words[at].mark === ':'),
    );
  return [-1, ...ends].map((previous, at) => {
    const start = previous < 0 ? 0 : text.lastIndexOf(' ', words[previous + 1].start) + 1;
    const end = at < ends.length ? words[ends[at]].end : text.length;
    const own = withoutEndMark(text.slice(Math.max(start, words[previous]?.end ?? 0), end));
    return {
      text: own,
      folded: foldInPlace(own),
      sentence,
      opensSentence: at === 0,
      mark: words[ends[at]]?.mark ?? text.at(-1),
      // Filled in later. Copying clauses to add these would give each its own shape, which is slow.
      index: 0,
      previous: null,
      unaddressed: own,
      asks: [],
      items: [],
    };
  });
}

/** A greeting may take two lines: "Merhaba," and then "Deniz Bey,". */
function readGreeting(text, owner) {
  const first = readAddress(text, owner);
  const second = readAddress(first.rest, owner);
  const isGreeting = !first.audience || !second.audience;
  return isGreeting ? { ...(first.audience ? first : second), rest: second.rest } : first;
}

/** Whom a text greets, and its clauses in order. Each sentence is read in its own language. */
export function readText(text, { owner, language }) {
  const { audience, name, rest } = readGreeting(text, owner);
  const clauses = readSentences(rest)
    .slice(0, MOST_SENTENCES)
    .filter((sentence) => !letterhead.opens(foldInPlace(sentence.text.slice(0, 200))))
    .map((sentence) => {
      const own = calmed(sentence.text.slice(0, LONGEST_SENTENCE)).replace(
        / ?(?:[:;]-?[)D]|\p{Extended_Pictographic})+$/u,
        '',
      );
      const spoken = languageOf(own, language);
      const { line, isItem, isField } = sentence;
      return { line, isItem, isField, text: own, language: spoken, grammar: GRAMMARS[spoken] };
    })
    .flatMap(clausesOf);
  const planted = clauses
    .filter((clause) => aimedAtMachine.isIn(clause.folded))
    .map((clause) => clause.sentence.line);
  const kept = clauses
    .filter((clause) => clause.text && !planted.includes(clause.sentence.line))
    .slice(0, MOST_CLAUSES);
  kept.forEach((clause, index) => Object.assign(clause, { index, previous: kept[index - 1] }));
  return { audience, addressee: audience === 'other' ? name : null, clauses: kept };
}
