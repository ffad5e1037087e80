import axe from 'axe-core';

// Frames are left out: what is in them is a sender's own mail.
const OPTIONS = { iframes: false, elementRef: true, resultTypes: ['violations'] };
// react-native-web takes the role from a sheet that lies under another.
const SCOPE = { exclude: '[aria-modal]:not([role])' };
const GRAVE = ['serious', 'critical'];

async function violationsInPage(given) {
  const words = (text) => text?.match(/[\p{L}\d]+/gu)?.join(' ');
  // axe drops a search hit that lies past a line's ellipsis, and then misses half a word in the label.
  const isWhollyNamed = ({ element }) =>
    words(element.ariaLabel)?.includes(words(element.innerText));
  const { violations } = await globalThis.axe.run(...given);
  return violations.map(({ id, impact, nodes }) => ({
    id,
    impact,
    nodes: nodes.filter((node) => id !== 'label-content-name-mismatch' || !isWhollyNamed(node)),
  }));
}

/** What axe finds gravely wrong with the page as it stands, a line for each element. */
export async function barriersOn(page) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) await page.evaluate(axe.source);
  const violations = await page.evaluate(violationsInPage, [SCOPE, OPTIONS]);
  return violations
    .filter(({ impact }) => GRAVE.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, any, all, none }) => {
        const element = html.replace(/ (class|style)="[^"]*"/g, '');
        return `${id}: ${[...any, ...all, ...none][0].message} ${element}`;
      }),
    );
}
