import { setTimeout as sleep } from 'node:timers/promises';
import { importLimits } from '@turna/common/limits';

/** A mail's raw text. Its Message-ID follows from its subject. */
export const oldMail = (subject, { body = 'Merhaba', ...headers } = {}) =>
  [
    ...Object.entries({
      From: 'Selin <selin@mavikil.example>',
      To: 'ayse@eski.example',
      Subject: subject,
      Date: 'Mon, 04 Mar 2019 10:00:00 +0300',
      'Message-ID': `<${encodeURIComponent(subject)}@mavikil.example>`,
      'Content-Type': 'text/plain; charset=utf-8',
      ...headers,
    }).map((header) => header.join(': ')),
    '',
    body,
    '',
  ].join('\r\n');

export const mailWithFile = (subject, bytes) =>
  oldMail(subject, {
    'Content-Type': 'application/pdf; name=dosya.pdf',
    'Content-Transfer-Encoding': 'base64',
    body: bytes.toString('base64').replace(/.{76}/g, '$&\r\n'),
  });

export const mboxOf = (...mails) =>
  mails.map((mail) => `From x@y Mon Mar  4 07:05:00 2019\n${mail.replaceAll('\r', '')}\n`).join('');

export const importNow = async (admin, { id, userId }) =>
  (await admin.get(`/admin/mailboxes/${userId}/imports`)).items.find((job) => job.id === id);

export async function endOfImport(admin, job) {
  for (;;) {
    const now = await importNow(admin, job);
    if (now.state !== 'running') return now;
    await sleep(50);
  }
}

/** Sends a Blob in parts, and gives the import that this starts. */
export async function uploadMbox(admin, user, fileName, file) {
  const job = await admin.post(`/admin/mailboxes/${user.id}/imports/mbox`, {
    fileName,
    sizeBytes: file.size,
  });
  const { partBytes } = importLimits;
  for (let at = 0; at < file.size; at += partBytes) {
    const part = file.slice(at, at + partBytes, 'application/octet-stream');
    await admin.put(`/admin/imports/${job.id}/parts/${at / partBytes}`, part);
  }
  return importNow(admin, job);
}

export const importMbox = async (admin, user, fileName, content) =>
  endOfImport(admin, await uploadMbox(admin, user, fileName, new Blob([content])));

/** The subjects in each folder that has mail. */
export async function subjectsByFolder(user) {
  const found = {};
  for (const { id, name } of (await user.get('/folders')).items) {
    const { items } = await user.get(`/messages?folderId=${id}`);
    if (items.length > 0) found[name] = items.map(({ subject }) => subject).sort();
  }
  return found;
}
