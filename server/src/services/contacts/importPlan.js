import { randomUUID } from 'node:crypto';
import { contactLimits } from '@turna/common/limits';
import { nameKey } from '@turna/common/turkish';
import { mapInTurns } from '../../core/turns.js';

const TEXTS = ['company', 'title', 'notes'];
const WAYS_TO_REACH = ['emails', 'phones'];
const LISTS = [...WAYS_TO_REACH, 'groupIds'];

// A name alone is not enough, and neither is a switchboard's number or an info@ address.
function marksOf({ name, emails, phones }) {
  const key = nameKey(name);
  return [...emails, ...phones].map((value) => `${key}|${value}`);
}

const holdsAll = (contact, card, lists) =>
  lists.every((list) => card[list].every((value) => contact[list].includes(value)));

/** The contact with what the card adds, or nothing if that would be too much for one contact. */
function completed(contact, card) {
  const whole = { ...contact };
  for (const text of TEXTS) whole[text] ??= card[text];
  for (const list of LISTS) whole[list] = [...new Set([...contact[list], ...card[list]])];
  return WAYS_TO_REACH.every((list) => whole[list].length <= contactLimits.valuesOfAKind) && whole;
}

/**
 * Decides what each card of a file does to the `known` contacts: add one, complete one that
 * `isMine`, or nothing. It never overwrites. Gives the counts, and the contacts `toStore`.
 */
export async function planImport(cards, known, isMine) {
  const byMark = new Map();
  const changed = new Set();
  const counts = { added: 0, updated: 0, unchanged: 0 };

  function remember(entry) {
    for (const mark of marksOf(entry.contact))
      byMark.set(mark, (byMark.get(mark) ?? new Set()).add(entry));
  }

  const covers =
    (card) =>
    ({ contact, mine }) =>
      mine
        ? holdsAll(contact, card, LISTS) && TEXTS.every((text) => contact[text] || !card[text])
        : holdsAll(contact, card, WAYS_TO_REACH);

  function take(card) {
    const same = marksOf(card).flatMap((mark) => [...(byMark.get(mark) ?? [])]);
    if (same.some(covers(card))) return 'unchanged';
    const own = same.find(({ contact, mine }) => mine && completed(contact, card));
    const entry = own ?? { mine: true };
    entry.contact = own ? completed(own.contact, card) : { ...card, id: randomUUID() };
    remember(entry);
    changed.add(entry);
    return own ? 'updated' : 'added';
  }

  await mapInTurns(known, (contact) => remember({ contact, mine: isMine(contact) }));
  for (const outcome of await mapInTurns(cards, take)) counts[outcome] += 1;
  return { ...counts, toStore: [...changed].map(({ contact }) => contact) };
}
