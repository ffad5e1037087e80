import libmime from 'libmime';

const SINGLE_BYTE_WORD = /=\?(?!utf-?8)[^?\s]+\?q\?[^?]*\?=/gi;

const escapeBytes = (word) =>
  word.replace(/[\xa0-\xff]/g, (byte) => `=${byte.charCodeAt(0).toString(16)}`);

/**
 * The subject, from a parsed mail's header lines. Real mailers cut a letter in two between encoded
 * words, or leave one unescaped inside a word; postal-mime's own decoding garbles both.
 */
export function subjectOf(headerLines) {
  const line = headerLines.find(({ key }) => key === 'subject')?.line ?? '';
  return libmime.decodeWords(
    line.slice(line.indexOf(':') + 1, 8000).replace(SINGLE_BYTE_WORD, escapeBytes),
  );
}
