import sanitizeHtml from 'sanitize-html';

const LOOKS = 'style dir align valign width height bgcolor color face size border'.split(' ');
const TABLES = 'cellpadding cellspacing colspan rowspan'.split(' ');
const MAY_LOAD = /url|image|var\(|\\/i;

const inertStyle = (style = '') =>
  style
    .split(';')
    .filter((declaration) => !MAY_LOAD.test(declaration))
    .join(';');

/**
 * HTML with a stored mail quoted in it, for other people's programs. Nothing in it loads from
 * elsewhere, so a tracker is not passed on; the only images left are those in `contentIds`.
 */
export function cleanOutgoingHtml({ html, contentIds }) {
  const isCarried = (src = '') =>
    src.startsWith('data:image/') || contentIds.some((id) => src === `cid:${id}`);

  return sanitizeHtml(html, {
    allowedTags: [...sanitizeHtml.defaults.allowedTags, 'img', 'font', 'center', 'del', 'strike'],
    allowedAttributes: {
      '*': [...LOOKS, ...TABLES, 'start', 'type', 'data-unseen'],
      a: ['href'],
      img: ['src', 'alt'],
    },
    allowedSchemesByTag: { img: ['cid', 'data'] },
    transformTags: {
      '*': (tagName, attribs) => ({
        tagName,
        attribs: { ...attribs, style: inertStyle(attribs.style) },
      }),
    },
    // The writer never saw hidden text, and so does not send it.
    exclusiveFilter: ({ tag, attribs }) =>
      'data-unseen' in attribs || (tag === 'img' && !isCarried(attribs.src)),
  });
}
