import { randomUUID } from 'node:crypto';
import { contact, contactDetails } from '@turna/common/schemas/contacts';
import { compareTurkish } from '@turna/common/turkish';
import { beforeEach, expect, test } from 'vitest';
import { asOrganisation } from '../../src/services/contacts/book.js';
import { createContact, removeContact } from '../../src/services/contacts/editing.js';
import { removeGroup, saveGroup } from '../../src/services/contacts/groups.js';
import { listContacts } from '../../src/services/contacts/reading.js';
import { nextEvent, receive, serverForThisFile } from '../support.js';

const turna = await serverForThisFile();
const SELIN = { name: 'Selin Koç', emails: ['Selin@MaviKil.example'], phones: ['0532 000 00 00'] };
let company, deniz, burak;

beforeEach(async () => {
  company = await turna.createCompany();
  deniz = await company.addUser('Deniz Aksoy');
  burak = company.admin;
});

const namesFor = async (user, query) =>
  (await user.get(`/contacts?${query}`)).items.map(({ name }) => name);

const statusesOf = async (user, id) => [
  (await user.call('GET', `/contacts/${id}`)).status,
  (await user.call('GET', `/contacts/${id}/vcard`)).status,
  (await user.call('PUT', `/contacts/${id}`, SELIN)).status,
  (await user.call('DELETE', `/contacts/${id}`)).status,
];

test('numbers are stored as E.164, once each, and a wrong one is named', async () => {
  const phones = ['0532 000 00 00', '\u202a+90 (532) 000-0000\u202c', '0049 30 901820'];
  expect(contact.parse(await deniz.post('/contacts', { ...SELIN, phones }))).toMatchObject({
    kind: 'external',
    ownerId: deniz.id,
    emails: ['selin@mavikil.example'],
    phones: ['+905320000000', '+4930901820'],
  });
  const refused = await deniz.call('POST', '/contacts', { ...SELIN, phones: [phones[0], '0532'] });
  expect(refused.body.error.fields).toEqual({ 'phones.1': 'Geçerli bir telefon numarası girin' });
});

test('a contact is private until shared, and then read-only to others, as colleagues are', async () => {
  const { id } = await deniz.post('/contacts', SELIN);
  expect(await statusesOf(burak, id)).toEqual([404, 404, 404, 404]);
  expect(await namesFor(burak, 'kind=external')).toEqual([]);
  expect(await burak.get('/contacts/export')).toHaveLength(0);

  await deniz.put(`/contacts/${id}`, { ...SELIN, shared: true });
  expect(await statusesOf(burak, id)).toEqual([200, 200, 403, 403]);
  expect(await statusesOf(deniz, burak.id)).toEqual([200, 200, 403, 403]);
  const { admin: outsider } = await turna.createCompany();
  expect((await outsider.call('GET', `/contacts/${id}`)).status).toBe(404);
});

test('repeats are harmless, and a late write does not bring a deleted contact back', async () => {
  const wanted = { ...SELIN, id: randomUUID() };
  const [first, second] = await Promise.all([1, 2].map(() => deniz.post('/contacts', wanted)));
  expect(second).toEqual(first);
  expect((await burak.call('POST', '/contacts', wanted)).status).toBe(409);

  await deniz.delete(`/contacts/${wanted.id}`);
  await deniz.call('POST', '/contacts', wanted);
  expect(await statusesOf(deniz, wanted.id)).toEqual([404, 404, 404, 204]);
  expect(JSON.stringify(await company.sql('SELECT * FROM contacts'))).not.toMatch(/selin|5320000/i);
});

test('pages follow the Turkish alphabet across both kinds, and search folds', async () => {
  const names = ['Zafer', 'Şule', 'İpek', 'IŞIK Tekstil', 'çağla', 'Cem', 'Depo 10', 'Depo 9'];
  for (const name of names) await deniz.post('/contacts', { name });
  await deniz.post('/contacts', SELIN);

  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await deniz.get(`/contacts?limit=3&cursor=${cursor}`);
    paged.push(...page.items.map((item) => contact.parse(item).name));
    cursor = page.nextCursor;
  }
  expect(paged).toEqual([...names, SELIN.name, 'Deniz Aksoy', 'Burak Öztürk'].sort(compareTurkish));
  expect(await namesFor(deniz, 'kind=internal')).toEqual(['Burak Öztürk', 'Deniz Aksoy']);
  expect(await namesFor(deniz, 'q=isik')).toEqual(['IŞIK Tekstil']);
  expect(await namesFor(deniz, 'q=ozturk')).toEqual(['Burak Öztürk']);
  expect(await namesFor(deniz, 'q=0532 000 00')).toEqual(['Selin Koç']);
});

test('a device learns what changed, and nothing of private contacts that are not its own', async () => {
  const shared = await deniz.post('/contacts', { ...SELIN, shared: true });
  const secret = await deniz.post('/contacts', { name: 'Doktor' });
  const { changeNo, items } = await burak.get('/contacts/changes');
  expect(items).toEqual([shared]);

  const socket = await burak.connect();
  const hinted = nextEvent(socket, 'contacts:changed');
  await deniz.put(`/contacts/${shared.id}`, SELIN);
  await deniz.delete(`/contacts/${secret.id}`);
  await hinted;
  socket.close();
  const since = `/contacts/changes?since=${changeNo}`;
  expect(await burak.get(since)).toMatchObject({
    items: [],
    removedIds: [shared.id],
    whole: false,
  });
  expect(await deniz.get(since)).toMatchObject({
    items: [{ id: shared.id }],
    removedIds: [secret.id],
  });
  expect((await deniz.get('/contacts/changes?since=999')).whole).toBe(true);
});

test('a group holds colleagues and external contacts, who outlast it', async () => {
  const admin = { orgId: company.organisation.id };
  const group = await saveGroup(turna.context, admin, {
    name: 'İhracat',
    colleagueIds: [deniz.id],
  });
  await expect(saveGroup(turna.context, admin, { name: 'ihracat' })).rejects.toThrow('zaten var');
  await deniz.post('/contacts', { ...SELIN, groupIds: [group.id, randomUUID()] });
  const groupIds = async () => (await deniz.get('/contacts')).items.map((item) => item.groupIds);
  expect((await deniz.get('/contact-groups')).items).toEqual([group]);
  expect(await groupIds()).toEqual([[], [group.id], [group.id]]);

  await removeGroup(turna.context, admin, group.id);
  expect(await groupIds()).toEqual([[], [], []]);
});

test('the organisation manages shared contacts, and cannot reach private ones', async () => {
  const organisation = asOrganisation({ orgId: company.organisation.id });
  const shared = await deniz.post('/contacts', { ...SELIN, shared: true });
  const secret = await deniz.post('/contacts', { name: 'Doktor' });
  await createContact(turna.context, organisation, contactDetails.parse({ name: 'Noter' }));
  await removeContact(turna.context, organisation, shared.id);
  await expect(removeContact(turna.context, organisation, secret.id)).rejects.toThrow('bulunamadı');

  const { items } = await listContacts(turna.context, organisation, { kind: 'external', limit: 9 });
  expect(items).toMatchObject([{ name: 'Noter', ownerId: null, shared: true }]);
  expect(await namesFor(deniz, 'kind=external')).toEqual(['Doktor', 'Noter']);
});

test("mail that imitates a contact is flagged, but never by someone else's private contact", async () => {
  await deniz.post('/contacts', { name: 'Hans Müller', emails: ['hans@mueller.example'] });
  const imitation = { from: 'Hans Müller <hans@mue11er.example>', text: 'Merhaba.' };
  expect((await receive(turna, deniz, imitation)).warnings).toContainEqual({
    kind: 'knownName',
    known: 'hans@mueller.example',
  });
  expect((await receive(turna, burak, imitation)).warnings).toEqual([]);
});
