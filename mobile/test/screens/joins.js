import { fireEventAsync, screen } from '@testing-library/react-native';
import { createFakeServer } from '../support/fakeServer';
import { aMessage, anInbox } from '../support/fixtures';
import { press, renderSignedIn } from '../support/renderApp';

test('the search shows what it found although one area failed, and leads on to sharing', async () => {
  const server = createFakeServer();
  const items = [{ ...anInbox.items[0], snippet: 'Teklif ekte' }];
  server.answers['GET /messages/search'] = { items, nextCursor: null };
  await renderSignedIn(server);

  await press('Her yerde ara');
  await fireEventAsync.changeText(await screen.findByPlaceholderText('Her yerde ara'), 'teklif');
  expect(await screen.findByText('Sonuçlar eksik olabilir')).toBeOnTheScreen();
  await press(new RegExp(aMessage.subject), 'link');
  await press('İleti işlemleri');
  await press('Sohbette paylaş');
  expect(await screen.findByRole('button', { name: 'Paylaş' })).toBeDisabled();
});
