import { compareCodes } from '@turna/common/text';

export const newestFirst = (left, right) =>
  compareCodes(right.receivedAt, left.receivedAt) || compareCodes(right.id, left.id);

export const belongsIn = ({ folderId, priority }, message) =>
  message.folderId === folderId && (!priority || message.priority === priority);

/** The rows of an answer from the change feed. One that was deleted for good is in no folder. */
export const rowsOf = ({ items, removedIds }) => [
  ...items,
  ...removedIds.map((id) => ({ id, folderId: null })),
];

/**
 * A loaded list with changed messages put in, moved or taken out. A message older than the
 * list's `edge` (the last row of the last page) is left for the page that will bring it.
 */
export function withMessages(list, filter, changed) {
  if (changed.length === 0) return list;
  const latest = new Map(changed.map((message) => [message.id, message]));
  const isLoaded = (message) => !list.nextCursor || newestFirst(message, list.edge) <= 0;
  const untouched = list.items.filter((message) => !latest.has(message.id));
  const arriving = [...latest.values()].filter(
    (message) => belongsIn(filter, message) && isLoaded(message),
  );
  return { ...list, items: [...untouched, ...arriving].sort(newestFirst) };
}

export function withPage(list, filter, { items, nextCursor }) {
  const { id, receivedAt } = items.at(-1) ?? {};
  return withMessages({ ...list, nextCursor, edge: { id, receivedAt } }, filter, items);
}
