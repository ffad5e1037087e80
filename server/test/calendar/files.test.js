import { calendarText } from '@turna/dev/harness/invitations';
import { expect, test } from 'vitest';
import { serverForThisFile } from '../support.js';
import { eventsOf, MEETING, startsOf } from './support.js';

const turna = await serverForThisFile();
const company = await turna.createCompany();

function upload(user, content) {
  const form = new FormData();
  form.set('file', new Blob([content]), 'takvim.ics');
  return user.call('POST', '/events/import', form);
}

test('an import takes what it can, names the rest, tells nobody and doubles nothing', async () => {
  const deniz = await company.addUser('Deniz Aksoy');
  const at = { DTSTART: '20370112T140000', DURATION: 'PT1H' };
  const file = calendarText('PUBLISH', [
    {
      ...at,
      UID: '1',
      SUMMARY: 'Benim',
      ORGANIZER: `mailto:${deniz.email}`,
      ATTENDEE: `mailto:${company.admin.email}`,
    },
    {
      ...at,
      UID: '2',
      SUMMARY: 'Davet',
      ORGANIZER: 'mailto:selin@mavikil.example',
      'ATTENDEE;PARTSTAT=TENTATIVE': `mailto:${deniz.email}`,
    },
    { ...at, SUMMARY: 'Kimliksiz' },
    { UID: '4', SUMMARY: 'Zamansız' },
    { UID: '5', SUMMARY: 'Uzak', 'DTSTART;TZID=Ay/Üssü': '20370112T140000' },
    { ...at, UID: '6', SUMMARY: 'Vazgeçilen', STATUS: 'CANCELLED' },
    { ...at, UID: '7', SUMMARY: 'Bozuk', RRULE: 'FREQ=BAZEN' },
  ]);
  expect((await upload(deniz, file)).body).toEqual({
    imported: 3,
    alreadyThere: 0,
    skipped: [
      { title: 'Bozuk', cause: 'Bilgileri okunamadı' },
      { title: 'Zamansız', cause: 'Başlangıç zamanı yok' },
      { title: 'Uzak', cause: 'Saat dilimi tanınmıyor: Ay/Üssü' },
      { title: 'Vazgeçilen', cause: 'İptal edilmiş' },
    ],
  });
  const resaved = `\uFEFF\n${file.replaceAll('\r\n', '\n\n')}`;
  expect((await upload(deniz, resaved)).body).toMatchObject({ imported: 0, alreadyThere: 3 });

  const seen = (await eventsOf(deniz)).map(
    ({ title, start, response }) => `${title} ${start.slice(11, 16)} ${response}`,
  );
  expect(seen.sort()).toEqual([
    'Benim 11:00 null',
    'Davet 11:00 tentative',
    'Kimliksiz 11:00 null',
  ]);
  expect(await eventsOf(company.admin)).toEqual([]);
  expect(await company.admin.mailIn('inbox')).toEqual([]);
  expect((await upload(deniz, 'ad;soyad')).body.error.message).toContain(
    'takvim (.ics) dosyası değil',
  );
});

test('an exported calendar imports as the same occurrences', async () => {
  const [ayse, mert] = [await company.addUser('Ayşe Demir'), await company.addUser('Mert Kaya')];
  const { id } = await ayse.post('/events', {
    ...MEETING,
    notes: `Gündem; a, b\\c\n${'ğüşiöç '.repeat(40)}son`,
    timeZone: 'Europe/Berlin',
    repeat: { rule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TH', until: '2037-04-20' },
  });
  await ayse.patch(`/events/${id}`, { occurrence: '2037-01-15', title: 'Özel', busy: false });
  await ayse.delete(`/events/${id}?occurrence=2037-04-06`);
  await ayse.post('/events', {
    title: 'Fuar',
    busy: true,
    start: '2037-02-03',
    end: '2037-02-06',
    repeat: { rule: 'FREQ=YEARLY', until: '2038-02-03' },
  });

  const file = await ayse.get('/events/export');
  expect(
    file
      .toString()
      .split('\r\n')
      .filter((line) => Buffer.byteLength(line) > 75),
  ).toEqual([]);
  await upload(mert, file);
  const seenBy = async (user) =>
    (await eventsOf(user)).map(({ title, notes, busy, start, end }) => [
      title,
      notes,
      busy,
      start,
      end,
    ]);
  expect(await seenBy(mert)).toHaveLength(16);
  expect(await seenBy(mert)).toEqual(await seenBy(ayse));
});

test.each([
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO;WKST=SU', '2037-01-27'],
  ['FREQ=MONTHLY;BYMONTHDAY=12', '2037-02-13'],
  ['FREQ=YEARLY;BYMONTHDAY=12;BYMONTH=1', '2038-01-13'],
])('an imported %s moves as a whole with its first day', async (RRULE, second) => {
  const { admin } = await turna.createCompany();
  await upload(admin, calendarText('PUBLISH', [{ 'DTSTART;VALUE=DATE': '20370112', RRULE }]));
  const [{ id }] = await eventsOf(admin);
  await admin.patch(`/events/${id}`, { start: '2037-01-13', end: '2037-01-14' });
  expect((await startsOf(admin)).slice(0, 2)).toEqual(['2037-01-13', second]);
});

test.each([
  ['spaces at the ends of lines', ' \r\n'],
  ['carriage returns alone', '\r'],
])('a file with %s is read', async (name, ending) => {
  const file = calendarText('PUBLISH', [
    { UID: name, SUMMARY: 'Sayım', DTSTART: '20370112T140000Z' },
  ]);
  const { body } = await upload(company.admin, file.replaceAll('\r\n', ending));
  expect(body).toEqual({ imported: 1, alreadyThere: 0, skipped: [] });
});

test.each([
  ['title', { SUMMARY: 'Gümrük' }],
  ['place', { LOCATION: 'Gümrük' }],
  ['note', { DESCRIPTION: 'Gümrük' }],
  ['name', { 'ATTENDEE;CN=Gül': 'mailto:gul@mavikil.example' }],
])('a %s that is not in UTF-8 is named, not stored garbled', async (UID, fields) => {
  const event = { UID, SUMMARY: 'Depo', DTSTART: '20370112T140000Z', ...fields };
  const file = calendarText('PUBLISH', [event]);
  const { body } = await upload(company.admin, Buffer.from(file, 'latin1'));
  expect(body).toMatchObject({
    imported: 0,
    skipped: [{ cause: expect.stringContaining('UTF-8') }],
  });
  expect((await upload(company.admin, file)).body.imported).toBe(1);
});

test('a file in UTF-16 is refused with its cause', async () => {
  const file = calendarText('PUBLISH', [{ SUMMARY: 'Depo', DTSTART: '20370112T140000Z' }]);
  const { body } = await upload(company.admin, Buffer.from(`\ufeff${file}`, 'utf16le'));
  expect(JSON.stringify(body)).toContain('UTF-8');
});
