import { onBackOnline, selectOnline } from '../../store/connection';
import { entryPut, entryRemoved, outboxLoaded, selectOutbox } from '../../store/outbox';
import { toastShown } from '../../store/toast';
import { commonText } from '../../strings/common';
import { messageOf } from '../ApiError';
import { pause } from '../pause';
import { wipeCache } from '../session/queryCache';
import { afterFailure } from './retryRules';

const STORAGE_RETRY_MS = 5000;

/** The one queue for every write: shown at once, saved on the device, then sent in order within its lane. */
export function startOutbox({ session, shelf, writes, waiting }) {
  const { services, store, queryClient } = session;
  const busyLanes = new Set();
  const beingSaved = new Set();
  let open = true;

  const entries = () => selectOutbox(store.getState());
  const show = (action) => open && store.dispatch(action);
  const warn = (text) => show(toastShown({ tone: 'danger', text }));

  function nextIn(lane) {
    const next = entries().find((entry) => entry.lane === lane && !entry.error);
    return open && selectOnline(store.getState()) && !beingSaved.has(next?.id) && next;
  }

  async function save(entry) {
    if (!open) return;
    beingSaved.add(entry.id);
    show(entryPut(entry));
    try {
      // On a full disk the cache gives way: it can be fetched again.
      await shelf.put(entry).catch(() => wipeCache(services.storage).then(() => shelf.put(entry)));
    } finally {
      beingSaved.delete(entry.id);
    }
  }

  async function remove(id) {
    await shelf.remove(id);
    show(entryRemoved(id));
  }

  async function reload(id) {
    const stored = await shelf.read(id);
    const sentByOtherTab = !stored && entries().find((entry) => entry.id === id);
    show(stored ? entryPut(stored) : entryRemoved(id));
    if (sentByOtherTab) session.refresh(writes[sentByOtherTab.kind].topic);
    return stored;
  }

  async function succeed({ id, kind, payload }, answer) {
    const { topic, settle } = writes[kind];
    // An answer from before the write would make the change flicker away.
    await queryClient.cancelQueries({ queryKey: [topic] });
    if (open) settle(session, answer, payload);
    show(entryRemoved(id));
    await shelf.remove(id);
    session.refresh(topic);
  }

  async function fail(entry, error) {
    const { failures, waitMs, givenUp } = afterFailure(error, entry.failures);
    if (!givenUp) {
      if (failures !== entry.failures) await save({ ...entry, failures });
      return pause(waitMs);
    }
    const { authored, topic } = writes[entry.kind];
    warn(messageOf(error));
    session.refresh(topic);
    return authored ? save({ ...entry, failures, error: messageOf(error) }) : remove(entry.id);
  }

  async function send(id) {
    // Another tab may have sent it while we waited for the lane.
    const entry = await reload(id);
    if (!entry || entry.error) return;
    await writes[entry.kind].send(session, entry.payload).then(
      (answer) => succeed(entry, answer),
      async (error) => open && (await shelf.read(id)) && fail(entry, error),
    );
  }

  async function drain(lane) {
    busyLanes.add(lane);
    for (let entry = nextIn(lane); entry; entry = nextIn(lane)) {
      await services
        .exclusively(`outbox ${lane}`, () => send(entry.id))
        .catch(() => pause(STORAGE_RETRY_MS));
    }
    busyLanes.delete(lane);
  }

  const drainAll = () => entries().forEach(({ lane }) => busyLanes.has(lane) || drain(lane));

  show(outboxLoaded(waiting));
  drainAll();
  const subscriptions = [
    onBackOnline(store, drainAll),
    shelf.onChange((id) => reload(id).then(drainAll)),
  ];

  return {
    /** Resolves to whether the write is safely on the device. If it is not, the user has been told. */
    async add(kind, payload) {
      const order = Math.max(Date.now(), (entries().at(-1)?.order ?? 0) + 1);
      const entry = {
        id: services.newId(),
        order,
        kind,
        lane: writes[kind].lane(payload),
        payload,
        failures: 0,
      };
      try {
        await save(entry);
        return true;
      } catch {
        show(entryRemoved(entry.id));
        warn(commonText.deviceFull);
        return false;
      } finally {
        drainAll();
      }
    },

    retry: (entry) => save({ ...entry, failures: 0, error: undefined }).then(drainAll),

    discard: (entry) => remove(entry.id),

    close() {
      show(outboxLoaded([]));
      open = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
