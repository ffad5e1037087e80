import { QueryCache, QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/react-query-persist-client';
import { signInLimits } from '@turna/common/limits';
import { removeKeys } from '../../store/removeKeys';
import { toastShown } from '../../store/toast';
import { isUnreachable, messageOf } from '../ApiError';

const PREFIX = 'cache';
// Raise it when a cached answer's shape changes; older copies are then fetched anew.
const SHAPE = '1';
const DAY_MS = 24 * 60 * 60 * 1000;

/** For what is cached in `cacheStorage` outside React Query, and wiped with the rest. */
export const cacheKey = (name) => `${PREFIX}${SHAPE}-${name}`;

export const wipeCache = (storage) => removeKeys(storage, (key) => key.startsWith(PREFIX));

/**
 * React Query, with each query saved in a row of its own and read back when it is first needed.
 * A query with `meta: { transient: true }` is not saved.
 */
export function openQueryCache({ services: { storage }, store }) {
  let open = true;

  // A save that is late for the session's end must not outlive the wipe.
  const cacheStorage = {
    ...storage,
    setItem: async (key, value) =>
      open &&
      storage.setItem(key, value).then(
        () => true,
        () => false,
      ),
  };

  const persister = createQueryPersister({
    storage: cacheStorage,
    prefix: PREFIX,
    buster: SHAPE,
    maxAge: signInLimits.sessionDays * DAY_MS,
    refetchOnRestore: 'always',
    filters: { predicate: (query) => !query.meta?.transient },
  });

  // With nothing cached, the screen itself shows the error.
  function onError(error, query) {
    if (!open || query.state.data === undefined || isUnreachable(error) || error.status === 404)
      return;
    store.dispatch(toastShown({ tone: 'danger', text: messageOf(error) }));
  }

  const queryCache = new QueryCache({ onError });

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
    if (action?.manual && !query.meta?.transient) saveNewest(query);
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

  function close() {
    open = false;
    queryClient.clear();
  }

  return { queryClient, cacheStorage, close };
}
