import { App } from '@turna/mobile/src/App';
import { deviceServices } from '@turna/mobile/src/services/device';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { DeskLink } from './DeskLink';
import { createLocalPushChannel } from './localPushChannel';

const services = {
  ...deviceServices(),
  allowsPlainHttp: true,
  pushChannel: createLocalPushChannel(),
};

// A browser on the local network has no Web Locks, which need HTTPS or loopback.
const onLan = Platform.OS === 'web' && !window.isSecureContext;
if (onLan) services.exclusively = (_name, work) => work();

registerRootComponent(() => (
  <>
    <App services={services} />
    {Platform.OS === 'web' && !onLan && <DeskLink />}
  </>
));
