import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readMarks } from '../../src/formats/mbox/marks.js';
import { readMbox } from '../../src/formats/mbox/read.js';
import { writeMboxEntry } from '../../src/formats/mbox/write.js';

async function entriesOf(bytes, { chunkBytes = 64, mostBytes = Infinity } = {}) {
  const chunks = [];
  for (let at = 0; at < bytes.length; at += chunkBytes)
    chunks.push(bytes.subarray(at, at + chunkBytes));
  const entries = [];
  for await (const entry of readMbox(chunks, mostBytes)) entries.push(entry);
  return entries;
}

const anyLine = fc.oneof(
  fc.constantFrom(
    '',
    'From ',
    '>From x',
    '>>From x',
    'From a Mon Mar  4 10:00:00 2019',
    'Status: O',
  ),
  fc.string({ unit: fc.constantFrom(...'aş >İ'), maxLength: 700, size: 'max' }),
);
const anyMail = fc.record({
  raw: fc
    .array(anyLine)
    .map((lines) => Buffer.from(['Subject: Deneme', '', ...lines, ''].join('\r\n'))),
  receivedAt: fc.integer({ min: 1, max: 2e9 }).map((seconds) => new Date(seconds * 1000)),
  read: fc.boolean(),
  flagged: fc.boolean(),
});

test('what is written is read back the same, in any chunks and from any mail on', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(anyMail, { minLength: 1, maxLength: 4 }),
      fc.integer({ min: 7, max: 2000 }),
      async (mails, chunkBytes) => {
        const plain = ({ raw, receivedAt, read, flagged }) => [`${raw}`, receivedAt, read, flagged];
        const file = Buffer.concat(mails.map(writeMboxEntry));
        const entries = await entriesOf(file, { chunkBytes });
        expect(entries.map(readMarks).map(plain)).toEqual(mails.map(plain));
        expect(entries.at(-1).end).toBe(file.length);
        const rest = await entriesOf(file.subarray(entries[0].end), { chunkBytes });
        expect(rest.map(readMarks).map(plain)).toEqual(mails.slice(1).map(plain));
      },
    ),
  ));

test('an unquoted "From" in a body splits nothing, and a mail over the limit is marked', async () => {
  const entry = (body) => `From a@b Mon Mar  4 10:00:00 2019\nSubject: x\n\n${body}\n\n`;
  const file = entry('Hi,\n\nFrom Mon 9:00 we are open') + entry('a'.repeat(9000)) + entry('son');
  const entries = await entriesOf(Buffer.from(file), { mostBytes: 1000 });
  expect(entries.map(({ tooLarge }) => tooLarge)).toEqual([false, true, false]);
  expect(`${entries[0].raw}`).toContain('From Mon 9:00 we are open');
  expect(entries[1].raw.length).toBeLessThan(2000);
});

test.each([
  ['From - Sat Jan 02 12:00:00 2027', 'X-Mozilla-Status: 0005', { read: true, flagged: true }],
  ['From ', 'X-Mozilla-Status: 0008', { read: false, deleted: true }],
  ['From "Ali Can" Mon Mar  4 07:00:00 2019', 'Status: RO', { read: true, flagged: false }],
  [
    'From 16@xxx Mon Mar 04 10:00:00 +0300 2019',
    'X-Gmail-Labels: =?UTF-8?Q?Okunmam=C4=B1=C5=9F,Starred,"A,_B",Kategori_Sosyal?=',
    { read: false, flagged: true, labels: ['A, B'] },
  ],
])('the marks after "%s" are read', async (separator, header, marks) => {
  const mail = 'Date: 4 Mar 2019 10:00 +0300\r\n\r\nMerhaba\r\n';
  const [entry] = await entriesOf(Buffer.from(`${separator}\r\n${header}\r\n${mail}\r\n`));
  const receivedAt = new Date('2019-03-04T07:00Z');
  expect(readMarks(entry)).toMatchObject({ ...marks, receivedAt, raw: Buffer.from(mail) });
});
