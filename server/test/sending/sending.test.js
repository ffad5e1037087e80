import { randomBytes, randomUUID } from 'node:crypto';
import { hostname } from 'node:os';
import { finishSending } from '@turna/dev/harness/sending';
import { expect, test, vi } from 'vitest';
import { addresses, outsider, senderForThisFile } from './support.js';

const { turna, company, deniz, send } = await senderForThisFile();
const { catcher } = turna;

test('colleagues get a mail directly and outsiders through the relay, once, and Bcc never shows', async () => {
  const [ayse, murat] = [await company.addUser('Ayşe Demir'), await company.addUser('Murat Er')];
  const [hans, hidden] = [outsider(), outsider('gizli')];
  const mail = {
    id: randomUUID(),
    to: [{ name: 'Müller, Hans', email: hans }],
    cc: addresses(ayse.email, hans.toUpperCase()),
    bcc: addresses(murat.email, hidden),
    subject: 'Şubat sevkiyatı',
    bodyText: 'Merhaba,\n.\nİyi çalışmalar',
    signature: 'Deniz Aksoy',
  };
  const [sent] = await Promise.all([send(mail), send(mail)]);
  await send(mail);

  const [caught, ...more] = catcher.mailsTo(hans);
  expect(more).toEqual([]);
  expect(caught.envelope.recipients.sort()).toEqual([hidden, hans]);
  expect(caught.to).toEqual([{ name: 'Müller, Hans', address: hans }]);
  expect(caught.text.trimEnd()).toBe('Merhaba,\n.\nİyi çalışmalar\n\n-- \nDeniz Aksoy');
  for (const secret of [hidden, murat.email, hostname(), '127.0.0.1'])
    expect(caught.raw.toString()).not.toContain(secret);
  expect(
    caught.headers
      .map(({ key }) => key)
      .sort()
      .join(' '),
  ).toBe('cc content-transfer-encoding content-type date from message-id mime-version subject to');
  for (const colleague of [ayse, murat])
    expect(await colleague.mailIn('inbox')).toMatchObject([{ subject: mail.subject, bcc: [] }]);
  expect(sent).toMatchObject({ state: 'sent', read: true, bcc: mail.bcc });
  expect(await deniz.mailIn('sent')).toHaveLength(1);
  expect((await ayse.call('POST', '/messages/send', mail)).status).toBe(409);
});

test('mail to another organisation on this server goes through the relay', async () => {
  const { admin: neighbour } = await turna.createCompany();
  await send({ bcc: addresses(neighbour.email) });
  expect(catcher.mailsTo(neighbour.email)[0].to).toEqual([
    { name: 'undisclosed-recipients', group: [] },
  ]);
  expect(await neighbour.mailIn('inbox')).toEqual([]);
});

test('a line break in a subject, name or file name adds no header', async () => {
  const hans = outsider();
  const trick = 'a\r\nX-Extra: 1\r\n\r\nb';
  const { body: file } = await deniz.upload({ fileName: trick, mimeType: trick, content: 'x' });
  await send({ to: [{ name: trick, email: hans }], subject: trick, attachmentIds: [file.id] });
  const [caught] = catcher.mailsTo(hans);
  expect(caught.raw.toString()).not.toMatch(/^X-Extra/m);
  expect(caught.subject).toBe('a X-Extra: 1 b');
});

test.each([
  ['no recipient', { to: [] }],
  ['a wrong address', { to: addresses('hans@') }],
  ['a second line in an address', { to: addresses('a@b.example\r\nRCPT TO:<c@d.example>') }],
  ['an unknown file', { to: addresses('a@b.example'), attachmentIds: [randomUUID()] }],
])('a mail with %s is refused', async (_fault, mail) => {
  expect((await deniz.call('POST', '/messages/send', mail)).status).toBe(400);
});

test('files keep their Turkish names and their bytes', async () => {
  const hans = outsider();
  const files = [
    'Şubat İhracat Çeki Listesi (düzeltilmiş, gümrük müşavirliği onaylı).xlsx',
    'Ödeme.pdf',
  ].map((fileName) => ({ id: randomUUID(), fileName, content: randomBytes(5000) }));
  for (const file of files) await deniz.upload(file);
  await send({
    to: addresses(hans, company.admin.email),
    attachmentIds: files.map(({ id }) => id),
  });

  const [{ attachments }] = await company.admin.mailIn('inbox');
  for (const [index, { fileName, content }] of files.entries()) {
    const caught = catcher.mailsTo(hans)[0].attachments[index];
    expect([caught.filename, attachments[index].fileName]).toEqual([fileName, fileName]);
    expect(Buffer.from(caught.content)).toEqual(content);
    expect(await company.admin.get(`/attachments/${attachments[index].id}`)).toEqual(content);
  }
});

test('25 MB of files are sent, and one byte more is not', async () => {
  const to = addresses(outsider());
  const large = await deniz.upload({ fileName: 'a.bin', content: Buffer.alloc(25 * 1024 * 1024) });
  const tiny = await deniz.upload({ fileName: 'b.bin', content: 'x' });
  const attachmentIds = [large.body.id, tiny.body.id];
  const { body } = await deniz.call('POST', '/messages/send', { to, attachmentIds });
  expect(body.error.message).toBe('Eklerin toplamı 25 MB’ı aşamaz');
  expect((await send({ to, attachmentIds: [large.body.id] })).state).toBe('sent');
});

test('after three refusals a mail is a whole failed draft, which can be sent again', async () => {
  const hans = outsider();
  const relay = vi.spyOn(turna.context.gateways.relay, 'send');
  catcher.refusals.set(hans, 451);
  const { body: file } = await deniz.upload({ fileName: 'Teklif.pdf', content: 'teklif' });
  const mail = {
    id: randomUUID(),
    to: addresses(hans),
    bodyText: 'Ekte.',
    attachmentIds: [file.id],
  };

  const failed = await send(mail);
  expect(relay).toHaveBeenCalledTimes(3);
  relay.mockRestore();
  expect(failed).toMatchObject({ state: 'failed', folderId: (await deniz.folder('drafts')).id });
  expect(await deniz.get(`/drafts/${mail.id}`)).toMatchObject({
    bodyText: 'Ekte.',
    attachments: [file],
    undelivered: [{ email: hans }],
  });
  expect((await deniz.get('/notifications')).items[0].body).toContain(hans);

  catcher.refusals.delete(hans);
  expect((await send(mail)).state).toBe('sent');
  expect(catcher.mailsTo(hans)).toHaveLength(1);
});

test('refused recipients are named in a draft for them alone, and the others get the mail once', async () => {
  const [hans, busy, unknown] = [outsider(), outsider('mesgul'), outsider('yok')];
  catcher.refusals.set(busy, 450).set(unknown, 550);
  const sent = await send({ to: addresses(hans, unknown), bcc: addresses(busy), subject: 'Yarım' });

  expect(sent.state).toBe('sent');
  expect(catcher.mailsTo(hans)).toHaveLength(1);
  const failed = (await deniz.mailIn('drafts')).find(({ subject }) => subject === 'Yarım');
  expect(await deniz.get(`/drafts/${failed.id}`)).toMatchObject({
    state: 'failed',
    to: addresses(unknown),
    bcc: addresses(busy),
    undelivered: [{ email: busy }, { email: unknown, reason: expect.stringContaining('550') }],
  });
});

test("a colleague's full mailbox is given as the reason", async () => {
  const full = await company.addUser('Dolu Kutu');
  await company.sql('UPDATE mailboxes SET quota_bytes = 0 WHERE user_id = $1', [full.id]);
  const { id } = await send({ to: addresses(full.email) });
  expect((await deniz.get(`/drafts/${id}`)).undelivered).toEqual([
    { email: full.email, reason: 'posta kutusu dolu' },
  ]);
});

test('a mail deleted while it waits for another try stays in Trash as a draft', async () => {
  const hans = outsider();
  catcher.refusals.set(hans, 451);
  const mail = { id: randomUUID(), to: addresses(hans), bodyText: 'Yanlış fiyat' };
  await deniz.post('/messages/send', mail);
  await expect.poll(() => company.sql('SELECT tries FROM outgoing_mails')).toEqual([{ tries: 1 }]);
  const { id: folderId } = await deniz.folder('trash');
  await deniz.patch(`/messages/${mail.id}`, { folderId });
  catcher.refusals.delete(hans);
  await finishSending(company);

  expect(catcher.mailsTo(hans)).toEqual([]);
  expect(await deniz.get(`/drafts/${mail.id}`)).toMatchObject({
    ...mail,
    state: 'draft',
    folderId,
  });
  expect((await send(mail)).state).toBe('sent');
});

test('a mail with its sender in Cc is once in its conversation, shown by its own words', async () => {
  const sent = await send({ cc: addresses(deniz.email), bodyText: 'Tamam.', signature: 'Deniz' });
  const [copy] = await deniz.mailIn('inbox');
  for (const { id } of [sent, copy])
    expect((await deniz.get(`/messages/${id}/conversation`)).items).toMatchObject([
      { id, snippet: 'Tamam.' },
    ]);
});
