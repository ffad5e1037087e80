import { QueryCache, QueryClient, QueryObserver } from '@tanstack/react-query';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/react-query-persist-client';
import { DAY_MS } from '@turna/common/calendar/times';
import { SHAPE } from '../../store/cacheRules';
import { selectOnline } from '../../store/connection';
import { toastShown } from '../../store/toast';
import { isUnanswered, messageOf } from '../ApiError';

const SWEEP_AFTER_MS = 60_000;

/**
 * React Query, with each query saved in a row of its own and read back when it is first needed.
 * A query with `meta: { transient: true }` is not saved. Of one with
 * `meta: { partToSave(data) }`, only that part is.
 */
export function openQueryCache(store, cacheStorage) {
  const observers = [];
  let open = true;
  let sweepTimer;

  function serialize({ state, ...row }) {
    const data = queryCache.get(row.queryHash)?.meta?.partToSave?.(state.data) ?? state.data;
    return JSON.stringify({ ...row, state: { ...state, data } });
  }

  const persister = createQueryPersister({
    storage: cacheStorage,
    prefix: SHAPE,
    maxAge: Infinity,
    serialize,
    refetchOnRestore: 'always',
    filters: { predicate: (query) => !query.meta?.transient },
  });

  // With nothing cached, the screen itself shows the error.
  function onError(error, query) {
    if (!open || query.state.data === undefined || isUnanswered(error) || error.status === 404)
      return;
    store.dispatch(toastShown({ tone: 'danger', text: messageOf(error) }));
  }

  const queryCache = new QueryCache({ onError });

  async function sweep() {
    const inUse = new Set(queryCache.getAll().map(({ queryHash }) => `${SHAPE}-${queryHash}`));
    // Offline, nothing that went could be fetched again.
    if (selectOnline(store.getState())) await Promise.allSettled([cacheStorage.sweep(inUse)]);
    sweepTimer = null;
  }

  // A save for each message of a burst would leave the device, and the outbox's turn at it, far behind.
  const saving = new Set();
  async function saveNewest(query) {
    if (saving.has(query) || queryCache.get(query.queryHash) !== query) return;
    const { data } = query.state;
    saving.add(query);
    await persister.persistQuery(query);
    saving.delete(query);
    if (query.state.data !== data) saveNewest(query);
  }

  queryCache.subscribe(({ query, action }) => {
    if (!open || action?.type !== 'success' || query.meta?.transient) return;
    if (action.manual) saveNewest(query);
    sweepTimer ??= setTimeout(sweep, SWEEP_AFTER_MS);
  });

  const queryClient = new QueryClient({
    queryCache,
    defaultOptions: {
      // The socket says when data is stale, and the connection state is ours.
      queries: {
        persister: persister.persisterFn,
        networkMode: 'always',
        retry: false,
        staleTime: 5 * 60_000,
        gcTime: DAY_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });

  return {
    queryClient,

    /** Has a query fetched and refreshed as if a screen showed it. */
    keepFresh(query) {
      observers.push(new QueryObserver(queryClient, query).subscribe(() => {}));
    },

    close() {
      open = false;
      clearTimeout(sweepTimer);
      observers.forEach((unsubscribe) => unsubscribe());
      queryClient.clear();
    },
  };
}
