import { join } from 'node:path';
import { seedDemo } from '@turna/dev/demo/seed';
import { barriersOn } from './accessibility.js';
import { test as base, expect } from './fixtures.js';
import { button, signIn } from './steps.js';

const HEIGHTS = { 360: 740, 390: 844, 1280: 800 };
const FOLDER = join(import.meta.dirname, '../../.data/screens');
const SETTLE_MS = 350;
// The browser's own lines about the refusals and lost connections that these tests bring about.
const PROVOKED = /^(Failed to load resource|WebSocket connection to)/;

// A list screen starts afresh when the width crosses 900, so its passing states are shot on one side.
export const PHONES = ['360', '390'];

// LOOKS=390-dark,1280-light takes only those. The usual order redraws the page least.
const LOOKS = (process.env.LOOKS ?? '360-light,390-light,1280-light,1280-dark,360-dark,390-dark')
  .split(',')
  .map((look) => look.split('-'));

export const test = base.extend({
  async context({ context, faults }, use) {
    context.on('console', (line) => {
      if (['warning', 'error'].includes(line.type()) && !PROVOKED.test(line.text()))
        faults.push(`console: ${line.text()}`);
    });
    await use(context);
  },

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
  // axe reads the last look of each theme; its findings fail the test without ending it.
  shoot: ({ page }, use) =>
    use(async (name, sign, widths = Object.keys(HEIGHTS), themes = ['dark', 'light']) => {
      await expect(sign.first()).toBeVisible();
      const usual = page.viewportSize();
      await page.mouse.move(0, 0);
      const looks = LOOKS.filter(
        ([width, theme]) => widths.includes(width) && themes.includes(theme),
      );
      for (const look of looks) {
        const [width, colorScheme] = look;
        const title = [name, ...look].join('-');
        await page.setViewportSize({ width: Number(width), height: HEIGHTS[width] });
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_MS);
        await page.screenshot({ path: join(FOLDER, `${title}.png`) });
        if (look === looks.findLast(([, theme]) => theme === colorScheme))
          expect.soft(await barriersOn(page), title).toEqual([]);
      }
      await page.setViewportSize(usual);
    }),
});
