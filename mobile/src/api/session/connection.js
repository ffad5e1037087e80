import { connectionChanged, selectOnline } from '../../store/connection';

const PROBE_MS = 4000;

/** Follows the system's view of the network, but asks our server while offline: its answer overrules. */
export function watchConnection({ services, store, probe }) {
  async function probeIfOffline() {
    if (selectOnline(store.getState())) return;
    // The HTTP client itself records whether an answer came.
    await Promise.allSettled([probe()]);
  }

  const timer = setInterval(probeIfOffline, PROBE_MS);
  const stopListening = services.onConnectivity((connected) =>
    connected ? probeIfOffline() : store.dispatch(connectionChanged(false)),
  );

  return () => {
    clearInterval(timer);
    stopListening();
  };
}
