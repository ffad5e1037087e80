import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { openAccount } from '@turna/mobile/src/api/session/account';
import { selectOutbox } from '@turna/mobile/src/store/outbox';
import { openStore } from '@turna/mobile/src/store/store';
import { createShakyLink } from './shakyLink.js';

const NEVER = new Promise(() => {});

/** A run's way to the disk. Once the run is killed, what it had begun is never finished. */
function diskServices(device, run) {
  const { rows, files } = device;
  const later =
    (work) =>
    (...given) =>
      nextTurn().then(() => (run.killed ? NEVER : work(...given)));

  const storage = {
    getItem: later((key) => rows.get(key) ?? null),
    setItem: later((key, value) => {
      if (device.usedLength() + value.length > device.capacity) throw new Error('Disk full');
      rows.set(key, value);
    }),
    removeItem: later((key) => rows.delete(key)),
    keys: later(() => [...rows.keys()]),
    onChange: () => () => {},
  };
  return {
    storage,
    sessionToken: {
      read: () => storage.getItem('token'),
      write: (token) => storage.setItem('token', token),
      remove: () => storage.removeItem('token'),
    },
    keptFiles: {
      bodyOf: later((id) => files.get(id)),
      remove: later((id) => files.delete(id)),
      ids: later(() => [...files.keys()]),
    },
    files: { clearDownloads() {} },
  };
}

/** The app's own session, cache and outbox without its screens, signed in as `user`. It needs Vitest. */
export async function startDevice(turna, user, expiresAt = '2999-01-01T00:00:00Z') {
  const link = createShakyLink();
  let run;

  const device = {
    link,
    rows: new Map(),
    files: new Map(),
    capacity: Infinity,
    usedLength: () => [...device.rows.values()].reduce((sum, { length }) => sum + length, 0),
    state: () => run.store.getState(),
    session: () => run.account.currentSession(),
    waiting: () => selectOutbox(device.state()),
    write: (kind, payload) => device.session().outbox.add(kind, payload),
    cached: (...queryKey) => device.session().queryClient.getQueryData(queryKey),

    kill() {
      run.killed = true;
      run.account.close();
      return link.cut();
    },

    async restart() {
      const wasUp = link.isUp();
      await device.kill();
      if (wasUp) link.mend();
      await start();
    },
  };

  async function start() {
    run = {};
    const services = {
      ...link.services,
      ...diskServices(device, run),
      serverUrl: turna.url,
      newId: randomUUID,
      exclusively: (_name, work) => work(),
    };
    const { store, persistor } = await openStore(services.storage);
    Object.assign(run, { store, account: await openAccount({ services, store, persistor }) });
  }

  await start();
  await run.account.signIn({ token: user.token, user: await user.get('/me'), expiresAt });
  return device;
}
