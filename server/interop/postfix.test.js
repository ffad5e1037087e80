import { randomBytes } from 'node:crypto';
import { startServerProcess } from '@turna/dev/harness/serverProcess';
import { startPostfix } from '@turna/dev/interop/postfix';
import { freePorts } from '@turna/dev/interop/programs';
import { mailLimits } from '@turna/common/limits';
import nodemailer from 'nodemailer';
import { afterAll, expect, test } from 'vitest';
import { serverForThisFile } from '../test/support.js';

const turna = await serverForThisFile();
const { admin, sql } = await turna.createCompany({ domain: 'ornek.com.tr' });
const [publicPort, relayPort] = await freePorts(2);
const postfix = await startPostfix({
  publicPort,
  relayPort,
  inboundPort: turna.inboundPort,
  worldPort: new URL(turna.catcher.url).port,
});
afterAll(() => postfix.stop());

const startBehindPostfix = () =>
  startServerProcess(turna, {
    PUBLIC_URL: 'https://posta.ornek.com.tr',
    SMTP_URL: `smtp://127.0.0.1:${relayPort}`,
    MAIL_GATEWAY_ID: 'posta.ornek.com.tr',
  });
let server = await startBehindPostfix();
afterAll(() => server.stop());

const sendIn = (message) =>
  nodemailer
    .createTransport({
      host: '127.0.0.1',
      port: publicPort,
      requireTLS: true,
      tls: { rejectUnauthorized: false },
    })
    .sendMail({ from: 'selin@mavikil.example', to: admin.email, text: 'Merhaba', ...message });

async function arrived(subject) {
  const find = async () => (await admin.mailIn('inbox')).find((mail) => mail.subject === subject);
  await expect.poll(find, { timeout: 50_000 }).toBeDefined();
  return admin.get(`/messages/${(await find()).id}`);
}

test('mail comes in with a 25 MB attachment, byte for byte', async () => {
  const content = randomBytes(25 * 1024 * 1024);
  await sendIn({ subject: 'Sözleşme ekte', attachments: [{ filename: 'şartname.pdf', content }] });
  const [file] = (await arrived('Sözleşme ekte')).attachments;
  expect(file.fileName).toBe('şartname.pdf');
  expect(content.equals(await admin.get(`/attachments/${file.id}`))).toBe(true);
});

test("the gateway refuses unknown recipients, relaying, and mail over Turna's limit", async () => {
  const refusal = (message) =>
    sendIn(message).catch(({ response, message: own }) => response ?? own);
  const announcing = (size) => ({ envelope: { from: 'a@mavikil.example', to: admin.email, size } });
  expect(await refusal({ to: 'kimse@ornek.com.tr' })).toMatch(/^550 /);
  expect(await refusal({ to: 'biri@baska.example' })).toMatch(/^554 .*Relay access denied/);
  expect(await refusal(announcing(mailLimits.incomingBytes + 1))).toMatch(/size/i);
  expect(await sendIn(announcing(mailLimits.incomingBytes))).toMatchObject({ rejected: [] });
});

test("a sender cannot speak in the gateway's name", async () => {
  const headers = { 'Authentication-Results': 'posta.ornek.com.tr; dmarc=pass' };
  await sendIn({ subject: 'Dışarıdan', headers });
  await turna.deliver({ to: admin.email, subject: 'Geçitten', text: 'Merhaba', headers });
  const verdictOn = async (subject) =>
    sql('SELECT authentication FROM messages WHERE id = $1', [(await arrived(subject)).id]);
  expect(await verdictOn('Dışarıdan')).toEqual([{ authentication: 'unknown' }]);
  expect(await verdictOn('Geçitten')).toEqual([{ authentication: 'pass' }]);
});

test('mail goes out to every recipient, without naming the blind copy', async () => {
  await admin.post('/messages/send', {
    to: [{ email: 'selin@mavikil.example' }],
    bcc: [{ email: 'gizli@baska.example' }],
    subject: 'Teklifimiz hazır',
    bodyText: 'Görüşmek üzere',
  });
  await expect.poll(() => turna.catcher.mailsTo('gizli@baska.example')).toHaveLength(1);
  await expect.poll(() => turna.catcher.mailsTo('selin@mavikil.example')).toHaveLength(1);
  const [mail] = turna.catcher.mailsTo('selin@mavikil.example');
  expect(mail).toMatchObject({ subject: 'Teklifimiz hazır', envelope: { sender: admin.email } });
  expect(String(mail.raw)).toContain('by posta.ornek.com.tr (Postfix)');
  expect(String(mail.raw)).not.toContain('gizli');
});

test('mail waits at the gateway while Turna is down', async () => {
  await sendIn({ subject: 'Bakımdan önce' });
  await arrived('Bakımdan önce');
  await server.stop();
  await sendIn({ subject: 'Bakım sırasında' });
  await expect.poll(postfix.queue).toContain('deferred');
  server = await startBehindPostfix();
  await postfix.flush();
  expect((await arrived('Bakım sırasında')).bodyText).toContain('Merhaba');
});
