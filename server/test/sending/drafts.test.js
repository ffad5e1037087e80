import { randomUUID } from 'node:crypto';
import { draft } from '@turna/common/schemas/sending';
import { expect, test } from 'vitest';
import { removeMessages } from '../../src/services/mail/store.js';
import { receive } from '../support.js';
import { addresses, outsider, senderForThisFile } from './support.js';

const { turna, company, deniz, send } = await senderForThisFile();

const deleteForGood = (id) =>
  turna.context.db.inSpace(company.organisation.id, (space) =>
    removeMessages(space, deniz.id, [id]),
  );

const richMail = () =>
  receive(turna, deniz, {
    subject: 'Sözleşme',
    messageId: `<${randomUUID()}@mavikil.example>`,
    references: '<kok@mavikil.example>',
    html: `<style>p { background: url(https://izleme.example/a) }</style>
           <p style="background:url(https://izleme.example/b)">Onaylandı.</p>
           <p style="display:none">gizli yazı</p>
           <img src="https://izleme.example/c.png" width="200"><img src="cid:logo">`,
    attachments: [
      { filename: 'Sözleşme.pdf', content: 'sözleşme' },
      { filename: 'logo.gif', content: 'GIF89a logo', cid: 'logo' },
    ],
  });

test('a draft keeps every field, wrong addresses too, and only its owner reaches it', async () => {
  const path = `/drafts/${randomUUID()}`;
  const { body: file } = await deniz.upload({ fileName: 'Not.txt', content: 'not' });
  const content = { to: addresses('hans@'), bcc: addresses('a@b.example'), bodyText: 'Yarım ' };
  await deniz.put(path, { attachmentIds: [file.id] });
  await deniz.put(path, { ...content, signature: 'Deniz', attachmentIds: [file.id] });

  expect(draft.parse(await deniz.get(path))).toMatchObject({ ...content, attachments: [file] });
  expect(await deniz.mailIn('drafts')).toHaveLength(1);
  const { admin } = company;
  expect((await admin.call('GET', path)).status).toBe(404);
  expect((await admin.call('DELETE', path)).status).toBe(404);
  expect((await admin.call('PUT', path, {})).status).toBe(409);
  const borrowing = await admin.call('PUT', `/drafts/${randomUUID()}`, {
    attachmentIds: [file.id],
  });
  expect(borrowing.status).toBe(400);

  await deniz.delete(path);
  expect(await deniz.mailIn('drafts')).toEqual([]);
  await expect.poll(() => company.sql('SELECT key FROM stored_files')).toEqual([]);
});

test('a late save, discard or repeat never touches a sent mail, even one deleted since', async () => {
  const hans = outsider();
  const mail = { id: randomUUID(), to: addresses(hans), subject: 'Teklif', bodyText: 'Son hâli' };
  await send(mail);
  await deniz.put(`/drafts/${mail.id}`, { bodyText: 'Eski hâli' });
  await deniz.delete(`/drafts/${mail.id}`);
  expect(await deniz.get(`/messages/${mail.id}`)).toMatchObject({
    state: 'sent',
    bodyText: 'Son hâli',
  });

  expect((await deniz.post('/messages/send', mail)).sentOtherwise).toBe(false);
  const edited = await deniz.post('/messages/send', { ...mail, bodyText: 'Başka hâli' });
  expect(edited.sentOtherwise).toBe(true);

  await deleteForGood(mail.id);
  await deniz.put(`/drafts/${mail.id}`, { bodyText: 'Eski hâli' });
  await send(mail);
  expect(await deniz.mailIn('drafts')).toEqual([]);
  expect(turna.catcher.mailsTo(hans)).toHaveLength(1);
});

test('a draft discarded on one device can still be sent from another', async () => {
  const mail = { id: randomUUID(), to: addresses(outsider()) };
  await deniz.put(`/drafts/${mail.id}`, mail);
  await deniz.delete(`/drafts/${mail.id}`);
  expect((await send(mail)).state).toBe('sent');
});

test('a reply threads, and its quote loads nothing and shows nothing hidden', async () => {
  const [hans, source] = [outsider(), await richMail()];
  const original = { mode: 'reply', messageId: source.id };
  const sent = await send({ to: addresses(hans), bodyText: 'Fiyat <b>değişmedi', original });

  const [caught] = turna.catcher.mailsTo(hans);
  expect(caught.inReplyTo).toMatch(/@mavikil\.example>$/);
  expect(caught.references).toBe(`<kok@mavikil.example> ${caught.inReplyTo}`);
  expect(caught.text).toContain('Selin Koç <selin@mavikil.example> şunu yazdı:\n> Onaylandı.');
  expect(caught.html).toMatch(/Fiyat &lt;b&gt;değişmedi.*<blockquote.*Onaylandı/s);
  expect(caught.html).not.toMatch(/izleme|gizli yazı|<img/);
  expect(caught.attachments).toEqual([]);
  expect(sent.threadKey).toBe(source.threadKey);
  const prying = await company.admin.call('POST', '/messages/send', {
    to: addresses(hans),
    original,
  });
  expect(prying.status).toBe(404);
});

test('a forward keeps files and inline images, also once the original is deleted', async () => {
  const [hans, source] = [outsider(), await richMail()];
  const mail = {
    id: randomUUID(),
    to: addresses(hans),
    original: { mode: 'forward', messageId: source.id },
    attachmentIds: [source.attachments[0].id],
  };
  await deniz.put(`/drafts/${mail.id}`, mail);
  await deleteForGood(source.id);
  const sent = await send(mail);

  const [caught] = turna.catcher.mailsTo(hans);
  expect(caught.text).toContain('Kimden: Selin Koç <selin@mavikil.example>');
  expect(caught.html).toContain('src="cid:logo"');
  const parts = caught.attachments.map((part) => [
    part.contentId,
    Buffer.from(part.content).toString(),
  ]);
  expect(parts).toEqual([
    ['<logo>', 'GIF89a logo'],
    [undefined, 'sözleşme'],
  ]);
  expect(sent).toMatchObject({
    attachments: [{ fileName: 'Sözleşme.pdf' }],
    inlineImages: [{ contentId: 'logo' }],
  });
});
