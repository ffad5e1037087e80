import axe from 'axe-core';

// Frames are left out: what is in them is a sender's own mail.
const OPTIONS = { iframes: false, resultTypes: ['violations'] };
// react-native-web takes the role from a sheet that lies under another.
const SCOPE = { exclude: '[aria-modal]:not([role])' };
const GRAVE = ['serious', 'critical'];

/** What axe finds gravely wrong with the page as it stands, a line for each element. */
export async function barriersOn(page) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async (given) => (await globalThis.axe.run(...given)).violations,
    [SCOPE, OPTIONS],
  );
  return violations
    .filter(({ impact }) => GRAVE.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, any, all, none }) => {
        const element = html.replace(/ (class|style)="[^"]*"/g, '');
        return `${id}: ${[...any, ...all, ...none][0].message} ${element}`;
      }),
    );
}
