import { useLayoutEffect, useReducer } from 'react';

/** The value as it was at the last layout. It catches up before anything is painted. */
export function useLaidOut(value) {
  const [laidOut, catchUp] = useReducer((_, next) => next, value);
  useLayoutEffect(() => {
    if (laidOut !== value) catchUp(value);
  }, [laidOut, value]);
  return laidOut;
}
