import { once } from 'node:events';
import { promisify } from 'node:util';
import { bytes, formWith } from '@turna/dev/harness/doors/calls/shapes';
import { oldMail } from '@turna/dev/harness/imports';
import { calendarMail, calendarText } from '@turna/dev/harness/invitations';
import { unzipSync, zip } from 'fflate';
import sharp from 'sharp';
import { expect } from 'vitest';
import { receive } from '../../support.js';
import { sized } from '../size.js';
import { several } from './fields.js';

const USER_HEADINGS = 'Ad Soyad,E-posta,Kurtarma adresi\n';
const EVENT = { UID: 'sayim', DTSTART: '20310312T090000Z', SUMMARY: 'Sayım' };

// At full size, more than the server's whole heap.
const past = (limit) => sized(limit + 1, 300 * 1024 * 1024);

export const expectRefusal = async (answer, status, words) =>
  expect(await answer).toMatchObject({
    status,
    body: { error: { message: expect.stringMatching(words) } },
  });

const importFile = (user, path, content) => user.call('POST', path, formWith(content));

const fileSizeAt =
  (path) =>
  (limit, { admin }) =>
    expectRefusal(importFile(admin, path, Buffer.alloc(past(limit))), 413, /en fazla .+MB/);

/** A small upload that the database takes for one of that size. */
async function uploadPassingFor(sizeBytes, user, { sql }, file = { content: 'x' }) {
  const { body } = await user.upload({ fileName: 'dosya', ...file });
  await sql('UPDATE uploads SET size_bytes = $2 WHERE id = $1', [body.id, sizeBytes]);
  return body.id;
}

export const amountLimits = {
  'adminLimits.importBytes': fileSizeAt('/admin/users/import'),
  'contactLimits.importBytes': fileSizeAt('/contacts/import'),
  'calendarLimits.importBytes': fileSizeAt('/events/import'),

  async 'mailLimits.incomingBytes'(limit, { turna, admin }) {
    const raw = Buffer.alloc(past(limit), `${'a'.repeat(998)}\r\n`);
    await expect(receive(turna, admin, { raw })).rejects.toMatchObject({ responseCode: 552 });
  },

  async 'mailLimits.bodyLength'(limit, { turna, admin }) {
    const raw = oldMail('Uzun', { body: 'a'.repeat(limit + 1) });
    const { bodyText, attachments } = await receive(turna, admin, { raw });
    expect(bodyText.slice(limit)).toMatch(/^\s+Bu ileti çok uzun/);
    expect(attachments).toMatchObject([{ fileName: 'ileti.eml' }]);
  },

  async 'uploadLimits.fileBytes'(limit, { admin }) {
    const upload = admin.startUpload(limit + 1);
    upload.flushHeaders();
    const [response] = await once(upload, 'response');
    upload.destroy();
    expect(response.statusCode).toBe(413);
  },

  async 'uploadLimits.unclaimedBytes'(limit, company) {
    const user = await company.addUser('Can Yıldız');
    await uploadPassingFor(limit, user, company);
    await expectRefusal(user.upload({ fileName: 'not', content: 'x' }), 413, /çok fazla dosya/);
  },

  async 'sendingLimits.attachmentBytes'(limit, company) {
    const { admin } = company;
    const attachmentIds = [
      await uploadPassingFor(limit, admin, company),
      await uploadPassingFor(1, admin, company),
    ];
    const mail = { to: [{ email: admin.email }], attachmentIds };
    await expectRefusal(admin.call('POST', '/messages/send', mail), 400, /25 MB/);
  },

  async 'importLimits.partBytes'(limit, { admin }) {
    const file = { fileName: 'eski.mbox', sizeBytes: 2 * limit };
    const { id } = await admin.post(`/admin/mailboxes/${admin.id}/imports/mbox`, file);
    const part = bytes(Buffer.alloc(limit + 1));
    await expectRefusal(
      admin.call('PUT', `/admin/imports/${id}/parts/0`, part),
      413,
      /en fazla .+MB/,
    );
  },

  async 'mailboxLimits.customFolders'(limit, { admin, sql }) {
    await sql(
      `INSERT INTO folders (user_id, name, kind) SELECT $1, n, 'custom' FROM generate_series(1, $2) n`,
      [admin.id, limit],
    );
    await expectRefusal(admin.call('POST', '/folders', { name: 'Son' }), 409, /En fazla/);
  },

  async 'mailboxLimits.senderRules'(limit, { admin, sql }) {
    await sql(`INSERT INTO sender_rules SELECT $1, n, 'blocked' FROM generate_series(1, $2) n`, [
      admin.id,
      limit,
    ]);
    const rule = { email: 'son@b.example', rule: 'blocked' };
    await expectRefusal(admin.call('PUT', '/sender-rules', rule), 409, /En fazla/);
  },

  async 'chatLimits.emojiPerMessage'(limit, { admin }) {
    const message = await admin.say(await admin.openChannel('tepkiler'), 'Günaydın');
    const answers = await Promise.all(
      several(limit + 1, (n) => admin.react(message, String.fromCodePoint(0x1f600 + n))),
    );
    expect(answers.filter(({ error }) => error)).toMatchObject([
      { error: { message: expect.stringMatching(/en fazla/) } },
    ]);
  },

  async 'chatLimits.previewBytes'(limit, company) {
    const { admin } = company;
    const create = { width: 9, height: 9, channels: 3, background: 'teal' };
    const photo = { mimeType: 'image/png', content: await sharp({ create }).png().toBuffer() };
    const attachmentIds = [
      await uploadPassingFor(limit, admin, company, photo),
      await uploadPassingFor(limit + 1, admin, company, photo),
    ];
    const { attachments } = await admin.say(await admin.openChannel('hasar'), '', {
      attachmentIds,
    });
    const thumbnails = attachments.map(({ id }) =>
      admin.call('GET', `/chat/files/${id}/thumbnail`),
    );
    expect(await Promise.all(thumbnails)).toMatchObject([{ status: 200 }, { status: 404 }]);
  },

  async 'contactLimits.perOwner'(limit, { admin }) {
    const count = sized(limit + 1, 40 * limit);
    for (const file of [
      `Ad,E-posta\n${'a,b\n'.repeat(count)}`,
      'BEGIN:VCARD\nEND:VCARD\n'.repeat(count),
    ])
      await expectRefusal(importFile(admin, '/contacts/import', file), 400, /en fazla 50.000/);
  },

  async 'adminLimits.importRows'(limit, { admin }) {
    const file = USER_HEADINGS + 'a,b,c\n'.repeat(sized(limit + 1, 100 * limit));
    await expectRefusal(importFile(admin, '/admin/users/import', file), 400, /en fazla 5.000/);
  },

  async 'adminLimits.unpackedSheetBytes'(limit, { admin }) {
    const workbook = unzipSync(await admin.get('/admin/users/export?format=xlsx'));
    const file = await promisify(zip)(
      { ...workbook, 'xl/more.xml': Buffer.alloc(past(limit), ' ') },
      { level: 1 },
    );
    await expectRefusal(importFile(admin, '/admin/users/import', file), 400, /açılamıyor/);
  },

  async 'calendarLimits.longestDays'(limit, { admin }) {
    const times = { start: new Date(0), end: new Date(limit * 86_400_000 + 60_000) };
    await expectRefusal(
      admin.call('POST', '/events', { title: 'Sayım', ...times }),
      400,
      /en fazla/,
    );
  },

  async 'calendarLimits.mostRepeats'(limit, { admin }) {
    const file = calendarText('PUBLISH', [{ ...EVENT, RRULE: `FREQ=DAILY;COUNT=${limit + 1}` }]);
    const { body } = await importFile(admin, '/events/import', file);
    expect(body.skipped).toMatchObject([{ cause: expect.stringMatching(/sınırını aşıyor/) }]);
  },

  async 'calendarLimits.invitationBytes'(limit, { turna, admin }) {
    const event = { ...EVENT, DESCRIPTION: 'a'.repeat(limit) };
    const { id } = await receive(turna, admin, calendarMail(admin.email, 'PUBLISH', [event]));
    await expect
      .poll(() => admin.get(`/messages/${id}/invitation`))
      .toMatchObject({ outcome: 'unreadable' });
  },
};
