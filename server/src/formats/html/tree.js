import { mailLimits } from '@turna/common/limits';
import { DomHandler, Element, isTag, isText } from 'domhandler';
import { Parser } from 'htmlparser2';

const DEEPEST_KEPT = 150;
const DEEPEST_READ = 5000;
const MOST_ATTRIBUTES = 10_000;
// What a tag costs beside its attributes: it bounds the number of elements too.
const TAG_COST = 20;

const DROPPED = new Set(
  'script style title textarea select template svg math xml iframe noembed noframes'.split(' '),
);
// Text in the last three would be written back unescaped.
const RENAMED = new Map(
  Object.entries({ image: 'img', noscript: 'span', xmp: 'pre', plaintext: 'pre' }),
);

class OutOfRoom extends Error {}

/** Builds a tree of bounded size. Past `DEEPEST_KEPT`, children become siblings, as in a browser. */
class BoundedHandler extends DomHandler {
  depth = 0;
  room = mailLimits.bodyLength;

  onopentagname() {
    this.attributeCount = 0;
  }

  // The parser gathers all of a tag's attributes before it hands them over.
  onattribute() {
    this.attributeCount += 1;
    if (this.attributeCount > MOST_ATTRIBUTES) throw new OutOfRoom();
  }

  onopentag(name, given) {
    // No `data-` attribute gets through: those are Turna's own marks.
    const attributes = Object.entries(given).filter(([key]) => /^[a-z]+$/.test(key));
    this.depth += 1;
    this.room -= TAG_COST;
    for (const [key, value] of attributes) {
      const becomesFile = key === 'src' && value.startsWith('data:');
      if (!becomesFile) this.room -= value.length;
    }
    if (this.room < 0 || this.depth > DEEPEST_READ) throw new OutOfRoom();
    this.closeBelow(DEEPEST_KEPT);
    super.onopentag(RENAMED.get(name) ?? name, Object.fromEntries(attributes));
  }

  onclosetag() {
    this.depth -= 1;
    this.closeBelow(Math.min(this.depth, DEEPEST_KEPT));
  }

  closeBelow(depth) {
    if (this.tagStack.length - 1 > depth) super.onclosetag();
  }

  ontext(text) {
    super.ontext(text.slice(0, this.room));
    this.room -= text.length;
    if (this.room < 0) throw new OutOfRoom();
  }
}

export function adopt(parent, children) {
  parent.children = children;
  for (const child of children) child.parent = parent;
  return parent;
}

export const wrapped = (node, attributes) => adopt(new Element('span', attributes), [node]);

export const textOf = (node) =>
  isText(node) ? node.data : (node.children ?? []).map(textOf).join('');

/**
 * A mail's HTML as one `root` element that stands for its body, all `elements` in order, and the
 * text of its style `sheets`. `cut` is true if it was too large to be read to its end.
 */
export function readTree(source) {
  const handler = new BoundedHandler();
  let cut = false;
  try {
    new Parser(handler).end(source);
  } catch (error) {
    if (!(error instanceof OutOfRoom)) throw error;
    cut = true;
  }

  const root = new Element('div', { 'data-body': '' });
  const elements = [root];
  const sheets = [];

  function kept(node) {
    if (!isTag(node)) return isText(node) ? node : [];
    if (node.name === 'style') sheets.push({ text: textOf(node), media: node.attribs.media });
    if (DROPPED.has(node.name)) return [];
    if (node.name === 'body') root.attribs = { ...node.attribs, ...root.attribs };
    if (['html', 'head', 'body'].includes(node.name)) return node.children.flatMap(kept);
    elements.push(node);
    return adopt(node, node.children.flatMap(kept));
  }

  adopt(root, handler.root.children.flatMap(kept));
  return { root, elements, sheets, cut };
}
