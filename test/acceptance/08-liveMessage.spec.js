import { composer, message, open } from '../support/chat.js';
import { expect, test } from '../support/fixtures.js';
import { shown } from '../support/steps.js';

test("acceptance 8: a colleague's post shows within two seconds, without a refresh", async ({
  unopened: app,
  openAs,
  ayse,
  team,
}) => {
  const other = await openAs(ayse, { at: `sohbet/konusma/${team.id}` });
  await open(app, team);
  await expect(shown(other, 'İlk mesajı siz yazın.')).toBeVisible();
  await expect(async () => {
    await composer(app).press('a');
    await expect(shown(other, 'Deniz yazıyor…')).toBeVisible({ timeout: 500 });
  }).toPass();
  await composer(app).fill('Araçlar yolda');
  await composer(app).press('Enter');
  await expect(message(other, 'Araçlar yolda')).toBeVisible({ timeout: 2000 });
  await expect(shown(other, 'yazıyor')).toHaveCount(0);
});
