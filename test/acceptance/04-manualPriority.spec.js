import { assessAgain } from '@turna/server/services/today/assessment';
import { expect, test } from '../support/fixtures.js';
import { button, openTab } from '../support/steps.js';

test('acceptance 4: a message moved to Önemli stays there after reclassification', async ({
  app,
  turna,
  company,
  deniz,
}) => {
  await turna.deliver({
    from: 'Lojistik Gündemi <bulten@gundem.example>',
    to: deniz.email,
    subject: 'Haftanın bülteni',
    headers: { 'List-Unsubscribe': '<https://gundem.example/ayril>' },
    text: 'Bu hafta tüm ürünlerde yüzde 30 indirim. Kampanyayı kaçırmayın.',
  });
  await openTab(app, 'Posta');
  await app.getByRole('radio', { name: 'Bekleyebilir, 1' }).click();
  await button(app, /Haftanın bülteni/).click();
  await button(app, 'Öncelik: Bekleyebilir').click();
  await app.getByRole('dialog').getByText('Önemli', { exact: true }).click();
  await expect.poll(() => deniz.mailIn('inbox')).toMatchObject([{ priorityManual: true }]);

  const [message] = await deniz.mailIn('inbox');
  await turna.context.db.inSpace(company.organisation.id, (space) => assessAgain(space, message));
  await expect
    .poll(() => deniz.mailIn('inbox'))
    .toMatchObject([{ aiStatus: 'done', priority: 'important' }]);
  await app.goto('/app/posta');
  await expect(app.getByRole('radio', { name: 'Önemli' })).toBeChecked();
  await expect(button(app, /Haftanın bülteni/)).toBeVisible();
});
