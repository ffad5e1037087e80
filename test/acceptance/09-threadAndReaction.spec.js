import { hold, message, open, write } from '../support/chat.js';
import { expect, test } from '../support/fixtures.js';
import { button, choose } from '../support/steps.js';

test('acceptance 9: a reply in the thread and two 👍 leave 1 reply and no 👍', async ({
  unopened: app,
  openAs,
  ayse,
  team,
}) => {
  const other = await openAs(ayse, {
    at: `sohbet/konusma/${team.id}`,
    hasTouch: true,
    isMobile: true,
  });
  await open(app, team);
  await write(app, 'Araçlar yolda');

  await hold(other, 'Araçlar yolda');
  await choose(other, 'Yanıtla');
  await write(other, 'Sağ ol');
  await button(other, 'Geri').click();
  await hold(other, 'Araçlar yolda');
  await choose(other, /👍/);
  await expect(button(app, '👍 1 tepki')).toBeVisible();
  await button(other, '👍 1 tepki').click();
  for (const page of [app, other]) {
    await expect(button(message(page, 'Araçlar yolda'), /^1 yanıt/)).toBeVisible();
    await expect(button(page, /👍/)).toHaveCount(0);
  }
});
