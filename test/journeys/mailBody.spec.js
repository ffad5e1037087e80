import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { fairInvitation, packingList } from '@turna/dev/demo/designedMail';
import { loadersOf } from '@turna/dev/harness/trackingMail';
import { expect, test } from '../support/fixtures.js';
import { openDelivered, openNewest } from '../support/mail.js';
import { button, field, loseServer, shown, untilKept } from '../support/steps.js';

const DRAWN = /^url\("data:image\/png/;

test.use({ viewport: { width: 360, height: 740 } });

test('a tracking mail loads nothing, yet its inline image shows, also offline', async ({
  unopened: app,
  turna,
  deniz,
  site,
}) => {
  await turna.deliver({
    ...packingList,
    to: deniz.email,
    html: packingList.html + loadersOf(site.url).join(''),
  });
  const image = (await openNewest(app, deniz)).getByAltText('Mozaik deseni');
  await expect(image).toHaveCSS('content', DRAWN);
  await expect(image).toHaveCSS('height', '80px');
  await expect(button(app, /Desen\.png/)).toHaveCount(0);
  await image.click();
  await expect(
    app.getByRole('dialog').getByRole('img', { name: 'Desen.png' }).first(),
  ).toBeVisible();

  for (const word of ['Mozaik deseni', 'data:image/png']) await untilKept(app, word);
  await loseServer(app.context());
  await app.reload();
  await expect(image).toHaveCSS('content', DRAWN);
  expect(site.connections).toBe(0);
});

test("the first mail is already in the app's typeface, and a click in it leaves the keys working", async ({
  unopened: app,
  turna,
  deniz,
}) => {
  const words = 'Sayın Deniz Aksoy, teklifimiz';
  const body = await openDelivered(app, turna, deniz, { html: `<p><span>${words}</span></p>` });
  const widthBeyondInter = (node) => {
    const canvas = parent.document.createElement('canvas').getContext('2d');
    const { fontSize, letterSpacing } = getComputedStyle(node);
    Object.assign(canvas, { font: `${fontSize} Inter_400Regular`, letterSpacing });
    return Math.abs(node.offsetWidth - canvas.measureText(node.textContent).width);
  };
  await expect.poll(() => body.getByText(words).evaluate(widthBeyondInter)).toBeLessThan(5);

  await body.getByText(words).click();
  await app.keyboard.press('r');
  await expect(field(app, 'İleti')).toHaveValue('');
});

test('images come through the server on request, trackers never, and links are cleaned and checked', async ({
  unopened: app,
  turna,
  deniz,
  site,
}) => {
  await app.addInitScript(() => (window.open = (url) => (window.opened = url)));
  const opened = () => app.evaluate(() => window.opened);
  await turna.deliver({ ...fairInvitation(site.url), to: deniz.email });
  const body = await openNewest(app, deniz);
  await expect(body.getByText('Fuar salonu')).toHaveCSS('border-style', 'dashed');
  await expect(body.getByText('24 ülkeden')).toHaveCSS('display', 'block');
  expect(await body.locator('body').evaluate((page) => page.scrollWidth - page.clientWidth)).toBe(
    0,
  );
  expect(site.connections).toBe(0);

  site.handlers['/salon.png'] = (response) => response.writeHead(503).end();
  await button(app, 'Görselleri göster').click();
  await expect(shown(app, '1 görsel yüklenemedi')).toBeVisible();
  await expect(body.getByText('Erken kayıtta')).toHaveCSS('background-image', DRAWN);
  site.handlers = {};
  await button(app, 'Tekrar dene').click();
  await expect(body.getByAltText('Fuar salonu')).toHaveCSS('content', DRAWN);
  expect(site.paths()).toEqual(['/salon.png', '/salon.png', '/zemin.png']);

  await body.getByRole('link', { name: 'Kayıt olun' }).click();
  await body.getByRole('link', { name: 'www.lojistikfuari.example' }).click();
  await expect(app.getByRole('dialog')).toContainText('tikla.postaci.example');
  expect(await opened()).toBe('https://lojistikfuari.example/kayit?salon=3');
  await button(app, 'Yine de aç').click();
  await expect.poll(opened).toBe('https://tikla.postaci.example/c/4821');

  await button(app, '3 izleyici engellendi').click();
  await expect(app.getByRole('dialog')).toContainText('SendGrid');
  await app.goto('/app/');
  await button(app, 'Ayarlar').click();
  await button(app, 'Gizlilik').click();
  await expect(shown(app, '3 izleyici engellendi')).toBeVisible();
  await expect(shown(app, 'Turna sunucusunun içinde')).toBeVisible();
});

test('a wide black table is legible on a dark phone to its last column, and winmail.dat is explained', async ({
  unopened: app,
  turna,
  deniz,
}) => {
  const winmail = {
    filename: 'winmail.dat',
    contentType: 'application/ms-tnef',
    content: randomBytes(70_000),
  };
  await turna.deliver({ ...packingList, to: deniz.email, attachments: [winmail] });
  const body = await openNewest(app, deniz);
  const last = body.getByText('TGHU7719350');
  await expect(body.locator('body')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await expect(body.getByText('P-102')).toHaveCSS('background-color', 'rgb(255, 255, 0)');
  for (const part of ['color', 'border-color']) await expect(last).toHaveCSS(part, 'rgb(0, 0, 0)');

  await body.getByText('P-103').hover();
  await expect(last).not.toBeInViewport();
  await app.mouse.wheel(2000, 0);
  await expect(last).toBeInViewport({ ratio: 0.95 });
  await expect(last).toHaveCSS('font-size', '14px');

  await expect(shown(app, 'Outlook’un ekleri içine koyduğu')).toBeVisible();
  const download = app.waitForEvent('download');
  await button(app, /^winmail\.dat/).click();
  expect((await readFile(await (await download).path())).equals(winmail.content)).toBe(true);
});

test('quoted history is folded, and a letter is set in the app’s own type and colours', async ({
  unopened: app,
  turna,
  deniz,
}) => {
  const lines = ['Uygundur.', 'Kimden: Deniz', 'Tarih: 4 Ocak', 'Konu: Vinç', 'Eski soru'];
  const html = `<div style="color:black;font-family:Calibri">${lines.join('<br>')}</div>`;
  for (const content of [{ text: lines.join('\n') }, { html }]) {
    await turna.deliver({ to: deniz.email, subject: 'Ynt: Vinç', ...content });
    const frame = await openNewest(app, deniz);
    const body = content.html ? frame : app;
    await expect(body.getByText('Uygundur.').last()).toBeVisible();
    await expect(body.getByText('Eski soru')).toBeHidden();
    await button(app, 'Önceki yazışmayı göster').click();
    await expect(body.getByText('Eski soru')).toBeVisible();
  }

  const words = app.frameLocator('iframe').getByText('Uygundur.');
  await expect(words).toHaveCSS('color', 'rgb(200, 216, 232)');
  const loadedFonts = () =>
    words.evaluate(() =>
      [...document.fonts].filter(({ status }) => status === 'loaded').map(({ family }) => family),
    );
  await expect.poll(loadedFonts).toContain('Inter');
});
