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
  let held = [];
  const fail = (route) => route.fulfill({ status: 500 });
  await page.route(
    /\/(today|privacy|messages\/[\w-]{36})\b/,
    (route) => held?.push(route) ?? fail(route),
  );

  async function shootBoth(name) {
    await shoot(`${name}-loading`, page.getByRole('progressbar'));
    held.forEach(fail);
    held = null;
    await shoot(`${name}-unloaded`, shown(page, 'Yüklenemedi'));
    held = [];
  }

  await enterAs(deniz);
  await shootBoth('today');
  await page.goto('/app/posta/gizlilik');
  await shootBoth('privacy');
  await page.goto(`/app/posta/ileti/${randomUUID()}`);
  await shootBoth('message');
  await page.unrouteAll();
  await page.reload();
  await shoot('message-gone', shown(page, 'Bulunamadı'));
});
