import { gzipSync } from 'node:zlib';
import { mailLimits } from '@turna/common/limits';
import { fairInvitation } from '@turna/dev/demo/designedMail';
import { finishSending } from '@turna/dev/harness/sending';
import { startSenderSite } from '@turna/dev/standIns/senderSite';
import { beforeEach, expect, test } from 'vitest';
import { createGateways } from '../../src/gateways/createGateways.js';
import { createImageFetcher } from '../../src/gateways/remoteImages.js';
import { receive, serverForThisFile } from '../support.js';

const LOOPBACK = { allowIPAddressList: ['127.0.0.1'] };

const turna = await serverForThisFile({ gateways: { remoteImages: createImageFetcher(LOOPBACK) } });
const company = await turna.createCompany();
const deniz = await company.addUser('Deniz Aksoy');

let site;
beforeEach(async () => {
  site = await startSenderSite();
  return site.stop;
});

const redirect = (Location) => (response) => response.writeHead(302, { Location }).end();

test('the sender sees only the server ask for pictures, and nobody ask for trackers', async () => {
  const mail = await receive(turna, deniz, fairInvitation(site.url));
  expect([mail.remoteImageCount, site.connections]).toEqual([2, 0]);
  expect(JSON.stringify(mail)).not.toContain(site.url);

  for (const number of [0, 1]) {
    const { body, headers } = await deniz.call('GET', `/messages/${mail.id}/images/${number}`);
    expect([body, headers.get('Content-Type')]).toEqual([site.picture, 'image/png']);
  }
  expect((await deniz.call('GET', `/messages/${mail.id}/images/2`)).status).toBe(404);
  expect((await company.admin.call('GET', `/messages/${mail.id}/images/0`)).status).toBe(404);

  expect(site.paths()).toEqual(['/salon.png', '/zemin.png']);
  expect(site.requests[1].headers).toEqual({
    host: `127.0.0.1:${site.port}`,
    accept: 'image/*',
    'user-agent': 'Mozilla/5.0',
    'accept-encoding': expect.any(String),
    connection: 'close',
  });
});

test('trackers are counted for their reader alone', async () => {
  const elif = await company.addUser('Elif Şahin');
  await receive(turna, elif, fairInvitation('https://img.fuar.example'));
  await receive(turna, elif, fairInvitation('https://cdn.fuar.example'));
  expect(await elif.get('/privacy')).toEqual({
    assistant: 'builtIn',
    trackerCount: 6,
    trackers: [
      { name: 'fuar.example', count: 4 },
      { name: 'SendGrid', count: 2 },
    ],
  });
  expect((await company.admin.get('/privacy')).trackerCount).toBe(0);
});

const tooLarge = () => Buffer.concat([site.picture, Buffer.alloc(mailLimits.remoteImageBytes)]);

test.each([
  ['a redirect to a picture', 200, redirect('/asil.png')],
  ['endless redirects', 422, redirect('/resim')],
  ['a page', 422, (response) => response.setHeader('Content-Type', 'image/png').end('<html>')],
  ['an SVG', 422, (response) => response.end('<svg xmlns="http://www.w3.org/2000/svg"/>')],
  ['over 10 MB', 422, (response) => response.end(tooLarge())],
  [
    'over 10 MB once unpacked',
    422,
    (response) => response.setHeader('Content-Encoding', 'gzip').end(gzipSync(tooLarge())),
  ],
])('%s answers %i', async (_, status, handler) => {
  site.handlers['/resim'] = handler;
  const { id } = await receive(turna, deniz, { html: `<img src="${site.url}/resim">` });
  expect((await deniz.call('GET', `/messages/${id}/images/0`)).status).toBe(status);
  expect(site.requests.length).toBeLessThanOrEqual(4);
});

test('a site that never finishes its answer is given up on', async () => {
  site.handlers['/'] = (response) => response.write(site.picture);
  const fetcher = createImageFetcher({ ...LOOPBACK, timeoutMs: 200 });
  await expect(fetcher.fetch(site.url)).rejects.toMatchObject({ code: 'ERR_CANCELED' });
});

test.each(['127.0.0.1', 'localhost', '2130706433', '0x7f.1', '[::ffff:127.0.0.1]'])(
  'the real gateway refuses our own loopback listener, written as %s',
  async (host) => {
    const { remoteImages } = createGateways(turna.context.settings);
    await expect(remoteImages.fetch(`http://${host}:${site.port}/`)).rejects.toThrow('not allowed');
    expect(site.connections).toBe(0);
  },
);

test('a redirect is checked like the first address', async () => {
  site.handlers['/'] = redirect(`http://[::ffff:127.0.0.1]:${site.port}/ic`);
  await expect(createImageFetcher(LOOPBACK).fetch(site.url)).rejects.toThrow('not allowed');
  expect(site.paths()).toEqual(['/']);
});

test.each(['reply', 'forward'])("a %s passes on none of the sender's images", async (mode) => {
  const { id: messageId } = await receive(turna, deniz, fairInvitation(site.url));
  const email = `${mode}@kunde.example`;
  await deniz.post('/messages/send', { to: [{ email }], original: { mode, messageId } });
  await finishSending(company);
  const [{ html }] = turna.catcher.mailsTo(email);
  expect(html).toContain('Erken kayıtta');
  expect(html).not.toContain(site.url);
});
