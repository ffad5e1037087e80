import { findDays, findTimes } from './dates/findDays.js';
import { COUNTS } from './dates/rules.js';
import { peopleIn } from './text/names.js';
import { wordLists } from './text/phrases.js';
import { foldInPlace } from './text/words.js';

const { titleAfter } = wordLists('names');

const SEPARATOR = /[^\p{L}\p{N}]+/u;
const ADDRESS = /(?<![\w.+-])[\w.+-]{1,64}@[\w.-]*\w|https?:\/\/\S*\w/g;

/** Each number by its value alone, so that 21,400 is 21.400 and 09:30 is 9.30. */
const numbersIn = (text) =>
  (text.replace(/(?<=\d)[.,](?=\d{3}(?!\d))/g, '').match(/\d+/g) ?? [])
    .map((digits) => digits.replace(/^0+/, ''))
    .filter(Boolean);

/** Tests of whether an engine's words come from the mail. */
export function groundOf({ from, owner, to, cc, subject, text, footer, quoted, receivedOn }) {
  const people = [from, owner, ...to, ...cc].map((person) => `${person?.name} ${person?.email}`);
  const source = foldInPlace([subject, text, footer, quoted, ...people].join('\n')).replace(
    /\n/g,
    ' ',
  );
  const words = new Set(source.split(SEPARATOR));
  const numbers = new Set(numbersIn(source));
  for (const [word, value] of COUNTS)
    if (word.includes(' ') ? source.includes(word) : words.has(word)) numbers.add(value);
  let days;

  const hasName = (name) =>
    foldInPlace(name)
      .split(SEPARATOR)
      .every((word) => !word || words.has(word) || titleAfter.is(word));

  /** The text less the days that it words differently from the mail; null if one is not the mail's. */
  function withoutRewordedDays(folded) {
    let rest = folded;
    for (const { day, start, end } of findDays(folded, receivedOn).reverse()) {
      if (source.includes(folded.slice(start, end))) continue;
      days ??= new Set([receivedOn, ...findDays(source, receivedOn).map((found) => found.day)]);
      if (!days.has(day)) return null;
      rest = rest.slice(0, start) + rest.slice(end);
    }
    return rest;
  }

  /** Whether every date, number, address and person in the output is the mail's. */
  function holds(output) {
    const rest = withoutRewordedDays(foldInPlace(output));
    return (
      rest !== null &&
      numbersIn(rest).every((number) => numbers.has(number)) &&
      (rest.match(ADDRESS) ?? []).every((address) => source.includes(address)) &&
      peopleIn(output).every(hasName)
    );
  }

  return { holds, hasName, hasTime: (time) => findTimes(source).includes(time) };
}
