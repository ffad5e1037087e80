import { dayOf } from '@turna/common/days';
import { useCallback, useEffect, useState } from 'react';
import { useMe } from '../api/profile/hooks';
import { useServices } from '../services/context';

const TICK_MS = 30_000;

function useTicks(everyMs, tick) {
  const { onWake } = useServices();
  useEffect(() => {
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [everyMs, tick]);
  useEffect(() => onWake?.(tick), [onWake, tick]);
}

/** The time, renewed every `everyMs`. */
export function useNow(everyMs = TICK_MS) {
  const [now, setNow] = useState(Date.now);
  const renew = useCallback(() => setNow(Date.now()), []);
  useTicks(everyMs, renew);
  return now;
}

const clockIn = (timeZone) => ({ today: dayOf(Date.now(), timeZone), timeZone });

/** `{ today, timeZone }` in the user's zone, as the date formats take it. It redraws nothing all day. */
export function useClock() {
  const { timeZone } = useMe();
  const [clock, setClock] = useState(() => clockIn(timeZone));
  if (clock.timeZone !== timeZone) setClock(clockIn(timeZone));
  const renew = useCallback(() => {
    const current = clockIn(clock.timeZone);
    if (current.today !== clock.today) setClock(current);
  }, [clock]);
  useTicks(TICK_MS, renew);
  return clock;
}
