import {
  endOfImport,
  importMbox,
  importNow,
  mailWithFile,
  oldMail,
  subjectsByFolder,
} from '@turna/dev/harness/imports';
import { startServerProcess } from '@turna/dev/harness/serverProcess';
import { startDovecot } from '@turna/dev/interop/dovecot';
import { afterAll, expect, test } from 'vitest';
import { serverForThisFile } from '../test/support.js';

const turna = await serverForThisFile({ settings: { IMPORT_NETWORKS: '127.0.0.1/32' } });
const { admin, addUser, sql } = await turna.createCompany();
const dovecot = await startDovecot();
afterAll(() => dovecot.stop());

let server;
async function restart(signal, settings = { NODE_EXTRA_CA_CERTS: dovecot.cert }) {
  await server?.stop(signal);
  server = await startServerProcess(turna, settings);
}
afterAll(() => server?.stop());

const start = async (user, changes) =>
  (
    await admin.call('POST', `/admin/mailboxes/${user.id}/imports/imap`, {
      ...dovecot.accountOf(user.email),
      ...changes,
    })
  ).body;
const bringOver = async (user, changes) => endOfImport(admin, await start(user, changes));

const fillInbox = (user, subjects) =>
  dovecot.as(user.email, async (imap) => {
    for (const subject of subjects) await imap.append('INBOX', oldMail(subject));
  });
const numbered = (count) => Array.from({ length: count }, (_, number) => `Eski ${number}`);

const everythingAtOldHost = (user) =>
  dovecot.as(user.email, async (imap) => {
    const found = {};
    for (const { path, flags } of await imap.list()) {
      if (flags.has('\\Noselect') || flags.has('\\NonExistent')) continue;
      const { exists } = await imap.mailboxOpen(path, { readOnly: true });
      found[path] = exists ? await imap.fetchAll('1:*', { flags: true }) : [];
    }
    return found;
  });

test('folders, dates and marks come over, and the old host is left as it was', async () => {
  const ayse = await addUser('Ayşe Demir');
  const arrival = new Date('2019-03-04T07:05:00Z');
  await dovecot.as(ayse.email, async (imap) => {
    for (const path of ['Gönderilmiş Öğeler', 'Drafts', 'Müşteriler.Işık', 'Boş', 'Junk'])
      await imap.mailboxCreate(path);
    await imap.append('INBOX', oldMail('Okunan'), ['\\Seen', '\\Flagged'], arrival);
    await imap.append('INBOX', oldMail('Okunmayan'));
    await imap.append('INBOX', oldMail('Silinen'), ['\\Deleted']);
    await imap.append('Gönderilmiş Öğeler', oldMail('Giden', { From: ayse.email }), ['\\Seen']);
    await imap.append('Drafts', oldMail('Yarım'), ['\\Draft']);
    await imap.append('Müşteriler.Işık', mailWithFile('Fatura', Buffer.from('%PDF')));
    await imap.append('Müşteriler.Işık', oldMail('Okunan'));
    await imap.append('Junk', oldMail('Kazandınız'));
  });
  const before = await everythingAtOldHost(ayse);

  expect(await bringOver(ayse)).toMatchObject({
    state: 'done',
    total: 8,
    passed: 8,
    imported: 7,
    alreadyThere: 1,
  });
  expect(await subjectsByFolder(ayse)).toEqual({
    'Gelen Kutusu': ['Okunan', 'Okunmayan'],
    Gönderilenler: ['Giden'],
    Taslaklar: ['Yarım'],
    Gereksiz: ['Kazandınız'],
    'Çöp Kutusu': ['Silinen'],
    'Müşteriler / Işık': ['Fatura'],
  });
  expect((await ayse.get('/folders')).items.map(({ name }) => name)).toContain('Boş');
  expect(await ayse.mailIn('inbox')).toMatchObject([
    { read: false, flagged: false },
    { read: true, flagged: true, receivedAt: arrival.toISOString() },
  ]);
  expect(await everythingAtOldHost(ayse)).toEqual(before);
});

test('a second run brings only what is new, even from a folder that was numbered anew', async () => {
  const can = await addUser('Can Aydın');
  await fillInbox(can, ['Kalan', 'Atılan']);
  const makeProjects = async (imap) => {
    await imap.mailboxCreate('Projeler');
    await imap.append('Projeler', oldMail('Plan'));
  };
  await dovecot.as(can.email, makeProjects);
  await bringOver(can);
  const thrown = (await can.mailIn('inbox')).find(({ subject }) => subject === 'Atılan');
  await can.patch(`/messages/${thrown.id}`, { folderId: (await can.folder('trash')).id });

  await fillInbox(can, ['Geciken']);
  expect(await bringOver(can)).toMatchObject({ total: 1, imported: 1, alreadyThere: 0 });
  await dovecot.as(can.email, (imap) => imap.mailboxDelete('Projeler'));
  await dovecot.as(can.email, makeProjects);
  expect(await bringOver(can)).toMatchObject({ total: 1, imported: 0, alreadyThere: 1 });
  const sameAsFile = `From - \n${oldMail('Kalan').replaceAll('\r', '')}\n`;
  expect(await importMbox(admin, can, 'Inbox', sameAsFile)).toMatchObject({ alreadyThere: 1 });
  expect(await subjectsByFolder(can)).toEqual({
    'Gelen Kutusu': ['Geciken', 'Kalan'],
    'Çöp Kutusu': ['Atılan'],
    Projeler: ['Plan'],
  });
});

test('a wrong password, certificate or port is named, and both kinds of TLS work', async () => {
  const ece = await addUser('Ece Kaya');
  await fillInbox(ece, ['Şifreli']);
  const tls = { security: 'tls', port: dovecot.tlsPort };
  const causeWith = async (changes) => (await start(ece, changes)).error.code;
  expect(await causeWith({ password: 'yanlış' })).toBe('wrongPassword');
  expect(await causeWith(tls)).toBe('untrustedCertificate');
  expect(await causeWith({ security: 'starttls' })).toBe('untrustedCertificate');
  expect(await causeWith({ security: 'tls' })).toBe('noTls');

  await restart();
  expect(await causeWith({ ...tls, host: 'localhost' })).toBe('misnamedCertificate');
  expect(await bringOver(ece, tls)).toMatchObject({ state: 'done', imported: 1 });
  expect(await bringOver(ece, { security: 'starttls' })).toMatchObject({ state: 'done', total: 0 });
});

test('an import outlives a restart and a crash, and then forgets its password', async () => {
  const efe = await addUser('Efe Arslan');
  await fillInbox(efe, numbered(120));
  await restart();
  const job = await start(efe);
  const stored = async () => (await sql('SELECT * FROM imports WHERE id = $1', [job.id]))[0];
  const passing = (count) =>
    expect.poll(async () => (await stored()).passed, { interval: 5 }).toBeGreaterThan(count);

  await passing(10);
  expect(JSON.stringify(await stored())).not.toContain(dovecot.accountOf().password);
  await restart('SIGTERM');
  await passing((await stored()).passed + 10);
  await restart('SIGKILL');
  expect(await stored()).toMatchObject({ state: 'running', turn: 2 });
  // A minute passes.
  await turna.context.db.registry.run(
    `SELECT graphile_worker.reschedule_jobs(ARRAY[id], run_at => run_at - interval '1 minute')
       FROM graphile_worker.jobs WHERE task_identifier = 'continueImport'`,
  );

  expect(await endOfImport(admin, job)).toMatchObject({ imported: 120, alreadyThere: 0 });
  expect((await efe.folder('inbox')).totalCount).toBe(120);
  expect(await stored()).toMatchObject({ state: 'done', sealedPassword: null });
});

test('a stopped import writes no more, and the next one goes on from there', async () => {
  const nur = await addUser('Nur Şahin');
  await fillInbox(nur, numbered(60));
  const job = await start(nur);
  await expect.poll(async () => (await importNow(admin, job)).passed).toBeGreaterThan(0);
  const { state, imported } = await admin.post(`/admin/imports/${job.id}/stop`);
  expect(state).toBe('stopped');
  expect(await bringOver(nur)).toMatchObject({ imported: 60 - imported, alreadyThere: 0 });
});
