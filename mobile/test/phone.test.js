import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { getItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { AppState, Linking, Modal, Platform } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { innerScreens, tabs } from '../src/navigation/areas';
import { storage } from '../src/services/phone/storage';
import { commonText } from '../src/strings/common';
import { createFakeServer, refusal } from './support/fakeServer';
import { aChannel, aMessage, anEvent, aSession, ayse, me, messageAt } from './support/fixtures';
import { renderApp, renderSignedIn } from './support/renderApp';

const tap = async (label) => fireEventAsync.press(await screen.findByLabelText(label));
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const listOf = (...items) => ({ items, nextCursor: null, changeNo: 0 });

/** Plays the system's part towards whoever listens to one of React Native's mocked modules. */
const tell = (module, news) =>
  act(async () => module.addEventListener.mock.calls.forEach(([, listener]) => listener(news)));

beforeEach(() => jest.clearAllMocks());

test('every screen opens from its turna:// link', async () => {
  const said = messageAt(1, { text: 'Araç çıktı' });
  const server = createFakeServer();
  Object.assign(server.answers, {
    'GET /directory': { ...listOf(ayse, me), whole: true },
    'GET /channels': listOf(aChannel),
    [`GET /channels/${aChannel.id}/messages`]: { ...listOf(said), parent: null },
    [`GET /chat/messages/${said.id}/mail`]: { ...aMessage, sharedBy: ayse.id },
    'GET /events': listOf(anEvent),
    [`GET /events/${anEvent.id}`]: anEvent,
    'GET /contacts/changes': { ...listOf(), whole: true },
    'GET /me/out-of-office': { enabled: false, firstDay: null, lastDay: null, text: '' },
    'GET /privacy': { assistant: 'builtIn', trackerCount: 0, trackers: [] },
  });
  const subjects = { Message: aMessage, ShareMail: aMessage, SharedMail: said, Event: anEvent };
  await renderSignedIn(server);

  for (const { name, path, component } of [...innerScreens, ...tabs]) {
    const filled = path.replace(/:\w+/g, (subjects[name] ?? aChannel).id);
    const tab = tabs.some((one) => one.name === name) ? '' : 'sohbet/';
    const query = name === 'Person' ? `?id=${ayse.id}` : '';
    await tell(Linking, { url: `turna://app/${tab}${filled}${query}` });
    await pass(500);

    const troubles = [commonText.loadFailed, commonText.notFound].filter((text) =>
      screen.queryByText(text),
    );
    const drawn = screen.UNSAFE_queryAllByType(component).length > 0;
    expect({ name, drawn, troubles }).toEqual({ name, drawn: true, troubles: [] });
    if (tab) await tap(/^(Geri|Kapat)$/);
  }
});

test("a sheet closes by Android's Back and by a long drag, and not by a short one", async () => {
  const drag = (translationY) =>
    act(async () =>
      fireGestureHandler(screen.UNSAFE_getByType(GestureDetector).props.gesture, [
        { translationY, velocityY: 0 },
      ]),
    );
  await renderSignedIn();
  await tap('İş ekle');
  await fireEventAsync(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByLabelText('Yapılacak iş')).toBeNull();

  await tap('İş ekle');
  await drag(30);
  expect(screen.getByLabelText('Yapılacak iş')).toBeOnTheScreen();
  await drag(200);
  expect(screen.queryByLabelText('Yapılacak iş')).toBeNull();
});

test('the socket connects anew after the background, and not after a system dialog', async () => {
  const { socket } = await renderSignedIn();
  const connect = jest.spyOn(socket, 'connect');
  for (const state of ['inactive', 'active']) await tell(AppState, state);
  expect(connect).not.toHaveBeenCalled();
  for (const state of ['background', 'inactive', 'active']) await tell(AppState, state);
  expect(connect).toHaveBeenCalledTimes(1);
});

test('a session outlasts a restart, but a key store that throws leads to Sign-in', async () => {
  const server = await renderSignedIn();
  await screen.unmountAsync();
  await renderApp(server);
  await screen.findByText('Günaydın, Deniz');

  await screen.unmountAsync();
  getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'));
  await renderApp(server);
  expect(await screen.findByLabelText('İş e-postası')).toBeOnTheScreen();
});

test("a time zone that the phone does not know gives way to the phone's own", async () => {
  const server = createFakeServer();
  const user = { ...me, timeZone: 'Asia/Yenikent' };
  Object.assign(server.answers, { 'POST /auth/verify': { ...aSession, user }, 'GET /me': user });
  await renderSignedIn(server, { deviceTimeZone: () => 'Asia/Baku' });
  await tap('Ayarlar');
  expect(await screen.findByText(/^Bakü, Tiflis/)).toBeOnTheScreen();
});

test("a mail's view takes its page's height, and is made anew when its process ends", async () => {
  await renderSignedIn();
  await tap('İlgili e-postayı aç');
  const webView = await screen.findByLabelText('İleti içeriği');
  await fireEventAsync(webView, 'message', { nativeEvent: { data: '{"height":640}' } });
  expect(webView.parent.props.style).toEqual({ height: 640 });

  const ending = { ios: 'contentProcessDidTerminate', android: 'renderProcessGone' };
  await fireEventAsync(webView, Platform.select(ending));
  expect(screen.getByLabelText('İleti içeriği') === webView).toBe(false);
});

test('an attachment opens in a viewer or the share sheet, and a refused download says why', async () => {
  const fileName = `[Son] ${'ş'.repeat(150)}.pdf`;
  const attachments = [{ id: 'ek', fileName, mimeType: 'application/pdf', sizeBytes: 9 }];
  const server = createFakeServer();
  server.answers[`GET /messages/${aMessage.id}`] = { ...aMessage, attachments };
  const download = jest.spyOn(File, 'downloadFileAsync');
  const open = () => tap(/^\[Son]/).then(() => pass(100));
  await renderSignedIn(server);
  await tap('İlgili e-postayı aç');

  await open();
  const [url, file, { headers }] = download.mock.lastCall;
  expect([url, headers]).toEqual([
    'https://turna.example/attachments/ek',
    { Authorization: 'Bearer token' },
  ]);
  expect(file.name).toMatch(/^_Son_ ş{39}…ş{13}\.pdf$/);
  expect(Platform.select({ ios: shareAsync, android: startActivityAsync })).toHaveBeenCalled();

  startActivityAsync.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  await open();
  expect(shareAsync.mock.lastCall[0]).toBe(download.mock.lastCall[1].uri);

  download.mockRejectedValueOnce(new Error('response has status: 401'));
  server.answers['GET /me'] = refusal(401, { code: 'expired', message: '' });
  await open();
  await screen.findByText(/Oturumunuzun süresi doldu/);
  await waitFor(() => expect(file.exists).toBe(false));
});

test("a picked file leaves the picker's cache, is uploaded from disk, and then goes", async () => {
  const picked = new File(Paths.cache, 'teklif.pdf');
  picked.write('%PDF');
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ name: 'Teklif.pdf', uri: picked.uri, mimeType: 'application/pdf', size: 4 }],
  });
  const server = createFakeServer();
  const uploaded = [];
  async function httpAdapter(request) {
    if (request.method !== 'put') return server.httpAdapter(request);
    if (request.url.startsWith('/uploads/')) uploaded.push(await new File(request.data.uri).text());
    return { status: 200, data: null };
  }
  await renderSignedIn(server, { httpAdapter });
  await tell(Linking, { url: 'turna://app/bugun/yaz' });
  await tap('Dosya');

  await screen.findByText('Teklif.pdf');
  await waitFor(() => expect(new Directory(Paths.document, 'outgoing').list()).toEqual([]));
  expect([uploaded, picked.exists]).toEqual([['%PDF'], false]);
});

test('a value too large for an Android row goes to a file, which goes when the value does', async () => {
  const large = JSON.stringify('ş'.repeat(1_200_000));
  const fileCount = () => new Directory(Paths.document, 'storage').list().length;

  await Promise.all([storage.setItem('body', `${large} `), storage.setItem('body', large)]);
  expect(await storage.getItem('body')).toBe(large);
  expect((await AsyncStorage.getItem('body')).length).toBeLessThan(100);
  expect(fileCount()).toBe(1);

  await storage.removeItem('body');
  expect([await storage.getItem('body'), fileCount()]).toEqual([null, 0]);
});
