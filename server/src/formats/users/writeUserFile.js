import { formatPhone } from '@turna/common/phone';
import { stringify } from 'csv-stringify/sync';
import writeWorkbook from 'write-excel-file/node';
import { asDownload } from '../downloads.js';

const HEADINGS = [
  'Ad Soyad',
  'E-posta',
  'Kurtarma adresi',
  'Unvan',
  'Telefon',
  'Grup',
  'Yetki',
  'Durum',
];

const cellsOf = (user) => [
  user.displayName,
  user.email,
  user.recoveryEmail,
  user.title,
  user.phone && formatPhone(user.phone),
  user.groups.join('; '),
  user.role === 'admin' ? 'Yönetici' : 'Kullanıcı',
  user.disabled ? 'Devre dışı' : 'Etkin',
];

const FORMATS = {
  // Turkish Excel opens a CSV rightly only with semicolons and a byte-order mark.
  csv: {
    mimeType: 'text/csv; charset=utf-8',
    write: (rows) =>
      Buffer.from(
        stringify(rows, {
          delimiter: ';',
          bom: true,
          quoted: true,
          record_delimiter: 'windows',
          escape_formulas: true,
        }),
      ),
  },
  // Every cell is typed as text, which Excel never runs.
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    write: (rows) =>
      writeWorkbook(rows, {
        sheet: 'Kullanıcılar',
        columns: HEADINGS.map(() => ({ width: 28 })),
      }).toBuffer(),
  },
};

/** A download that `readUserFile` can read back. */
export async function writeUserFile(users, format) {
  const { mimeType, write } = FORMATS[format];
  const bytes = await write([HEADINGS, ...users.map(cellsOf)]);
  return asDownload(bytes, { fileName: `kullanicilar.${format}`, mimeType });
}
