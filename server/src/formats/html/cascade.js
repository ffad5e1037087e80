import { readDeclarations, writeDeclarations } from './css.js';
import { matchRules } from './selectors.js';

/** Old attributes that say the same as a style, where the app needs them as one. */
const styleAttributeOf = ({ style = '', color, background }) =>
  [
    color && `color:${color}`,
    background && `background-image:url(${JSON.stringify(background)})`,
    style,
  ]
    .filter(Boolean)
    .join(';');

/**
 * Cleans each element's style attribute, and gives it a `style`: the values, in lower case, that
 * the mail's rules and that attribute set on it.
 */
export function applyStyles(elements, rules, imageValue) {
  const declarationsFor = matchRules(rules);
  // Mail repeats a few style attributes many times.
  const known = new Map([['', []]]);

  for (const element of elements) {
    const text = styleAttributeOf(element.attribs);
    if (!known.has(text)) known.set(text, readDeclarations(text, imageValue));
    const own = known.get(text);
    const all = [...declarationsFor(element), ...own];
    const forced = all.filter(({ important }) => important);

    element.attribs.style = writeDeclarations(own);
    element.forcesColour = forced.some(
      ({ property, value }) => property === 'color' && value !== 'inherit',
    );
    element.style = {};
    for (const { property, value } of [...all, ...forced]) {
      element.style[property === 'background' ? 'background-color' : property] =
        value.toLowerCase();
    }
    element.style['background-color'] ??= element.attribs.bgcolor?.toLowerCase();
  }
}

/** An element's width, height or the like in pixels; NaN if it has none, or a relative one. */
export function pixelsOf({ style, attribs }, property) {
  const [, amount, unit] =
    (style[property] ?? attribs[property])?.match(/^\s*([\d.]+)(px|pt)?\s*$/) ?? [];
  return unit === 'pt' ? (amount * 4) / 3 : Number(amount);
}
