import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { aMessage, anInbox, folders } from '../support/fixtures';
import { press, renderSignedIn } from '../support/renderApp';

const row = () => screen.findByRole('button', { name: /Selin Koç, .*Taşıma sözleşmesi/ });

test("a long press selects, a screen reader's action archives, and search marks its hit", async () => {
  const { answers, calls } = await renderSignedIn();
  answers['PATCH /messages'] = { changeNo: 2 };
  answers['GET /messages/search'] = {
    items: [{ ...anInbox.items[0], snippet: 'Yarın imzalar mısınız?' }],
    nextCursor: null,
  };
  await press('Posta', 'tab');

  await fireEventAsync(await row(), 'longPress');
  expect(await screen.findByText('1 seçili')).toBeOnTheScreen();
  await press('Seçimi bırak');

  await fireEventAsync(await row(), 'accessibilityAction', {
    nativeEvent: { actionName: 'Arşivle' },
  });
  const body = { ids: [aMessage.id], folderId: folders.find(({ kind }) => kind === 'archive').id };
  await waitFor(() => expect(calls).toContainEqual({ route: 'PATCH /messages', body }));

  await press('Postada ara');
  await fireEventAsync.changeText(await screen.findByRole('searchbox'), 'IMZA');
  expect(await screen.findByText('imza')).toBeOnTheScreen();
});
