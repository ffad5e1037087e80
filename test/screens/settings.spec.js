import { test } from '../support/screenshots.js';
import { button, shown } from '../support/steps.js';

test('settings', async ({ page, demo, enterAs, shoot }) => {
  await enterAs(demo.deniz);
  await button(page, 'Ayarlar').click();
  await shoot('settings', shown(page, 'Bildirimler'));
  await shown(page, 'Verileriniz kurumunuza').scrollIntoViewIfNeeded();
  await shoot('settings-end', button(page, 'Çıkış yap'));
  await button(page, 'Saat dilimi').click();
  await shoot('settings-time-zone', page.getByRole('dialog'));
  await button(page, 'Kapat').click();
  await button(page, 'Bekleyen işlemler').click();
  await shoot('outbox-empty', shown(page, 'Bağlantı yokken'));
  await button(page, 'Geri').click();
  await button(page, 'Çıkış yap').click();
  await shoot('settings-sign-out', page.getByRole('dialog'));
});

test('outbox', async ({ page, context, demo, enterAs, shoot }) => {
  await enterAs(demo.deniz);
  await page.route('**/todos{,/*}', (route) => route.fulfill({ status: 400 }));
  await button(page, 'İş ekle').click();
  await page.getByRole('dialog').getByRole('textbox').first().fill('Gümrük evrakını Can’a ilet');
  await button(page.getByRole('dialog'), /^(Ekle|Kaydet)$/).click();
  await shown(page, 'Bir sorun oluştu').waitFor();
  await context.setOffline(true);
  await page.getByRole('checkbox').first().click();
  await button(page, 'Ayarlar').click();
  await page.getByRole('switch', { name: 'Takvim' }).click();
  await shoot('settings-offline', button(page, /^Çevrimdışısınız, 3 işlem bekliyor/));
  await button(page, /^Çevrimdışısınız, 3 işlem bekliyor/).click();
  await shoot('outbox', shown(page, 'Sıradakiler'));
});
