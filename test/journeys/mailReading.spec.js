import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/fixtures.js';
import { ASK, openDelivered } from '../support/mail.js';
import { button, field, loseServer, openTab, shown, untilKept } from '../support/steps.js';

test('new mail appears without a refresh, and opening it marks it read', async ({
  app,
  turna,
  deniz,
}) => {
  await openTab(app, 'Posta');
  await expect(shown(app, 'Bu klasör boş')).toBeVisible();
  await turna.deliver({
    to: deniz.email,
    subject: 'Fiyat',
    text: ASK,
    attachments: [{ filename: 'Ödeme.pdf', content: 'içerik' }],
  });

  await button(app, /^Okunmadı, Selin Koç, .*Fiyat/).click();
  await expect(app.getByRole('region', { name: 'Yapay zekâ özeti' })).toContainText(/teklif/i);
  const download = app.waitForEvent('download');
  await button(app, /Ödeme\.pdf/).click();
  expect(await readFile(await (await download).path(), 'utf8')).toBe('içerik');

  await app.reload();
  await button(app, 'Geri').click();
  await expect(button(app, /^Selin Koç, .*Fiyat/)).toBeVisible();
});

test('HTML mail shows its text, and loads and runs nothing', async ({ app, turna, deniz }) => {
  const requests = [];
  app.on('request', (request) => requests.push(request.url()));
  const html = `<p>${ASK}</p><img src="${turna.url}/iz"><script>document.write('çalıştı')</script>`;
  await turna.deliver({ to: deniz.email, subject: 'Bülten', html });
  await openTab(app, 'Posta');
  await button(app, /Bülten/).click();
  await expect(app.frameLocator('iframe').locator('body')).toHaveText(ASK);
  await expect(shown(app, 'Uzak görseller engellendi')).toBeVisible();
  expect(requests.filter((url) => url.endsWith('/iz'))).toEqual([]);
});

test('a mail that no list holds yet is answered by its shortcut', async ({
  unopened: app,
  turna,
  deniz,
}) => {
  await openDelivered(app, turna, deniz, { subject: 'Fiyat', text: ASK });
  await expect(button(app, 'Yanıtla')).toBeVisible();
  await app.keyboard.press('r');
  await expect(field(app, 'Konu')).toHaveValue('Ynt: Fiyat');
});

test('without a server, cached mail opens after a restart and an archive waits its turn', async ({
  app,
  turna,
  deniz,
}) => {
  await turna.deliver({
    to: deniz.email,
    subject: 'Fiyat',
    text: `${ASK}\n\nSaygılarımla,\nMavi Kil`,
  });
  await openTab(app, 'Posta');
  await button(app, /Fiyat/).click();
  await expect(shown(app, 'Mavi Kil')).toBeVisible();
  await expect.poll(async () => (await deniz.folder('inbox')).unreadCount).toBe(0);

  await untilKept(app, 'mailBody', 'Mavi Kil');
  const comeBack = await loseServer(app.context());
  await app.reload();
  await expect(shown(app, 'Mavi Kil')).toBeVisible();
  await button(app, 'Arşivle').click();
  await expect(shown(app, 'Bu klasör boş')).toBeVisible();
  expect(await deniz.mailIn('archive')).toHaveLength(0);

  comeBack();
  await expect.poll(() => deniz.mailIn('archive')).toHaveLength(1);
});

test.describe('on a wide screen', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test('the list stays beside the message, and each message has an address', async ({
    app,
    turna,
    deniz,
  }) => {
    for (const subject of ['Birinci', 'İkinci'])
      await turna.deliver({ to: deniz.email, subject, text: ASK });
    await openTab(app, 'Posta');
    for (const subject of ['Birinci', 'İkinci']) {
      await button(app, new RegExp(subject)).click();
      await expect(app.getByRole('heading', { name: subject })).toBeVisible();
    }
    await expect(app).toHaveURL(`/app/posta/ileti/${(await deniz.mailIn('inbox'))[0].id}`);
    await app.goBack();
    await expect(shown(app, 'Okumak için bir ileti seçin')).toBeVisible();
  });
});
