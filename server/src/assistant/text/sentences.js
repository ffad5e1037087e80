import { setOf, wordLists } from './phrases.js';
import { foldInPlace, isCapitalised } from './words.js';

const ABBREVIATIONS = setOf(wordLists('layout').abbreviation);
const ENDS_IN_DAY = new RegExp(
  `(${wordLists('dates').months.pattern}|saat|yuzde|\\bat|week) \\d+$`,
);
const BULLET =
  /^(?:[-–—*•·▪►→✓]+ ?(?!\d+ )|[-–*•] |\d{1,2}\) ?|\d{1,2}\.\d\.? (?=\p{Lu}\p{Ll})|\d{1,2} ?- |[a-h]\) )/u;
const NUMBERED = /^\d{1,2}\. /;
const FIELD = /^[^:.!?,]{2,32}(:| →| ->) \S/;
const POSSIBLE_END = /(?<![.!?…])[.!?…]+["”)]? | (?=\d\) )|\p{Extended_Pictographic} (?=\p{Lu})/gu;
// Mail programs wrap plain text at about 70 columns, so a shorter line was ended on purpose.
const WRAPPED_LINE = 55;

const runsOn = (previous, line) =>
  previous.length >= WRAPPED_LINE && !/[.!?:]$/.test(previous) && !FIELD.test(line);

/** Paragraphs, list items and "Label: value" lines, each on one line. */
function blocksOf(text) {
  const lines = text.split('\n').map((each) => each.trim());
  const isWrapped = lines.some(
    (line, at) => at > 0 && /^\p{Ll}/u.test(line) && runsOn(lines[at - 1], line),
  );
  const blocks = [];
  let previous = '';
  for (const line of lines) {
    const last = blocks.at(-1);
    // "3. çeyrek raporu" opens with an ordinal, not with a list's number.
    const isListed = last?.isItem || last?.text.endsWith(':') || line.startsWith('1. ');
    const marker = (BULLET.exec(line) ?? (isListed ? NUMBERED.exec(line) : null))?.[0];
    if (line && !marker && isWrapped && runsOn(previous, line)) last.text += ` ${line}`;
    else if (line) blocks.push({ text: line.slice(marker?.length), isItem: Boolean(marker) });
    previous = line;
  }
  return blocks;
}

function endsSentence(text, { 0: mark, index }) {
  const next = text.slice(index + mark.length, index + mark.length + 2);
  if (/["”)]/.test(mark)) return isCapitalised(next);
  if (mark !== '. ') return true;
  const word = text.slice(text.lastIndexOf(' ', index) + 1, index).replace(/^[("“]/, '');
  if (
    /^\d+$/.test(word) &&
    ENDS_IN_DAY.test(foldInPlace(text.slice(Math.max(0, index - 14), index)))
  )
    return isCapitalised(next);
  if (ABBREVIATIONS.has(foldInPlace(word)) || /^(\d{1,2}|\p{L}|[IVX]+)$/u.test(word)) return false;
  return isCapitalised(next) || !/\d$/.test(word);
}

function split(text) {
  const ends = [...text.matchAll(POSSIBLE_END)]
    .filter((match) => endsSentence(text, match))
    .map((match) => match.index + match[0].length);
  return [0, ...ends].map((start, at) =>
    text
      .slice(start, ends[at])
      .trim()
      .replace(/^\d\) /, ''),
  );
}

/** `[{ text, line, isItem, isField }]`, where `line` numbers paragraphs' lines and items. */
export const readSentences = (text) =>
  blocksOf(text).flatMap((block, line) =>
    split(block.text)
      .filter((sentence) => /\p{L}/u.test(sentence))
      .map((sentence) => ({
        isItem: block.isItem,
        line,
        text: sentence,
        isField: FIELD.test(sentence) && !/[.!?]$/.test(sentence),
      })),
  );

export const sentencesOf = (text) => readSentences(text).map((sentence) => sentence.text);
