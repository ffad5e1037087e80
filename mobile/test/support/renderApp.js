import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { deviceServices } from '../../src/services/device';
import { createFakeServer } from './fakeServer';

configure({ asyncUtilTimeout: 20_000 });
beforeEach(() => AsyncStorage.clear());

export const press = async (name, role = 'button') =>
  fireEventAsync.press(await screen.findByRole(role, { name }));

/** The whole app on the phone's own services, before a fake server. */
export function renderApp(server, more) {
  const services = {
    ...deviceServices(),
    serverUrl: 'https://turna.example',
    httpAdapter: server.httpAdapter,
    connectSocket: () => server.socket,
    ...more,
  };
  return renderAsync(<App services={services} />);
}

export async function renderSignedIn(server = createFakeServer(), more = {}) {
  await renderApp(server, more);
  await fireEventAsync.changeText(
    await screen.findByLabelText('İş e-postası'),
    'deniz@kuzey.example',
  );
  await fireEventAsync.changeText(screen.getByLabelText('Şifre'), 'şifre');
  await press('Giriş yap');
  await fireEventAsync.changeText(
    (await screen.findAllByLabelText('Doğrulama kodu'))[0],
    '482 913',
  );
  await screen.findByText('Günaydın, Deniz');
  return server;
}
