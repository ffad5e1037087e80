import { privacyReport } from '@turna/common/schemas/privacy';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { createFakeServer } from '../support/fakeServer';
import { press, renderSignedIn } from '../support/renderApp';

test('HTML mail opens in a WebView that may load nothing, and its links open outside', async () => {
  const openLink = jest.fn(async () => {});
  await renderSignedIn(createFakeServer(), { openLink });
  await press('İlgili e-postayı aç');
  const webView = await screen.findByLabelText('İleti içeriği');
  expect(webView.props.source.html).toContain("default-src 'none'");
  expect(webView.props.onShouldStartLoadWithRequest({ url: 'https://mavikil.example/' })).toBe(
    false,
  );

  const tap = (tapped) =>
    fireEventAsync(webView, 'message', { nativeEvent: { data: JSON.stringify({ tapped }) } });
  await tap({ href: 'https://mavikil.example/?utm_source=posta' });
  await tap({ href: 'intent://baska' });
  await tap({ href: 'https://baska.example/', misleads: 'banka.example baska.example' });
  expect(await screen.findByText('Bağlantı başka bir siteye gidiyor')).toBeOnTheScreen();
  expect(openLink.mock.calls).toEqual([['https://mavikil.example/']]);
});

test('Gizlilik counts the trackers and says where the assistant runs', async () => {
  const server = await renderSignedIn();
  server.answers['GET /privacy'] = privacyReport.parse({
    assistant: 'languageModel',
    trackerCount: 3,
    trackers: [{ name: 'Mailchimp', count: 3 }],
  });
  await press('Ayarlar');
  await press('Gizlilik');
  expect(await screen.findByText('3 izleyici engellendi')).toBeOnTheScreen();
  expect(screen.getByText('Kurumunuzun seçtiği dil modelinde')).toBeOnTheScreen();
});
