import { join } from 'node:path';
import { seedDemo } from '@turna/dev/demo/seed';
import { test as base, expect } from './fixtures.js';
import { button, signIn } from './steps.js';

const HEIGHTS = { 360: 740, 390: 844, 1280: 800 };
const FOLDER = join(import.meta.dirname, '../../.data/screens');
const SETTLE_MS = 500;

// A list screen starts afresh when the width crosses 900, so its passing states are shot on one side.
export const PHONES = ['360', '390'];

// LOOKS=390-dark,1280-light takes only those.
const looks =
  process.env.LOOKS?.split(',') ??
  Object.keys(HEIGHTS).flatMap((width) => [`${width}-dark`, `${width}-light`]);

export const test = base.extend({
  // The demo company's people, by first name.
  demo: [async ({ turna }, use) => use(await seedDemo(turna.environment)), { scope: 'worker' }],

  // Signs in, and has the app follow the browser's theme so that `shoot` can switch it.
  enterAs: ({ page, turna }, use) =>
    use(async (person) => {
      await signIn(page, turna, person);
      await button(page, 'Ayarlar').click();
      await page.getByRole('radio', { name: 'Sistem' }).click();
      await button(page, 'Geri').click();
    }),

  // Saves the page as .data/screens/<name>-<width>-<theme>.png, once `sign` is visible.
  shoot: ({ page }, use) =>
    use(async (name, sign, widths = Object.keys(HEIGHTS), themes = ['dark', 'light']) => {
      await expect(sign.first()).toBeVisible();
      const usual = page.viewportSize();
      await page.mouse.move(0, 0);
      for (const look of looks) {
        const [width, colorScheme] = look.split('-');
        if (!widths.includes(width) || !themes.includes(colorScheme)) continue;
        await page.setViewportSize({ width: Number(width), height: HEIGHTS[width] });
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_MS);
        await page.screenshot({ path: join(FOLDER, `${name}-${look}.png`) });
      }
      await page.setViewportSize(usual);
    }),
});
