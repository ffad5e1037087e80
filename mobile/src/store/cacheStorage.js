import { deviceLimits } from '@turna/common/limits';
import { CACHE, isBody, isBulky, rowsWorthKeeping } from './cacheRules';
import { removeKeys } from './removeKeys';

const LEDGER = `${CACHE}Ledger`;

export const wipeCache = (storage) => removeKeys(storage, (key) => key.startsWith(CACHE));

/** Runs `save`. On a full disk the cache gives way, its bulk first: it can be fetched again. */
export const makingRoom = (storage, save) =>
  save()
    .catch(() => removeKeys(storage, isBulky).then(save))
    .catch(() => wipeCache(storage).then(save));

/** One session's cache rows. A ledger of their lengths and last uses saves reading them to `sweep`. */
export async function openCacheStorage(storage) {
  const ledger = new Map();
  let bodiesLength = 0;
  let open = true;

  function note(key, length, usedAt = Date.now()) {
    if (isBody(key)) bodiesLength += length - (ledger.get(key)?.length ?? 0);
    if (length > 0) ledger.set(key, { key, length, usedAt });
    else ledger.delete(key);
  }

  // A save that is late for the session's end must not outlive the wipe.
  const write = async (key, value) =>
    open &&
    storage.setItem(key, value).then(
      () => true,
      () => false,
    );

  async function getItem(key) {
    const value = await storage.getItem(key);
    note(key, value?.length ?? 0);
    return value;
  }

  /** Resolves to whether there was room. */
  async function setItem(key, value) {
    const fits = !isBody(key) || bodiesLength + value.length <= deviceLimits.bodyCharacters;
    const saved = fits && (await write(key, value));
    if (saved) note(key, value.length);
    return saved;
  }

  const removeItem = (key) => storage.removeItem(key).then(() => note(key, 0));

  const keys = async () =>
    (await storage.keys()).filter((key) => key.startsWith(CACHE) && key !== LEDGER);

  async function sweep(keysInUse) {
    // Another tab, or making room, may have changed the rows behind the ledger's back.
    const stored = new Set(await keys());
    for (const key of ledger.keys()) if (!stored.has(key)) note(key, 0);
    for (const key of stored) if (!ledger.has(key)) await getItem(key);

    const rows = [...ledger.values()].map((row) => ({ ...row, inUse: keysInUse.has(row.key) }));
    const kept = new Set(rowsWorthKeeping(rows, Date.now()));
    for (const row of rows) if (open && !kept.has(row)) await removeItem(row.key);
    await write(LEDGER, JSON.stringify([...ledger.values()]));
  }

  const noted = await storage
    .getItem(LEDGER)
    .then(JSON.parse)
    .catch(() => null);
  noted?.forEach(({ key, length, usedAt }) => note(key, length, usedAt));

  return { getItem, setItem, removeItem, keys, sweep, close: () => (open = false) };
}
