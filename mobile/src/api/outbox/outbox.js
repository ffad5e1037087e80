import { makingRoom } from '../../store/cacheStorage';
import { onBackOnline, selectOnline } from '../../store/connection';
import { entryPut, entryRemoved, outboxLoaded, selectOutbox } from '../../store/outbox';
import { toastShown } from '../../store/toast';
import { commonText } from '../../strings/common';
import { messageOf } from '../ApiError';
import { pause } from '../pause';
import { forgetFiles } from '../uploads/uploads';
import { isHeld, isReplaced } from './order';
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
    const ready = next && !beingSaved.has(next.id) && !isHeld(next, entries(), writes[next.kind]);
    return open && selectOnline(store.getState()) && ready && next;
  }

  async function save(entry) {
    if (!open) return;
    beingSaved.add(entry.id);
    show(entryPut(entry));
    try {
      await makingRoom(services.storage, () => shelf.put(entry));
    } finally {
      beingSaved.delete(entry.id);
    }
  }

  async function remove(id) {
    await shelf.remove(id);
    show(entryRemoved(id));
    drainAll();
  }

  // The other tab has settled it into its own cache. Here it stays laid over until ours has it too.
  async function letGo({ id, kind }) {
    const { topic } = writes[kind];
    await session.refresh(topic);
    show(entryRemoved(id));
    session.refresh(topic);
  }

  async function reload(id) {
    const stored = await shelf.read(id);
    const takenByOtherTab = !stored && entries().find((entry) => entry.id === id);
    if (stored) show(entryPut(stored));
    if (takenByOtherTab) await letGo(takenByOtherTab);
    return stored;
  }

  async function succeed({ id, kind, payload }, answer) {
    const { topic, settle } = writes[kind];
    try {
      // An answer from before the write would make the change flicker away.
      await queryClient.cancelQueries({ queryKey: [topic] });
      if (open) settle(session, answer, payload);
    } finally {
      // The server has it, so a fault in settling must not have it sent again and again.
      show(entryRemoved(id));
      await shelf.remove(id);
      session.refresh(topic);
    }
  }

  async function fail(entry, error) {
    const { failures, waitMs, givenUp } = afterFailure(error, entry.failures);
    if (!givenUp) {
      if (failures !== entry.failures) await save({ ...entry, failures });
      return pause(waitMs);
    }
    const { authored, topic } = writes[entry.kind];
    session.refresh(topic);
    if (isReplaced(entry, entries(), writes)) return remove(entry.id);
    warn(messageOf(error));
    return authored ? save({ ...entry, failures, error: messageOf(error) }) : remove(entry.id);
  }

  async function send(id) {
    // Another tab may have sent it while we waited for the lane.
    const entry = await reload(id);
    if (!entry || entry.error) return;
    await writes[entry.kind].send(session, entry.payload, id).then(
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
    // Another lane may have waited for this one.
    drainAll();
  }

  function drainAll() {
    for (const lane of new Set(entries().map((entry) => entry.lane)))
      if (!busyLanes.has(lane) && nextIn(lane)) drain(lane);
  }

  /** Resolves to whether the write is safely on the device. If it is not, the user has been told. */
  async function queue(entry) {
    const before = entries().find(({ id }) => id === entry.id);
    try {
      await save(entry);
      return true;
    } catch {
      show(before ? entryPut(before) : entryRemoved(entry.id));
      warn(commonText.deviceFull);
      return false;
    } finally {
      drainAll();
    }
  }

  show(outboxLoaded(waiting));
  drainAll();
  const subscriptions = [
    onBackOnline(store, drainAll),
    shelf.onChange((id) => reload(id).then(drainAll)),
  ];

  return {
    async add(kind, payload) {
      const lane = writes[kind].lane(payload);
      const order = Math.max(Date.now(), (entries().at(-1)?.order ?? 0) + 1);
      const failed = entries().filter((entry) => entry.lane === lane && entry.error);
      const kept = await queue({ id: services.newId(), order, kind, lane, payload, failures: 0 });
      if (kept && writes[kind].replacesFailed?.(payload))
        await Promise.all(failed.map(({ id }) => remove(id)));
      return kept;
    },

    retry: (entry) => queue({ ...entry, failures: 0, error: undefined }),

    /** Drops a write that another has replaced. Its files stay for that one. */
    discard: (entry) => remove(entry.id),

    /** Drops a write that the user no longer wants, with its files. */
    async giveUp({ id, kind, payload }) {
      await remove(id);
      await forgetFiles(session, writes[kind].filesOf?.(payload) ?? []);
    },

    close() {
      show(outboxLoaded([]));
      open = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
