import { parseAddresses } from '@turna/common/addresses';
import { readTable } from '../csvTable.js';
import { UnreadableFile } from '../textFile.js';

// The headings of Outlook (English and Turkish), Google (before and since 2024) and typed lists.
export const PERSON_COLUMNS = {
  fullName:
    /^((full |display |contact )?name|adi? ?(ve )?soyadi?|isim ?soyisim|(gorunen|tam) adi?|(ilgili|yetkili)( kisi| adi)?|kisi( adi)?)$/,
  firstName: /^((first|given) ?name|(ilk )?adi?|isim)$/,
  middleName: /^((middle|additional) name|(ikinci|orta|gobek) adi?)$/,
  lastName: /^((last|family) ?name|surname|soy ?adi?|soy ?isim)$/,
  company: /^((company|organi[sz]ation)( 1)?( name)?|(sirket|firma|kurum|musteri)( adi| unvani)?)$/,
  jobTitle: /^((job|organi[sz]ation( 1)?) title|is unvani|gorevi?|pozisyonu?)$/,
  title: /^(title|unvani?)$/,
  emails: /^(\w+ )?(e ?mail|e ?posta(si)?|mail)( ?\d+)?( address| adresi| value)?( \d+)?$/,
  lesserPhones: /\b(fax|faksi?|pager|cagri cihazi)\b|^(assistant|yardimci\w*) .*(phone|telefonu)$/,
  phones: /^(?!.*\b(type|label|turu)$).*\b((tele)?phone|mobile?|telefon(u|lar)?|tel|gsm|cep)\d?\b/,
  groups: /^(categories|labels|group membership|groups?|kategori(ler)?|gru(p|bu|plar))$/,
  notes: /^(notes?|not(lar)?|aciklama)$/,
};

// Google parts a cell's values with ":::". The comma of Excel's 9,05E+11 parts nothing.
const BETWEEN_VALUES = /:::|[;\n]|,(?!\d+E\+)|\s\/\s|(?<=[\d ]{10})\/|(?<=[\d ]{10}) - (?=[0+])/i;

const joined = (cells = [], between = ' ') => cells.filter(Boolean).join(between);

const valuesIn = (cells) => joined(cells, ';').split(BETWEEN_VALUES);

export function nameIn({ fullName, firstName, middleName = [], lastName = [] }) {
  // Beside "Surname" alone, "Name" is the first name.
  if (firstName && joined(fullName)) return fullName.find(Boolean);
  return joined([(firstName ?? fullName)?.find(Boolean), ...middleName, ...lastName]);
}

const toCard = ({ number, cells, overflows }) => ({
  place: `${number}. satır`,
  fault: overflows && 'Satırda başlıktakinden çok sütun var',
  name: nameIn(cells),
  company: cells.company?.find(Boolean) ?? '',
  // Beside a job title, as in Outlook, "Title" and "Unvan" hold Mr. or Dr.
  title: joined(cells.jobTitle ?? cells.title),
  notes: joined(cells.notes, '\n'),
  emails: parseAddresses(joined(cells.emails, ';').replace(/:::|\s\/\s/g, ';')).map(
    ({ email }) => email,
  ),
  phones: [...valuesIn(cells.phones), ...valuesIn(cells.lesserPhones)],
  groups: valuesIn(cells.groups),
});

/** A table's rows as cards, with their values as written. */
export function readCsvCards(text, mostRows) {
  const table = readTable(text, { columns: PERSON_COLUMNS, mostRows });
  if (!table?.fields.some((field) => ['emails', 'phones'].includes(field))) {
    throw new UnreadableFile(
      'Sütun başlıkları bulunamadı. Dosya vCard olmalı ya da “Ad Soyad”, “E-posta”, “Telefon” gibi başlıklar taşımalı.',
    );
  }
  return table.rows.map(toCard);
}
