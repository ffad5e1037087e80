import { find, generate, parse, walk } from 'css-tree';
import { onDark } from './colours.js';

// Nothing here can lay one thing over another, move, or add text.
const PROPERTIES = new RegExp(
  `^(${[
    'color|opacity|display|visibility|float|clear|direction|gap|order|object-fit|table-layout',
    '(min-|max-)?(width|height)|box-(sizing|shadow)|list-style(-type|-position)?',
    'line-height|(letter|word)-spacing|word-(break|wrap)|white-space|vertical-align',
    '(background|border|margin|padding|font|text|overflow|flex|align|justify)(-[a-z]+)*',
  ].join('|')})$`,
);
const IMAGE_PROPERTIES = ['background', 'background-image'];
const FUNCTIONS = /^((rgb|hsl)a?|calc|min|max|clamp|(linear|radial)-gradient)$/i;
// The frame is as tall as its content, so a length that follows its height would grow without end.
const FRAME_UNITS = /^([dls]?v|cq)(h|b|min|max)$/i;
const MEDIA = /^[\w\s(),:./-]{0,300}$/;
const DEEPEST_MEDIA = 2;
const PAGE = 'div:where([data-body])';
const BREAKS_OUT = /[<{};]/;
const WEIGHTS = {
  IdSelector: 1e4,
  ClassSelector: 100,
  AttributeSelector: 100,
  PseudoClassSelector: 100,
  TypeSelector: 1,
};

const isRaw = (node) => node.type === 'Raw';

const isForbiddenIn = (property) => (node) =>
  isRaw(node) ||
  (node.type === 'Url' && !IMAGE_PROPERTIES.includes(property)) ||
  (node.type === 'Function' && !FUNCTIONS.test(node.name)) ||
  (node.type === 'Dimension' && FRAME_UNITS.test(node.unit));

function cleanDeclaration(node, imageValue) {
  const property = node.property?.toLowerCase() ?? '';
  if (!PROPERTIES.test(property) || find(node.value, isForbiddenIn(property))) return [];
  walk(node.value, (part) => {
    if (part.type === 'Url')
      Object.assign(part, { type: 'Raw', value: ` ${imageValue(part.value)} ` });
  });
  const value = generate(node.value).trim();
  if (!value || value.includes('\\') || BREAKS_OUT.test(value)) return [];

  const important = Boolean(node.important);
  const declaration = { property, value, important };
  if (property !== 'color') return declaration;
  // A variable cascades just as the colour beside it does, so the app can switch to it.
  return [declaration, { property: '--on-dark', value: onDark(value), important }];
}

const cleanBlock = (block, imageValue) =>
  block.children.toArray().flatMap((node) => cleanDeclaration(node, imageValue));

function cleanSelector(selector) {
  if (find(selector, isRaw) || selector.children.first?.type === 'Combinator') return [];
  let weight = 0;
  walk(selector, (node) => {
    if (node.name !== '*') weight += WEIGHTS[node.type] ?? 0;
    const isPage =
      node.type === 'TypeSelector'
        ? /^(html|body)$/i.test(node.name)
        : node.type === 'PseudoClassSelector' && node.name === 'root';
    if (isPage) Object.assign(node, { type: 'Raw', value: PAGE });
  });
  const text = generate(selector).replace(`${PAGE} ${PAGE}`, PAGE);
  return BREAKS_OUT.test(text) ? [] : { text, weight };
}

// A designed mail is shown on light paper in both themes.
const isUsableMedia = (media) => MEDIA.test(media) && !/dark/i.test(media);

function cleanRules(nodes, media, imageValue) {
  if (!media.every(isUsableMedia)) return [];
  return nodes.toArray().flatMap((node) => {
    if (node.type === 'Atrule' && /^media$/i.test(node.name) && node.prelude && node.block)
      return media.length < DEEPEST_MEDIA
        ? cleanRules(node.block.children, [...media, generate(node.prelude).trim()], imageValue)
        : [];
    if (node.type !== 'Rule' || isRaw(node.prelude)) return [];
    const selectors = node.prelude.children.toArray().flatMap(cleanSelector);
    const declarations = cleanBlock(node.block, imageValue);
    return selectors.length > 0 && declarations.length > 0
      ? { media, selectors, declarations }
      : [];
  });
}

/**
 * The harmless declarations of a style attribute, as `{ property, value, important }`.
 * `imageValue(address)` gives what stands in for each background image.
 */
export const readDeclarations = (text, imageValue) =>
  cleanBlock(parse(text, { context: 'declarationList' }), imageValue);

/** The harmless rules of a style sheet, as `{ media, selectors, declarations }`. */
export const readRules = ({ text, media }, imageValue) =>
  cleanRules(parse(text, { parseAtrulePrelude: false }).children, media ? [media] : [], imageValue);

export const writeDeclarations = (declarations) =>
  declarations
    .map(({ property, value, important }) => `${property}:${value}${important ? '!important' : ''}`)
    .join(';');

/** The rule, holding only inside the element of class `scope`, whose child stands for the body. */
export function writeRule({ media, selectors, declarations }, scope) {
  const scoped = selectors.map(({ text }) =>
    text.startsWith(PAGE) ? `.${scope}>div${text.slice(PAGE.length)}` : `.${scope} ${text}`,
  );
  const rule = `${scoped}{${writeDeclarations(declarations)}}`;
  return media.reduceRight((inner, query) => `@media ${query}{${inner}}`, rule);
}
