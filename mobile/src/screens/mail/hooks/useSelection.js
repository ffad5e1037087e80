import { useCallback, useState } from 'react';

const NONE = new Set();

/** Which of a list's messages are ticked. One that leaves the list no longer counts. */
export function useSelection(items) {
  const [ids, setIds] = useState(NONE);

  const toggle = useCallback(
    ({ id }) =>
      setIds((before) => {
        const after = new Set(before);
        return after.delete(id) ? after : after.add(id);
      }),
    [],
  );

  return {
    ids,
    messages: items.filter(({ id }) => ids.has(id)),
    toggle,
    selectAll: () => setIds(new Set(items.map(({ id }) => id))),
    clear: useCallback(() => setIds(NONE), []),
  };
}
