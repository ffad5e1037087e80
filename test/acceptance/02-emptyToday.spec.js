import { expect, test } from '../support/fixtures.js';
import { shown } from '../support/steps.js';

test('acceptance 2: an empty inbox gives the empty summary and no to-dos', async ({ app }) => {
  await expect(shown(app, 'Bugün özetlenecek e-posta yok')).toBeVisible();
  await expect(shown(app, 'Bekleyen iş yok')).toBeVisible();
  await expect(app.getByRole('checkbox')).toHaveCount(0);
});
