import { randomUUID } from 'node:crypto';
import { addDays, dayOf } from '@turna/common/days';
import { event as eventSchema } from '@turna/common/schemas/calendar';
import { beforeEach, expect, test } from 'vitest';
import { sendReminders } from '../../src/services/calendar/reminders.js';
import { nextEvent, serverForThisFile } from '../support.js';
import { eventsOf, MEETING, startsOf } from './support.js';

const turna = await serverForThisFile();
const company = await turna.createCompany();
const deniz = await company.addUser('Deniz Aksoy');
const ayse = await company.addUser('Ayşe Demir');
const withAyse = { ...MEETING, attendees: [{ email: ayse.email }] };
const titlesInFeed = async (user) =>
  (await user.get('/notifications')).items.map(({ title }) => title);

beforeEach(() => company.sql('DELETE FROM calendar_entries'));

test('an answer reaches the organiser live and by one mail, and a new time asks again', async () => {
  const { id } = eventSchema.parse(await deniz.post('/events', withAyse));
  expect(await titlesInFeed(ayse)).toContain('Davet: Bütçe');
  const socket = await deniz.connect();
  const heard = nextEvent(socket, 'events:changed');
  await ayse.post(`/events/${id}/rsvp`, { response: 'accepted' });
  await ayse.post(`/events/${id}/rsvp`, { response: 'accepted' });
  await heard;
  socket.close();

  const renamed = await deniz.patch(`/events/${id}`, { title: 'Bütçe 2037' });
  expect(renamed.attendees).toEqual([
    { email: ayse.email, name: 'Ayşe Demir', userId: ayse.id, response: 'accepted' },
  ]);
  await deniz.patch(`/events/${id}`, { end: '2037-01-12T16:00:00+03:00' });
  expect(await ayse.get(`/events/${id}`)).toMatchObject({
    title: 'Bütçe 2037',
    response: 'needsAction',
  });
  await expect.poll(async () => (await ayse.mailIn('inbox')).length).toBe(3);
  await expect
    .poll(() => deniz.mailIn('inbox'))
    .toMatchObject([{ subject: 'Kabul edildi: Bütçe' }]);
  expect(await eventsOf(ayse)).toMatchObject([{ id, response: 'needsAction' }]);
});

test('only the organiser edits or deletes, and others cannot tell that the event exists', async () => {
  const { id } = await deniz.post('/events', withAyse);
  const path = `/events/${id}`;
  const statuses = async (user) => [
    (await user.call('GET', path)).status,
    (await user.call('PATCH', path, { title: 'Başka' })).status,
    (await user.call('DELETE', path)).status,
    (await user.call('POST', `${path}/rsvp`, { response: 'declined' })).status,
    (await user.call('PUT', `${path}/reminder`, { reminderMinutes: 5 })).status,
  ];
  expect(await statuses(ayse)).toEqual([200, 403, 403, 200, 204]);
  for (const other of [company.admin, (await turna.createCompany()).admin])
    expect(await statuses(other)).toEqual([404, 404, 404, 404, 404]);
  expect((await ayse.call('POST', '/events', { ...MEETING, id })).status).toBe(409);
});

test('repeated writes double nothing and bring nothing back', async () => {
  const event = { ...withAyse, id: randomUUID(), title: 'Tek' };
  await Promise.all([deniz.post('/events', event), deniz.post('/events', event)]);
  await deniz.patch(`/events/${event.id}`, event);
  await deniz.delete(`/events/${event.id}`);
  await deniz.delete(`/events/${event.id}`);
  await deniz.post('/events', event);
  expect(await eventsOf(ayse)).toEqual([]);
  const { items } = await ayse.get('/notifications');
  expect(items.filter(({ target }) => target.id === event.id).map(({ title }) => title)).toEqual([
    'İptal edildi: Tek',
    'Davet: Tek',
  ]);
});

test.each([
  [{ end: MEETING.start }, 'end'],
  [{ end: '2037-01-12T10:30:00Z' }, 'end'],
  [{ title: ' ' }, 'title'],
  [{ start: '2037-01-12', allDay: false }, 'start'],
  [{ repeat: { rule: 'FREQ=SECONDLY' } }, 'repeat.rule'],
  [{ repeat: { rule: 'FREQ=DAILY', until: '2037-01-11' } }, 'repeat.until'],
])('%j is refused', async (wrong, field) => {
  const { status, body } = await deniz.call('POST', '/events', { ...MEETING, ...wrong });
  expect([status, ...Object.keys(body.error.fields)]).toEqual([400, field]);
});

test.each([
  ['2037-01-01', '2037-01-02'],
  ['2037-01-01T00:00:00.000Z', '2037-01-02T00:00:00.000Z'],
  ['2036-12-31T21:00:00Z', '2037-01-01T21:00:00Z'],
  ['2037-01-01T00:00:00-05:00', '2037-01-01T23:59:59-05:00'],
  ['2037-01-01T09:00:00+03:00', '2037-01-01T10:00:00+03:00'],
])('all day from %s to %s is 1 January', async (start, end) => {
  expect(await deniz.post('/events', { title: 'İzin', allDay: true, start, end })).toMatchObject({
    start: '2037-01-01',
    end: '2037-01-02',
  });
});

test.each(['America/New_York', 'Europe/Istanbul'])(
  'an all-day event keeps its one day in %s',
  async (timeZone) => {
    await deniz.patch('/me', { timeZone });
    const today = dayOf(Date.now(), timeZone);
    for (const offset of [-1, 0, 1])
      await deniz.post('/events', {
        title: 'Fuar',
        start: addDays(today, offset),
        end: addDays(today, offset + 1),
      });
    expect(await startsOf(deniz, today, addDays(today, 1))).toEqual([today]);
    expect((await deniz.get('/today')).events).toMatchObject([{ start: today, allDay: true }]);
  },
);

test('an event over midnight is on both days, and one that ends at midnight on one', async () => {
  const start = '2037-01-12T22:00:00+03:00';
  await deniz.post('/events', { title: 'Sayım', start, end: '2037-01-13T02:00:00+03:00' });
  await deniz.post('/events', { title: 'Bakım', start, end: '2037-01-13T00:00:00+03:00' });
  expect(await eventsOf(deniz, '2037-01-12', '2037-01-13')).toHaveLength(2);
  expect(await eventsOf(deniz, '2037-01-13', '2037-01-14')).toMatchObject([{ title: 'Sayım' }]);
});

test('one occurrence is moved, deleted or declined alone, and follows its series otherwise', async () => {
  const { id } = await deniz.post('/events', {
    ...withAyse,
    repeat: { rule: 'FREQ=WEEKLY', until: '2037-02-02' },
  });
  const path = `/events/${id}`;
  const seen = async () =>
    (await eventsOf(ayse)).map(
      ({ start, title, response }) => `${start.slice(5, 16)} ${title} ${response}`,
    );
  await ayse.post(`${path}/rsvp`, { response: 'accepted' });
  await deniz.patch(path, {
    occurrence: '2037-01-19',
    start: '2037-03-01T08:00:00Z',
    end: '2037-03-01T09:00:00Z',
  });
  await deniz.delete(`${path}?occurrence=2037-01-26`);
  await ayse.post(`${path}/rsvp`, { response: 'declined', occurrence: '2037-02-02' });
  await deniz.patch(path, { title: 'Plan' });
  expect(await seen()).toEqual([
    '01-12T11:00 Plan accepted',
    '02-02T11:00 Plan declined',
    '03-01T08:00 Plan needsAction',
  ]);
  expect(await startsOf(ayse, '2037-03-01', '2037-03-02')).toEqual(['2037-03-01T08:00']);
  expect((await ayse.call('GET', `${path}?occurrence=2037-01-13`)).status).toBe(404);

  await deniz.patch(path, { start: '2037-01-12T10:00:00Z' });
  expect(await seen()).toEqual(
    ['01-12', '01-19', '02-02'].map((day) => `${day}T10:00 Plan needsAction`),
  );
});

test('endless series are paged, in order and with nothing lost', async () => {
  for (const rule of ['FREQ=DAILY', 'FREQ=WEEKLY', 'FREQ=DAILY;INTERVAL=2'])
    await deniz.post('/events', { ...MEETING, repeat: { rule } });
  const page = (more) => deniz.get(`/events?from=2000-01-01&to=2199-01-01&${more}`);
  const first = await page('limit=10');
  const second = await page(`limit=10&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items]).toEqual(
    (await eventsOf(deniz, '2037-01-01', '2037-03-01')).slice(0, 20),
  );
});

test('availability shows when but not what, and suggests working hours outside holidays', async () => {
  await company.sql(
    `INSERT INTO holidays VALUES ('2037-01-12', 'Arife', 'TR', true), ('2037-01-13', 'Bayram', 'TR', false)`,
  );
  await ayse.post('/events', {
    title: 'Gizli',
    start: '2037-01-12T06:00:00Z',
    end: '2037-01-12T08:00:00Z',
  });
  await ayse.post('/events', {
    title: 'Gizli',
    start: '2037-01-12T08:00:00Z',
    end: '2037-01-12T08:45:00Z',
  });
  const { people, suggestions } = await deniz.post('/events/availability', {
    userIds: [ayse.id],
    day: '2037-01-12',
    minutes: 60,
  });
  expect(people).toEqual([
    { userId: deniz.id, busy: [] },
    {
      userId: ayse.id,
      busy: [{ start: '2037-01-12T06:00:00.000Z', end: '2037-01-12T08:45:00.000Z' }],
    },
  ]);
  expect(suggestions.map(({ start }) => start.slice(8, 16))).toEqual([
    '12T09:00',
    '14T06:00',
    '14T07:00',
  ]);
  expect((await deniz.get('/holidays?to=2037-01-12')).items).toEqual([
    { date: '2037-01-12', name: 'Arife', country: 'TR', halfDay: true },
  ]);
});

test('a reminder comes once, and not to someone who declined', async () => {
  const inMinutes = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();
  const { id } = await deniz.post('/events', {
    ...withAyse,
    start: inMinutes(14),
    end: inMinutes(60),
  });
  await ayse.post(`/events/${id}/rsvp`, { response: 'declined' });
  await company.sql(`UPDATE calendar_entries SET remind_at = now() - interval '5 minutes'`);
  await sendReminders(turna.context);
  await sendReminders(turna.context);
  const reminders = async (user) =>
    (await titlesInFeed(user)).filter((title) => title.startsWith('Hatırlatma'));
  await expect.poll(() => reminders(deniz)).toEqual(['Hatırlatma: Bütçe']);
  expect(await reminders(ayse)).toEqual([]);
});
