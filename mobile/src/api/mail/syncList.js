import { withMessages, withPage } from './listRules';

/**
 * Brings a cached list up to date by asking only what changed since its counter,
 * then loads pages until it holds the `wanted` number of rows.
 */
export async function syncList(http, filter, cached) {
  const page = (cursor) => http.get('/messages', { params: { ...filter, cursor } });

  async function caughtUp() {
    const changes =
      cached && (await http.get('/messages/changes', { params: { since: cached.changeNo } }));
    if (changes && !changes.reload)
      return { ...withMessages(cached, filter, changes.items), changeNo: changes.changeNo };
    const first = await page();
    return withPage(
      { items: [], changeNo: first.changeNo, wanted: first.items.length },
      filter,
      first,
    );
  }

  let list = await caughtUp();
  while (list.nextCursor && list.items.length < list.wanted)
    list = withPage(list, filter, await page(list.nextCursor));
  return list;
}
