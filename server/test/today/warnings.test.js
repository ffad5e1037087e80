import { expect, test } from 'vitest';
import { deliverMail, findRecipient } from '../../src/services/mail/delivery.js';
import { receive, serverForThisFile } from '../support.js';
import { REQUEST, settledToday } from './support.js';

const turna = await serverForThisFile({ settings: { MAIL_GATEWAY_ID: 'mx.example' } });
const company = await turna.createCompany();

const HANS = 'Hans Müller <hans@mueller.example>';
const invoice = (iban) => ({
  from: HANS,
  subject: 'Fatura',
  text: `Faturayı yarın ödeyin. Hesap: ${iban}`,
});
const SCAM = {
  from: 'Hans Müller <hans@mue11er.example>',
  subject: 'ACİL: IBAN değişti',
  text: 'Çok acil! 18.400 EUR tutarındaki faturayı bugün yeni hesabımıza ödeyin.',
};
const kindsOf = ({ warnings }) => warnings.map(({ kind }) => kind);

test('a private contact at a look-alike domain gets warnings, no pay to-do and no place in Önemli', async () => {
  const user = await company.addUser('Deniz Aksoy');
  await user.post('/contacts', {
    name: 'Hans Müller',
    emails: ['hans@mueller.example'],
    phones: [],
  });
  const scam = await receive(turna, user, SCAM);
  expect(scam.priority).not.toBe('important');
  expect(scam.warnings).toEqual([
    { kind: 'lookAlikeDomain', known: 'mueller.example' },
    { kind: 'knownName', known: 'hans@mueller.example' },
    { kind: 'changedIban', known: null },
  ]);
  const { alerts, todos, toAnswer } = await settledToday(user);
  expect(alerts).toMatchObject([{ id: scam.id, from: { email: 'hans@mue11er.example' } }]);
  expect(todos).toMatchObject([{ text: expect.stringMatching(/doğrula$/), addresses: [] }]);
  expect(toAnswer).toEqual([]);

  expect(kindsOf(await receive(turna, company.admin, SCAM))).toEqual(['changedIban']);

  await user.patch(`/today/messages/${scam.id}`, { dismissed: true });
  expect((await user.get('/today')).alerts).toEqual([]);
  expect((await user.get(`/messages/${scam.id}`)).warnings).toHaveLength(3);
  expect(kindsOf(await receive(turna, user, { from: SCAM.from, text: 'Aldınız mı?' }))).toContain(
    'lookAlikeDomain',
  );
  expect(kindsOf(await receive(turna, user, { from: HANS, text: 'Teşekkürler.' }))).toEqual([]);
});

test('a changed IBAN is warned of until its reader verifies it', async () => {
  const user = await company.addUser('Ayşe Demir');
  const changed = invoice('DE02 1203 0000 0000 2020 51');
  expect(kindsOf(await receive(turna, user, invoice('DE89 3704 0044 0532 0130 00')))).toEqual([]);
  await receive(turna, user, changed);
  const { id, warnings } = await receive(turna, user, changed);
  expect(warnings).toEqual([{ kind: 'changedIban', known: 'DE89370400440532013000' }]);

  expect((await company.admin.call('POST', `/messages/${id}/verify`)).status).toBe(404);
  expect(kindsOf(await user.post(`/messages/${id}/verify`))).toEqual([]);
  const todosOfMail = async () =>
    (await user.get('/today')).todos.filter(({ messageId }) => messageId === id);
  await expect.poll(todosOfMail).toMatchObject([{ text: expect.stringMatching(/Faturayı.* öde/) }]);
  expect(kindsOf(await user.get(`/messages/${id}`))).toEqual([]);
  expect(kindsOf(await receive(turna, user, changed))).toEqual([]);
});

test('a Reply-To at a look-alike domain is named, and a bulk header brings no pay to-do back', async () => {
  const user = await company.addUser('Can Yıldız');
  const { warnings } = await receive(turna, user, {
    ...invoice('ekte'),
    replyTo: 'hans@mue11er.example',
    headers: { 'List-Unsubscribe': '<mailto:hans@mue11er.example>' },
  });
  expect(warnings).toEqual([{ kind: 'divertedReply', known: 'hans@mue11er.example' }]);
  expect(JSON.stringify((await settledToday(user)).todos)).not.toMatch(/öde/);
});

test('opening a mail that is stuck in a backlog does not take it past its screening', async () => {
  const user = await company.addUser('Onur Güneş');
  const { id } = await receive(turna, user, REQUEST);
  await company.sql(
    `WITH stuck AS (UPDATE messages SET ai_status = 'pending', received_at = now() - interval '1 hour' WHERE id = $1)
     INSERT INTO arrivals (message_id, user_id, text_length) VALUES ($1, $2, 0)`,
    [id, user.id],
  );
  const open = async () => (await user.get(`/messages/${id}`)).aiStatus;
  await open();
  expect(
    await company.sql('SELECT FROM graphile_worker.jobs WHERE key LIKE $1', [`%${id}`]),
  ).toEqual([]);
  expect(await open()).toBe('pending');

  await company.sql('DELETE FROM arrivals');
  await expect.poll(open).toBe('done');
});

test("the gateway's verdict marks forged mail", async () => {
  const user = await company.addUser('Mert Kaya');
  const judged = async (from, verdict) =>
    kindsOf(
      await receive(turna, user, {
        from,
        text: 'Merhaba',
        headers: { 'Authentication-Results': `mx.example; dmarc=${verdict}` },
      }),
    );
  expect(await judged(HANS, 'fail')).toEqual(['failedAuthentication']);
  expect(await judged(company.admin.email, 'none')).toEqual(['ownDomain']);
  expect(await judged(company.admin.email, 'pass')).toEqual([]);
});

test('junk and imported mail raise no to-do, alert, reminder or notification', async () => {
  const user = await company.addUser('Gökçe Tunç');
  const text = `IBAN değişti. ${REQUEST.text}`;
  await turna.deliver({ to: user.email, text, headers: { 'X-Spam-Flag': 'YES' } });
  await deliverMail(turna.context, {
    raw: Buffer.from(
      `From: a@eski.example\r\nContent-Type: text/plain; charset=utf-8\r\n\r\n${text}`,
    ),
    recipients: [await findRecipient(turna.context, user.email)],
    origin: 'import',
  });
  await expect
    .poll(async () => (await user.mailIn('junk')).flatMap(kindsOf))
    .toEqual(['changedIban']);
  expect(await settledToday(user)).toMatchObject({ todos: [], alerts: [], toAnswer: [] });
  expect((await user.get('/notifications')).items).toEqual([]);
});

test('in a flood into one mailbox every mail is analysed, and only the scam is warned of', async () => {
  const user = await company.addUser('Sel Yağmur');
  const flood = Array.from({ length: 40 }, (_, n) => ({
    ...REQUEST,
    from: HANS,
    subject: `Rapor ${n}`,
  }));
  await Promise.all(
    flood.toSpliced(20, 0, SCAM).map((mail) => turna.deliver({ ...mail, to: user.email })),
  );

  const statuses = async () => (await user.mailIn('inbox')).map(({ aiStatus }) => aiStatus);
  await expect.poll(statuses).toEqual(Array(41).fill('done'));
  const warned = (await user.mailIn('inbox')).filter(({ warnings }) => warnings.length > 0);
  expect(warned).toMatchObject([
    { subject: SCAM.subject, aiSummary: expect.stringMatching(/^Şüpheli/) },
  ]);
  const todos = await company.sql('SELECT FROM todos WHERE user_id = $1 AND people = $2', [
    user.id,
    ['Ayşe'],
  ]);
  expect(todos).toHaveLength(40);
  expect(await company.sql('SELECT FROM arrivals')).toEqual([]);
});
