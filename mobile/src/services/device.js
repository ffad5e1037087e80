import NetInfo from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';
import { io } from 'socket.io-client';
import { pickFiles } from './pickers';

/** The real services of the phone or the browser that the app runs on. */
export function deviceServices() {
  // Left alone, netinfo would ask a Google address every minute whether the internet is there.
  NetInfo.configure({ reachabilityUrl: '', reachabilityShouldRun: () => false });

  // Required rather than imported, so that each bundle holds only its own platform's libraries.
  const { platformServices } =
    Platform.OS === 'web' ? require('./browser/services') : require('./phone/services');

  return {
    allowsPlainHttp: false,
    connectSocket: io,
    copyText: setStringAsync,
    deviceTimeZone: () => getCalendars()[0].timeZone,
    onConnectivity: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    pickFiles,
    ...platformServices(),
  };
}
