import { loadersOf } from '@turna/dev/harness/trackingMail';
import { startSenderSite } from '@turna/dev/standIns/senderSite';
import { sanitiseMailHtml } from '@turna/server/formats/html/sanitise';
import { expect, test } from '../support/fixtures.js';
import { openNewest } from '../support/mail.js';
import { rememberSession } from '../support/session.js';

const END = '<p>Son satır</p>';

/** Shows the HTML as an ordinary page of another site, with scripts on and no policy but its own. */
async function showBare(browser, html) {
  const host = await startSenderSite();
  host.handlers['/'] = (response) =>
    response.setHeader('Content-Type', 'text/html; charset=utf-8').end(html);
  const page = await browser.newPage();
  await page.goto(host.url, { waitUntil: 'networkidle' });
  await page.close();
  await host.stop();
}

test('with no wall, the tracking mail does reach its sender', async ({ browser, site }) => {
  await showBare(browser, loadersOf(site.url).join(''));
  expect(site.paths()).toEqual(
    expect.arrayContaining([
      '/image',
      '/escaped',
      '/srcset',
      '/import',
      '/font',
      '/svg',
      '/poster',
      '/inline',
    ]),
  );
});

test('the sanitiser alone lets nothing through', async ({ browser, site }) => {
  const loaders = loadersOf(site.url);
  const cleaned = [...loaders, loaders.join('')].map((html) => sanitiseMailHtml(html + END).html);
  await showBare(browser, cleaned.join(''));
  expect([site.paths(), site.connections]).toEqual([[], 0]);
});

test('the frame alone lets nothing through, nor does its page without the sandbox, as on a phone', async ({
  browser,
  turna,
  company,
  deniz,
  site,
}) => {
  await turna.deliver({ to: deniz.email, subject: 'Bülten', html: END });
  await company.sql('UPDATE message_bodies SET body_html = $1', [
    loadersOf(site.url).join('') + END,
  ]);

  const page = await browser.newPage();
  await rememberSession(page.context(), turna, deniz);
  await expect((await openNewest(page, deniz)).getByText('Son satır')).toBeVisible();
  const [frame, inside] = await page
    .locator('iframe')
    .evaluate((element) => [element.outerHTML, element.srcdoc]);
  await page.close();

  // Out of the app, whose own content policy the frame would inherit.
  await Promise.all([showBare(browser, frame), showBare(browser, inside)]);
  expect([site.paths(), site.connections]).toEqual([[], 0]);
});
