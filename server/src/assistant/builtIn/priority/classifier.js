// Word lists know phrases; these weights know how whole kinds of mail tend to sound.
import { readFileSync } from 'node:fs';
import { wordsOf } from '../../text/words.js';

/** Generated: each feature's weights for selling and for pressing mail, in tenths. */
export const WEIGHTS_FILE = new URL('../../words/weights.tsv', import.meta.url);

const SHORT_MAIL_FEATURES = 40;
const WEIGHTS = new Map(
  readFileSync(WEIGHTS_FILE, 'utf8')
    .trim()
    .split('\n')
    .map((row) => row.split('\t'))
    .map(([feature, ...tenths]) => [feature, tenths.map((weight) => weight / 10)]),
);

/** A word's first letters stand for its stem, and its last for its person, tense and case. */
export function featuresOf(text) {
  const features = new Set();
  for (const { key } of wordsOf(text)) {
    const isFigure = /\d/.test(key);
    features.add(isFigure ? key.replace(/\d+/g, '0').slice(0, 6) : key.slice(0, 5));
    if (!isFigure && key.length > 5) features.add(`-${key.slice(-3)}`);
    if (!isFigure && key.length > 7) features.add(`-${key.slice(-5)}`);
  }
  return [...features];
}

/** How much a text sounds like selling, and like pressing business. Zero is undecided, and 2 is fairly sure. */
export function soundOf(text) {
  const weights = featuresOf(text).map((feature) => WEIGHTS.get(feature));
  const [selling, pressing] = [0, 1].map(
    (column) =>
      weights.reduce((sum, pair) => sum + (pair?.[column] ?? 0), 0) /
      Math.sqrt(Math.max(weights.length, SHORT_MAIL_FEATURES)),
  );
  return { selling, pressing };
}
