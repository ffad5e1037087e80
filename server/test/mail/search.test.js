import { randomUUID } from 'node:crypto';
import { searchFilter } from '@turna/common/search/hits';
import { lexemesOf } from '@turna/common/search/lexemes';
import { tsqueryOf } from '@turna/common/search/query';
import { fillInbox } from '@turna/dev/bench/fillInbox';
import { turkishMail } from '@turna/dev/bench/turkishMail';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findMatches } from '../../src/repositories/mail/search.js';
import { receive, serverForThisFile } from '../support.js';

const turna = await serverForThisFile();
const company = await turna.createCompany();
const deniz = await company.addUser('Deniz Aksoy');

const search = (user, params) => user.get(`/messages/search?${new URLSearchParams(params)}`);
const found = async (user, params) =>
  (await search(user, params)).items.map(({ subject }) => subject);

const invoice = {
  to: deniz.email,
  from: 'Özbay <muhasebe@ege-tekstil.example>',
  subject: 'IŞIK Tekstil İZMİR INVOICE',
  text: 'Merhaba,\nGeçen hafta konuştuğumuz taşıma sözleşmesini imzaladık.\nFatura no: FTR-2027/0042',
  attachments: [{ filename: 'Çeki_Listesi.xlsx', content: 'x' }],
};
await turna.deliver(invoice);

test.each([
  'ışık',
  'isik',
  'izmir',
  'invoice',
  'Özbay',
  'ozbay',
  'sozlesme',
  'FTR-2027/0042',
  '0042',
  'muhasebe@ege-tekstil.example',
  'ceki listesi',
])('"%s" finds the mail for its owner alone', async (q) => {
  expect(await found(deniz, { q })).toEqual([invoice.subject]);
  expect(await found(company.admin, { q })).toEqual([]);
});

test('the snippet shows where the hit is', async () => {
  const snippet = async (q) => (await search(deniz, { q })).items[0].snippet;
  expect(await snippet('sozlesme')).toMatch(/^…taşıma sözleşmesini imzaladık/);
  expect(await snippet('çeki')).toBe('Çeki_Listesi.xlsx');
  expect(await snippet('muhasebe@')).toBe('Özbay muhasebe@ege-tekstil.example');
});

test.each(['izmir ankara', "' | !x:* & (", '%', '\\', '\0?'])('%j finds nothing', async (q) => {
  expect(await found(deniz, { q })).toEqual([]);
});

test.each([
  ['text/plain; charset=iso-8859-9', ''],
  ['text/plain; charset=windows-1254', ''],
  ['text/html; charset=iso-8859-9', '<meta charset=3D"utf-8">'],
])('mail in %s is searched as Turkish', async (type, opening) => {
  const { id } = await receive(turna, deniz, {
    raw: `From: a@b.example\r\nContent-Type: ${type}\r\nContent-Transfer-Encoding: quoted-printable\r\n\r\n${opening}=DD=FE =F6demesi =FD=F0`,
  });
  expect((await search(deniz, { q: 'iş ödemesi ığ' })).items[0]).toMatchObject({
    id,
    snippet: 'İş ödemesi ığ',
  });
});

const inTwo = (text) => [text.slice(0, 4), text.slice(4)];
const NAME_FORMS = {
  'RFC 2231': (name) =>
    inTwo(name)
      .map(
        (part, n) =>
          `filename*${n}*=${n ? '' : "utf-8''"}${encodeURIComponent(part).replace(/[()]/g, escape)}`,
      )
      .join(';\r\n '),
  'RFC 2047': (name) =>
    `filename="${inTwo(name)
      .map((part) => `=?utf-8?B?${Buffer.from(part).toString('base64')}?=`)
      .join('\r\n ')}"`,
};

test.each(Object.keys(NAME_FORMS))(
  'file names in %s form arrive whole and are found',
  async (form) => {
    const names = [
      'Şubat İhracat Çeki Listesi (düzeltilmiş, gümrük müşavirliği onaylı).xlsx',
      'Ödeme.pdf',
    ];
    const parts = names.map(
      (name) =>
        `--b\r\nContent-Type: application/octet-stream\r\nContent-Transfer-Encoding: base64\r\nContent-Disposition: attachment;\r\n ${NAME_FORMS[form](name)}\r\n\r\nAP8NCg==\r\n`,
    );
    const user = await company.addUser(form);
    await receive(turna, user, {
      raw: `From: a@b.example\r\nContent-Type: multipart/mixed; boundary=b\r\n\r\n${parts.join('')}--b--`,
    });
    const [{ attachments }] = (await search(user, { q: 'subat musavirlik odeme' })).items;
    expect(attachments.map(({ fileName }) => fileName)).toEqual(names);
    for (const { id } of attachments)
      expect([...(await user.get(`/attachments/${id}`))]).toEqual([0, 255, 13, 10]);
  },
);

test("filters narrow by folder, attachment, flag and the user's own days, and pages have no gaps", async () => {
  const user = await company.addUser('Elif Şahin');
  const mail = async (subject, receivedAt, more) => {
    const { id } = await receive(turna, user, { subject, text: 'Navlun', ...more });
    await company.sql(
      `WITH words AS (UPDATE message_words SET received_at = $2 WHERE message_id = $1)
       UPDATE messages SET received_at = $2 WHERE id = $1`,
      [id, receivedAt],
    );
    return id;
  };
  const { id: folderId } = await user.folder('archive');
  await user.patch(`/messages/${await mail('A', '2026-03-01T20:59:00Z')}`, { folderId });
  await user.patch(`/messages/${await mail('B', '2026-03-01T21:00:00Z')}`, { flagged: true });
  await mail('C', '2026-03-02T21:00:00Z', { attachments: [{ filename: 'a.pdf', content: 'x' }] });

  for (const q of ['navlun', '']) {
    expect(await found(user, { q, folderId })).toEqual(['A']);
    expect(await found(user, { q, flagged: true })).toEqual(['B']);
    expect(await found(user, { q, hasAttachment: true })).toEqual(['C']);
    expect(await found(user, { q, from: '2026-03-02', to: '2026-03-02' })).toEqual(['B']);
    const { nextCursor: cursor } = await search(user, { q, limit: 1 });
    expect(await found(user, { q, cursor })).toEqual(['B', 'A']);
  }
  await expect(search(deniz, { folderId })).rejects.toThrow('404');
});

test('a deleted mail is no longer among the starred, unless Trash is asked for', async () => {
  const user = await company.addUser('Yıldız Ak');
  const { id } = await receive(turna, user, { subject: 'Eski', text: 'Bitti' });
  const { id: folderId } = await user.folder('trash');
  await user.patch(`/messages/${id}`, { flagged: true, folderId });
  expect(await found(user, { flagged: true })).toEqual([]);
  expect(await found(user, { flagged: true, folderId })).toEqual(['Eski']);
});

test("the user's own mail is found by its words and by its recipient", async () => {
  const to = [{ name: 'Hans Müller', email: 'hans@kunde.example' }];
  await deniz.post('/messages/send', {
    id: randomUUID(),
    to,
    subject: 'Yükleme',
    bodyText: 'Konşimentoyu yolladım.',
  });
  expect(await found(deniz, { q: 'konsimento muller' })).toEqual(['Yükleme']);
});

test('a mail with more words than the index holds is still delivered and found', async () => {
  const text = Array.from({ length: 60_000 }, (_, n) =>
    String.fromCharCode(0x4e00 + (n % 20_011)),
  ).join('.');
  await receive(turna, company.admin, { subject: 'Döküm', text });
  expect(await found(company.admin, { q: 'dokum' })).toEqual(['Döküm']);
});

test('PostgreSQL and the offline search agree on what matches', async () => {
  const piece = fc.constantFrom(
    'hesap',
    'hesab',
    'gümrük',
    'gümrüğ',
    'ek',
    'ı',
    'ler',
    'den',
    '42',
    ' ',
    ' ',
    '-',
    "'",
  );
  const phrase = (maxLength) => fc.string({ unit: piece, minLength: 1, maxLength, size: 'max' });
  await fc.assert(
    fc.asyncProperty(phrase(30), phrase(3).filter(tsqueryOf), async (text, typed) => {
      const lexemes = lexemesOf(text);
      const [{ matches }] = await company.sql(
        'SELECT array_to_tsvector($1) @@ $2::tsquery AS matches',
        [lexemes, tsqueryOf(typed)],
      );
      expect(searchFilter(typed)(lexemes)).toBe(matches);
    }),
  );
});

test('pages hold every match once and in order, however common the word is', async () => {
  const user = await company.addUser('Arşivci Ak');
  const mail = turkishMail(1);
  await fillInbox(company, user, mail, 200);
  await fc.assert(
    fc.asyncProperty(fc.nat(400), fc.integer({ min: 5, max: 60 }), async (rank, limit) => {
      const q = mail.wordAt(rank);
      const pages = [await search(user, { q, limit })];
      while (pages.at(-1).nextCursor)
        pages.push(await search(user, { q, limit, cursor: pages.at(-1).nextCursor }));
      expect(pages.flatMap(({ items }) => items.map(({ id }) => ({ id })))).toEqual(
        await company.sql(
          `SELECT message_id AS id FROM message_words
            WHERE user_id = $1 AND words @@ $2::tsquery ORDER BY received_at DESC`,
          [user.id, tsqueryOf(q)],
        ),
      );
    }),
    { numRuns: 20 },
  );
});

test('a search is never planned for its words, and leaves its connection as it was', async () => {
  const after = await turna.context.db.readSpace(company.organisation.id, async (space) => {
    await findMatches(space, deniz.id, { tsquery: tsqueryOf('fatura'), limit: 5, textLength: 9 });
    return space.row(
      `SELECT custom_plans, current_setting('enable_seqscan') AS scans
         FROM pg_prepared_statements WHERE statement LIKE '%among_newest%'`,
    );
  });
  expect(after).toEqual({ customPlans: 0, scans: 'on' });
});
