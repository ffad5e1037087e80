import { test } from '../support/screenshots.js';
import { shown } from '../support/steps.js';

test('a full day', async ({ page, demo, enterAs, shoot }) => {
  await enterAs(demo.deniz);
  await shoot('today', shown(page, 'Son 24 saat'));
  await page.context().setOffline(true);
  await shoot('today-offline', shown(page, 'Çevrimdışısınız'));
});

test('an empty day', async ({ page, demo, enterAs, shoot }) => {
  await enterAs(demo.esra);
  await shoot('today-empty', shown(page, 'Bugün özetlenecek e-posta yok'));
});
