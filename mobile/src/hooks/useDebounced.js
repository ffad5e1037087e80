import { useEffect, useState } from 'react';

/** The value, once it has stopped changing for a moment. */
export function useDebounced(value, waitMs = 200) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), waitMs);
    return () => clearTimeout(timer);
  }, [value, waitMs]);
  return settled;
}
