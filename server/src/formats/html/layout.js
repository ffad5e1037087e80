import { pixelsOf } from './cascade.js';
import { isFill, lookAlike } from './colours.js';

// What a 360 px phone has left inside its margins.
const NARROWEST_PAGE = 300;
const SHRINKS_BY_ITSELF = ['img', 'td', 'th', 'col'];

const needsPaper = ({ style, forcesColour, removed }) =>
  !removed &&
  (forcesColour ||
    [style['background-color'], style['background-image']].some(
      (fill) => isFill(fill) && !lookAlike(fill, 'white'),
    ));

/**
 * Marks a mail whose colours work only on white with `data-paper`, and each box that is wider
 * than a phone with `data-wide`.
 */
export function markLayout(root, elements) {
  if (elements.some(needsPaper)) root.attribs['data-paper'] = '';
  for (const element of elements) {
    const width = ['width', 'min-width']
      .map((property) => pixelsOf(element, property))
      .find((pixels) => pixels > NARROWEST_PAGE);
    if (!width || SHRINKS_BY_ITSELF.includes(element.name)) continue;
    element.attribs['data-wide'] = '';
    element.attribs.style = `--width:${Math.round(width)}px;${element.attribs.style}`;
  }
}
