import { DESKTOP, enterPanel } from '../support/panel.js';
import { test } from '../support/screenshots.js';
import { button } from '../support/steps.js';

test.use({ viewport: DESKTOP });

test('panel', async ({ page, turna, demo, shoot }) => {
  await enterPanel(page, turna, demo.burak, { at: 'posta-kutulari' });
  await shoot('panel-mailboxes', button(page, /Düzenle/));
  await button(page, 'Düzenle: Ayşe Demir').click();
  await shoot('panel-mailbox', page.getByLabel('Kota'));
});
