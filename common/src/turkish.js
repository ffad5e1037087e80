const collator = new Intl.Collator('tr', { sensitivity: 'accent', numeric: true });

const foldAnyScript = (text) =>
  text.normalize('NFKD').toLowerCase().replace(/\p{M}/gu, '').replaceAll('ı', 'i');

// Most texts are a word or a line of Latin letters, for which a table is several times as quick.
const LONGEST_BY_TABLE = 1000;
const LATIN_FOLDED = Array.from({ length: 0x180 }, (_, code) => {
  const folded = foldAnyScript(String.fromCharCode(code));
  return folded.length === 1 ? folded.charCodeAt(0) : 0;
});

/** The form that every search compares: "IŞIK", "ışık" and "isik" fold alike. */
export function fold(text) {
  if (text.length > LONGEST_BY_TABLE) return foldAnyScript(text);
  const codes = new Array(text.length);
  for (let at = 0; at < text.length; at += 1) {
    const code = LATIN_FOLDED[text.charCodeAt(at)];
    if (!code) return foldAnyScript(text);
    codes[at] = code;
  }
  return String.fromCharCode(...codes);
}

export const compareTurkish = (left, right) => collator.compare(left, right);

export const upperTurkish = (text) => text.toLocaleUpperCase('tr');

export const capitalise = (text) => upperTurkish(text.slice(0, 1)) + text.slice(1);

/** `[start, end]` offsets of each word in the text. Accents belong to their word. */
const wordSpans = (text) =>
  [...text.matchAll(/[\p{L}\p{N}\p{M}]+/gu)].map((match) => [
    match.index,
    match.index + match[0].length,
  ]);

/** A text's folded words, each after a space: what `nameFilter` looks through. Keep it for long lists. */
export const nameKey = (text) =>
  ` ${fold(text)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()}`;

/** For filtering names as one types: a test of whether each typed word starts some word of a `nameKey`. */
export function nameFilter(typed) {
  const starts = nameKey(typed).match(/ \S+/g) ?? [];
  return (key) => starts.every((start) => key.includes(start));
}

/** The `[start, end]` ranges of a name that the typed words match. */
export function nameHits(text, typed) {
  const starts = (nameKey(typed).match(/\S+/g) ?? []).sort(
    (left, right) => right.length - left.length,
  );
  return wordSpans(text).flatMap(([from, to]) => {
    const start = starts.find((word) => fold(text.slice(from, to)).startsWith(word));
    return start ? [[from, Math.min(to, from + start.length)]] : [];
  });
}
