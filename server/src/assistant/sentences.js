import { oneLine } from '@turna/common/text';

// A blank line, a list item, or closing punctuation before a capital. "7. Madde" and "A.Ş." are no ends.
const BOUNDARY =
  /\n[ \t]*\n|\n[ \t]*(?:[-*•]|\d+[.)]) +|(?<=[!?]|[\p{Ll})]\.|\d{3}\.|:\d\d\.)\s+(?=[\p{Lu}\d])/u;

export const sentencesOf = (text) =>
  text
    .split(BOUNDARY)
    .map(oneLine)
    .filter((sentence) => /\p{L}/u.test(sentence));
