import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeServer, refusal } from './support/fakeServer';
import { aMessage, aToday } from './support/fixtures';
import { press, renderSignedIn } from './support/renderApp';

const TICK = `PATCH /todos/${aToday.todos[0].id}`;

test('an autofilled code is sent once and leads to Bugün, with netinfo asking nobody', async () => {
  const { calls } = await renderSignedIn();
  expect(calls.filter(({ route }) => route === 'POST /auth/verify')).toMatchObject([
    { body: { code: '482913' } },
  ]);
  expect(await screen.findByText('Yarın')).toBeOnTheScreen();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('a change shows at once, and is undone with a toast after three server failures', async () => {
  const server = await renderSignedIn();
  server.answers[TICK] = refusal(500, { code: 'internal', message: 'Kaydedilemedi' });
  await press('Sözleşmeyi imzala', 'checkbox');
  expect(await screen.findByRole('checkbox', { checked: true })).toBeOnTheScreen();
  await screen.findByText('Kaydedilemedi');
  await waitFor(() => expect(screen.getByRole('checkbox')).not.toBeChecked());
  expect(server.calls.filter(({ route }) => route === TICK)).toHaveLength(3);
});

test.each(['today:changed', 'everything:changed'])(
  'a 401 on the call after %s returns to Sign-in',
  async (hint) => {
    const server = await renderSignedIn();
    server.answers['GET /today'] = refusal(401, { code: 'expired', message: '' });
    await act(async () => server.socket.receive(hint));
    expect(await screen.findByText(/Oturumunuzun süresi doldu/)).toBeOnTheScreen();
  },
);

test("a PushChannel's notification opens its target, and is silent about the screen in view", async () => {
  const pushChannel = { register: () => () => {}, onNotification: jest.fn(() => () => {}) };
  await renderSignedIn(createFakeServer(), { pushChannel });
  const [listener] = pushChannel.onNotification.mock.lastCall;
  const raise = (target) => act(async () => listener({ title: 'Selin', body: 'İmza', target }));

  async function follow(target) {
    await raise(target);
    await press('Aç');
    await raise(target);
    expect(screen.queryByText('Selin: İmza')).toBeNull();
  }

  await follow({ type: 'message', id: aMessage.id });
  expect(await screen.findByRole('heading', { name: aMessage.subject })).toBeOnTheScreen();
  await follow({ type: 'today' });
  expect(await screen.findByText('Günaydın, Deniz')).toBeOnTheScreen();
  await follow({ type: 'draft', draftId: 'one' });
  await follow({ type: 'draft', draftId: 'another' });
  await follow({ type: 'conversation', id: 'one', messageId: 'said' });
  await follow({ type: 'thread', id: 'said', channelId: 'one', messageId: 'reply' });
  await follow({ type: 'event', id: 'one' });
  await follow({ type: 'cancelledEvent', id: 'one' });
});

test('a notification waits until an error has been read', async () => {
  const pushChannel = { register: () => () => {}, onNotification: jest.fn(() => () => {}) };
  const server = await renderSignedIn(createFakeServer(), { pushChannel });
  const [listener] = pushChannel.onNotification.mock.lastCall;
  await act(async () => {
    server.socket.receive('undelivered:changed');
    listener({ title: 'Selin', body: 'İmza', target: { type: 'message', id: aMessage.id } });
  });
  expect(screen.queryByText('Selin: İmza')).toBeNull();
  expect(await screen.findByText('Selin: İmza')).toBeOnTheScreen();
});

test("Ayarlar offers the phone's time zone, and lists the change while it waits", async () => {
  const server = await renderSignedIn(createFakeServer(), { deviceTimeZone: () => 'Asia/Baku' });
  server.answers['PATCH /me'] = () => new Promise(() => {});
  await press('Ayarlar');
  await press('Saat dilimi');
  expect(await screen.findByText('Bu cihazın saat dilimi')).toBeOnTheScreen();
  await press('Bakü, Tiflis');
  await press('Bekleyen işlemler');
  expect(await screen.findByText('Saat dilimini değiştir')).toBeOnTheScreen();
});
