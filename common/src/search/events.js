import { msOf } from '../calendar/times.js';
import { nameKey } from '../turkish.js';
import { termsOf } from './query.js';

const pieceOf = ({ text, prefix }) => ` ${text.replaceAll('.', ' ')}${prefix ? '' : ' '}`;

/** A test of whether an event's words or people hold every typed word. */
export function eventFilter(typed) {
  const terms = termsOf(typed).map((forms) => forms.map(pieceOf));
  return ({ title, location, notes, organiser, attendees }) => {
    const people = [organiser, ...attendees].flatMap(({ name, email }) => [name, email]);
    const key = `${nameKey([title, location, notes, ...people].join(' '))} `;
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
