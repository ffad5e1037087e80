import { dayOf } from '@turna/common/days';
import { useEffect, useMemo, useState } from 'react';
import { useMe } from '../api/profile/hooks';
import { useServices } from '../services/context';

/** The time, renewed every `everyMs`. */
export function useNow(everyMs = 30_000) {
  const { onWake } = useServices();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  useEffect(() => onWake?.(() => setNow(Date.now())), [onWake]);
  return now;
}

/** `{ today, timeZone }` in the user's zone, as the date formats take it. The same object all day. */
export function useClock() {
  const { timeZone } = useMe();
  const today = dayOf(useNow(), timeZone);
  return useMemo(() => ({ today, timeZone }), [today, timeZone]);
}
