import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

const SAVE_EVERY_MS = 10_000;

/** Calls `onDue` every ten seconds and when the app is put aside, and `onLeave` when the screen goes. */
export function useAutosave({ onDue, onLeave }) {
  const due = useEffectEvent(onDue);
  const leave = useEffectEvent(onLeave);

  useEffect(() => {
    const timer = setInterval(() => due(), SAVE_EVERY_MS);
    const watching = AppState.addEventListener('change', (state) => state === 'active' || due());
    return () => {
      clearInterval(timer);
      watching.remove();
      leave();
    };
  }, []);
}
