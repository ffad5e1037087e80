import sanitizeHtml from 'sanitize-html';
import { trackVisibility } from './visibility.js';

const DEEPEST_NESTING = 150;

const SIDES = ['', '-top', '-right', '-bottom', '-left'];
const STYLE_PROPERTIES = [
  ...'color background background-color opacity display visibility overflow float clear'.split(' '),
  ...'font font-family font-size font-style font-weight line-height letter-spacing'.split(' '),
  ...'text-align text-decoration text-indent text-transform vertical-align white-space'.split(' '),
  ...'width min-width max-width height min-height max-height box-sizing list-style-type'.split(' '),
  ...'border-collapse border-spacing border-radius table-layout word-break'.split(' '),
  ...SIDES.flatMap((side) => [`margin${side}`, `padding${side}`]),
  ...SIDES.flatMap((side) =>
    ['', '-color', '-style', '-width'].map((part) => `border${side}${part}`),
  ),
];

// No escapes, and no function but a colour's: nothing in such a value can name an address.
const INERT_VALUE = /^(?:[^\\()]|(?<=\b(?:rgb|hsl)a?)\([\d\s.,%/]*\))*$/i;

const LAYOUT_ATTRIBUTES = 'style dir lang title align valign width height bgcolor hidden'.split(
  ' ',
);

const RULES = {
  allowedTags: [
    ...sanitizeHtml.defaults.allowedTags,
    'img',
    'font',
    'center',
    'del',
    'ins',
    'strike',
    'big',
    'tt',
  ],
  allowedAttributes: {
    '*': LAYOUT_ATTRIBUTES,
    a: ['href'],
    img: ['alt', 'src'],
    font: ['color', 'face', 'size'],
    table: ['border', 'cellpadding', 'cellspacing'],
    td: ['colspan', 'rowspan', 'nowrap'],
    th: ['colspan', 'rowspan', 'nowrap'],
    ol: ['start', 'type'],
  },
  allowedStyles: { '*': Object.fromEntries(STYLE_PROPERTIES.map((name) => [name, [INERT_VALUE]])) },
  allowedSchemes: ['http', 'https', 'mailto', 'tel'],
  allowedSchemesByTag: { img: ['cid'] },
  allowProtocolRelative: false,
  nonTextTags: ['script', 'style', 'title', 'textarea', 'option', 'template', 'svg', 'xml'],
  nestingLimit: DEEPEST_NESTING,
};

/**
 * A mail's HTML with nothing left that could run or load.
 * Text that a reader would not see is wrapped in `<span data-unseen>`.
 */
export function sanitiseMailHtml(source) {
  const visibility = trackVisibility();
  const shownContentIds = new Set();
  let remoteImageCount = 0;

  const html = sanitizeHtml(source, {
    ...RULES,
    onOpenTag(name, attributes) {
      visibility.enter(attributes);
      if (name === 'img' && /^\s*(https?:)?\/\//i.test(attributes.src)) remoteImageCount += 1;
    },
    transformTags: {
      img(tagName, { src = '', ...attribs }) {
        if (!src.startsWith('cid:')) return { tagName, attribs };
        shownContentIds.add(src.slice('cid:'.length));
        return { tagName, attribs: { ...attribs, src } };
      },
    },
    onCloseTag: visibility.leave,
    textFilter: (text) =>
      visibility.isHidden() && text.trim() ? `<span data-unseen>${text}</span>` : text,
  });

  return { html: html.trim(), remoteImageCount, shownContentIds };
}
