import './support/zonedDates';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { isoOf, MINUTE_MS, rangeOfDays } from '@turna/common/calendar/times';
import { eventPage } from '@turna/common/schemas/calendar';
import fc from 'fast-check';
import { layOutDay } from '../src/screens/calendar/dayLayout';
import { createFakeServer } from './support/fakeServer';
import { anEvent, aSession, MEETING_LINK } from './support/fixtures';
import { press, renderSignedIn } from './support/renderApp';

const { timeZone } = aSession.user;

// Queries by role are slow beside the week's 168 slots.
const pressLabelled = async (label) => fireEventAsync.press(await screen.findByLabelText(label));

test('an event opens from the week, joins its meeting, and is moved to another day', async () => {
  const server = createFakeServer();
  const openLink = jest.fn(async () => {});
  const moved = jest.fn(() => anEvent);
  server.answers['GET /events'] = eventPage.parse({ items: [anEvent], nextCursor: null });
  server.answers[`GET /events/${anEvent.id}`] = anEvent;
  server.answers[`PATCH /events/${anEvent.id}`] = moved;
  await renderSignedIn(server, { openLink });
  await press('Takvim', 'tab');
  await press('Hafta', 'radio');
  for (const name of [
    'Bütçe, 14:00 – 15:00',
    'Toplantıya bağlan',
    'Düzenle',
    /^Başlangıç tarihi/,
    '11 Ocak 2027 Pazartesi',
  ])
    await pressLabelled(name);
  await fireEventAsync.changeText(screen.getByLabelText('Yer'), 'Tuzla');
  await pressLabelled('Kaydet');
  await screen.findByText(/^Etkinlik kaydedildi/);
  expect(openLink.mock.calls).toEqual([[MEETING_LINK]]);
  expect(moved.mock.calls).toEqual([
    [
      {
        occurrence: null,
        location: 'Tuzla',
        allDay: false,
        start: '2027-01-11T11:00:00.000Z',
        end: '2027-01-11T12:00:00.000Z',
      },
    ],
  ]);
});

test('in the grid, no event is lost and none lies squarely on another', () => {
  const day = rangeOfDays('2027-01-07', 1, timeZone);
  const at = (minutes) => isoOf(day.from + minutes * MINUTE_MS);
  const events = fc.array(
    fc
      .tuple(fc.nat(1439), fc.nat(300))
      .map(([start, length]) => ({ start: at(start), end: at(start + length) })),
  );
  fc.assert(
    fc.property(events, fc.constantFrom(60, Infinity), (list, sharedWithin) => {
      const blocks = layOutDay(list, day, { timeZone, sharedWithin });
      expect(blocks).toHaveLength(list.length);
      for (const block of blocks) {
        const onIt = blocks.filter(
          ({ top, bottom, depth, lane }) =>
            top < block.bottom &&
            block.top < bottom &&
            depth === block.depth &&
            lane === block.lane,
        );
        expect(onIt).toEqual([block]);
      }
    }),
    { seed: 1 },
  );
});
