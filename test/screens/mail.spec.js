import { openFolder } from '../support/mail.js';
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
  const held = [];
  await page.route(/\/messages\?/, (route) => held.push(route));
  await enterAs(demo.esra);
  await openTab(page, 'Posta');
  await shoot('mail-loading', page.getByRole('progressbar'), PHONES);
  await Promise.all(held.map((route) => route.fulfill({ status: 500 })));
  await shoot('mail-failed', shown(page, 'Yüklenemedi'), PHONES);
  await page.unrouteAll();
  await page.reload();
  await shoot('mail-empty', shown(page, 'Bu klasör boş'));
});

test('organising mail', async ({ page, demo, enterAs, shoot }) => {
  await enterAs(demo.deniz);
  await openTab(page, 'Posta');
  await page.getByRole('checkbox', { name: /^Seç/ }).first().click();
  await button(page, /Ayşe Demir/)
    .first()
    .click();
  await shoot('mail-selection', shown(page, '2 seçili'), PHONES);
  await button(page, 'Seçimi bırak').click();

  await openFolder(page, 'Müşteriler');
  await button(page, 'Klasör işlemleri').click();
  await shoot('mail-folder-menu', page.getByRole('dialog'), PHONES);
  await button(page, 'Klavye kısayolları').click();
  await shoot('mail-shortcuts', shown(page, 'Sonraki ileti'), PHONES);
  await button(page, 'Kapat').click();
  await button(page, /Hamburg/).click();
  await button(page, /^Siz,/).click();
  await button(page, 'Bu iletiye git').scrollIntoViewIfNeeded();
  await shoot('mail-conversation', button(page, 'Bu iletiye git'));
  await button(page, 'Geri').click();

  await openFolder(page, 'Gönderilenler');
  await shoot('mail-sent', button(page, /^Kime:/));
  await openFolder(page, 'Gereksiz');
  await button(page, /Paketiniz/).click();
  await shoot('mail-junk', button(page, 'Gereksiz değil'));
});

test('searching mail, and sender rules', async ({ page, demo, enterAs, shoot }) => {
  await enterAs(demo.deniz);
  await openTab(page, 'Posta');
  await button(page, 'Postada ara').click();
  await shoot('mail-search-start', shown(page, 'Ne arıyorsunuz?'));
  await page.goto('/app/posta/postada-ara?q=sözleşme&days=30&hasAttachment=1');
  await shoot('mail-search', button(page, /Selin Koç/));
  await page.getByRole('searchbox').fill('zeplin');
  await shoot('mail-search-none', shown(page, 'Sonuç bulunamadı'), PHONES);

  await page.goto('/app/bugun/gonderen-kurallari');
  await button(page, 'Kural ekle').click();
  await page.getByLabel('Gönderenin adresi').fill('kampanya@filogoz.example');
  await shoot('mail-rule', page.getByRole('dialog'));
  await button(page, 'Kaydet').click();
  await shoot('mail-rules', button(page, /filogoz/));
});
