import { createStore, del, get, keys, set } from 'idb-keyval';

/** IndexedDB, telling the other tabs which key changed. */
export function openStorage() {
  const table = createStore('turna', 'items');
  const otherTabs = new BroadcastChannel('turna-storage');

  return {
    getItem: async (key) => (await get(key, table)) ?? null,
    setItem: (key, value) => set(key, value, table).then(() => otherTabs.postMessage(key)),
    removeItem: (key) => del(key, table).then(() => otherTabs.postMessage(key)),
    keys: () => keys(table),

    onChange(listener) {
      const hear = (event) => listener(event.data);
      otherTabs.addEventListener('message', hear);
      return () => otherTabs.removeEventListener('message', hear);
    },
  };
}
