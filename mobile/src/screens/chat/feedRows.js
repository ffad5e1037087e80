import { dayOf } from '@turna/common/days';

const SAME_BREATH_MS = 3 * 60_000;

// Finding the day in a time zone is slow, and each new message redraws the whole list.
const knownDays = new WeakMap();

function dayOfMessage(message, timeZone) {
  if (knownDays.get(message)?.timeZone !== timeZone)
    knownDays.set(message, { timeZone, day: dayOf(message.createdAt, timeZone) });
  return knownDays.get(message).day;
}

const runsOn = (earlier, later) =>
  earlier?.authorId === later?.authorId &&
  Date.parse(later.createdAt) - Date.parse(earlier.createdAt) < SAME_BREATH_MS;

/**
 * Each message with what its neighbours decide: a `newDay` above it, whether it is the
 * `firstUnread` after the position `readUpTo`, and whether it `opens` or `closes` its author's run.
 */
export function feedRowsOf({ items, parent, hasOlder }, { myId, timeZone, readUpTo }) {
  const unread = items.find(({ position, authorId }) => position > readUpTo && authorId !== myId);
  const rows = items.map((message, index) => {
    const previous = items[index - 1];
    const day = dayOfMessage(message, timeZone);
    const above = previous ?? parent;
    const newDay = above && dayOfMessage(above, timeZone) >= day ? null : day;
    const firstUnread = message === unread;
    return {
      message,
      newDay,
      firstUnread,
      opens: Boolean(newDay) || firstUnread || !runsOn(previous, message),
      closes: !runsOn(message, items[index + 1]),
    };
  });
  // The topmost waits for its neighbour: it would change height, and move the list, when that came.
  return hasOlder ? rows.slice(1) : rows;
}
