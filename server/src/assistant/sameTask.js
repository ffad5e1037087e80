import { fold } from '@turna/common/turkish';

// Turkish suffixes fall away at about this length: "raporu" and "raporunu" are both "rapor".
const STEM_LENGTH = 5;
const CLOCK_TIME = /\b\d{1,2}[:.]\d{2}(?![\d.,])/g;
const DATE =
  /\b\d{1,2}([./]\d{1,2}[./]\d{4}| (ocak|subat|mart|nisan|mayis|haziran|temmuz|agustos|eylul|ekim|kasim|aralik)\w*( \d{4})?)/g;
const FILLER =
  /^(bugun|yarin|pazar|sali|carsamba|persembe|cuma|gunu|tarih|saat)|^(kadar|once|en|gec|lutfen|tekrar|hemen|acilen|bana|bize|the|please|by|at|me|us)$/;

function stemsOf(text) {
  const words =
    fold(text)
      .replace(/['’]\p{L}+/gu, '')
      .replace(DATE, ' ')
      .replace(CLOCK_TIME, ' ')
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return words
    .filter((word) => !FILLER.test(word))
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
