// The search that PostgreSQL runs, in JavaScript: for marking what it found, and for searching offline.
import { searchLimits } from '../limits.js';
import { oneLine, shorten } from '../text.js';
import { fold } from '../turkish.js';
import { wordsOf } from './lexemes.js';
import { fitsForm, termsOf } from './query.js';

const SNIPPET_LENGTH = 160;
const SNIPPET_LEAD = 20;
// A snippet's hit is looked for piece by piece, since it is usually near the top.
const PIECE = /[^]{1,80}\S*/g;

/** A test of whether a text's `lexemesOf` hold every typed word. */
export function searchFilter(typed) {
  const terms = termsOf(typed);
  return (lexemes) =>
    terms.every((forms) => lexemes.some((lexeme) => forms.some((form) => fitsForm(lexeme, form))));
}

const longestFormsFirst = (typed) =>
  termsOf(typed)
    .flat()
    .sort((left, right) => right.text.length - left.text.length);

function hitsOf(text, forms) {
  const hits = [];
  wordsOf(text).forEach(({ start, lexeme }, index, words) => {
    const form = forms.find((candidate) => fitsForm(lexeme, candidate));
    if (!form || start < hits.at(-1)?.[1]) return;
    const parts = form.text.split('.').filter(Boolean);
    const last = words[index + parts.length - 1];
    hits.push([start, Math.min(last.end, last.start + parts.at(-1).length)]);
  });
  return hits;
}

/** The `[start, end]` ranges that a search finds, in order and apart. */
export const searchHits = (text, typed) => hitsOf(text, longestFormsFirst(typed));

function lineFrom(text, start) {
  const lead = text
    .slice(Math.max(0, start - SNIPPET_LEAD), start)
    .split('\n')
    .at(-1);
  const opening = lead.length === SNIPPET_LEAD ? `…${lead.replace(/^\S*\s*/, '')}` : lead;
  return shorten(oneLine(opening + text.slice(start, start + 2 * SNIPPET_LENGTH)), SNIPPET_LENGTH);
}

export const openingOf = (text) => lineFrom(text.trimStart(), 0);

/** A function that gives one line of a text from just before its first hit, or nothing if there is none. */
export function hitLineFinder(typed) {
  const forms = longestFormsFirst(typed);
  const starts = [...new Set(forms.map((form) => form.text.split('.')[0]))];
  return (text) => {
    for (const piece of text.slice(0, searchLimits.textLength).matchAll(PIECE)) {
      const folded = fold(piece[0]);
      if (!starts.some((start) => folded.includes(start))) continue;
      const [hit] = hitsOf(piece[0], forms);
      if (hit) return lineFrom(text, piece.index + hit[0]);
    }
    return undefined;
  };
}

/** The line of the first hit, or the text's beginning if there is none. */
export const snippetOf = (text, typed) => hitLineFinder(typed)(text) ?? openingOf(text);
