import { openCacheStorage } from '../../store/cacheStorage';
import { onBackOnline } from '../../store/connection';
import { followers, keptQueries, writes } from '../areas';
import { createHttp } from '../http';
import { startOutbox } from '../outbox/outbox';
import { openQueryCache } from './queryCache';
import { createRefresher } from './refresher';
import { openSocket } from './socket';

/** Everything that lives from a sign-in to its end. Nothing in it is reused for the next user. */
export async function openSession(given) {
  const { services, store, serverUrl, token, shelf } = given;
  const cacheStorage = await openCacheStorage(services.storage);
  const waiting = await shelf.readAll();
  const cache = openQueryCache(store, cacheStorage);
  const refresh = createRefresher(cache.queryClient);
  const live = openSocket({ ...given, refresh });

  const session = {
    token,
    serverUrl,
    services,
    store,
    http: createHttp(given),
    socket: live.socket,
    queryClient: cache.queryClient,
    cacheStorage,
    refresh,
  };
  keptQueries.forEach((queryOf) => cache.keepFresh(queryOf(session)));
  session.outbox = startOutbox({ session, shelf, writes, waiting });
  followers.forEach((follow) => follow(session));
  const stopRefreshing = onBackOnline(store, () => refresh());

  session.close = () => {
    stopRefreshing();
    [session.outbox, cacheStorage, cache, live].forEach((part) => part.close());
  };
  return session;
}
