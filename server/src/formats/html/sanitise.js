import { hash } from 'node:crypto';
import render from 'dom-serializer';
import sanitizeHtml from 'sanitize-html';
import { applyStyles } from './cascade.js';
import { readRules, writeRule } from './css.js';
import { markHistory } from './history.js';
import { collectImages } from './images.js';
import { markLayout } from './layout.js';
import { cleanLink } from './links.js';
import { isForOtherWidth } from './selectors.js';
import { readTree, textOf } from './tree.js';
import { markUnseen } from './visibility.js';

const MARKS = ['data-body', 'data-paper', 'data-wide', 'data-quoted', 'data-unseen'];
const LAYOUT_ATTRIBUTES = 'class id style dir lang title align valign width height bgcolor hidden';

const RULES = {
  allowedTags: [
    ...sanitizeHtml.defaults.allowedTags,
    ...'img font center del ins strike big tt'.split(' '),
  ],
  allowedAttributes: {
    '*': [...LAYOUT_ATTRIBUTES.split(' '), ...MARKS],
    a: ['href', 'data-misleads'],
    img: ['alt', 'src', 'data-image'],
    font: ['face', 'size'],
    table: ['border', 'cellpadding', 'cellspacing', 'role'],
    td: ['colspan', 'rowspan', 'nowrap'],
    th: ['colspan', 'rowspan', 'nowrap'],
    col: ['span'],
    ol: ['start', 'type'],
  },
  allowedSchemes: ['http', 'https', 'mailto', 'tel'],
  allowedSchemesByTag: { img: ['cid'] },
  allowProtocolRelative: false,
  // `applyStyles` has written each of them anew.
  parseStyleAttributes: false,
};

// Scoped, so that a quoted mail's rules cannot restyle or hide the words of whoever answers it.
function withSheet(body, rules, images) {
  const scope = `m${hash('sha1', body).slice(0, 8)}`;
  const sheet = images.settled(rules.map((rule) => writeRule(rule, scope)).join(''));
  return `<style>${sheet}</style><div class="${scope}">${body}</div>`;
}

/**
 * A mail's `html` with nothing left that could run or load, and what was taken out of it:
 * `remoteImages`, `trackers` and `embeddedImages`. docs/mail.md lists the marks left for the app.
 */
export function sanitiseMailHtml(source) {
  const { root, elements, sheets, cut } = readTree(source);
  const named = (name) => elements.filter((element) => element.name === name);
  const images = collectImages();

  const rules = sheets.flatMap((sheet) => readRules(sheet, images.cssValue));
  applyStyles(elements, rules, images.cssValue);
  markUnseen(root);
  markHistory(root);
  markLayout(root, elements);
  named('a').forEach(cleanLink);
  images.keepBackgrounds(elements, rules.filter(isForOtherWidth));
  for (const { attribs } of elements) attribs.style = images.settled(attribs.style);
  named('img').forEach(images.rewrite);

  const found = { ...images.found(), cut };
  if (!textOf(root).trim() && named('img').length === 0) return { html: '', ...found };
  const body = sanitizeHtml(render(root, { encodeEntities: 'utf8' }), RULES);
  return { html: rules.length > 0 ? withSheet(body, rules, images) : body, ...found };
}
