import { searchKeyOf } from '@turna/common/contacts';
import { compareTurkish } from '@turna/common/turkish';

function placeFor(contacts, { name, id }) {
  let [low, high] = [0, contacts.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    const order = compareTurkish(contacts[middle].name, name);
    if (order < 0 || (order === 0 && contacts[middle].id < id)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** A sorted list with `items` slotted in and `removedIds` gone. Sorting it anew would stall a phone. */
export function withChanges(contacts, { items = [], removedIds = [] }) {
  const gone = new Set([...removedIds, ...items.map(({ id }) => id)]);
  if (gone.size === 0) return contacts;
  const changed = contacts.filter(({ id }) => !gone.has(id));
  for (const item of items) changed.splice(placeFor(changed, item), 0, item);
  return changed;
}

/** Lays an outbox entry over the list. A contact that it saves carries it as `waiting`. */
export function withWaiting(contacts, entry) {
  const { kind, payload } = entry;
  if (kind === 'removeContact') return withChanges(contacts, { removedIds: [payload.id] });
  const contact = { ...payload, kind: 'external', searchKey: searchKeyOf(payload), waiting: entry };
  return withChanges(contacts, { items: [contact] });
}
