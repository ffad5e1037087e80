/** Drops what PostgreSQL cannot store: NUL, and half of a cut emoji. */
export const storable = (text) => text.replace(/[\0\p{Cs}]/gu, '');

export const oneLine = (text) =>
  storable(text)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** At most `length` characters, cut between words where there are any, ending in an ellipsis. */
export function shorten(text, length) {
  if (text.length <= length) return text;
  const lastSpace = text.lastIndexOf(' ', length - 1);
  const kept = text.slice(0, lastSpace > length / 2 ? lastSpace : length - 1);
  return `${storable(kept).replace(/[,;:]$/, '')}…`;
}

/** Orders days, instants, ids and addresses. On a phone, `localeCompare` builds a collator for each call. */
export const compareCodes = (left, right) => Number(left > right) - Number(left < right);
