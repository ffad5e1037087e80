import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { deviceServices } from './src/services/device';

const services = deviceServices();
services.keepAppFiles?.();

registerRootComponent(() => <App services={services} />);
