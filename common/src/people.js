import { compareTurkish, upperTurkish } from './turkish.js';

const HUES = ['accent', 'violet', 'success', 'warning', 'blue', 'danger'];

/** What to call an Address: its name, or failing that the address itself. */
export const labelOf = ({ name, email }) => name || email;

export const byDisplayName = (left, right) => compareTurkish(left.displayName, right.displayName);

export function initialsOf(label) {
  const words = label.split('@')[0].match(/[\p{L}\p{N}]+/gu) ?? ['?'];
  const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
  return upperTurkish(ends.map((word) => [...word][0]).join(''));
}

/** An address keeps one avatar hue on every screen and device. */
export function hueOf(email) {
  let hash = 0;
  for (const letter of email.toLowerCase()) hash = (hash * 31 + letter.codePointAt(0)) % 65521;
  return HUES[hash % HUES.length];
}
