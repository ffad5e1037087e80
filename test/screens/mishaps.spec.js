import { randomUUID } from 'node:crypto';
import { test } from '../support/screenshots.js';
import { button, enterPassword, shown } from '../support/steps.js';

test('signing in without a connection', async ({ page, context, deniz, shoot }) => {
  await page.goto('/app/');
  await button(page, 'Sunucu adresi').click();
  await shoot('sign-in-server', page.getByRole('dialog'));
  await button(page, 'Kapat').click();
  await context.setOffline(true);
  await enterPassword(page, deniz);
  await shoot('sign-in-offline', shown(page, 'Çevrimdışısınız'));
});

test('screens that are loading, and then fail', async ({ page, deniz, enterAs, shoot }) => {
  const held = [];
  await page.route(/\/(today|privacy|messages\/[\w-]{36})$/, (route) => held.push(route));
  async function shootBoth(name, status, sign) {
    await shoot(`${name}-loading`, page.getByRole('progressbar'));
    await Promise.allSettled(held.splice(0).map((route) => route.fulfill({ status })));
    await shoot(`${name}-unloaded`, shown(page, sign));
  }

  await enterAs(deniz);
  await shootBoth('today', 500, 'Yüklenemedi');
  await page.goto(`/app/posta/ileti/${randomUUID()}`);
  await shootBoth('message', 404, 'Bulunamadı');
  await page.goto('/app/posta/gizlilik');
  await shootBoth('privacy', 500, 'Yüklenemedi');
});
