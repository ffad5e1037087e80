import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { domainToASCII } from 'node:url';
import { message as messageSchema } from '@turna/common/schemas/mail';
import { plainLog } from '@turna/dev/plainLog';
import { describe, expect, test, vi } from 'vitest';
import { createOrganisation } from '../../src/services/accounts/organisations.js';
import { receive, serverForThisFile } from '../support.js';

const turna = await serverForThisFile({
  settings: { MAIL_GATEWAY_ID: 'mx.kuzey.example' },
  log: plainLog('silent'),
});
const company = await turna.createCompany();
const deniz = await company.addUser('Deniz Aksoy');

const rawMail = (headers, body = 'Merhaba') =>
  `${['From: Selin <selin@mavikil.example>', ...headers].join('\r\n')}\r\n\r\n${body}\r\n`;
const sendRaw = (to, raw) =>
  turna.deliver({ envelope: { from: 'selin@mavikil.example', to }, raw });

async function filesOf({ organisation }) {
  const entries = await readdir(join(turna.environment.STORAGE_DIR, organisation.storageSpaceId), {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter((entry) => entry.isFile());
}

describe('what is stored', () => {
  test('a mail reads back whole, with its attachment as a download', async () => {
    const filename = 'Şubat İhracat Çeki Listesi (düzeltilmiş, gümrük müşavirliği onaylı).xlsx';
    const content = Buffer.from([0, 255, 13, 10, 46, 13, 10]);
    const stored = messageSchema.parse(
      await receive(turna, deniz, {
        subject: 'Çeki listesi',
        text: 'Liste ektedir.',
        attachments: [{ filename, content }],
      }),
    );
    expect(stored).toMatchObject({
      subject: 'Çeki listesi',
      bodyText: 'Liste ektedir.',
      from: { name: 'Selin Koç', email: 'selin@mavikil.example' },
      attachments: [{ fileName: filename, sizeBytes: content.length }],
      read: false,
    });
    const { body, headers } = await deniz.call('GET', `/attachments/${stored.attachments[0].id}`);
    expect(body).toEqual(content);
    expect(headers.get('Content-Disposition')).toMatch(/^attachment/);
    expect(headers.get('Content-Security-Policy')).toContain('sandbox');
  });

  test.each(['iso-8859-9', 'windows-1254'])(
    '%s is read as Turkish, whatever a meta tag claims',
    async (charset) => {
      const text = '=DD=FE =F6demesi =FD=F0';
      for (const [type, body] of [
        ['plain', text],
        ['html', `<meta charset=3D"utf-8"><p>${text}</p>`],
      ]) {
        const raw = rawMail(
          [
            `Content-Type: text/${type}; charset=${charset}`,
            'Content-Transfer-Encoding: quoted-printable',
          ],
          body,
        );
        expect((await receive(turna, deniz, { raw })).bodyText).toBe('İş ödemesi ığ');
      }
    },
  );

  test('NUL bytes and a missing sender do not lose a mail', async () => {
    const stored = await receive(turna, deniz, {
      raw: 'Subject: =?utf-8?q?a=00b?=\r\n\r\nc\0d\r\n',
    });
    expect(stored).toMatchObject({ subject: 'ab', bodyText: 'cd', from: { email: '' } });
  });

  test('absurdly nested mail is kept as a download, under its own subject', async () => {
    const levels = Array.from(
      { length: 400 },
      (_, n) => `--b${n}\r\nContent-Type: multipart/mixed; boundary=b${n + 1}\r\n\r\n`,
    );
    const raw = rawMail(
      ['Subject: Derin', 'Content-Type: multipart/mixed; boundary=b0'],
      levels.join(''),
    );
    const stored = await receive(turna, deniz, { raw });
    expect(stored).toMatchObject({ subject: 'Derin', attachments: [{ fileName: 'ileti.eml' }] });
    expect(String(await deniz.get(`/attachments/${stored.attachments[0].id}`))).toBe(raw);
  });

  test.each(['ali..veli@eski.example', 'tarayici@kat_2.example'])(
    'mail from the loosely spelt sender %s arrives',
    async (from) => {
      const envelope = { from, to: deniz.email };
      expect(await receive(turna, deniz, { envelope, subject: from })).toMatchObject({
        subject: from,
      });
    },
  );

  test('an organisation with Turkish letters in its domain gets its mail', async () => {
    const domain = domainToASCII('şirket.example');
    const founder = { ...company.detailsOf('Ece Kaya'), email: `ece@${domain}` };
    await createOrganisation(turna.context, { name: 'Şirket', domain }, founder);
    expect((await sendRaw(founder.email, rawMail([]))).response).toBe('250 Stored');
  });

  test('a redelivery is stored once, but another mail with the same Message-ID is kept', async () => {
    const other = await turna.createCompany();
    const id = 'Message-ID: <bir@mavikil.example>';
    await Promise.all(
      ['mx1', 'mx2', 'mx3'].map((host) =>
        sendRaw(other.admin.email, `Received: by ${host}\r\n${rawMail([id])}`),
      ),
    );
    await sendRaw(other.admin.email, rawMail([id], 'Başka bir ileti'));
    expect(await other.admin.mailIn('inbox')).toHaveLength(2);
    expect(await filesOf(other)).toHaveLength(2);
  });

  test('threads follow References, not subjects', async () => {
    const mail = (messageId, more) =>
      receive(turna, deniz, { subject: 'Teklif', text: messageId, messageId, ...more });
    const first = await mail('<1@t.example>');
    const second = await mail('<2@t.example>', {
      subject: 'Başka konu',
      references: '<1@t.example>',
    });
    const third = await mail('<3@t.example>', { inReplyTo: '<2@t.example>' });
    const unrelated = await mail('<4@t.example>');
    expect([second.threadKey, third.threadKey]).toEqual([first.threadKey, first.threadKey]);
    expect(unrelated.threadKey).not.toBe(first.threadKey);
  });

  test("one mail to two organisations gets a copy in each one's space", async () => {
    const companies = [await turna.createCompany(), await turna.createCompany()];
    await turna.deliver({
      to: companies.map(({ admin }) => admin.email.toUpperCase().replace('@', '+etiket@')),
      text: 'Ortak',
    });
    for (const each of companies) {
      expect(await each.admin.mailIn('inbox')).toHaveLength(1);
      expect(await filesOf(each)).toHaveLength(1);
    }
  });

  test("only the gateway's own, topmost verdict is believed", async () => {
    const verdictOf = async (...values) => {
      const { id } = await receive(turna, deniz, {
        raw: rawMail(values.map((value) => `Authentication-Results: ${value}`)),
      });
      return (await company.sql('SELECT authentication FROM messages WHERE id = $1', [id]))[0]
        .authentication;
    };
    expect(await verdictOf('mx.kuzey.example; spf=pass; dmarc=pass header.from=a')).toBe('pass');
    expect(await verdictOf('mx.kuzey.example; dmarc=fail', 'mx.kuzey.example; dmarc=pass')).toBe(
      'fail',
    );
    expect(await verdictOf('mx.baska.example; dmarc=pass')).toBe('unknown');
    expect(await verdictOf('mx.kuzey.example; spf=none smtp.mailfrom="x; dmarc=pass "@a')).toBe(
      'unknown',
    );
  });
});

describe('what is refused', () => {
  test('unknown recipients and relaying get 550', async () => {
    for (const to of [`yok@${company.domain}`, 'biri@disari.example']) {
      await expect(turna.deliver({ to, text: 'x' })).rejects.toMatchObject({ responseCode: 550 });
    }
  });

  test('a full mailbox gets 452, and the other recipients still get the mail', async () => {
    const [full, roomy] = [await company.addUser('Dolu Kutu'), await company.addUser('Boş Kutu')];
    await company.sql('UPDATE mailboxes SET quota_bytes = 0 WHERE user_id = $1', [full.id]);
    const { rejectedErrors } = await turna.deliver({ to: [full.email, roomy.email], text: 'x' });
    expect(rejectedErrors).toMatchObject([{ recipient: full.email, responseCode: 452 }]);
    expect(await roomy.mailIn('inbox')).toHaveLength(1);
  });

  test('a failing disk gets 451, and the retry arrives', async () => {
    const user = await company.addUser('Sabırlı Alıcı');
    vi.spyOn(turna.context.gateways.files, 'put').mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(sendRaw(user.email, rawMail([]))).rejects.toMatchObject({ responseCode: 451 });
    await sendRaw(user.email, rawMail([]));
    expect(await user.mailIn('inbox')).toHaveLength(1);
  });
});
