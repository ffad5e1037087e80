// Keeps the newest messages of every folder on the device, with their bodies, and no others' bodies.
import { isUnsent } from '@turna/common/folders';
import { mailboxLimits } from '@turna/common/limits';
import { keepDrafts } from '../compose/queries';
import { pause } from '../pause';
import { bodyKeyOf, keepBody, listBodyKeys } from './keptBodies';
import { mailKeys } from './keys';
import { belongsIn, newestFirst, rowsOf } from './listRules';
import { foldersQuery, listFiltersOf, listQuery } from './queries';

const { offlinePerFolder, bodiesAtOnce } = mailboxLimits;
// Lets what the user is waiting for go first, and gathers a burst of changes into one round.
const REST_MS = 2000;

const touches = (changes, filter, list) =>
  changes.reload ||
  rowsOf(changes).some(
    (row) => belongsIn(filter, row) || list.items.some(({ id }) => id === row.id),
  );

async function keepBodies(session, rows) {
  const kept = new Set(await listBodyKeys(session));
  // A message opened from a link or a notification can be newer than the lists.
  const open = session.queryClient
    .getQueriesData({ queryKey: mailKeys.bodies, type: 'active' })
    .flatMap(([, message]) => message ?? []);
  const wanted = new Set([...rows, ...open].map(bodyKeyOf));
  for (const key of kept) if (!wanted.has(key)) await session.cacheStorage.removeItem(key);

  let missing = rows.filter((row) => !kept.has(bodyKeyOf(row))).map(({ id }) => id);
  while (missing.length > 0) {
    const asked = missing.slice(0, bodiesAtOnce);
    const { items } = await session.http.get('/messages/bodies', { params: { ids: asked.join() } });
    for (const message of items) if (!(await keepBody(session, message))) return;
    const done = items.length > 0 ? items.map(({ id }) => id) : asked;
    missing = missing.filter((id) => !done.includes(id));
  }
}

/** One round. `since` is what the round before it resolved to: only lists that changed are fetched. */
async function catchUp(session, since) {
  const { http, queryClient, socket } = session;
  const changes =
    since !== undefined && (await http.get('/messages/changes', { params: { since } }));
  const reached = changes ? [changes.changeNo] : [];

  async function rowsIn(filter) {
    const query = listQuery(session, filter);
    const cached = await queryClient.ensureQueryData(query);
    if (changes && !touches(changes, filter, cached)) return cached.items;
    // Rows that were scrolled to before the app last closed need not be kept.
    if (!changes && cached.wanted > offlinePerFolder)
      queryClient.setQueryData(query.queryKey, { ...cached, wanted: offlinePerFolder });
    const list = await queryClient.fetchQuery({ ...query, staleTime: 0 });
    reached.push(list.changeNo);
    return list.items;
  }

  const rows = [];
  for (const folder of await queryClient.fetchQuery(foldersQuery(session))) {
    if (!socket.connected) return since;
    const lists = await Promise.all(listFiltersOf(folder).map(rowsIn));
    rows.push(...lists.flat().sort(newestFirst).slice(0, offlinePerFolder));
  }
  await keepDrafts(session, rows.filter(isUnsent));
  await keepBodies(session, rows);
  return Math.min(...reached);
}

export function fetchMailAhead(session) {
  let since;
  let isDue = false;
  let rounds = Promise.resolve();

  async function round() {
    await pause(REST_MS);
    isDue = false;
    // What a failure leaves undone, the round after the next change or reconnect does.
    if (session.socket.connected) since = await catchUp(session, since).catch(() => since);
  }

  function schedule() {
    if (!isDue) rounds = rounds.then(round);
    isDue = true;
  }

  session.socket.on('connect', schedule);
  session.socket.on('mail:changed', schedule);
}
