import { msOf } from '../calendar/times.js';
import { nameKey } from '../turkish.js';
import { termsOf } from './query.js';

const pieceOf = ({ text, prefix }) => ` ${text.replaceAll('.', ' ')}${prefix ? '' : ' '}`;

/** For each typed word, the pieces of which an `eventKey` must hold one. */
export const eventTerms = (typed) => termsOf(typed).map((forms) => forms.map(pieceOf));

/** What an event is found by: its people, its words and those of its changed occurrences. */
export function eventKey({ organiser, attendees, exceptions = {}, ...event }) {
  const versions = [event, ...Object.values(exceptions).flatMap(({ details }) => details ?? [])];
  const words = versions.flatMap(({ title, location, notes }) => [title, location, notes]);
  const people = [organiser, ...attendees].flatMap(({ name, email }) => [name, email]);
  return `${nameKey([...new Set(words), ...people].join(' '))} `;
}

export function eventFilter(typed) {
  const terms = eventTerms(typed);
  return (event) => {
    const key = eventKey(event);
    return terms.length > 0 && terms.every((pieces) => pieces.some((piece) => key.includes(piece)));
  };
}

/** One occurrence of each event: those to come, soonest first, then past ones, latest first. */
export function nearestFirst(events, now, timeZone) {
  const inOrder = events
    .map((event) => ({ event, start: msOf(event.start, timeZone) }))
    .sort((left, right) => left.start - right.start)
    .map(({ event }) => event);
  const isOver = ({ end }) => msOf(end, timeZone) <= now;
  const seen = new Set();
  return [...inOrder.filter((event) => !isOver(event)), ...inOrder.filter(isOver).reverse()].filter(
    ({ id }) => !seen.has(id) && seen.add(id),
  );
}
