import { historyPage } from '@turna/common/schemas/chat';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { createFakeServer } from '../support/fakeServer';
import { aChannel, ayse, me, messageAt } from '../support/fixtures';
import { press, renderSignedIn } from '../support/renderApp';

test('a conversation takes live messages, keeps a refused one, and offers actions on a long press', async () => {
  const server = createFakeServer();
  const path = `/channels/${aChannel.id}`;
  const nothing = { items: [], nextCursor: null, changeNo: 0 };
  Object.assign(server.answers, {
    'GET /directory': { items: [ayse, me], nextCursor: null, changeNo: 1, whole: true },
    'GET /channels': { items: [aChannel], nextCursor: null },
    [`GET ${path}/messages`]: historyPage.parse({ ...nothing, hasNewer: false, parent: null }),
    [`GET ${path}/changes`]: { ...nothing, reload: false },
    [`POST ${path}/read`]: '',
  });
  await renderSignedIn(server);
  await press('Sohbet', 'tab');
  await press(/^operasyon/);
  await screen.findByText('İlk mesajı siz yazın.');
  await act(async () =>
    server.socket.receive('message:new', messageAt(1, { authorId: ayse.id, text: 'Araç çıktı' })),
  );

  server.socket.once('message:send', (_, answer) =>
    answer({ error: { status: 400, code: 'invalid', message: 'Olmadı' } }),
  );
  await fireEventAsync.changeText(screen.getByLabelText('Mesaj yazın'), 'Sağ ol');
  await press('Gönder');
  await screen.findByText('Gönderilemedi: Olmadı');
  server.socket.once('message:send', (sent, answer) =>
    answer(messageAt(2, { ...sent, reactions: { '🎉': [ayse.id] } })),
  );
  await press('Tekrar dene');
  await screen.findByRole('button', { name: '🎉 1 tepki' });

  await fireEventAsync(screen.getByText('Araç çıktı'), 'longPress');
  await press('Tüm emojiler');
  expect(await screen.findByLabelText('Emoji ara')).toBeOnTheScreen();
});
