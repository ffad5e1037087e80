import { barriersOn } from '../support/accessibility.js';
import { expect, test } from '../support/fixtures.js';
import { deliverAll } from '../support/mail.js';
import { DESKTOP, enterPanel, openSection, rowOf } from '../support/panel.js';
import { button, field, openTab, shown } from '../support/steps.js';

async function expectNoBarriers(sign) {
  await expect(sign.first()).toBeVisible();
  // Polled, since text that is still fading in lacks contrast.
  await expect.poll(() => barriersOn(sign.page()), { message: String(sign) }).toEqual([]);
}

test('axe finds nothing serious on the main screens of the app', async ({
  unopened: page,
  turna,
  company,
  deniz,
}) => {
  await deliverAll(turna, deniz, ['Ocak teklifi']);
  await deniz.post('/channels', { name: 'operasyon', memberIds: [company.admin.id] });
  await page.goto('/app/');
  await expectNoBarriers(page.getByRole('checkbox'));
  await button(page, 'Ayarlar').click();
  await page.getByRole('radio', { name: 'Açık' }).click();
  await expectNoBarriers(shown(page, 'Bildirimler'));

  // Wide, so that each look takes in a list and its detail.
  await page.setViewportSize(DESKTOP);
  await openTab(page, 'Posta');
  await button(page, /Ocak teklifi/).click();
  await expectNoBarriers(button(page, 'Taslak öner'));
  await button(page, 'Yanıtla').click();
  await expectNoBarriers(field(page, 'Konu'));
  await openTab(page, 'Sohbet');
  await button(page, /operasyon/).click();
  await expectNoBarriers(page.getByRole('textbox'));
  await openTab(page, 'Takvim');
  await expectNoBarriers(page.getByRole('radio', { name: 'Hafta' }));
  await openTab(page, 'Kişiler');
  await expectNoBarriers(page.getByRole('radio', { name: 'Kurum içi, 2' }));
});

test('axe finds nothing serious on the pages of the panel', async ({ page, turna, company }) => {
  await page.setViewportSize(DESKTOP);
  await enterPanel(page, turna, company.admin);
  await expectNoBarriers(rowOf(page, company.admin.email));
  for (const name of ['Posta kutuları', 'Rehber', 'Gruplar', 'Resmî tatiller', 'Kurum']) {
    await openSection(page, name);
    await expectNoBarriers(page.getByRole('heading', { name }));
  }
});
