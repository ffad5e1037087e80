import { PHONES, test } from '../support/screenshots.js';
import { button, openTab, shown } from '../support/steps.js';

test('reading mail', async ({ page, demo, enterAs, shoot }) => {
  await enterAs(demo.deniz);
  await openTab(page, 'Posta');
  await shoot('mail-list', button(page, /Selin Koç/));
  await button(page, /klasör değiştir/).click();
  await shoot('mail-folders', page.getByRole('dialog'), PHONES);
  await page.keyboard.press('Escape');
  await button(page, /Selin Koç.*taşıma sözleşmesi/).click();
  await shoot('message', shown(page, 'Sözleşme.pdf'));
});

test('a list that is loading, failed and empty', async ({ page, demo, enterAs, shoot }) => {
  await enterAs(demo.esra);
  const held = [];
  await page.route(/\/messages\?/, (route) => held.push(route));
  await openTab(page, 'Posta');
  await shoot('mail-loading', page.getByRole('progressbar'), PHONES);
  await Promise.all(held.map((route) => route.fulfill({ status: 500 })));
  await shoot('mail-failed', shown(page, 'Yüklenemedi'), PHONES);
  await page.unrouteAll();
  await button(page, 'Tekrar dene').click();
  await shoot('mail-empty', shown(page, 'Bu klasör boş'));
});
