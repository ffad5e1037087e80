import { join } from 'node:path';
import { seedDemo } from '@turna/dev/demo/seed';
import { barriersOn } from './accessibility.js';
import { test as base, expect } from './fixtures.js';
import { button, signIn } from './steps.js';

const HEIGHTS = { 360: 740, 390: 844, 1024: 768, 1280: 800, 1920: 1080 };
const FOLDER = join(import.meta.dirname, '../../.data/screens');
const SETTLE_MS = 350;
// The browser's own lines about the refusals and lost connections that these tests bring about.
const PROVOKED = /^(Failed to load resource|WebSocket connection to)/;

// For states that a wide screen shows no differently.
export const PHONES = ['360', '390'];

// In the order that redraws the page least. LOOKS=390-dark,1280-light takes only those.
const EVERY_LOOK = '360-light,390-light,1280-light,1280-dark,360-dark-large,360-dark,390-dark';
const LOOKS = (process.env.LOOKS ?? EVERY_LOOK).split(',').map((look) => look.split('-'));

// A phone's large type: text grows by a third, up to 30 px, and boxes, icons and faces do not.
function largeType(root) {
  return [...root.ownerDocument.styleSheets]
    .flatMap((sheet) => [...sheet.cssRules])
    .filter(({ style }) => style?.length === 1 && style.fontSize?.endsWith('px'))
    .filter(({ style }) => parseFloat(style.fontSize) < 30)
    .map(
      ({ selectorText, style }) => `${selectorText}:not([data-letters]),
        [style*="font-size: ${style.fontSize}"]:not([data-letters]) {
          font-size: min(${style.fontSize} * 1.35, 30px) !important;
          line-height: 1.35 !important;
        }`,
    )
    .join('');
}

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
        const [width, colorScheme, large] = look;
        const title = [name, ...look].join('-');
        await page.setViewportSize({ width: Number(width), height: HEIGHTS[width] });
        await page.emulateMedia({ colorScheme });
        const content = large && (await page.locator('html').evaluate(largeType));
        const style = content && (await page.addStyleTag({ content }));
        await page.waitForTimeout(SETTLE_MS);
        await page.screenshot({ path: join(FOLDER, `${title}.png`) });
        await style?.evaluate((tag) => tag.remove());
        if (look === looks.findLast(([, theme]) => theme === colorScheme))
          expect.soft(await barriersOn(page), title).toEqual([]);
      }
      await page.setViewportSize(usual);
    }),
});
