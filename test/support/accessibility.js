import axe from 'axe-core';

// Frames are left out: what is in them is a sender's own mail.
const OPTIONS = { iframes: false, resultTypes: ['violations'] };
const GRAVE = ['serious', 'critical'];

/** What axe finds gravely wrong with the page as it stands, a line for each element. */
export async function barriersOn(page) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async (options) => (await globalThis.axe.run(options)).violations,
    OPTIONS,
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
