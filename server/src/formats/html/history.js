import { historyStart } from '@turna/common/quotedHistory';
import { isText } from 'domhandler';
import { adopt, textOf, wrapped } from './tree.js';

const BREAKS_LINE = /^(br|hr|p|div|blockquote|pre|table|tr|li|h[1-6])$/;
const MARK = { 'data-quoted': '' };

/** The text as a plain mail would have it, each line with the node in which it starts. */
function linesOf(root) {
  const lines = [];
  let line = null;

  function visit(node, quoted) {
    if (isText(node)) {
      if (!line && node.data.trim()) lines.push((line = { node, text: quoted ? '> ' : '' }));
      if (line) line.text += node.data;
      return;
    }
    const breaks = BREAKS_LINE.test(node.name);
    if (breaks) line = null;
    // Editors also use a bare blockquote just to indent.
    const cites =
      node.name === 'blockquote' &&
      /cite|quote/i.test(`${node.attribs.type} ${node.attribs.class}`);
    for (const child of node.children) visit(child, quoted || cites);
    if (breaks) line = null;
  }

  visit(root, false);
  return lines;
}

const holdsImage = (node) => node.name === 'img' || Boolean(node.children?.some(holdsImage));
const isBlank = (node) => !textOf(node).trim() && !holdsImage(node);

function marked(node) {
  if (isText(node)) return node.data.trim() ? wrapped(node, MARK) : node;
  Object.assign(node.attribs, MARK);
  return node;
}

/** Marks everything from the start of a reply's quoted history with `data-quoted`. */
export function markHistory(root) {
  const lines = linesOf(root);
  let node = lines[historyStart(lines.map(({ text }) => text.replace(/\s+/g, ' ')))]?.node;
  let whole = true;

  while (node && node !== root) {
    const { parent } = node;
    const at = parent.children.indexOf(node);
    // Empty lines and rules just above the history go with it.
    const lastKept = whole
      ? parent.children.findLastIndex((child, index) => index < at && !isBlank(child))
      : at;
    whole = lastKept < 0;
    if (!whole)
      adopt(
        parent,
        parent.children.map((child, index) => (index > lastKept ? marked(child) : child)),
      );
    node = parent;
  }
}
