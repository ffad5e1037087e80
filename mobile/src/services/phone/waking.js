import { AppState } from 'react-native';

/** Hears each return from the background. iOS's "inactive", as under a system dialog, stops nothing. */
export function onWake(listener) {
  let asleep = AppState.currentState === 'background';
  const watching = AppState.addEventListener('change', (state) => {
    if (state === 'active' && asleep) listener();
    if (state !== 'inactive') asleep = state === 'background';
  });
  return () => watching.remove();
}
