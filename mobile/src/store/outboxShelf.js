import { removeKeys } from './removeKeys';

const FORMAT = 'outbox:v1:';

/**
 * One user's outbox on the device. Each write has a row of its own, so that two tabs
 * never overwrite each other, and a write is safely stored before it is sent.
 */
export function outboxShelf(storage, { serverUrl, user }) {
  const prefix = `${FORMAT}${serverUrl}:${user.orgId}:${user.id}:`;
  const isOwn = (key) => key.startsWith(prefix);
  const readKey = async (key) => JSON.parse(await storage.getItem(key));

  return {
    read: (id) => readKey(prefix + id),
    put: (entry) => storage.setItem(prefix + entry.id, JSON.stringify(entry)),
    remove: (id) => storage.removeItem(prefix + id),
    readAll: async () =>
      (await Promise.all((await storage.keys()).filter(isOwn).map(readKey))).filter(Boolean),
    onChange: (listener) =>
      storage.onChange((key) => isOwn(key) && listener(key.slice(prefix.length))),
    wipeOtherUsers: () => removeKeys(storage, (key) => key.startsWith(FORMAT) && !isOwn(key)),
    wipe: () => removeKeys(storage, isOwn),
  };
}
