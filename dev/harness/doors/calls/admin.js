import { samples } from '../samples.js';
import { MBOX, unique } from '../world.js';
import { bytes, CROSSED, formWith, on, own } from './shapes.js';

const IMAP_ACCOUNT = { host: 'imap.eski.example', username: 'ayse', password: 'eski' };

const addressFor = ({ company, partner }) => ({
  email: `${unique()}@${company.domain}`,
  name: 'Satış',
  memberIds: [partner.id],
});

const onHoliday =
  (more) =>
  async ({ make }) => ({ params: { date: (await make.holiday()).date }, ...more });

export const adminCalls = {
  'POST /admin/users': ({ company }) => ({ body: company.detailsOf(unique()), others: [400] }),
  'POST /admin/users/import': own({ body: formWith(samples.userCsv) }),
  'GET /admin/users/export': own(),
  'PATCH /admin/users/:id': on('user', { body: { role: 'admin' } }),
  'POST /admin/users/:id/reset-password': on('user', { body: {} }),
  'POST /admin/users/:id/reset-second-step': on('user'),
  'POST /admin/users/:id/unlock': on('user'),
  'POST /admin/users/:id/sign-out': on('user'),
  'GET /admin/audit': own(),

  'PATCH /admin/mailboxes/:id': on('user', { body: { quotaBytes: 2 ** 30 } }),
  'POST /admin/group-addresses': (world) => ({ body: addressFor(world), others: [400] }),
  'PUT /admin/group-addresses/:id': (world) =>
    on('groupAddress', { body: addressFor(world) })(world),
  'DELETE /admin/group-addresses/:id': on('groupAddress'),

  'POST /admin/contacts': own({ body: { name: 'Selin Koç' } }),
  'POST /admin/contacts/import': own({ body: formWith(samples.vCard) }),
  'PUT /admin/contacts/:id': [
    on('sharedContact', { body: { name: 'Selin Koç' }, rivals: 'own' }),
    on('contact', { body: { name: 'Selin Koç' }, ...CROSSED, rivals: 'own' }),
  ],
  'DELETE /admin/contacts/:id': [on('sharedContact'), on('contact', CROSSED)],
  'POST /admin/groups': ({ partner }) => ({
    body: { name: unique(), colleagueIds: [partner.id] },
    rivals: 'own',
  }),
  'PUT /admin/groups/:id': (world) =>
    on('group', { body: { name: unique() }, rivals: 'own' })(world),
  'DELETE /admin/groups/:id': on('group'),

  'POST /admin/holidays': own({ body: { date: '2031-03-13', name: 'Kuruluş' } }),
  'POST /admin/holidays/fill': own({ body: { year: 2040 } }),
  'PUT /admin/holidays/:date': onHoliday({ body: { date: '2031-03-14', name: 'Sayım' } }),
  'DELETE /admin/holidays/:date': onHoliday(),

  'GET /admin/mailboxes/:id/imports': async ({ make }) => ({
    params: { id: (await make.mboxImport()).userId },
  }),
  'POST /admin/mailboxes/:id/imports/imap': on('user', { body: IMAP_ACCOUNT }),
  'POST /admin/mailboxes/:id/imports/mbox': on('user', {
    body: { fileName: 'eski.mbox', sizeBytes: 9 },
  }),
  'POST /admin/mailboxes/:id/imports/calendar': on('user', { body: formWith(samples.iCalendar) }),
  'PUT /admin/imports/:id/parts/:number': on('mboxImport', {
    params: { number: 0 },
    body: bytes(MBOX),
  }),
  'POST /admin/imports/:id/stop': on('mboxImport'),
};
