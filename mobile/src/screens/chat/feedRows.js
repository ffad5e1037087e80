import { dayOf } from '@turna/common/days';
import { shallowEqual } from 'react-redux';

const SAME_BREATH_MS = 3 * 60_000;

// Each new message redraws the whole list, so a row is kept for as long as its neighbours stay.
const knownRows = new WeakMap();

const runsOn = (earlier, later) =>
  earlier?.authorId === later?.authorId &&
  Date.parse(later.createdAt) - Date.parse(earlier.createdAt) < SAME_BREATH_MS;

function rowOf(message, { previous, next, parent, timeZone, firstUnread }) {
  const day = dayOf(message.createdAt, timeZone);
  const above = previous ?? parent;
  const newDay = above && dayOf(above.createdAt, timeZone) >= day ? null : day;
  return {
    message,
    newDay,
    firstUnread,
    opens: Boolean(newDay) || firstUnread || !runsOn(previous, message),
    closes: !runsOn(message, next),
  };
}

/**
 * Each message with what its neighbours decide: a `newDay` above it, whether it is the
 * `firstUnread` after the position `readUpTo`, and whether it `opens` or `closes` its author's run.
 */
export function feedRowsOf({ items, parent, hasOlder }, { myId, timeZone, readUpTo }) {
  const unread = items.find(({ position, authorId }) => position > readUpTo && authorId !== myId);
  const rows = items.map((message, index) => {
    const firstUnread = message === unread;
    const around = {
      previous: items[index - 1],
      next: items[index + 1],
      parent,
      timeZone,
      firstUnread,
    };
    if (!shallowEqual(knownRows.get(message)?.around, around))
      knownRows.set(message, { around, row: rowOf(message, around) });
    return knownRows.get(message).row;
  });
  // The topmost waits for its neighbour: it would change height, and move the list, when that came.
  return hasOlder ? rows.slice(1) : rows;
}
