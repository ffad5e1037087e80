import { randomUUID } from 'node:crypto';
import { holdCalls } from '../support/heldCalls.js';
import { test } from '../support/screenshots.js';
import { button, shown } from '../support/steps.js';

const link = (scope, name) => scope.getByRole('link', { name }).first();

test('a mention, a shared mail, the search and a person', async ({
  page,
  demo,
  enterAs,
  shoot,
}) => {
  await enterAs(demo.deniz);
  const mentions = page.getByRole('region', { name: 'Sizden söz edenler' });
  await mentions.scrollIntoViewIfNeeded();
  await shoot('joins-mentions', mentions);
  await link(mentions).click();
  await shoot('joins-card', link(page, 'Paylaşılan e-posta'));
  await link(page, 'Paylaşılan e-posta').click();
  await button(page, /Gönderen ve alıcılar/).click();
  await shoot('joins-shared-mail', shown(page, 'Sözleşme.pdf'));

  await page.goto('/app/bugun/ara?q=mavi');
  await shoot('joins-search', link(page, 'taşıma sözleşmesi'));
  await link(page, /^Selin Koç/).click();
  await shown(page, 'Son e-postalar').scrollIntoViewIfNeeded();
  await shoot('joins-person', shown(page, 'Son e-postalar'));

  await link(page.getByRole('region', { name: 'Son e-postalar' })).click();
  await button(page, 'İleti işlemleri').click();
  await button(page, 'Sohbette paylaş').click();
  await page.getByRole('radio', { name: 'operasyon' }).click();
  await shoot('joins-share', button(page, 'Paylaş: #operasyon'));
  await page.getByRole('radio', { name: 'Ayşe Demir' }).click();
  await button(page, 'Paylaş: Ayşe Demir').click();
  await shoot('joins-shared', link(page, 'Paylaşılan e-posta'));
});

test('the search and a shared mail: empty, loading, failed and offline', async ({
  page,
  context,
  demo,
  enterAs,
  shoot,
}) => {
  const search = page.getByRole('searchbox');
  const sharedMail = () => `/app/sohbet/paylasilan-ileti/${randomUUID()}`;
  await enterAs(demo.elif);
  await page.goto(sharedMail());
  await shoot('joins-shared-gone', shown(page, 'Bulunamadı'));
  await page.goto('/app/bugun/ara');
  await shoot('joins-search-start', shown(page, 'Ne arıyorsunuz?'));
  await search.fill('zürafa');
  await shoot('joins-search-empty', shown(page, 'Sonuç bulunamadı'));

  const fail = await holdCalls(page, /\/search\?|\/chat\/messages\//);
  await search.fill('belge');
  await shoot('joins-search-loading', page.getByRole('progressbar'));
  fail();
  await shoot('joins-search-failed', button(page, 'Tekrar dene'));
  await page.goto(sharedMail());
  await shoot('joins-shared-failed', shown(page, 'Yüklenemedi'));

  await page.unrouteAll();
  await page.goto('/app/bugun/ara');
  await search.waitFor();
  await context.setOffline(true);
  await search.fill('mavi');
  await shoot('joins-search-offline', shown(page, 'Yalnızca bu cihazdakiler arandı'));
});
