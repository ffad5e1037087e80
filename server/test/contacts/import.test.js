import { contactLimits } from '@turna/common/limits';
import { contactImport } from '@turna/common/schemas/contacts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { saveGroup } from '../../src/services/contacts/groups.js';
import { planImport } from '../../src/services/contacts/importPlan.js';
import { serverForThisFile } from '../support.js';

const turna = await serverForThisFile();

const LIST = `Ad Soyad;Firma;E-posta;Telefon;Grup
Selin Koç;Mavi Kil;selin@mavikil.example;0212 555 00 00;MÜŞTERİLER
Orhan Tan;Mavi Kil;orhan@;0212 555 00 00;Golf
Nur Ay;;;123;`;

function send(user, content, query = '') {
  const form = new FormData();
  form.set('file', new Blob([content]), 'kişiler');
  return user.call('POST', `/contacts/import${query}`, form);
}

const externalOf = async (user) => (await user.get('/contacts?kind=external')).items;

test('an import takes what it can, lists the rest, completes what is there and doubles nothing', async () => {
  const { admin, organisation } = await turna.createCompany();
  const group = await saveGroup(turna.context, { orgId: organisation.id }, { name: 'Müşteriler' });
  await admin.post('/contacts', { name: 'SELİN KOÇ', emails: ['selin@mavikil.example'] });

  expect(contactImport.parse((await send(admin, LIST)).body)).toMatchObject({
    added: 1,
    updated: 1,
    skipped: 1,
    problems: [
      { place: '3. satır', name: 'Orhan Tan', value: 'orhan@' },
      { place: '4. satır', name: 'Nur Ay', value: '123' },
      { place: '4. satır', value: null },
    ],
  });
  const stored = await externalOf(admin);
  expect(stored).toMatchObject([
    { name: 'Orhan Tan', phones: ['+902125550000'], groupIds: [], shared: false },
    { name: 'SELİN KOÇ', company: 'Mavi Kil', phones: ['+902125550000'], groupIds: [group.id] },
  ]);

  for (const again of [LIST, await admin.get('/contacts/export')])
    expect((await send(admin, again)).body).toMatchObject({ added: 0, updated: 0, unchanged: 2 });
  expect(await externalOf(admin)).toEqual(stored);
});

test('two shared imports at once add each contact once, and a private one shares nothing', async () => {
  const company = await turna.createCompany();
  const deniz = await company.addUser('Deniz Aksoy');
  await Promise.all([1, 2].map(() => send(deniz, LIST, '?shared=true')));
  const shared = await externalOf(company.admin);
  expect(shared).toHaveLength(2);

  await send(deniz, 'Ad,E-posta,Cep\nSelin Koç,selin@mavikil.example,0532 111 22 33');
  expect(await externalOf(company.admin)).toEqual(shared);
  expect(await externalOf(deniz)).toHaveLength(3);
});

test('a file that cannot be read is refused with the cause', async () => {
  const { admin } = await turna.createCompany();
  expect((await send(admin, 'Merhaba')).body.error.message).toContain('başlıkları bulunamadı');
  expect((await send(admin, Buffer.alloc(contactLimits.importBytes + 1))).status).toBe(413);
  expect((await admin.call('POST', '/contacts/import', {})).status).toBe(400);
});

test('whatever the cards, no number or address is lost, and a second import changes nothing', async () => {
  const card = fc.record({
    name: fc.constantFrom('Ali Işık', 'ALİ IŞIK', 'Ece Su'),
    company: fc.constantFrom(null, 'A', 'B'),
    emails: fc.subarray(['a@x.example', 'b@x.example', 'c@x.example']),
    phones: fc.subarray(['+1', '+2', '+3', '+4'], { minLength: 1 }),
    groupIds: fc.subarray(['g', 'h']),
  });
  const valuesOf = (contacts) =>
    new Set(contacts.flatMap(({ emails, phones }) => [...emails, ...phones]));
  await fc.assert(
    fc.asyncProperty(fc.array(card), async (cards) => {
      const { toStore, added } = await planImport(cards, [], () => true);
      expect(toStore).toHaveLength(added);
      expect(valuesOf(toStore)).toEqual(valuesOf(cards));
      expect((await planImport(cards, toStore, () => true)).toStore).toEqual([]);
    }),
  );
});
