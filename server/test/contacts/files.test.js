import fc from 'fast-check';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { readContactFile } from '../../src/formats/contacts/contactFile.js';
import { readVcards, writeVcard } from '../../src/formats/contacts/vcard.js';

const read = (text, encoding = 'utf-8') => readContactFile(iconv.encode(text, encoding));
const card = (...lines) => ['BEGIN:VCARD', ...lines, 'END:VCARD', ''].join('\r\n');

const SULE = {
  name: 'Şule Nur Işık',
  company: 'Çağ Gıda',
  title: 'Müdür',
  emails: ['sule@cag.example'],
  phones: ['+905320000000', '+902125550000'],
};

const FILES = {
  Outlook: `"Title","First Name","Middle Name","Last Name","Company","Job Title","Business Fax","Mobile Phone","E-mail Address","E-mail Type","E-mail Display Name"
"Dr.","Şule","Nur","Işık","Çağ Gıda","Müdür","(212) 555 00 00","+90 532 000 00 00","sule@cag.example","SMTP","Şule (sule@cag.example)"`,
  'Turkish Outlook': `Unvan,Ad,İkinci Ad,Soyadı,Şirket,İş Unvanı,İş Faksı,Cep Telefonu,E-posta Adresi,E-posta Türü,E-posta 2 Adresi
Sayın,Şule,Nur,Işık,Çağ Gıda,Müdür,0212 555 00 00,0532 000 00 00,,SMTP,SULE@cag.example`,
  Google: `First Name,Middle Name,Last Name,Phonetic First Name,Organization Name,Organization Title,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value
Şule,Nur,Işık,Shule,Çağ Gıda,Müdür,* Work,sule@cag.example,Mobile,+90 532 000 00 00 ::: 02125550000`,
  'older Google': `Name,Given Name,Family Name,E-mail 1 - Type,E-mail 1 - Value,Phone 1 - Type,Phone 1 - Value,Phone 2 - Value,Organization 1 - Name,Organization 1 - Title
Şule Nur Işık,Şule,Işık,Work,sule@cag.example,Mobile,05320000000,02125550000,Çağ Gıda,Müdür`,
  Excel: `sep=;\r\nMüşteri listesi, "2027;;;\r\n;;;;;\r\nADI SOYADI;FİRMA;ÜNVAN;E-MAİL;GSM;Tel No\r\n;;;;;\r\n Şule Nur Işık ;Çağ Gıda;Müdür;sule@cag.example;5320000000;="02125550000"\r\n\r\n`,
  'vCard 2.1': card(
    'VERSION:2.1',
    'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:I=C5=9F=C4=',
    '=B1k;=C5=9Eule;Nur;;',
    'ORG;CHARSET=windows-1254;QUOTED-PRINTABLE:=C7a=F0 G=FDda;Satis',
    'TITLE:Müdür',
    'TEL;CELL;PREF:05320000000',
    'TEL;WORK:02125550000',
    'EMAIL;INTERNET:sule@cag.example',
  ),
  'vCard 4.0': card(
    'VERSION:4.0',
    'FN:Şule Nur',
    '  Işık',
    'ORG:Çağ Gıda',
    'title:Müdür',
    'TEL;VALUE=uri;TYPE="voice,cell":tel:+90-532-000-00-00',
    'item1.TEL:+902125550000',
    'EMAIL;LABEL="a:b":sule@cag.example',
  ),
};

test.each(Object.keys(FILES))('%s gives the same contact in every encoding', (program) => {
  for (const encoding of ['utf-8', 'windows-1254', 'utf-16'])
    expect(read(FILES[program], encoding)).toMatchObject({ contacts: [SULE], problems: [] });
  expect(read(`\uFEFF${FILES[program]}`).contacts).toMatchObject([SULE]);
});

test('Turkish letters that first come deep in a file are read right', () => {
  const text = card('FN:Ali', `PHOTO:${'A'.repeat(2_000_000)}`) + FILES['vCard 4.0'];
  for (const encoding of ['utf-8', 'windows-1254'])
    expect(read(text, encoding).contacts).toMatchObject([SULE]);
});

test('each problem names its row as a spreadsheet numbers it, and its cause', () => {
  const { contacts, problems } = read(
    'Liste\n\nAd;Telefon;Not\nAli;0212 555 00 00 dahili 12;"iki\nsatır"\n\nEce;9,0532E+11 / 0533 000 00 00;\nCan;Su;0532 000 00 00;x\nAd;Telefon;Not',
  );
  expect(contacts.map(({ phones }) => phones)).toEqual([['+902125550000'], ['+905330000000']]);
  expect(problems.map(({ place, cause }) => `${place} ${cause}`)).toEqual([
    expect.stringMatching(/^4\. .*dahili/),
    expect.stringMatching(/^6\. .*Excel/),
    expect.stringMatching(/^7\. .*sütun/),
  ]);
});

test('a comma in a note stays a comma', () => {
  const { contacts } = read(card('VERSION:2.1', 'TEL:05320000000', 'NOTE:Fuarda, İzmir’de'));
  expect(contacts[0].notes).toBe('Fuarda, İzmir’de');
});

test('a cut card is left out, and the whole ones are taken', () => {
  expect(read(`${FILES['vCard 4.0']}BEGIN:VCARD\nFN:Ali\nEMAIL:ali@x.exam`)).toMatchObject({
    contacts: [SULE],
    problems: [{ place: '2. kart', name: 'Ali', cause: 'Kart yarıda kesilmiş' }],
  });
});

test.each([
  ['', 'boş'],
  ['PK\x03\x04\0\0\0\0\x01\x02', 'CSV olarak kaydedin'],
  ['Ad;Telefon', 'kişi yok'],
  ['Ad;Telefon\nAli;1\n"Ece;2\nCan;3', '3. satırda kapanmamış'],
  [`Ad;Tel\n${'a;1\n'.repeat(50_001)}`, 'en fazla 50.000'],
])('unreadable file %#', (text, cause) => expect(read(text).unreadable).toContain(cause));

test('any text survives export and import, and adds no line of its own to the card', () => {
  const pieces = fc.constantFrom(...'aŞı😀;,:="\\ ', '\nTEL:1', '\nEND:VCARD\n', 'uzun '.repeat(9));
  const text = fc.array(pieces).map((chosen) => `a${chosen.join('')}z`);
  fc.assert(
    fc.property(
      fc.record({ name: text, company: text, title: text, notes: text, groups: fc.array(text) }),
      (texts) => {
        const contact = { ...SULE, ...texts };
        expect(readVcards(writeVcard(contact), 9)).toMatchObject([contact]);
      },
    ),
  );
});
