import { fold } from '@turna/common/turkish';

// Turkish suffixes fall away at about this length: "raporu" and "raporunu" are both "rapor".
const STEM_LENGTH = 5;
const CLOCK_TIME = /\b\d{1,2}[:.]\d{2}(?![\d.,])(['’]\p{L}+)?/gu;
const FILLERS = new Set(
  'saat kadar once en gec lutfen tekrar hemen acilen bana bize the a please by at me us'.split(' '),
);

function stemsOf(text) {
  const words =
    fold(text)
      .replace(CLOCK_TIME, ' ')
      .replace(/['’]\p{L}+/gu, '')
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return words
    .filter((word) => !FILLERS.has(word))
    .map((word) => (/\d/.test(word) ? word : word.slice(0, STEM_LENGTH)));
}

/** Whether two to-dos of a thread ask for one thing. A reminder tends to say it more briefly. */
export function isSameTask(left, right) {
  const [shorter, longer] = [left, right]
    .map((text) => new Set(stemsOf(text)))
    .sort((a, b) => a.size - b.size);
  const saysEnough = shorter.size > 1 || shorter.size === longer.size;
  return saysEnough && [...shorter].every((stem) => longer.has(stem));
}
