import { connectionChanged, selectOnline } from '../../store/connection';

const PROBE_MS = 4000;

/** Follows the system's view of the network, but asks our server while offline: its answer overrules. */
export function watchConnection({ services, store, probe }) {
  const probeIfOffline = () => selectOnline(store.getState()) || probe();

  const timer = setInterval(probeIfOffline, PROBE_MS);
  const stopListening = services.onConnectivity((connected) =>
    connected ? probeIfOffline() : store.dispatch(connectionChanged(false)),
  );

  return () => {
    clearInterval(timer);
    stopListening();
  };
}
