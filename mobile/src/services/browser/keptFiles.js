import { createStore, del, get, keys, set } from 'idb-keyval';

export function openKeptFiles() {
  const table = createStore('turna-files', 'files');
  return {
    async keep(id, { file }) {
      // A File only points at the disk, where it may change or go.
      await set(id, await new Response(file.stream()).blob(), table);
      return file.size;
    },
    bodyOf: (id) => get(id, table),
    remove: (id) => del(id, table),
    ids: () => keys(table),
  };
}
