import { randomUUID } from 'node:crypto';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { contactChanges } from '@turna/common/schemas/contacts';
import { compareTurkish } from '@turna/common/turkish';
import fc from 'fast-check';
import { withChanges } from '../../src/api/contacts/effects';
import { createFakeServer } from '../support/fakeServer';
import { press, renderSignedIn } from '../support/renderApp';

test('a contact that the server refuses stays, marked, and its number opens the dialler', async () => {
  const server = createFakeServer();
  server.answers['GET /contacts/changes'] = contactChanges.parse({
    items: [],
    removedIds: [],
    changeNo: 0,
    whole: true,
  });
  const openLink = jest.fn(async () => {});
  await renderSignedIn(server, { openLink, newId: randomUUID });
  await press('Kişiler', 'tab');
  await press('Yeni kişi');
  await fireEventAsync.changeText(await screen.findByLabelText('Ad soyad'), 'Selin Koç');
  await fireEventAsync.changeText(screen.getByLabelText('Telefon'), '0532 000 00 00');
  await press('Kaydet');

  expect(await screen.findByText('Değişiklikten vazgeç')).toBeOnTheScreen();
  await press('Ara');
  expect(openLink.mock.calls).toEqual([['tel:+905320000000']]);
});

test('after any changes, the list holds the last of each contact, in Turkish order', () => {
  const id = fc.constantFrom(...'abcdefgh');
  const name = fc.string({ unit: fc.constantFrom(...'cÇıIiİsş'), maxLength: 2 });
  const changes = fc.record({
    items: fc.uniqueArray(fc.record({ id, name }), { selector: (item) => item.id }),
    removedIds: fc.array(id, { maxLength: 2 }),
  });
  fc.assert(
    fc.property(fc.array(changes), (steps) => {
      const latest = new Map();
      for (const { items, removedIds } of steps) {
        removedIds.forEach((removed) => latest.delete(removed));
        items.forEach((item) => latest.set(item.id, item));
      }
      const sorted = [...latest.values()].sort(
        (left, right) => compareTurkish(left.name, right.name) || left.id.localeCompare(right.id),
      );
      expect(steps.reduce(withChanges, [])).toEqual(sorted);
    }),
    { seed: 1923 },
  );
});
