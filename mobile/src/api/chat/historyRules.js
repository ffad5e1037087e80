// A history is an unbroken stretch of a channel's top-level messages, or of one thread's replies:
// { items (oldest first), parent, hasOlder, hasNewer, changeNo }. It holds every change up to changeNo.

export const EMPTY_HISTORY = {
  items: [],
  parent: null,
  hasOlder: false,
  hasNewer: false,
  changeNo: 0,
};

const newerOf = (held, message) => (held?.changeNo >= message.changeNo ? held : message);

function merged(items, messages) {
  if (messages.length === 0) return items;
  const all = [];
  for (const message of items
    .concat(messages)
    .sort((left, right) => left.position - right.position))
    all.push(all.at(-1)?.id === message.id ? newerOf(all.pop(), message) : message);
  return all;
}

const covers = ({ items, parent, hasOlder, hasNewer }, { parentId, position }) =>
  parentId === (parent?.id ?? null) &&
  (!hasOlder || position >= items[0].position) &&
  (!hasNewer || position <= items.at(-1).position);

export const historyOf = ({ items, parent, nextCursor, hasNewer, changeNo }) => ({
  items: merged([], items),
  parent,
  hasOlder: Boolean(nextCursor),
  hasNewer,
  changeNo,
});

/** `side` is 'older' or 'newer'. */
export const withPage = (history, side, page) => ({
  ...history,
  items: merged(history.items, page.items),
  ...(side === 'older' ? { hasOlder: Boolean(page.nextCursor) } : { hasNewer: page.hasNewer }),
});

/** Takes in whichever of a channel's messages belong in it, in any order and however often. */
export const withMessages = (history, messages) => ({
  ...history,
  parent: messages.filter(({ id }) => id === history.parent?.id).reduce(newerOf, history.parent),
  items: merged(
    history.items,
    messages.filter((message) => covers(history, message)),
  ),
});

/** A live message moves the counter only if it is the very next change; else something was missed. */
export const withLiveMessage = (history, message) => ({
  ...withMessages(history, [message]),
  changeNo: message.changeNo === history.changeNo + 1 ? message.changeNo : history.changeNo,
});

export const newestOf = (history, count) => ({
  ...history,
  items: history.items.slice(-count),
  hasOlder: history.hasOlder || history.items.length > count,
});
