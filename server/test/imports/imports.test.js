import { randomBytes, randomUUID } from 'node:crypto';
import { createServer } from 'node:net';
import {
  endOfImport,
  importMbox,
  importNow,
  mailWithFile,
  mboxOf,
  oldMail,
  subjectsByFolder,
  uploadMbox,
} from '@turna/dev/harness/imports';
import { calendarText, utcStamp } from '@turna/dev/harness/invitations';
import { expect, onTestFinished, test } from 'vitest';
import { listen } from '../../src/core/listen.js';
import { inspectJobs } from '../../src/repositories/admin/status.js';
import { continueImport, queueTurn } from '../../src/services/imports/turns.js';
import { serverForThisFile } from '../support.js';

const turna = await serverForThisFile();
const { admin, addUser, sql, organisation } = await turna.createCompany();

const meeting = {
  UID: 'eski-1',
  SUMMARY: 'Bütçe',
  DTSTART: utcStamp(Date.now()),
  DURATION: 'PT1H',
};

test("a Gmail file's labels become folders and marks, and its drafts can be finished", async () => {
  const ayse = await addUser('Ayşe Demir');
  const labelled = (subject, labels, more) =>
    oldMail(subject, { 'X-Gmail-Labels': labels, ...more });
  const file = mboxOf(
    labelled('Yeni', 'Projeler,Inbox,Unread,Starred'),
    labelled('Giden', 'Sent,Opened', { From: ayse.email, Bcc: 'gizli@baska.example' }),
    labelled('Yarım', 'Taslaklar', { body: 'Sayın Işık,' }),
    labelled('Plan', 'Archived,Projeler/2019'),
    labelled('Etiketsiz', 'Opened'),
  );
  expect(await importMbox(admin, ayse, 'Tüm postalar.mbox', file)).toMatchObject({
    state: 'done',
    imported: 5,
    passed: Buffer.byteLength(file),
  });
  expect(await subjectsByFolder(ayse)).toEqual({
    'Gelen Kutusu': ['Yeni'],
    Gönderilenler: ['Giden'],
    Taslaklar: ['Yarım'],
    'Projeler / 2019': ['Plan'],
    Arşiv: ['Etiketsiz'],
  });
  expect(await ayse.mailIn('inbox')).toMatchObject([
    { read: false, flagged: true, receivedAt: '2019-03-04T07:05:00.000Z' },
  ]);
  expect(await ayse.mailIn('sent')).toMatchObject([
    { state: 'sent', bcc: [{ email: 'gizli@baska.example' }] },
  ]);
  const [draft] = await ayse.mailIn('drafts');
  expect((await ayse.get(`/drafts/${draft.id}`)).bodyText).toContain('Sayın Işık,');
  expect((await ayse.get('/messages/search?q=etiketsiz')).items).toHaveLength(1);
});

test('old mail raises no to-do, alert, event or automatic reply', async () => {
  const can = await addUser('Can Aydın');
  await can.put('/me/out-of-office', { enabled: true, text: 'İzindeyim' });
  const invitation = { ...meeting, ORGANIZER: 'mailto:selin@mavikil.example' };
  const file = mboxOf(
    oldMail('Acil rapor', { To: can.email, body: "Yarın 14:00'te raporu gönder, Can" }),
    oldMail('Davet', {
      To: can.email,
      'Content-Type': 'text/calendar; method=REQUEST; charset=utf-8',
      body: calendarText('REQUEST', [{ ...invitation, ATTENDEE: `mailto:${can.email}` }]),
    }),
  );
  await importMbox(admin, can, 'INBOX', file);
  await expect
    .poll(() => can.mailIn('inbox'))
    .toMatchObject([{ aiStatus: 'done' }, { aiStatus: 'done' }]);
  for (const table of ['todos', 'notifications', 'automatic_replies'])
    expect(await sql(`SELECT FROM ${table} WHERE user_id = $1`, [can.id])).toEqual([]);
  expect(`${await can.get('/events/export')}`).not.toContain('Bütçe');
});

test('the same file again doubles nothing and brings back nothing that was deleted', async () => {
  const ece = await addUser('Ece Kaya');
  await importMbox(admin, ece, 'Deleted Items.mbox', mboxOf(oldMail('Atılan')));
  await ece.post('/messages/delete', { ids: [(await ece.mailIn('trash'))[0].id] });
  await turna.deliver({ envelope: { from: 'a@b.example', to: ece.email }, raw: oldMail('Gelen') });

  const file = mboxOf(oldMail('Atılan'), oldMail('Gelen'), oldMail('Yeni'), oldMail('Yeni'));
  expect(await importMbox(admin, ece, 'mbox', file)).toMatchObject({
    imported: 1,
    alreadyThere: 3,
  });
  expect(await subjectsByFolder(ece)).toEqual({ 'Gelen Kutusu': ['Gelen', 'Yeni'] });
});

test('a worker that takes over goes on in the middle of a later part, and the file is then dropped', async () => {
  const efe = await addUser('Efe Arslan');
  const scan = randomBytes(7 * 1024 * 1024);
  const small = Array.from({ length: 60 }, (_, number) => oldMail(`Eski ${number}`));
  const file = new Blob([mboxOf(mailWithFile('Tarama', scan), ...small)]);
  const job = await uploadMbox(admin, efe, 'Inbox', file);
  await expect
    .poll(async () => (await importNow(admin, job)).imported, { interval: 5 })
    .toBeGreaterThan(1);
  const ids = { orgId: organisation.id, importId: job.id };
  await continueImport(turna.context, ids, new AbortController().signal);

  expect(await endOfImport(admin, job)).toMatchObject({ imported: 61, alreadyThere: 0 });
  const [{ id }] = (await efe.mailIn('inbox')).flatMap(({ attachments }) => attachments);
  expect(scan.equals(await efe.get(`/attachments/${id}`))).toBe(true);
  await expect.poll(() => sql('SELECT FROM stored_files WHERE size_bytes = 8388608')).toEqual([]);
});

test('an import that has waited long for its turn is not a late job', async () => {
  const hour = 3_600_000;
  const { nextDueAt } = await turna.context.db.inSpace(organisation.id, async (space) => {
    await queueTurn(space, randomUUID(), -2 * hour);
    return inspectJobs(space);
  });
  expect(Date.now() - (nextDueAt ?? Date.now())).toBeLessThan(hour);
});

test('a wrong file, a wrong part and a full mailbox are named', async () => {
  const nur = await addUser('Nur Şahin');
  await expect(importMbox(admin, nur, 'yedek.pst', '!BDN')).rejects.toThrow('mbox dosyası değil');
  const { id } = await admin.post(`/admin/mailboxes/${nur.id}/imports/mbox`, {
    fileName: 'Inbox',
    sizeBytes: 10,
  });
  const part = new Blob(['From \n'], { type: 'application/octet-stream' });
  await expect(admin.put(`/admin/imports/${id}/parts/0`, part)).rejects.toThrow('boyutuna uymuyor');

  await sql('UPDATE mailboxes SET quota_bytes = 100 WHERE user_id = $1', [nur.id]);
  const ended = await importMbox(admin, nur, 'Inbox', mboxOf(oldMail('Bir'), oldMail('İki')));
  expect(ended).toMatchObject({ state: 'failed', imported: 1 });
  expect(ended.failure).toContain('Posta kutusu doldu');
});

test('a private address is refused without a connection, however it is spelt', async () => {
  let connections = 0;
  const listener = createServer((socket) => {
    connections += 1;
    socket.destroy();
  });
  const port = await listen(listener, { host: '127.0.0.1', port: 0 });
  onTestFinished(() => void listener.close());
  for (const host of ['127.0.0.1', 'localhost', '::ffff:7f00:1', '2130706433']) {
    const account = { host, port, username: 'a', password: 'b' };
    const { body } = await admin.call('POST', `/admin/mailboxes/${admin.id}/imports/imap`, account);
    expect(body.error.code).toBe('privateAddress');
  }
  expect(connections).toBe(0);
});

test("only the organisation's own administrators can import, also a calendar", async () => {
  const oya = await addUser('Oya Tan');
  const { admin: stranger } = await turna.createCompany();
  const imports = `/admin/mailboxes/${oya.id}/imports`;
  const file = { fileName: 'Inbox', sizeBytes: 10 };
  const job = await admin.post(`${imports}/mbox`, file);
  const form = new FormData();
  form.set('file', new Blob([calendarText('PUBLISH', [meeting])]));

  for (const call of [
    ['GET', imports],
    ['POST', `${imports}/mbox`, file],
    ['POST', `${imports}/calendar`, form],
    ['POST', `/admin/imports/${job.id}/stop`],
  ]) {
    expect((await oya.call(...call)).status).toBe(403);
    expect((await stranger.call(...call)).status).toBe(404);
  }
  expect(await admin.post(`${imports}/calendar`, form)).toMatchObject({ imported: 1 });
  expect(`${await oya.get('/events/export')}`).toContain('Bütçe');
  expect(`${await admin.get('/events/export')}`).not.toContain('Bütçe');
});
