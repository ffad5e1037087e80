import { test } from '../support/screenshots.js';
import { button, shown } from '../support/steps.js';

test('settings', async ({ page, demo, enterAs, shoot }) => {
  await enterAs(demo.deniz);
  await button(page, 'Ayarlar').click();
  await shoot('settings', shown(page, 'Bildirimler'));
  await button(page, 'Çıkış yap').click();
  await shoot('settings-sign-out', page.getByRole('dialog'));
});
