import { lastCodeFor } from '@turna/dev/harness/company';
import { expect, test } from '../support/fixtures.js';
import { codeBoxes, enterCode, enterPassword, shown } from '../support/steps.js';

test('acceptance 1: five wrong codes lock the Two-Step screen for 15 minutes', async ({
  page,
  turna,
  deniz,
}) => {
  await page.goto('/app/');
  await enterPassword(page, deniz);
  const wrongCode = () => (lastCodeFor(turna, deniz) === '000000' ? '111111' : '000000');
  for (const left of [4, 3, 2, 1]) {
    await enterCode(page, wrongCode);
    await expect(shown(page, `${left} deneme hakkınız kaldı`)).toBeVisible();
  }
  await enterCode(page, wrongCode);
  await expect(shown(page, 'Çok fazla hatalı deneme')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/Kalan süre (15:00|14:\d\d)/);
  await expect(codeBoxes(page).first()).not.toBeEditable();

  await page.reload();
  await enterPassword(page, deniz);
  await expect(shown(page, 'Çok fazla hatalı deneme')).toBeVisible();
});
