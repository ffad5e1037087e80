import { onBackOnline } from '../../store/connection';
import { followers, writes } from '../areas';
import { createHttp } from '../http';
import { startOutbox } from '../outbox/outbox';
import { openQueryCache } from './queryCache';
import { createRefresher } from './refresher';
import { openSocket } from './socket';

/** Everything that lives from a sign-in to its end. Nothing in it is reused for the next user. */
export async function openSession(given) {
  const { services, store, token, shelf } = given;
  const waiting = await shelf.readAll();
  const cache = openQueryCache(given);
  const refresh = createRefresher(cache.queryClient);
  const live = openSocket({ ...given, refresh });

  const session = {
    token,
    services,
    store,
    http: createHttp(given),
    socket: live.socket,
    queryClient: cache.queryClient,
    cacheStorage: cache.cacheStorage,
    refresh,
  };
  session.outbox = startOutbox({ session, shelf, writes, waiting });
  followers.forEach((follow) => follow(session));
  const stopRefreshing = onBackOnline(store, () => refresh());

  session.close = () => {
    stopRefreshing();
    [session.outbox, live, cache].forEach((part) => part.close());
  };
  return session;
}
