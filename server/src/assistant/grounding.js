import { findDays, findTimes } from './dates/findDays.js';
import { COUNTS } from './dates/rules.js';
import { isFirstName, peopleIn } from './text/names.js';
import { asWholeWords, wordLists } from './text/phrases.js';
import { foldInPlace, isCapitalised, wordsOf } from './text/words.js';

const { titleAfter, places, notNames } = wordLists('names');
const { months, weekdays } = wordLists('dates');
const { currency } = wordLists('summary');

const SEPARATORS = /[^\p{L}\p{N}]+/gu;
const OPENING = /(^|[\n.!?…:“"(•–-]) *$/;
// A reference or a code so long that it had to be cut is no new number.
const CUT_WORD = /(?<!\S)\S{40,}(?=…)/g;
const ADDRESS = /(?<![\w.+-])[\w.+-]{1,64}@[\w.-]*\w|https?:\/\/\S*\w/g;

/** Each number by its value alone, so that 21,400 is 21.400 and 09:30 is 9.30. */
const numbersIn = (text) =>
  (text.replace(/(?<=\d)[.,](?=\d{3}(?!\d))/g, '').match(/\d+/g) ?? [])
    .map((digits) => digits.replace(/^0+/, ''))
    .filter(Boolean);

/** A name's first letters, which no suffix changes: "Odanıza" is the mail's "Odamıza". */
const stemOf = (base) =>
  base.replace(/(?<=...)[iu]?[mn][iu]z.*|(?<=..[aeiu])n[aeiu]$/, '').slice(0, 5);

/** Tests of whether names come from a folded text. One that `isTranslated` may spell places otherwise. */
export function namesOf(source, isTranslated) {
  const spaced = ` ${source.replace(SEPARATORS, ' ')} `;
  const hasName = (name) =>
    foldInPlace(name)
      .split(SEPARATORS)
      .every((word) => !word || spaced.includes(` ${word} `) || titleAfter.is(word));

  /** A capital marks a firm or a place unless it opens a sentence; an apostrophe does even there. */
  const isInvented = ({ text, key, base, start }, output) =>
    isCapitalised(text) &&
    (key !== base || !OPENING.test(output.slice(Math.max(0, start - 4), start))) &&
    !source.includes(stemOf(base)) &&
    ![titleAfter, months, weekdays, currency, notNames].some((list) => list.is(base)) &&
    !(isTranslated && places.is(base));

  function holds(output) {
    const added = wordsOf(output).filter(
      ({ text, base }) =>
        (isCapitalised(text) || isFirstName(base)) && !spaced.includes(` ${base} `),
    );
    return (
      added.length === 0 ||
      (!added.some((word) => isInvented(word, output)) && peopleIn(output).every(hasName))
    );
  }

  return { holds, hasName };
}

/** Tests of whether an engine's words come from the mail. */
export function groundOf({
  from,
  owner,
  to,
  cc,
  subject,
  text,
  footer,
  quoted,
  language,
  receivedOn,
}) {
  const people = [from, owner, ...to, ...cc].map((person) => `${person?.name} ${person?.email}`);
  const source = foldInPlace([subject, text, footer, quoted, ...people].join('\n')).replace(
    /\n/g,
    ' ',
  );
  const names = namesOf(source, language !== 'tr');
  const figures = numbersIn(source);
  let days;

  const hasNumber = (number) =>
    figures.includes(number) ||
    [...COUNTS].some(([words, value]) => value === number && asWholeWords(words).test(source));

  /** The text less the days that it words differently from the mail; null if one is not the mail's. */
  function withoutRewordedDays(folded) {
    let rest = folded;
    for (const { day, start, end } of findDays(folded, receivedOn).toReversed()) {
      if (source.includes(folded.slice(start, end))) continue;
      days ??= new Set([receivedOn, ...findDays(source, receivedOn).map((found) => found.day)]);
      if (!days.has(day)) return null;
      rest = rest.slice(0, start) + rest.slice(end);
    }
    return rest;
  }

  /** Whether every date, number, address and name in the output is the mail's. */
  function holds(output) {
    const rest = withoutRewordedDays(
      foldInPlace(output).replace(CUT_WORD, (start) => (source.includes(start) ? '' : start)),
    );
    return (
      rest !== null &&
      numbersIn(rest).every(hasNumber) &&
      (rest.match(ADDRESS) ?? []).every((address) => source.includes(address)) &&
      names.holds(output)
    );
  }

  return { holds, hasName: names.hasName, hasTime: (time) => findTimes(source).includes(time) };
}
