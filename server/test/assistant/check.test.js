import { spawnSync } from 'node:child_process';
import { trainingMail } from '@turna/dev/assistant/labelledMail';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createAssistant } from '../../src/assistant/assistant.js';
import { sentencesOf } from '../../src/assistant/text/sentences.js';
import { assess, assistant, mailSaying } from './builtIn.js';

const MAIL = mailSaying('Ali Bey 6500 TL’yi ve iki belgeyi cumaya kadar bekliyor.');

const checked = (answer) =>
  createAssistant({
    assess: () => ({ priority: 'other', summary: '', todos: [], ...answer }),
  }).assess(MAIL);

test.each([
  '900 TL bekleniyor.',
  'Ayşe Hanım bekliyor.',
  'Belgeleri Akdeniz Lojistik bekliyor.',
  'Bursa’da bekleniyor.',
  'Yarın bekleniyor.',
  'Bkz. https://a.example',
])('the invented summary "%s" fails the answer', (summary) =>
  expect(checked({ summary })).rejects.toThrow('not in the mail'),
);

test('the mail’s own sums and days may be written another way', async () => {
  const summary = 'Ali Bey 6.500 TL’yi ve 2 belgeyi 8 Ocak’a kadar bekliyor.';
  expect(await checked({ summary })).toMatchObject({ summary });
});

test('a place may be translated, and a name may take another suffix', async () => {
  const summary = 'Yük Almanya’daki Nordpress’e cuma günü varıyor.';
  const engine = { assess: () => ({ priority: 'other', summary, todos: [] }) };
  const mail = mailSaying('The load will reach Nordpress in Germany on Friday.');
  expect(await createAssistant(engine).assess(mail)).toMatchObject({ summary });
});

test('an invented to-do, person, due date or draft is dropped', async () => {
  const todos = [
    { text: 'Öde', people: ['Ali Bey', 'Veli'], when: 'yarın' },
    { text: '70 TL öde', people: [] },
  ];
  expect((await checked({ todos })).todos).toEqual([
    { text: 'Öde', people: ['Ali Bey'], dueDate: null },
  ]);
  const drafts = [
    { tone: 'short', body: 'Cuma öderim.' },
    { tone: 'detailed', body: '20 Ocak’ta öderim.' },
  ];
  expect(await createAssistant({ drafts: () => drafts }).drafts(MAIL)).toEqual([drafts[0]]);
});

test('whatever the mail, the built-in engine passes the check within the limits', async () => {
  const texts = trainingMail().map((mail) => mail.text);
  const excerpt = fc
    .tuple(fc.constantFrom(...texts), fc.nat(200), fc.nat(400))
    .map(([text, start, length]) => text.slice(start, start + length));
  const jumble = fc
    .array(fc.oneof(excerpt, excerpt, fc.string({ unit: 'binary' })), { maxLength: 4 })
    .map((parts) => parts.join(' '));
  await fc.assert(
    fc.asyncProperty(jumble, excerpt, async (text, subject) => {
      const mail = mailSaying(text, { subject: subject.slice(0, 60) });
      const { summary, todos } = await assistant.assess(mail);
      expect((summary ?? '').length).toBeLessThanOrEqual(280);
      expect(sentencesOf(summary ?? '').length).toBeLessThanOrEqual(2);
      expect(todos.filter((todo) => todo.text.length > 140)).toEqual([]);
      expect(await assistant.drafts(mail)).toHaveLength(3);
    }),
  );
});

test('the assess command answers each line with no settings, and names a line that it cannot read', () => {
  const input = [
    JSON.stringify(mailSaying('Raporu yarın gönderin.', { id: 'a' })),
    '',
    '{"id":"b"}',
  ].join('\n');
  const { stdout, stderr, status } = spawnSync(process.execPath, ['../../src/cli/assess.js'], {
    cwd: import.meta.dirname,
    env: {},
    input,
    encoding: 'utf8',
  });
  expect(JSON.parse(stdout)).toMatchObject({
    id: 'a',
    priority: 'important',
    todos: [{ text: 'Raporu gönder', dueDate: '2027-01-06' }],
    drafts: [{ tone: 'short' }, { tone: 'detailed' }, { tone: 'decline' }],
  });
  expect([status, stderr]).toEqual([1, expect.stringMatching(/^Line 3: owner/)]);
});

test('a number too long for the summary is cut, and does not fail the assessment', async () => {
  const { summary } = await assess(`Takip numarası ${'1005'.repeat(100)} olarak kaydedildi.`);
  expect(summary).toMatch(/^Takip numarası 1005\d+…/);
});
