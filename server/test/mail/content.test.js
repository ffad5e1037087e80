import { mailLimits } from '@turna/common/limits';
import { stripedPng } from '@turna/dev/harness/png';
import fc from 'fast-check';
import MailComposer from 'nodemailer/lib/mail-composer';
import { expect, test } from 'vitest';
import { parseMail } from '../../src/formats/mime.js';

const PICTURE = stripedPng(8, 8);

const parsed = async (message) => parseMail(await new MailComposer(message).compile().build());

test('only a raster image that the body shows is inline; a pasted one becomes such a part', async () => {
  const { bodyHtml, attachments } = await parsed({
    html: `<img src="CID:logo%40a"><img src="cid:cizim"><img src="data:image/png;base64,${PICTURE.toString('base64')}">`,
    attachments: [
      { filename: 'logo.bin', cid: 'logo@a', content: PICTURE, contentDisposition: 'inline' },
      { filename: 'çizim.svg', cid: 'cizim', content: '<svg/>' },
      { filename: 'başka.png', cid: 'baska', content: PICTURE },
    ],
  });
  expect(attachments).toMatchObject([
    { contentId: 'logo@a', mimeType: 'image/png', inline: true },
    { fileName: 'çizim.svg', inline: false },
    { fileName: 'başka.png', inline: false },
    { content: PICTURE, inline: true },
  ]);
  expect(bodyHtml).toContain(`src="cid:${attachments[3].contentId}"`);
});

async function namesReadFrom(words) {
  const raw = `From: ${words} <a@b.example>\r\nSubject: ${words}\r\nContent-Type: application/pdf; name="${words}"\r\n\r\n${words}`;
  const { from, subject, attachments } = await parseMail(Buffer.from(raw, 'latin1'));
  expect(attachments[0].content.toString('latin1').trim()).toBe(words);
  return [from.name, subject, attachments[0].fileName];
}

test('a letter that is cut between two encoded words is whole in a name, a subject and a file name', async () => {
  const word = (bytes) => `=?UTF-8?B?${bytes.toString('base64')}?=`;
  await fc.assert(
    fc.asyncProperty(fc.stringMatching(/^[aeçğıİöşü]{3,20}$/), fc.nat(), async (name, cut) => {
      const bytes = Buffer.from(name);
      const at = 1 + (cut % (bytes.length - 1));
      const words = `${word(bytes.subarray(0, at))} ${word(bytes.subarray(at))}`;
      expect(await namesReadFrom(words)).toEqual([name, name, name]);
    }),
  );
});

test('so is a letter that is left unescaped in one', async () => {
  expect(await namesReadFrom('=?iso-8859-9?Q?I\xfe\xfdk_=D6z?=')).toEqual(Array(3).fill('Işık Öz'));
});

test('a combining mark after a tag does not merge with its bracket', async () => {
  const { bodyHtml } = await parsed({ html: '<p>&#x338; style="background:url(//a.example)"</p>' });
  expect(bodyHtml).toContain('<p>');
});

test.each([
  ['text', 'kayıt satırı\n'.repeat(200_000)],
  ['html', '<p>kayıt satırı</p>'.repeat(100_000)],
  ['html', `kayıt satırı${'<div>'.repeat(100_000)}`],
])('endless %s is shortened, says so, and comes whole as a download', async (kind, body) => {
  const { bodyHtml, bodyText, attachments } = await parsed({
    [kind]: body,
    textEncoding: 'base64',
  });
  expect(Math.max(bodyHtml.length, bodyText.length)).toBeLessThan(mailLimits.bodyLength + 1000);
  expect(bodyText.slice(0, 12)).toBe('kayıt satırı');
  expect((bodyHtml || bodyText).slice(-200)).toContain('kısaltıldı');
  expect(attachments.map(({ fileName }) => fileName)).toEqual(['ileti.eml']);
});
