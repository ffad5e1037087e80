import { signedIn, signedOut } from '../../store/account';
import { wipeCache } from '../../store/cacheStorage';
import { outboxShelf } from '../../store/outboxShelf';
import { toastHidden } from '../../store/toast';
import { createHttp, probeServer } from '../http';
import { inKnownZone } from '../profile/knownZone';
import { keepOnlyFilesOf } from '../uploads/uploads';
import { watchConnection } from './connection';
import { openSession } from './session';

const EXPIRY_CHECK_MS = 5000;

/** Starts and ends sessions on this device. Resolves once a remembered one is open again. */
export async function openAccount({ services, store, persistor }) {
  const listeners = new Set();
  let session = null;
  let ending = null;

  const serverUrl = () => store.getState().preferences.serverUrl ?? services.serverUrl;
  const guestHttp = (url = serverUrl()) => createHttp({ services, store, serverUrl: url });
  const shelfOf = (user) => outboxShelf(services.storage, { serverUrl: serverUrl(), user });
  const hasRunOut = () => Date.parse(store.getState().account.expiresAt) <= Date.now();
  const dropUnneededFiles = async (user) =>
    keepOnlyFilesOf(services, await shelfOf(user).readAll());

  function setSession(next) {
    session?.close();
    session = next;
    listeners.forEach((listener) => listener());
  }

  async function open(token, user) {
    const shelf = shelfOf(user);
    // A late answer to an earlier session must not end this one.
    const onSessionEnded = (reason) => session?.token === token && end(reason);
    setSession(
      await openSession({ services, store, serverUrl: serverUrl(), token, shelf, onSessionEnded }),
    );
  }

  async function forget(reason) {
    const { user } = store.getState().account;
    // After mere expiry, unsent work waits for the same user's next sign-in.
    if (user && reason !== 'expired') await shelfOf(user).wipe();
    if (user) await dropUnneededFiles(user);
    store.dispatch(signedOut(reason));
    await Promise.all([
      persistor.flush(),
      wipeCache(services.storage),
      services.files.clearDownloads(),
    ]);
    await services.sessionToken.remove();
  }

  function end(reason) {
    setSession(null);
    store.dispatch(toastHidden());
    ending = forget(reason);
    return ending;
  }

  async function restore() {
    const { user } = store.getState().account;
    const token = await services.sessionToken.read();
    if (user && token && !hasRunOut()) await open(token, user);
    else if (user || token) await end(user ? 'expired' : null);
    else await wipeCache(services.storage);
  }

  const stopWatching = watchConnection({
    services,
    store,
    probe: () => serverUrl() && probeServer(guestHttp()),
  });
  await restore();
  // Offline no 401 comes, and one long timer would not count the time that the device sleeps.
  const expiryCheck = setInterval(() => session && hasRunOut() && end('expired'), EXPIRY_CHECK_MS);

  return {
    guestHttp,
    currentSession: () => session,
    hasEndedSession: () => ending !== null,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async signIn({ token, user, expiresAt }) {
      await ending;
      await shelfOf(user).wipeOtherUsers();
      await dropUnneededFiles(user);
      store.dispatch(signedIn({ user: inKnownZone(user, services), expiresAt }));
      await persistor.flush();
      await services.sessionToken.write(token);
      await open(token, user);
    },

    signOut() {
      // Offline, the server cannot be told; the token is gone from the device all the same.
      session.http.post('/auth/logout').catch(() => {});
      return end(null);
    },

    close() {
      stopWatching();
      clearInterval(expiryCheck);
      session?.close();
    },
  };
}
