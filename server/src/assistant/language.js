import { fold } from '@turna/common/turkish';

const ENGLISH = new Set('the to and of you for is we please your with this are can'.split(' '));
const TURKISH = new Set('ve bir bu icin ile kadar rica mi misiniz olarak de da'.split(' '));

/** 'en' or 'tr', by counting each language's commonest words. */
export function languageOf(text) {
  const words = fold(text).split(/[^a-z]+/);
  const count = (common) => words.filter((word) => common.has(word)).length;
  return count(ENGLISH) > count(TURKISH) ? 'en' : 'tr';
}
