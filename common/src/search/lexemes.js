// What a text is found by. PostgreSQL's Turkish stemmer is erratic (kaya → ka), so whole
// folded words are indexed, and it is the query that allows for suffixes.
import { searchLimits } from '../limits.js';
import { fold } from '../turkish.js';

const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
// What holds an address, an invoice number or a file name together.
const JOINERS = '.@_/+-';
const MOST_JOINED = 8;
const LONGEST_LEXEME = 64;
// A tsvector holds a megabyte, and a character takes up to three bytes.
const ALL_LEXEMES_LENGTH = 300_000;

/**
 * A text's words as `{ start, end, joined, lexeme }`. A word that is `joined` to the next carries
 * it along in its lexeme: "FTR-2027/42" gives "ftr.2027.42", "2027.42" and "42".
 */
export function wordsOf(text) {
  const words = [];
  for (const { 0: word, index } of text.slice(0, searchLimits.textLength).matchAll(WORD)) {
    const lexeme = fold(word).replace(/[^\p{L}\p{N}]/gu, '');
    if (lexeme) words.push({ start: index, end: index + word.length, joined: false, lexeme });
  }
  words.forEach((word, index) => {
    word.joined = words[index + 1]?.start === word.end + 1 && JOINERS.includes(text[word.end]);
  });
  words.forEach((word, index) => {
    for (let last = index; words[last].joined && last + 1 < index + MOST_JOINED; last += 1)
      word.lexeme += `.${words[last + 1].lexeme}`;
    word.lexeme = word.lexeme.slice(0, LONGEST_LEXEME);
  });
  return words;
}

/** The text's distinct lexemes. Store them with `array_to_tsvector($1)`. */
export function lexemesOf(text) {
  const lexemes = new Set(wordsOf(text).map((word) => word.lexeme));
  let length = 0;
  return [...lexemes].filter((lexeme) => (length += lexeme.length) <= ALL_LEXEMES_LENGTH);
}
