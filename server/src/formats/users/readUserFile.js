import { adminLimits } from '@turna/common/limits';
import { stringify } from 'csv-stringify/sync';
import { unzipSync } from 'fflate';
import { fileTypeFromBuffer } from 'file-type';
import readWorkbook from 'read-excel-file/universal';
import { readPhone } from '../contacts/contactFile.js';
import { nameIn, PERSON_COLUMNS } from '../contacts/csv.js';
import { readTable } from '../csvTable.js';
import { decodeText, UnreadableFile } from '../textFile.js';

const { fullName, firstName, middleName, lastName, jobTitle, title, emails, phones } =
  PERSON_COLUMNS;

// The first pattern that fits names the column.
const COLUMNS = {
  recoveryEmail:
    /^(kurtarma|kisisel|ozel|yedek|alternatif|recovery|personal|alternate)( ?(e ?)?(mail|posta(si)?))?( adresi?| address)?$/,
  email: emails,
  mobile: /^(cep|gsm|mobile?)\b/,
  phone: phones,
  groups: /^(groups?|gru(p|bu|plar)|departman[i]?|department|bolumu?|birimi?)$/,
  fullName,
  firstName,
  middleName,
  lastName,
  jobTitle,
  title,
};

const NEEDED = {
  'Ad Soyad': ['fullName', 'firstName'],
  'E-posta': ['email'],
  'Kurtarma adresi': ['recoveryEmail'],
};

async function sheetsAsText(bytes) {
  let unpackedBytes = 0;
  unzipSync(bytes, { filter: (entry) => void (unpackedBytes += entry.originalSize) });
  if (unpackedBytes > adminLimits.unpackedSheetBytes) throw new Error('Too large when unpacked');
  const sheets = await readWorkbook(new Blob([bytes]));
  return sheets.map(({ data }) => stringify(data));
}

async function textsIn(bytes) {
  const { ext } = (await fileTypeFromBuffer(bytes).catch(() => null)) ?? {};
  if (!['xlsx', 'xlsm', 'zip', 'cfb', 'ods'].includes(ext)) return [decodeText(bytes)];
  return sheetsAsText(bytes).catch(() => {
    throw new UnreadableFile(
      'Bu dosya açılamıyor. Yalnızca kullanıcı listesini, parolasız bir .xlsx ya da CSV olarak kaydedin.',
    );
  });
}

const missingIn = (table) =>
  Object.keys(NEEDED).filter(
    (heading) => !NEEDED[heading].some((field) => table?.fields.includes(field)),
  );

// A lone dash is how people write "none".
const filled = (cells = []) => cells.filter((cell) => /[\p{L}\p{N}]/u.test(cell));

function toPerson({ number, cells, overflows }) {
  const [written = null] = filled(cells.mobile ?? cells.phone);
  const phone = written && readPhone(written);
  const addresses = new Set(filled(cells.email));
  const problems = [
    overflows && 'Satırda başlıktakinden çok sütun var',
    addresses.size > 1 && 'Birden çok e-posta sütunu dolu; yalnızca iş adresini bırakın',
    phone && !phone.value && `Telefon: ${phone.cause}`,
  ];
  const groups = (cells.groups ?? []).flatMap((cell) => cell.split(/[;\n]/));
  return {
    number,
    displayName: nameIn(cells),
    email: [...addresses][0] ?? '',
    recoveryEmail: filled(cells.recoveryEmail)[0] ?? '',
    title: filled(cells.jobTitle ?? cells.title)[0] ?? null,
    phone: phone?.value ?? null,
    groups: filled(groups),
    problems: problems.filter(Boolean),
  };
}

/** The `people` in a CSV file or in a workbook's first sheet of them, or why it is `unreadable`. */
export async function readUserFile(bytes) {
  try {
    const tables = (await textsIn(bytes)).map((text) =>
      readTable(text.normalize(), { columns: COLUMNS, mostRows: adminLimits.importRows }),
    );
    const [table] = tables.sort((left, right) => missingIn(left).length - missingIn(right).length);
    const missing = missingIn(table).map((heading) => `“${heading}”`);
    if (missing.length > 0)
      return { unreadable: `Dosyada ${missing.join(', ')} sütunu bulunamadı` };
    if (table.rows.length === 0) return { unreadable: 'Dosyada kullanıcı yok' };
    return { people: table.rows.map(toPerson) };
  } catch (error) {
    if (error instanceof UnreadableFile) return { unreadable: error.message };
    throw error;
  }
}
