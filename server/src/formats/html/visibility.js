import { isText } from 'domhandler';
import { isClear, isFill, lookAlike } from './colours.js';
import { adopt, wrapped } from './tree.js';

const PAGE = { removed: false, tiny: false, faint: false, colour: 'black', background: 'white' };
const OFF_THE_PAGE = -500;

function isRemoved({ style, attribs }) {
  const flat = ['height', 'max-height', 'width', 'max-width'].some(
    (size) => parseFloat(style[size]) <= 1,
  );
  return (
    'hidden' in attribs ||
    style.display === 'none' ||
    ['hidden', 'collapse'].includes(style.visibility) ||
    parseFloat(style.opacity) < 0.1 ||
    (flat && style.overflow === 'hidden') ||
    ['text-indent', 'margin-left', 'margin-top'].some(
      (shift) => parseFloat(style[shift]) < OFF_THE_PAGE,
    )
  );
}

// Layouts set font-size:0 on a wrapper and a real size inside it, so size is inherited, not final.
function isTiny(size, inherited) {
  if (!size || /\d(em|%)$/.test(size)) return inherited || parseFloat(size) === 0;
  return parseFloat(size) < (size.endsWith('rem') ? 0.2 : 3);
}

function sightOf(element, parent) {
  const { style } = element;
  const fill = [style['background-image'], style['background-color']].find(isFill);
  const colour = style.color ?? parent.colour;
  const background = fill ?? parent.background;
  return {
    removed: parent.removed || isRemoved(element),
    tiny: isTiny(style['font-size'], parent.tiny),
    faint: style.color || fill ? isClear(colour) || lookAlike(colour, background) : parent.faint,
    colour,
    background,
  };
}

/** Wraps the text that a reader would not see in `<span data-unseen>`, and tells each element whether it is `removed`. */
export function markUnseen(element, around = PAGE) {
  const sight = sightOf(element, around);
  element.removed = sight.removed;
  for (const child of element.children) if (!isText(child)) markUnseen(child, sight);
  if (!(sight.removed || sight.tiny || sight.faint)) return;
  const marked = (child) =>
    isText(child) && child.data.trim() ? wrapped(child, { 'data-unseen': '' }) : child;
  adopt(element, element.children.map(marked));
}
