import { historyOf, withMessages, withPage } from './historyRules';

const beyond = ({ items }, side) =>
  side === 'older' ? { before: items[0].position } : { after: items.at(-1).position };

/**
 * Brings the history that `cached()` gives up to date, and a page longer on its `wanted` side.
 * With nothing cached, or too much missed, it starts afresh.
 */
export async function syncHistory(http, { channelId, parentId, around, limit }, cached) {
  const path = `/channels/${encodeURIComponent(channelId)}`;
  const pageAt = (params) => http.get(`${path}/messages`, { params: { parentId, ...params } });
  const afresh = async () => historyOf(await pageAt({ around, limit }));
  if (!cached()) return afresh();

  const { wanted, ...held } = cached();
  const [changes, page] = await Promise.all([
    http.get(`${path}/changes`, { params: { since: held.changeNo } }),
    wanted && pageAt(beyond(held, wanted)),
  ]);
  if (changes.reload) return afresh();

  // What came live in the meantime must not flicker away.
  const { items } = cached() ?? held;
  const meanwhile = items === held.items ? [] : items;
  const grown = page ? withPage(held, wanted, page) : held;
  return {
    ...withMessages(grown, [...changes.items, ...meanwhile]),
    changeNo: changes.changeNo,
  };
}
