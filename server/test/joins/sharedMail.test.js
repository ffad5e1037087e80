import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { sharedMail } from '@turna/common/schemas/chat';
import { stripedPng } from '@turna/dev/harness/png';
import { expect, test } from 'vitest';
import { exportOrganisation } from '../../src/services/exports/organisation.js';
import { teamForThisFile } from '../chat/support.js';
import { statusOf } from '../support.js';

const { turna, company, deniz, ayse, can } = await teamForThisFile();

const pathOf = ({ id }) => `/chat/messages/${id}/mail`;
const storedKeys = async () =>
  (await company.sql('SELECT key FROM stored_files')).map(({ key }) => key);

async function receiveOffer(subject) {
  await turna.deliver({
    to: deniz.email,
    subject,
    html: '<p>Teklif ekte.</p><img src="cid:logo">',
    attachments: [
      { filename: 'teklif.txt', content: '42.000 TL' },
      { filename: 'logo.png', cid: 'logo', content: stripedPng(40, 40) },
    ],
  });
  return (await deniz.mailIn('inbox'))[0];
}

test('a shared mail outlives the original, and goes with its chat message', async () => {
  const mail = await receiveOffer('Navlun teklifi');
  const team = await deniz.openChannel('satış', ayse);
  const share = { id: randomUUID(), mailId: mail.id };
  const card = await deniz.say(team, '', share);
  expect(card.mail).toEqual({
    subject: mail.subject,
    from: mail.from,
    fileCount: 1,
    suspicious: false,
  });

  const [{ rawKey }] = await company.sql('SELECT raw_key FROM messages WHERE id = $1', [mail.id]);
  await deniz.patch(`/messages/${mail.id}`, { folderId: (await deniz.folder('trash')).id });
  await deniz.post('/messages/delete', { ids: [mail.id] });
  await expect.poll(storedKeys).not.toContain(rawKey);

  expect(await deniz.say(team, '', share)).toEqual(card);
  const shared = sharedMail.strict().parse(await ayse.get(pathOf(card)));
  expect(shared.bodyHtml).toContain('Teklif ekte.');
  expect(String(await ayse.get(`/attachments/${shared.attachments[0].id}`))).toBe('42.000 TL');
  expect(await ayse.get(`/attachments/${shared.inlineImages[0].id}`)).toEqual(stripedPng(40, 40));
  expect((await ayse.get('/chat/search?q=navlun')).items).toMatchObject([{ id: card.id }]);

  expect(await deniz.delete(`/chat/messages/${card.id}`)).toMatchObject({ mail: null });
  expect(await statusOf(ayse, 'GET', pathOf(card))).toBe(404);
  await expect.poll(storedKeys).not.toContain(mail.attachments[0].storageKey);
});

test('only members read it, and it opens nothing of the mailbox', async () => {
  const mail = await receiveOffer('Depo teklifi');
  const team = await deniz.openChannel('depo', ayse);
  const card = await deniz.say(team, 'Bakar mısın?', { mailId: mail.id });
  const { attachments } = await ayse.get(pathOf(card));
  const statuses = (user, paths) => Promise.all(paths.map((path) => statusOf(user, 'GET', path)));
  const copy = [pathOf(card), `/attachments/${attachments[0].id}`];

  expect(await statuses(can, copy)).toEqual([404, 404]);
  expect(
    await statuses(ayse, [`/messages/${mail.id}`, `/attachments/${mail.attachments[0].id}`]),
  ).toEqual([404, 404]);
  expect(await ayse.say(team, '', { mailId: mail.id })).toMatchObject({
    error: { code: 'notFound' },
  });
  await deniz.delete(`/channels/${team.id}/members/${ayse.id}`);
  expect(await statuses(ayse, copy)).toEqual([404, 404]);
});

test('Bcc is never shared', async () => {
  const mailId = randomUUID();
  await deniz.post('/messages/send', {
    id: mailId,
    to: [{ email: 'selin@mavikil.example' }],
    bcc: [{ email: 'avukat@gizli.example' }],
    subject: 'Sözleşme',
    bodyText: 'İmzaladık.',
  });
  const card = await deniz.say(await deniz.openDirect(ayse), '', { mailId });
  const shared = await ayse.get(pathOf(card));
  expect(shared.to).toMatchObject([{ email: 'selin@mavikil.example' }]);
  expect(JSON.stringify([card, shared, ayse.heard])).not.toContain('avukat');
  expect((await ayse.get('/chat/search?q=avukat')).items).toEqual([]);
});

test("the organisation's export holds it, with its files", async () => {
  const mail = await receiveOffer('Sigorta teklifi');
  const team = await deniz.openChannel('sigorta', ayse);
  await deniz.say(team, '', { mailId: mail.id });
  const files = {};
  const { orgId } = await deniz.get('/me');
  for await (const [path, content] of exportOrganisation(turna.context, orgId))
    files[path] = await text(Readable.from(content));

  const [card] = JSON.parse(files[`chat/${team.id}.json`]);
  expect(card.mail).toMatchObject({ subject: mail.subject, bodyText: 'Teklif ekte.' });
  expect(card.attachments.map(({ id }) => files[`chat/files/${id}`])).toContain('42.000 TL');
});
