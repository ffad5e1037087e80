import { calendarMail, calendarText } from '@turna/dev/harness/invitations';
import { beforeEach, expect, test } from 'vitest';
import { serverForThisFile } from '../support.js';
import { calendarSentTo, eventsOf, mailCalendar, MEETING, startsOf } from './support.js';

const turna = await serverForThisFile({ settings: { MAIL_GATEWAY_ID: 'gate.example' } });
const company = await turna.createCompany();
const deniz = await company.addUser('Deniz Aksoy');

const SELIN = 'selin@mavikil.example';
const STRANGER = 'biri@baska.example';
const INVITATION = {
  UID: 'gorusme-1',
  SUMMARY: 'Sözleşme görüşmesi',
  ORGANIZER: `mailto:${SELIN}`,
  DTSTART: '20370112T110000Z',
  DURATION: 'PT1H',
};
const MOVED = { ...INVITATION, SEQUENCE: 1, DTSTART: '20370113T110000Z' };

const zoneLines = (name) => [
  `BEGIN:VTIMEZONE\r\nTZID:${name}`,
  ...[
    ['STANDARD', '03', '+0200', '+0100', 10],
    ['DAYLIGHT', '02', '+0100', '+0200', 3],
  ].flatMap(([kind, hour, from, to, month]) => [
    `BEGIN:${kind}\r\nDTSTART:16010101T${hour}0000\r\nTZOFFSETFROM:${from}\r\nTZOFFSETTO:${to}`,
    `RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=${month}\r\nEND:${kind}`,
  ]),
  'END:VTIMEZONE',
];

const mail = (method, event, more) => mailCalendar(turna, deniz, method, [event], more);
const outcomeOf = async (...sent) => (await mail(...sent)).outcome;

beforeEach(async () => {
  await company.sql('DELETE FROM events');
  turna.catcher.mails.length = 0;
});

test.each([
  ['W. Europe Standard Time', false],
  ['W. Europe Standard Time', true],
  ['Özel saat dilimi', true],
])('a weekly 10:00 in %s (defined: %s) follows summer time there', async (name, defined) => {
  const weekly = {
    ...INVITATION,
    DTSTART: undefined,
    [`DTSTART;TZID=${name}`]: '20270322T100000',
    RRULE: 'FREQ=WEEKLY',
  };
  await mail('REQUEST', weekly, { zones: defined ? zoneLines(name) : [] });
  expect(await startsOf(deniz, '2027-03-01', '2027-04-01')).toEqual([
    '2027-03-22T09:00',
    '2027-03-29T08:00',
  ]);
});

test('an all-day invitation is on its one day, seen from Istanbul or New York', async () => {
  await mail('REQUEST', {
    UID: 'yilbasi',
    'DTSTART;VALUE=DATE': '20270101',
    'DTEND;VALUE=DATE': '20270102',
  });
  for (const offset of ['+03:00', '-05:00']) {
    const between = (...days) => startsOf(deniz, ...days.map((day) => `${day}T00:00:00${offset}`));
    expect(await between('2026-12-31', '2027-01-01')).toEqual([]);
    expect(await between('2027-01-01', '2027-01-02')).toEqual(['2027-01-01']);
    expect(await between('2027-01-02', '2027-01-03')).toEqual([]);
  }
});

test('the answer goes to the organiser; the first sender may move the event, and a stranger may not', async () => {
  const assistant = { from: 'asistan@mavikil.example' };
  const { event } = await mail(
    'REQUEST',
    { ...INVITATION, 'ATTENDEE;PARTSTAT=ACCEPTED': `mailto:${deniz.email}` },
    assistant,
  );
  expect(event).toMatchObject({ organiserId: null, response: 'needsAction' });
  await deniz.post(`/events/${event.id}/rsvp`, { response: 'accepted' });
  const reply = await calendarSentTo(turna, SELIN, 1);
  expect(reply).toMatch(/METHOD:REPLY.*UID:gorusme-1.*SEQUENCE:0.*ORGANIZER:mailto:selin@/s);
  expect(reply.match(/^ATTENDEE.*/gm)).toEqual([
    `ATTENDEE;CN=Deniz Aksoy;PARTSTAT=ACCEPTED:mailto:${deniz.email}`,
  ]);

  expect((await mail('REQUEST', { ...INVITATION, LOCATION: 'Tuzla' })).event).toMatchObject({
    location: 'Tuzla',
    response: 'accepted',
  });
  await mail('REQUEST', MOVED, assistant);
  expect(await outcomeOf('REQUEST', { ...INVITATION, SEQUENCE: 2 }, { from: STRANGER })).toBe(
    'refused',
  );
  expect(await eventsOf(deniz)).toMatchObject([
    { id: event.id, start: '2037-01-13T11:00:00.000Z', response: 'needsAction' },
  ]);
});

test('older mail, and mail that failed authentication, change nothing', async () => {
  await mail('REQUEST', MOVED);
  expect(await outcomeOf('REQUEST', INVITATION)).toBe('superseded');
  expect(await outcomeOf('CANCEL', INVITATION)).toBe('superseded');
  await mail('CANCEL', MOVED, {
    headers: { 'Authentication-Results': 'gate.example; dmarc=fail' },
  });
  expect(await startsOf(deniz)).toEqual(['2037-01-13T11:00']);
  expect(await outcomeOf('CANCEL', { UID: MOVED.UID, SEQUENCE: 1 })).toBe('cancelled');
  expect(await outcomeOf('REQUEST', MOVED)).toBe('superseded');
  expect(await eventsOf(deniz)).toEqual([]);
});

test('single occurrences are moved and cancelled, also before their series has come', async () => {
  await mail('REQUEST', { ...MOVED, 'RECURRENCE-ID': '20370112T110000Z' });
  expect(await startsOf(deniz)).toEqual(['2037-01-13T11:00']);
  await mail('REQUEST', {
    ...INVITATION,
    RRULE: 'FREQ=WEEKLY;COUNT=4',
    EXDATE: '20370119T110000Z',
  });
  await mail('CANCEL', { UID: MOVED.UID, SEQUENCE: 1, 'RECURRENCE-ID': '20370126T110000Z' });
  expect(await startsOf(deniz)).toEqual(['2037-01-13T11:00', '2037-02-02T11:00']);
});

test('junk adds no event until the user takes it out of junk', async () => {
  await turna.deliver({
    ...calendarMail(deniz.email, 'REQUEST', [INVITATION]),
    from: STRANGER,
    headers: { 'X-Spam-Flag': 'YES' },
  });
  const [{ id }] = await deniz.mailIn('junk');
  const path = `/messages/${id}/invitation`;
  expect(await deniz.get(path)).toEqual({ outcome: 'none', event: null });
  expect((await company.admin.call('GET', path)).status).toBe(404);
  await deniz.patch(`/messages/${id}`, { folderId: (await deniz.folder('inbox')).id });
  await expect.poll(async () => (await deniz.get(path)).outcome).toBe('invited');
});

test.each([
  { RRULE: 'FREQ=SECONDLY' },
  { RRULE: 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30' },
  { DTSTART: 'yakında' },
  { RDATE: '00000101T000000Z' },
  { BEGIN: 'VALARM' },
])('an invitation with %j is delivered, and adds nothing', async (wrong) => {
  expect(await mail('REQUEST', { ...INVITATION, ...wrong })).toEqual({
    outcome: 'unreadable',
    event: null,
  });
});

test.each(['01', '07'])(
  '14:00 in Istanbul in month %s goes out as 11:00Z, with no summer time',
  async (month) => {
    const meeting = {
      title: 'Görüşme\r\nX-SAHTE:1',
      start: `2027-${month}-12T14:00:00+03:00`,
      end: `2027-${month}-12T15:00:00+03:00`,
      attendees: [{ email: SELIN }],
    };
    await deniz.post('/events', meeting);
    const single = await calendarSentTo(turna, SELIN, 1);
    expect(single).toContain(`DTSTART:2027${month}12T110000Z`);
    expect(single).not.toMatch(/VTIMEZONE|^X-SAHTE/m);
    expect(turna.catcher.mails[0].raw.toString()).toMatch(
      /text\/calendar; charset=utf-8; method=REQUEST/,
    );

    await deniz.post('/events', { ...meeting, repeat: { rule: 'FREQ=WEEKLY' } });
    const series = await calendarSentTo(turna, SELIN, 2);
    expect(series).toContain(`DTSTART;TZID=Europe/Istanbul:2027${month}12T140000`);
    expect(series.match(/^(TZOFFSET.*|BEGIN:DAYLIGHT)/gm)).toEqual([
      'TZOFFSETFROM:+0300',
      'TZOFFSETTO:+0300',
    ]);
  },
);

test('an outsider answers for themselves only, and no mail edits an event of Turna’s', async () => {
  const attendees = [{ email: SELIN }, { email: company.admin.email }];
  const { id } = await deniz.post('/events', { ...MEETING, attendees });
  const [, UID] = (await calendarSentTo(turna, SELIN, 1)).match(/^UID:(.*)/m);
  const reply = (email, from, partstat) =>
    outcomeOf('REPLY', { UID, [`ATTENDEE;PARTSTAT=${partstat}`]: `MAILTO:${email}` }, { from });
  const responses = async () =>
    (await deniz.get(`/events/${id}`)).attendees.map(({ response }) => response);

  await deniz.patch(`/events/${id}`, { location: 'Tuzla' });
  expect(await reply(SELIN, SELIN, 'TENTATIVE')).toBe('answered');
  expect(await reply(SELIN, STRANGER, 'DECLINED')).toBe('refused');
  expect(await reply(company.admin.email, company.admin.email, 'DECLINED')).toBe('refused');
  expect(
    await outcomeOf(
      'CANCEL',
      { UID, SEQUENCE: 9, ORGANIZER: `mailto:${deniz.email}` },
      { from: deniz.email },
    ),
  ).toBe('refused');
  expect(await responses()).toEqual(['tentative', 'needsAction']);

  await deniz.patch(`/events/${id}`, { start: '2037-01-12T10:00:00Z' });
  expect(await reply(SELIN, SELIN, 'ACCEPTED')).toBe('superseded');
  await calendarSentTo(turna, SELIN, 3);
  await deniz.patch(`/events/${id}`, { attendees: attendees.slice(1) });
  const cancel = await calendarSentTo(turna, SELIN, 4);
  expect(cancel).toMatch(/METHOD:CANCEL.*SEQUENCE:3.*ORGANIZER/s);
  expect(cancel.match(/(?<=^ATTENDEE.*mailto:).*/gm)).toEqual([SELIN]);
});

test('an invitation that comes beside the body and as a file is listed once', async () => {
  await mail('REQUEST', INVITATION);
  const [{ id }] = await deniz.mailIn('inbox');
  expect((await deniz.get(`/messages/${id}`)).attachments).toMatchObject([
    { fileName: 'invite.ics' },
  ]);
});

test('a series that is cut short loses its changed occurrences past the new end', async () => {
  await mail('REQUEST', { ...INVITATION, RRULE: 'FREQ=WEEKLY' });
  await mail('REQUEST', {
    ...MOVED,
    'RECURRENCE-ID': '20370126T110000Z',
    DTSTART: '20370127T110000Z',
  });
  await mail('REQUEST', {
    ...INVITATION,
    SEQUENCE: 1,
    RRULE: 'FREQ=WEEKLY;UNTIL=20370120T000000Z',
  });
  expect(await startsOf(deniz)).toEqual(['2037-01-12T11:00', '2037-01-19T11:00']);
});

const ALL_DAY = { DTSTART: undefined, DURATION: 'P1D', 'DTSTART;VALUE=DATE': '20370112' };

test.each([
  [{ TRANSP: 'OPAQUE' }, ['2037-01-12T11:00:00.000Z']],
  [{ TRANSP: 'TRANSPARENT' }, []],
  [{ TRANSP: 'OPAQUE', 'X-MICROSOFT-CDO-INTENDEDSTATUS': 'FREE' }, []],
  [ALL_DAY, []],
  [{ ...ALL_DAY, TRANSP: 'OPAQUE' }, ['2037-01-11T21:00:00.000Z']],
])('an invitation with %j makes its reader busy from %j', async (lines, starts) => {
  await mail('REQUEST', { ...INVITATION, ...lines });
  const question = { userIds: [deniz.id], day: '2037-01-12', minutes: 30 };
  const { people } = await company.admin.post('/events/availability', question);
  expect(people[1].busy.map(({ start }) => start)).toEqual(starts);
});

test('a proposed time counts as an answer and is shown, but moves nothing', async () => {
  await deniz.post('/events', { ...MEETING, attendees: [{ email: SELIN }] });
  const [, UID] = (await calendarSentTo(turna, SELIN, 1)).match(/^UID:(.*)/m);
  const counter = { ...MOVED, UID, SEQUENCE: 0, 'ATTENDEE;PARTSTAT=TENTATIVE': `mailto:${SELIN}` };
  expect(await mail('COUNTER', counter, { from: STRANGER })).toEqual({
    outcome: 'refused',
    event: null,
  });
  expect(await mail('COUNTER', counter)).toMatchObject({
    proposal: { start: '2037-01-13T11:00:00.000Z', end: '2037-01-13T12:00:00.000Z' },
    event: { start: '2037-01-12T11:00:00.000Z', attendees: [{ response: 'tentative' }] },
  });
});

test('a ticket’s flights are added only when its reader asks, once, and with nobody invited', async () => {
  const flights = [INVITATION, { ...MOVED, UID: 'donus', ATTENDEE: `mailto:${STRANGER}` }];
  const attachments = flights.map((flight) => ({
    filename: `${flight.UID}.ics`,
    content: calendarText('PUBLISH', [flight]),
  }));
  expect(await outcomeOf('PUBLISH', INVITATION, { icalEvent: undefined, attachments })).toBe(
    'offered',
  );
  expect(await eventsOf(deniz)).toEqual([]);

  const [{ id }] = await deniz.mailIn('inbox');
  const path = `/messages/${id}/events`;
  expect((await company.admin.call('POST', path)).status).toBe(404);
  expect(await deniz.post(path)).toMatchObject({ imported: 2 });
  expect(await deniz.post(path)).toMatchObject({ imported: 0, alreadyThere: 2 });
  const own = { organiserId: deniz.id, attendees: [] };
  expect(await eventsOf(deniz)).toMatchObject([own, own]);
});
