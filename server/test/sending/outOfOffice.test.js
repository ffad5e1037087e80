import { finishSending } from '@turna/dev/harness/sending';
import { beforeEach, expect, test } from 'vitest';
import { addresses, outsider, senderForThisFile } from './support.js';

const { turna, company, deniz, send } = await senderForThisFile();
const away = { enabled: true, text: 'Pazartesi dönüyorum.' };

beforeEach(() => deniz.put('/me/out-of-office', away));

/** Delivers a mail to Deniz, and gives what that made Turna send out. */
async function repliesTo({ returnPath = outsider(), ...mail }) {
  const before = turna.catcher.mails.length;
  const envelope = { from: returnPath, to: deniz.email };
  await turna.deliver({ to: deniz.email, subject: 'Teklif', text: 'Merhaba', envelope, ...mail });
  await finishSending(company);
  return turna.catcher.mails.slice(before);
}

test('a sender is answered once a week, at the return path, in a mail that cannot be answered back', async () => {
  const returnPath = outsider();
  const [reply] = await repliesTo({ returnPath, messageId: '<1@mavikil.example>' });
  expect(reply).toMatchObject({
    envelope: { sender: '', recipients: [returnPath] },
    subject: 'Otomatik yanıt: Teklif',
    inReplyTo: '<1@mavikil.example>',
  });
  expect(reply.raw.toString()).toContain('Auto-Submitted: auto-replied');
  expect(await repliesTo({ returnPath })).toEqual([]);

  await company.sql(`UPDATE automatic_replies SET sent_at = now() - interval '8 days'`);
  expect(await repliesTo({ returnPath })).toHaveLength(1);
});

test.each([
  ['a bounce', { returnPath: '' }],
  ['a machine', { returnPath: 'no-reply@banka.example' }],
  ['an automatic reply', { headers: { 'Auto-Submitted': 'auto-replied' } }],
  ['a list', { headers: { 'List-Id': '<duyuru.example>' } }],
  ['bulk mail', { headers: { Precedence: 'bulk' } }],
  ['mail that asks for none', { headers: { 'X-Auto-Response-Suppress': 'OOF' } }],
  ['junk', { headers: { 'X-Spam-Flag': 'YES' } }],
  ['a blind copy', { to: 'baskasi@mavikil.example' }],
])('%s gets no automatic reply', async (_kind, mail) => {
  expect(await repliesTo(mail)).toEqual([]);
});

test.each([{ firstDay: '2999-01-01' }, { lastDay: '2001-01-01' }, { enabled: false }])(
  'nobody is answered with %o',
  async (change) => {
    await deniz.put('/me/out-of-office', { ...away, ...change });
    expect(await repliesTo({})).toEqual([]);
  },
);

test('two colleagues who are both away do not answer each other for ever', async () => {
  const ayse = await company.addUser('Ayşe Demir');
  await ayse.put('/me/out-of-office', away);
  await send({ to: addresses(ayse.email), subject: 'İzin' });
  expect(await ayse.mailIn('inbox')).toHaveLength(1);
  expect((await deniz.mailIn('inbox'))[0].subject).toBe('Otomatik yanıt: İzin');
});
