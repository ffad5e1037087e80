// Word lists know phrases; these weights know how whole kinds of mail tend to sound.
import { readFileSync } from 'node:fs';
import { wordsOf } from '../../text/words.js';

/** Generated: each feature's weights for selling and for pressing mail, in tenths. */
export const WEIGHTS_FILE = new URL('../../words/weights.tsv', import.meta.url);

const WEIGHTS = new Map(
  readFileSync(WEIGHTS_FILE, 'utf8')
    .trim()
    .split('\n')
    .map((row) => row.split('\t'))
    .map(([feature, ...tenths]) => [feature, tenths.map((weight) => weight / 10)]),
);

/** A word's first letters stand for its stem, and its last for its person, tense and case. */
function featuresOfWord({ key }) {
  if (/\d/.test(key)) return [key.replace(/\d+/g, '0').slice(0, 6)];
  const endings = [3, 5]
    .filter((length) => key.length > length + 2)
    .map((length) => `-${key.slice(-length)}`);
  return [key.slice(0, 5), ...endings];
}

export const featuresOf = (text) => [...new Set(wordsOf(text).flatMap(featuresOfWord))];

/** How much a text sounds like selling, and like pressing business. Zero is undecided, and 2 is fairly sure. */
export function soundOf(text) {
  const features = featuresOf(text);
  const [selling, pressing] = [0, 1].map(
    (column) =>
      features.reduce((sum, feature) => sum + (WEIGHTS.get(feature)?.[column] ?? 0), 0) /
      Math.sqrt(Math.max(features.length, 40)),
  );
  return { selling, pressing };
}
