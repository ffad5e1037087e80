import './support/zonedDates';
import { randomUUID } from 'node:crypto';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { isoOf, MINUTE_MS, rangeOfDays } from '@turna/common/calendar/times';
import { eventPage } from '@turna/common/schemas/calendar';
import fc from 'fast-check';
import { layOutDay } from '../src/screens/calendar/dayLayout';
import { createFakeServer } from './support/fakeServer';
import { aSession } from './support/fixtures';
import { press, renderSignedIn } from './support/renderApp';

const { id: userId, orgId, email, timeZone } = aSession.user;
const MEETING_LINK = 'https://us02web.zoom.us/j/123';

// Queries by role are slow beside the week's 168 slots.
const pressLabelled = async (label) => fireEventAsync.press(await screen.findByLabelText(label));

const anEvent = {
  id: randomUUID(),
  orgId,
  organiserId: userId,
  organiser: { userId, email, name: 'Deniz Aksoy' },
  title: 'Bütçe',
  location: null,
  notes: `Gündem: https://belge.example/1\nKatılın <${MEETING_LINK}>`,
  conferenceUrl: null,
  busy: null,
  allDay: false,
  start: '2027-01-07T11:00:00.000Z',
  end: '2027-01-07T12:00:00.000Z',
  attendees: [],
  response: null,
  reminderMinutes: 15,
  timeZone,
  repeat: null,
  occurrence: null,
  series: null,
};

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
