import { contactDetails } from '@turna/common/schemas/contacts';
import { asOrganisation } from '@turna/server/services/contacts/book';
import { createContact } from '@turna/server/services/contacts/editing';
import { importContacts } from '@turna/server/services/contacts/files';
import { readGroups, saveGroup } from '@turna/server/services/contacts/groups';

const GROUPS = {
  Finans: ['ayse', 'onur'],
  Operasyon: ['can', 'deniz', 'irem', 'mert'],
  Satış: ['elif', 'emre', 'esra'],
  'Yönetim ve Destek': ['burak', 'gokce', 'zeynep'],
  'Banka ve Sigorta': [],
  'Gümrük ve Liman': [],
  Müşteriler: [],
  Tedarikçiler: [],
};

const SHARED_BOOK = `Ad Soyad;Şirket;Görev;E-posta;Telefon;Grup
Selin Koç;Mavi Kil;Satın Alma Müdürü;selin.koc@mavikil.example;0532 000 02 01, 0216 000 02 01;Müşteriler
Tolga Işık;Mavi Kil;Lojistik Şefi;tolga.isik@mavikil.example;0532 000 02 02;Müşteriler
Ege Tekstil;;Sipariş masası;siparis@egetekstil.example;0232 000 02 03;Müşteriler
Şebnem Özbay;Ege Tekstil;İhracat Müdürü;sebnem@egetekstil.example;0533 000 02 04;Müşteriler
Nermin Soylu;Lodos Otelleri;Satın Alma Müdürü;nermin.soylu@lodos.example;0242 000 02 05;Müşteriler
Çağrı Ünal;Anadolu Gıda;Tedarik Uzmanı;cagri.unal@anadolugida.example;0542 000 02 06;Müşteriler
Hakan Erdem;Erdem Gümrük;Gümrük Müşaviri;hakan@erdemgumruk.example;0532 000 02 07, 0212 000 02 07;Gümrük ve Liman
İlker Sezer;Kıyı Denizcilik;Acente Sorumlusu;ilker@kiyidenizcilik.example;0535 000 02 08;Gümrük ve Liman
Özge Karaca;Marmara Bankası;Portföy Yöneticisi;ozge.karaca@marmarabank.example;0212 000 02 09;Banka ve Sigorta
Levent Acar;Liman Sigorta;Nakliyat Uzmanı;levent@limansigorta.example;0533 000 02 10;Banka ve Sigorta
Hans Müller;Müller Spedition;Genel Müdür;hans@mueller.example;+49 40 66969 211;Tedarikçiler
Ümit Doğan;Doğan Lastik;Filo Satış;umit@doganlastik.example;0544 000 02 12;Tedarikçiler`;

const OWN_CONTACTS = [
  {
    name: 'Cemal Usta',
    title: 'Forklift bakımı',
    phones: ['0536 000 02 13'],
    notes: 'Hafta sonu da geliyor. Bir gün önceden aramak yeterli.',
  },
  {
    name: 'Pınar Ilgaz',
    company: 'Rota Danışmanlık',
    emails: ['pinar@rotadanismanlik.example'],
    notes: 'Kasım ayındaki fuarda tanıştık. Depo yerleşimi için teklif hazırlayacak.',
  },
];

export async function seedContacts(context, people) {
  const { burak, deniz } = people;
  if ((await readGroups(context, burak)).items.length > 0) return;
  for (const [name, members] of Object.entries(GROUPS)) {
    const colleagueIds = members.map((member) => people[member].userId);
    await saveGroup(context, burak, { name, colleagueIds });
  }
  await importContacts(context, asOrganisation(burak), { bytes: Buffer.from(SHARED_BOOK) });
  for (const details of OWN_CONTACTS)
    await createContact(context, deniz, contactDetails.parse(details));
}
