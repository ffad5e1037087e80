import { listLimits, mailboxLimits } from '@turna/common/limits';
import { rowsOf, withMessages, withPage } from './listRules';

/** A long list's top. Its cursor no longer fits, so it is marked `cut` and starts afresh when it can. */
export function newestRowsOf(list) {
  const items = list.items.slice(0, 2 * mailboxLimits.offlinePerFolder);
  return items.length < list.items.length
    ? { ...list, items, edge: items.at(-1), cut: true }
    : list;
}

/**
 * Brings a cached list up to date by asking only what changed since its counter, then loads pages
 * until it holds the `wanted` number of rows. A list that has grown to twice that starts afresh.
 */
export async function syncList(http, filter, cached) {
  const wanted = cached?.wanted ?? mailboxLimits.offlinePerFolder;

  function pageAfter({ items, nextCursor: cursor }) {
    const limit = Math.min(
      Math.max(wanted - items.length, listLimits.usualPage),
      listLimits.largestPage,
    );
    return http.get('/messages', { params: { ...filter, cursor, limit } });
  }

  async function caughtUp() {
    if (cached && !cached.cut && cached.items.length <= 2 * wanted) {
      const changes = await http.get('/messages/changes', { params: { since: cached.changeNo } });
      if (!changes.reload)
        return { ...withMessages(cached, filter, rowsOf(changes)), changeNo: changes.changeNo };
    }
    const first = await pageAfter({ items: [] });
    return withPage({ items: [], changeNo: first.changeNo, wanted }, filter, first);
  }

  let list = await caughtUp();
  while (list.nextCursor && list.items.length < wanted)
    list = withPage(list, filter, await pageAfter(list));
  return list;
}
