import { auditWording } from '@turna/common/auditWording';
import { serviceStatus, storageUse } from '@turna/common/schemas/organisation';
import { expect, test } from 'vitest';
import { turkishHolidays } from '../../src/services/admin/turkishHolidays.js';
import { nextEvent, receive, serverForThisFile } from '../support.js';

const turna = await serverForThisFile();
const company = await turna.createCompany();
const { admin } = company;

async function readStates() {
  const items = serviceStatus.array().parse((await admin.get('/admin/status')).items);
  return Object.fromEntries(items.map(({ service, state }) => [service, state]));
}

test.for([
  [2025, '03-30', '06-06'],
  [2026, '03-20', '05-27'],
  [2027, '03-09', '05-16'],
  [2028, '02-26', '05-05'],
  [2029, '02-14', '04-24'],
  [2030, '02-04', '04-13'],
  [2031, '01-24', '04-02'],
  [2032, '01-14', '03-22'],
])('the feasts of %i begin on %s and %s', ([year, ...starts]) => {
  const firstDays = turkishHolidays(year).filter(({ name }) => name.endsWith('1. gün'));
  expect(firstDays.map(({ date }) => date.slice(5))).toEqual(starts);
});

test('filling a year gives the right half days, keeps edits and tells open apps', async () => {
  const hinted = nextEvent(await admin.connect(), 'holidays:changed');
  expect(await admin.post('/admin/holidays/fill', { year: 2027 })).toEqual({ added: 16 });
  await hinted;
  const halfDays = async () =>
    (await admin.get('/holidays')).items.filter(({ halfDay }) => halfDay).map(({ date }) => date);
  expect(await halfDays()).toEqual(['2027-03-08', '2027-05-15', '2027-10-28']);

  await admin.put('/admin/holidays/2027-03-08', { date: '2027-03-08', name: 'İdari izin' });
  expect(await admin.post('/admin/holidays/fill', { year: 2027 })).toEqual({ added: 0 });
  const onto = { date: '2027-10-29', name: 'Arife' };
  expect((await admin.call('PUT', '/admin/holidays/2027-10-28', onto)).status).toBe(409);
  expect(await halfDays()).toEqual(['2027-05-15', '2027-10-28']);
  expect(turkishHolidays(2029).find(({ date }) => date === '2029-04-23').halfDay).toBe(false);
});

test("the shared address book reaches everyone, and leaves out people's own contacts", async () => {
  const user = await company.addUser('Ayşe Demir');
  const own = await user.post('/contacts', { name: 'Özel', emails: ['ozel@ev.example'] });
  await admin.post('/admin/contacts', { name: 'Ortak', phones: ['0532 000 00 00'] });
  expect((await admin.get('/admin/contacts')).items).toMatchObject([{ name: 'Ortak' }]);
  expect((await user.get('/contacts?kind=external')).items).toHaveLength(2);
  expect((await admin.call('DELETE', `/admin/contacts/${own.id}`)).status).toBe(404);
});

test('the audit log pages through changes and sign-ins apart', async () => {
  await admin.post('/admin/groups', { name: 'Satış' });
  const first = await admin.get('/admin/audit?kind=changes&limit=1');
  expect(first.items).toMatchObject([
    { action: 'groupSaved', actorName: admin.displayName, detail: 'Satış' },
  ]);
  const { items } = await admin.get(`/admin/audit?kind=changes&cursor=${first.nextCursor}`);
  expect(items[0].id).toBeLessThan(first.items[0].id);
  expect(items.filter(({ action }) => action === 'signedIn' || !auditWording[action])).toEqual([]);
});

test('a service counts as working only on evidence, and as failing once it fails', async () => {
  expect(await readStates()).toMatchObject({
    mailIn: 'unknown',
    sms: 'unknown',
    assistant: 'unknown',
  });
  const user = await company.addUser('Deniz Aksoy', { phone: '+905320000101' });
  await receive(turna, user, { subject: 'Teklif', text: 'Merhaba' });
  expect(new Set(Object.values(await readStates()))).toEqual(new Set(['working']));
  expect(
    (await admin.get('/admin/mail-volume')).items.filter(({ received }) => received),
  ).toMatchObject([{ received: 1, sent: 0 }]);
  expect(storageUse.parse(await admin.get('/admin/storage')).fileBytes).toBeGreaterThan(0);

  await Promise.all([turna.sms.stop(), turna.catcher.stop()]);
  await turna.stranger.call('POST', '/auth/login', { email: user.email, password: user.password });
  await company.sql(
    `SELECT graphile_worker.add_job('unheard', run_at => now() - interval '1 hour')`,
  );
  expect(await readStates()).toMatchObject({ mailOut: 'failing', sms: 'failing', jobs: 'failing' });
});
