import { saveGroup } from '@turna/server/services/contacts/groups';
import { externalOf } from '../support/contactSteps.js';
import { expect, test } from '../support/fixtures.js';
import { button, field, openTab, shown } from '../support/steps.js';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('acceptance 12: a typed number is stored as E.164, and copy says "Kopyalandı"', async ({
  app,
  turna,
  company,
  deniz,
}) => {
  await saveGroup(turna.context, { orgId: company.organisation.id }, { name: 'Müşteriler' });
  await openTab(app, 'Kişiler');
  await button(app, 'Yeni kişi').click();
  await field(app, 'Ad soyad').fill('Selin Koç');
  await field(app, 'Telefon').fill('0532 000');
  await app.getByRole('checkbox', { name: 'Müşteriler' }).click();
  await button(app, 'Kaydet').click();
  await expect(shown(app, 'Geçerli bir telefon numarası girin')).toBeVisible();
  await field(app, 'Telefon').fill('0532 000 00 00');
  await button(app, 'Kaydet').click();
  await expect.poll(() => externalOf(deniz)).toMatchObject([{ phones: ['+905320000000'] }]);

  await button(app, 'Geri').click();
  await expect(app.getByRole('heading', { name: 'Müşteriler 1 kişi' })).toBeVisible();
  await button(app, 'Selin Koç: Kopyala').click();
  await expect(shown(app, 'Kopyalandı')).toBeVisible();
  expect(await app.evaluate(() => navigator.clipboard.readText())).toBe('+90 532 000 00 00');
});
