import fc from 'fast-check';
import { expect, test } from 'vitest';
import { assess, assistant, mailSaying } from './builtIn.js';

const CONTRACT =
  'Merhaba Deniz Bey,\n\nUmarım iyisinizdir. Teklifiniz onaylandı. İmzalı sözleşmeyi yarın 17:00’ye kadar bize gönderebilir misiniz?\n\nSaygılarımla,\nSelin Koç';

async function draftsFor(text, more, now) {
  const mail = mailSaying(text, more);
  const drafts = await assistant.drafts(mail, { now: now ?? mail.receivedAt });
  return Object.fromEntries(drafts.map(({ tone, body }) => [tone, body]));
}

test('a summary puts the request first, writes its day out and leaves courtesies aside', async () => {
  expect((await assess(CONTRACT)).summary).toBe(
    'İmzalı sözleşmeyi 6 Ocak Çarşamba 17:00’ye kadar göndermeniz isteniyor. Teklifiniz onaylandı.',
  );
});

test('a summary passes over the rows of a table', async () => {
  const text = 'Sarı palet yeniden tartıldı.\n\n3 P-103 Mozaik 30×30 54 594 648 681 6907.30';
  expect((await assess(text)).summary).toBe('Sarı palet yeniden tartıldı.');
});

test('a summary says whose request it is, when not the reader’s', async () => {
  expect((await assess('Kemal merhaba,\n\nFaturaları dağıtır mısın?')).summary).toBe(
    'Kemal’e: Faturaları dağıtır mısın?',
  );
  expect((await assess('hallettim abi lastikler takıldı')).summary).not.toContain(':');
});

test('drafts answer the request itself, and never promise a day that has passed', async () => {
  const drafts = await draftsFor(CONTRACT);
  expect(drafts.short).toBe(
    'Merhaba Selin Hanım,\n\nGüzel haber için teşekkürler. İmzalı sözleşmeyi yarın 17:00’ye kadar size göndereceğim.',
  );
  expect(drafts.decline).toContain(
    'Ne yazık ki imzalı sözleşmeyi yarın 17:00’ye kadar size gönderemeyeceğim.',
  );
  expect((await draftsFor(CONTRACT, {}, '2027-01-06T09:00Z')).short).toContain(
    '6 Ocak Çarşamba 17:00’ye',
  );
  expect((await draftsFor(CONTRACT, {}, '2027-01-09T09:00Z')).short).toContain(
    'sözleşmeyi size göndereceğim',
  );
});

test.each([
  ['Ayşe Demir', 'Listeyi bana iletir misin?', 'Merhaba Ayşe,\n\nListeyi sana ileteceğim.'],
  [
    'Av. Hakan Er',
    'Planınızı büromuza teslim edin.',
    'Merhaba Hakan Bey,\n\nPlanımızı büronuza teslim edeceğim.',
  ],
  [
    'Umut Şahin',
    'Formun imzalanması rica olunur.',
    'Sayın Umut Şahin,\n\nFormun imzalanmasını sağlayacağım.',
  ],
  [
    'Ege Tekstil',
    'dogru olcuyu cumaya kadar gonderin',
    'Merhaba,\n\nMesajınızı aldım; cuma gününe kadar göndereceğim.',
  ],
  ['Ayşe Demir', 'Menüyü onayınıza sunuyorum.', 'Merhaba Ayşe Hanım,\n\nUygundur, onaylıyorum.'],
  [
    'Ayşe Demir',
    'Almak isterseniz formu cumaya kadar gönderin.',
    'Merhaba Ayşe Hanım,\n\nMesajınızı aldım; cuma gününe kadar göndereceğim.',
  ],
])('the short draft for %s', async (name, text, short) => {
  expect((await draftsFor(text, { from: { name, email: 'a@b.example' } })).short).toBe(short);
});

test.each([
  ['Kiracıyla bir otur konuş.', 'Kiracıyla oturup konuş', 'Kiracıyla oturup konuşacağım.'],
  ['Git kiracıyla konuş.', 'Git kiracıyla konuş', 'Mesajınızı aldım; en kısa sürede konuşacağım.'],
  ['Ücreti artık açıklar mısınız?', 'Ücreti açıkla', 'Ücreti açıklayacağım.'],
  ['Eski müşterimizsiniz, tonajı bildirin.', 'Tonajı bildir', 'Tonajı bildireceğim.'],
  [
    'Yazının imzanızla ofisimize gönderilmesini rica ederiz.',
    '“Yazının imzanızla ofisimize gönderilmesi”',
    'Yazının imzamla ofisinize gönderilmesini sağlayacağım.',
  ],
  [
    'Please verify the account, or the listing will be closed.',
    'Verify the account',
    'I will verify the account.',
  ],
])('only the request in "%s" is reworded', async (text, todo, promise) => {
  expect((await assess(text)).todos).toMatchObject([{ text: todo }]);
  expect((await draftsFor(text)).short.split('\n\n')[1]).toBe(promise);
});

test.each([
  'Stokta var mı yok mu yazar mısınız',
  'Muhasebe faturaları imzalamanızı istiyor',
  'Senedin aslını stajyerime verin',
])('"%s" is quoted, and not turned into a promise', async (text) => {
  const { todos, summary } = await assess(text);
  expect(todos[0].text).toContain(`“${text}”`);
  expect(summary).toContain(text);
  expect((await draftsFor(text)).short).toContain('Mesajınızı aldım;');
});

test('what may be a "your" said with sen is kept out of a report and a promise', async () => {
  const text = 'Yeni fiyatları ekibine duyurur musun?';
  expect((await assess(text)).summary).toBe(text);
  expect((await draftsFor(text)).short).not.toContain('ekibine');
});

test('an order given with sen is answered with siz', async () => {
  const { short } = await draftsFor('Senden stok listesini istiyorum, bana gönder.');
  expect(short).toMatch(/^Merhaba \S+ (Hanım|Bey),/);
  expect(short).not.toContain('sana');
});

test.each([
  ['Kaşeli imzalı olarak cuma gönderin.', 'Kaşeli imzalı olarak gönder (Kira protokolü)'],
  ['Üç bankadan kredi faizini öğren, cuma önümde olsun.', 'Üç bankadan kredi faizini öğren'],
  [
    'Ek sayfalar hâlâ eksik. Cumaya kadar gelse iyi olur.',
    '“Kira protokolü” ile ilgilen: ek sayfalar hâlâ eksik',
  ],
  [
    'Please amend the lease to 30 June and have it done by Friday.',
    expect.stringContaining('Amend the lease to 30 June'),
  ],
])('"%s" makes one to-do that can be read alone', async (text, todo) => {
  const { todos } = await assess(text, { subject: 'Kira protokolü' });
  expect(todos).toMatchObject([{ text: todo, dueDate: '2027-01-08' }]);
});

test('a choice is not answered with a yes, nor a confirmation with regret', async () => {
  expect((await draftsFor('Kasaları yükleyelim mi bekletelim mi?')).short).toContain(
    'yanıt vereceğim',
  );
  expect((await draftsFor('Aracınız ayrılmıştır.')).decline).toContain('bir isteğim yok');
});

test('a summary names a thing before the request that points back to it', async () => {
  const { summary } = await assess(
    'Mutfağı gezdik. Kayıtlar düzenliydi. Buz makinesinde koliform üredi. Filtresi değişmemiş. Bu makineyi kullanımdan kaldırmanızı istiyorum.',
  );
  expect(summary).toMatch(/uz makinesinde koliform üredi.*u makineyi/);
});

test.each([
  ['Ödeme planını çıkarır mısınız? Cumaya kadar görebilirsem karar vereceğiz.', '2027-01-08'],
  ['Takviye için olurunuzu rica ediyorum, bugün çıkarsa perşembe başlıyorlar.', '2027-01-05'],
  ["Kredinin taksiti yarın. Talimatı saat 15.00'ten önce imzalamanız lazım.", '2027-01-06'],
])('the due date of "%s" stands beside the request', async (text, dueDate) => {
  expect((await assess(text)).todos).toMatchObject([{ dueDate }]);
});

test('an English order with a German footer is answered in English', async () => {
  const text =
    'Dear Deniz,\n\nPlease send us your invoice by Friday.\n\nMit freundlichen Grüßen\nHans Müller\nSitz der Gesellschaft: München. Diese E-Mail enthält vertrauliche Informationen.';
  const drafts = await draftsFor(text, {
    from: { name: 'Hans Müller', email: 'hans@mueller.example' },
  });
  expect(drafts.short).toBe('Hello Hans,\n\nI will send you our invoice by Friday.');
});

const noted = (id, more) => ({
  id,
  threadKey: id,
  from: { name: 'Selin Koç', email: 'selin@mavikil.example' },
  subject: 'Sözleşme',
  receivedAt: '2027-01-05T09:00:00Z',
  priority: 'important',
  summary: 'İmzalı sözleşmeyi 6 Ocak’a kadar göndermeniz isteniyor.',
  todos: [{ text: 'İmzalı sözleşmeyi gönder', dueDate: '2027-01-06' }],
  expectsReply: true,
  ...more,
});
const digest = (mails) => assistant.digest(mails, { today: '2027-01-05' });

test('one mail still makes three true lines', async () => {
  expect((await digest([noted('a')])).map((line) => line.text)).toEqual([
    'Selin Koç, imzalı sözleşmeyi yarına kadar göndermenizi istiyor.',
    'En yakın son tarih: yarın.',
    'Selin Koç yanıtınızı bekliyor.',
  ]);
});

test.each([
  ['5 Ocak’ta çıktı.', 'Bugün çıktı.'],
  ['Araç 6 Ocak Çarşamba 17:00’de orada.', 'Araç yarın 17:00’de orada.'],
  ['4 Ocak’taki yük 5 Ocak akşamına kadar varır.', 'Dünkü yük bu akşama kadar varır.'],
  ['Zam 6 Ocak 2027 tarihinden itibaren geçerli.', 'Zam yarından itibaren geçerli.'],
  ['It will be there tomorrow (5 January).', 'It will be there today.'],
  ['Depo 3-6 Ocak’ta ve 15 Ocak’ta kapalı.'],
  ['5 Ocak tarihli fatura 6 Ocak 2028’de ödenir.'],
])('the daily summary says "%s" as on its own day', async (summary, said = summary) => {
  expect((await digest([noted('a', { summary, todos: [] })]))[0].text).toBe(`Selin Koç: ${said}`);
});

test('a thread, the suspicious mail and the bulk mail each take one line', async () => {
  const bulk = (name) => noted(name, { priority: 'canWait', from: { name }, todos: [] });
  const lines = await digest([
    bulk('Bülten'),
    bulk('Fuar'),
    noted('a'),
    noted('b', { threadKey: 'a' }),
    noted('c', { suspicious: true }),
  ]);
  expect(lines).toMatchObject([
    { lead: 'Selin Koç', sourceIds: ['a', 'b'], text: expect.stringContaining('(2 ileti)') },
    { lead: 'Şüpheli e-posta', sourceIds: ['c'], text: expect.not.stringContaining('sözleşme') },
    { text: '2 e-posta bekleyebilir: Bülten ve Fuar.' },
  ]);
});

test('any day’s mail makes three to six lines that leave no trusted mail out', async () => {
  const traits = fc.record({
    priority: fc.constantFrom('important', 'other', 'canWait'),
    threadKey: fc.nat(12),
    suspicious: fc.boolean(),
    answered: fc.boolean(),
    summary: fc.constantFrom(null, 'Araç çıktı.'),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(traits, { minLength: 1, maxLength: 50, size: 'max' }),
      async (all) => {
        const lines = await digest(all.map((each, id) => noted(id, each)));
        expect([3, 4, 5, 6]).toContain(lines.length);
        const cited = lines.flatMap((line) => line.sourceIds);
        expect(all.filter((mail, id) => !mail.suspicious && !cited.includes(id))).toEqual([]);
      },
    ),
  );
});

test('on a crowded day bulk mail keeps its line, and suspicious mail has only its warning', async () => {
  const bulk = noted('bulk', { priority: 'canWait' });
  const lines = await digest([
    ...[...'abcdef'].map((id) => noted(id)),
    bulk,
    noted('fake', { suspicious: true }),
  ]);
  expect(lines.map((line) => line.sourceIds.join())).toEqual([...'abcd', 'e,f', 'bulk']);
});
