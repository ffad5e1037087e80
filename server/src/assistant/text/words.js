import { fold } from '@turna/common/turkish';

/** Many rules read the same clause, so a function of text remembers its last few answers. */
export function remembering(work, most = 200) {
  const answers = new Map();
  return (text) => {
    let answer = answers.get(text);
    if (answer === undefined) {
      if (answers.size >= most) answers.clear();
      answer = work(text);
      answers.set(text, answer);
    }
    return answer;
  };
}

const foldedCodes = new Uint16Array(2 ** 16);

function foldCode(code) {
  const folded = fold(String.fromCharCode(code).replace(/[’‘´]/, "'"));
  return folded.length === 1 ? folded.charCodeAt(0) : code;
}

/**
 * Folds letter for letter, so that one rule serves text typed with or without Turkish letters,
 * and what it finds has the same offsets in the original.
 */
export const foldInPlace = remembering((text) => {
  const codes = new Array(text.length);
  for (let at = 0; at < text.length; at += 1) {
    const code = text.charCodeAt(at);
    codes[at] = foldedCodes[code] ||= foldCode(code);
  }
  return String.fromCharCode(...codes);
});

const WORD = /[\p{L}\p{N}]+(?:(?:['’-]|(?<=\d)[.,:/](?=\d))[\p{L}\p{N}]+)*/gu;

/**
 * A text's words. `key` is the folded word, `base` the same up to any apostrophe,
 * and `mark` the punctuation between it and the next word.
 */
export const wordsOf = remembering((text) => {
  const folded = foldInPlace(text);
  const words = [];
  for (let match = WORD.exec(text); match;) {
    const { 0: word, index: start } = match;
    const end = start + word.length;
    const key = folded.slice(start, end);
    const apostrophe = key.indexOf("'");
    match = WORD.exec(text);
    const mark = text.slice(end, match?.index).trim();
    words.push({
      text: word,
      key,
      base: apostrophe < 0 ? key : key.slice(0, apostrophe),
      start,
      end,
      mark,
    });
  }
  return words;
});

/** The text with each word put through `change(word, key)`. */
export const mapWords = (text, change) =>
  text.replace(WORD, (word) => change(word, foldInPlace(word)));

export const isCapitalised = (word) => /^\p{Lu}/u.test(word);

export const lowerTurkish = (text) => text.replaceAll('I', 'ı').replaceAll('İ', 'i').toLowerCase();

/** Closes the gaps and drops the stray punctuation that cutting words out leaves. */
export const tidy = (text) =>
  text
    .replace(/\( *\)/g, '')
    .replace(/ +/g, ' ')
    .replace(/ (?=[,;.?!](?: |$))/g, '')
    .replace(/,+/g, ',')
    .replace(/^[ ,;:.!–—-]+|[ ,;:–—-]+$/g, '');

export const withoutEndMark = (text) => text.replace(/(?<![ .!?…,;:])[ .!?…,;:]+$/, '');
