import { nameKey } from '@turna/common/turkish';
import { CsvError, parse } from 'csv-parse/sync';
import { UnreadableFile } from './textFile.js';

const SEPARATORS = [';', ',', '\t', '|'];
const HEADER_WITHIN_LINES = 50;
const LONGEST_HEADER = 20_000;
// Excel saves formatted but empty rows too, down to the end of the sheet.
const SHEET_ROWS = 1_048_576;
// A sheet's width, and far more text than a row holds. One endless row would take all the memory.
const ROW_BOUNDS = { ignore_last_delimiters: 16_384, max_record_size: 1_000_000 };

const LENIENT = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  ltrim: true,
};

/** Without the ="0532…" or '0532… that keeps a spreadsheet from taking text for a number. */
const plainCell = (cell) =>
  cell
    .trim()
    .replace(/^="(.*)"$/s, '$1')
    .replace(/^'(?=[\d+=@-])/, '');

/** The separator and the line that give the most known columns. Lines above it are titles. */
function findHeader(text, fieldOf) {
  const lines = text.matchAll(/[^\r\n]+/g);
  let best = { known: 0 };
  for (let count = 0; count < HEADER_WITHIN_LINES; count += 1) {
    const { value: line } = lines.next();
    if (!line || line[0].length > LONGEST_HEADER) break;
    for (const delimiter of SEPARATORS) {
      const [headings = []] = parse(line[0], {
        ...LENIENT,
        delimiter,
        skip_records_with_error: true,
      });
      const fields = headings.map(fieldOf);
      const known = new Set(fields.filter(Boolean)).size;
      if (known > best.known) best = { known, delimiter, headings, fields, offset: line.index };
    }
  }
  return best.known > 0 ? best : null;
}

function toRow(values, number, fields) {
  const cells = {};
  fields.forEach((field, column) => field && (cells[field] ??= []).push(values[column] ?? ''));
  return { number, cells, overflows: values.slice(fields.length).some(Boolean) };
}

/**
 * Reads a table as people save it: any separator, titles above the header, empty rows, repeated headers.
 * `text` comes from `decodeText`. `columns` gives each field a pattern for its headings, which are
 * folded first: "E-Posta Adresi" is tested as "e posta adresi".
 *
 * Gives null if no heading is known, or else `{ fields, rows }`. A row has its `number` in a
 * spreadsheet, `cells` (for each field, the values of all its columns) and whether it `overflows`
 * the header, as after an unquoted separator.
 */
export function readTable(text, { columns, mostRows }) {
  function fieldOf(heading) {
    const folded = nameKey(heading).trim();
    return Object.keys(columns).find((field) => columns[field].test(folded));
  }

  const header = findHeader(text, fieldOf);
  if (!header) return null;
  const { delimiter, fields, offset } = header;
  const headings = header.headings.map(plainCell);
  const titleLines = text.slice(0, offset).split(/\r\n?|\n/, SHEET_ROWS).length - 1;
  const rows = [];
  let number = titleLines;

  function take(record, read) {
    number = titleLines + read.records + read.empty_lines;
    const values = record.map(plainCell);
    const isHeader = headings.every((heading, column) => heading === values[column]);
    if (!isHeader && values.some(Boolean)) rows.push(toRow(values, number, fields));
    if (rows.length > mostRows || number > SHEET_ROWS)
      throw new UnreadableFile(`Dosyada en fazla ${mostRows.toLocaleString('tr')} satır olabilir`);
  }

  try {
    parse(text.slice(offset), { ...LENIENT, ...ROW_BOUNDS, delimiter, on_record: take });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const or = error.code === 'CSV_MAX_RECORD_SIZE' ? ' ya da satır çok uzun' : '';
    throw new UnreadableFile(`${number + 1}. satırda kapanmamış bir tırnak işareti var${or}`);
  }
  return { fields: fields.filter(Boolean), rows };
}
