import { fireEventAsync, screen } from '@testing-library/react-native';
import { createFakeServer, refusal } from '../support/fakeServer';
import { aMessage, aToday } from '../support/fixtures';
import { press, renderSignedIn } from '../support/renderApp';

test('Bugün shows warnings and reminders, and keeps a to-do that the server refused', async () => {
  const server = createFakeServer();
  const alerts = [{ ...aMessage, warnings: [{ kind: 'changedIban', known: null }] }];
  server.answers['GET /today'] = { ...aToday, alerts, toAnswer: [aMessage] };
  server.answers['POST /todos'] = refusal(400, { code: 'invalid', message: 'Geçersiz değer' });
  await renderSignedIn(server);
  expect(await screen.findByText(/IBAN değişikliği/)).toBeOnTheScreen();
  expect(screen.getByText('Sizden yanıt bekleniyor')).toBeOnTheScreen();

  await press('İş ekle');
  await fireEventAsync.changeText(screen.getByLabelText('Yapılacak iş'), 'Kaskoyu yenile');
  await press('Kaydet');
  expect(await screen.findByText('Kaydedilemedi')).toBeOnTheScreen();
  expect(screen.getByText('Kaskoyu yenile')).toBeOnTheScreen();
});
