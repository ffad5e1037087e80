import { useLayoutEffect, useRef } from 'react';

const NEAR_TOP = 40;

/**
 * At a list's top, new mail comes into view; further down, the reader keeps their place.
 * FlashList's own anchoring must be off: in a browser it hides new rows above the top edge.
 */
export function useKeptPlace(listRef, items) {
  const formerFirstId = useRef(null);

  useLayoutEffect(() => {
    const list = listRef.current;
    const added = items.findIndex(({ id }) => id === formerFirstId.current);
    formerFirstId.current = items[0]?.id;
    const offset = added > 0 && list.getAbsoluteLastScrollOffset();
    const pushedBy = offset > NEAR_TOP && list.getLayout(added)?.y;
    if (pushedBy) list.scrollToOffset({ offset: offset + pushedBy, animated: false });
  }, [listRef, items]);
}
