import { userImportRow } from '@turna/common/schemas/users';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { readUserFile } from '../../src/formats/users/readUserFile.js';
import { writeUserFile } from '../../src/formats/users/writeUserFile.js';
import { serverForThisFile } from '../support.js';

const turna = await serverForThisFile();
const { admin, domain } = await turna.createCompany();

async function send(bytes, query = '') {
  const form = new FormData();
  form.set('file', new Blob([bytes]), 'liste');
  return (await admin.call('POST', `/admin/users/import?${query}`, form)).body;
}

test("Turkish Excel's CSV is previewed with each row's error, then added once", async () => {
  const file = iconv.encode(
    [
      'Personel listesi;;;',
      'ADI;SOYADI;E-POSTA;KİŞİSEL E-POSTA;CEP TELEFONU;DEPARTMAN',
      `Işıl;Çağlar;ISIL@${domain};isil@ev.example;0532 000 00 01;İhracat`,
      ';;;;;',
      `Şule;Ak;isil@${domain};sule@ev.example;-;ihracat`,
      `Cem;Ak;cem@baska.example;cem@ev.example;9,05E+11;`,
      `Burak;Öztürk;${admin.email};b@ev.example;;`,
    ].join('\r\n'),
    'windows-1254',
  );
  const { items } = await send(file, 'preview=true');
  expect(userImportRow.array().parse(items)).toMatchObject([
    { number: 3, status: 'new', displayName: 'Işıl Çağlar', phone: '+905320000001' },
    { number: 5, status: 'invalid', problems: ['E-posta: 3. satırda da var'] },
    {
      number: 6,
      problems: [expect.stringContaining(domain), expect.stringContaining('kısaltmış')],
    },
    { number: 7, status: 'exists' },
  ]);
  expect((await admin.get('/admin/users')).items).toHaveLength(1);

  await send(file, 'mailLinks=true');
  await send(file, 'mailLinks=true');
  const { items: users } = await admin.get('/admin/users');
  expect(users).toHaveLength(2);
  expect((await admin.get('/contact-groups')).items).toMatchObject([
    { name: 'İhracat', colleagueIds: [users[1].id] },
  ]);
  await expect.poll(() => turna.catcher.mailsTo('isil@ev.example')).toHaveLength(1);
});

test("a workbook's list is found behind another sheet, with phones kept as numbers", async () => {
  const list = [
    ['Ad Soyad', 'E-posta', 'Kurtarma adresi', 'Telefon'],
    [null],
    ['Oya Gür', `oya@${domain}`, 'oya@ev.example', 5320000002],
  ];
  const file = await writeWorkbook([
    { sheet: 'Not', data: [['Notlar']] },
    { sheet: 'Liste', data: list },
  ]).toBuffer();
  expect((await send(file)).items).toMatchObject([
    { number: 3, phone: '+905320000002', activationUrl: expect.stringContaining('token=') },
  ]);
  expect((await send(file.subarray(0, 900))).error.code).toBe('invalid');
  expect((await send('Ad Soyad;E-posta\nAli;a@b.example')).error.message).toContain(
    '“Kurtarma adresi”',
  );
});

test('an exported name cannot become a formula', async () => {
  const details = { email: `ad@${domain}`, recoveryEmail: 'ad@ev.example' };
  await admin.post('/admin/users', { ...details, displayName: '=1+1', title: '@TOPLA(A1)' });
  const text = String(await admin.get('/admin/users/export'));
  expect(text).toContain(`"'=1+1"`);
  expect(text).not.toMatch(/(^|;)"?[=@+-]/m);
});

test.for(['csv', 'xlsx'])('any name comes back from an export as %s', (format) => {
  const name = fc
    .string({ unit: fc.constantFrom(...'=+-@;,<& İışĞa1') })
    .map((text) => `${text.trim()}z`);
  const roundTrip = fc.asyncProperty(name, async (displayName) => {
    const user = { displayName, email: 'a@b.example', recoveryEmail: 'c@d.example', groups: [] };
    const { content } = await writeUserFile([user], format);
    expect((await readUserFile(await buffer(content))).people).toMatchObject([user]);
  });
  return fc.assert(roundTrip, { numRuns: 25 });
});
