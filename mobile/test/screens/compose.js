import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createFakeServer } from '../support/fakeServer';
import { aMessage } from '../support/fixtures';
import { press, renderSignedIn } from '../support/renderApp';

test('a reply is written and sent on a phone', async () => {
  const server = createFakeServer();
  server.answers['POST /messages/send'] = () => null;
  await renderSignedIn(server);
  await press(/^Posta/, 'tab');
  await press(/Taşıma sözleşmesi/);
  await press('Yanıtla');
  await fireEventAsync.changeText(
    await screen.findByPlaceholderText('İletinizi yazın'),
    'İmzaladım.',
  );
  await press('Gönder');

  await waitFor(() =>
    expect(server.calls.find(({ route }) => route === 'POST /messages/send').body).toMatchObject({
      to: [aMessage.from],
      subject: 'Ynt: Taşıma sözleşmesi',
      bodyText: 'İmzaladım.',
      signature: 'Deniz Aksoy',
      original: { mode: 'reply', messageId: aMessage.id },
    }),
  );
});
