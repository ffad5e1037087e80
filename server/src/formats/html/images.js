import { hash } from 'node:crypto';
import { unescape } from 'node:querystring';
import { mailLimits } from '@turna/common/limits';
import { storable } from '@turna/common/text';
import { isPixel, isPixelBox, trackerAt } from './trackers.js';

const LONGEST_ADDRESS = 4000;
const EMBEDDED = /^data:(image\/(?:png|jpe?g|gif|webp|bmp));base64,/i;
const UNSETTLED = /var\(--background-(\d+)\)/g;

function remoteUrl(address) {
  const url =
    address.length <= LONGEST_ADDRESS && URL.parse(address.replace(/^\s*\/\//, 'https://'));
  return ['http:', 'https:'].includes(url?.protocol) ? url : null;
}

/** Takes every image address out of a mail, and keeps what the server needs to know of each. */
export function collectImages() {
  const remote = [];
  const backgrounds = [];
  const trackerOwners = new Map();
  const contentIds = new Set();
  const embedded = new Map();

  function isTracker(url, unseen) {
    const owner = trackerAt(url, unseen);
    if (owner && trackerOwners.size < mailLimits.remoteImages) trackerOwners.set(url.href, owner);
    return Boolean(owner);
  }

  /** The image's place in the list that the proxy may fetch from; -1 if the list is full. */
  function numberOf({ href }) {
    if (!remote.includes(href) && remote.length < mailLimits.remoteImages) remote.push(href);
    return remote.indexOf(href);
  }

  function judgeBackgrounds(css, unseen) {
    for (const [, index] of css.matchAll(UNSETTLED)) {
      const url = backgrounds[index];
      if (url && !isTracker(url, unseen)) numberOf(url);
    }
  }

  // A pasted picture becomes a part like any inline image, which keeps the body small.
  function contentIdOf(source) {
    if (/^cid:/i.test(source)) return storable(unescape(source.slice('cid:'.length)));
    const [opening, mimeType] = source.match(EMBEDDED) ?? [];
    if (!opening || embedded.size >= mailLimits.remoteImages) return undefined;
    const contentId = `${hash('sha1', source)}@turna`;
    const content = Buffer.from(source.slice(opening.length), 'base64');
    embedded.set(contentId, { contentId, mimeType, content });
    return contentId;
  }

  return {
    /** Leaves an `<img>` with a `cid:` source, a `data-image` number or neither. A tracker becomes an empty span. */
    rewrite(image) {
      const { src, srcset = '', ...attributes } = image.attribs;
      const source = src?.trim() || srcset.trim().split(/,?\s/)[0];
      const url = remoteUrl(source);
      const contentId = contentIdOf(source);
      image.attribs = attributes;
      if (contentId) {
        if (!image.removed) contentIds.add(contentId);
        attributes.src = `cid:${contentId}`;
      } else if (url && isTracker(url, isPixel(image))) {
        Object.assign(image, { name: 'span', attribs: {} });
      } else if (url && numberOf(url) >= 0) {
        attributes['data-image'] = String(numberOf(url));
      }
    },

    /** What stands in a style for a background image, until it is `settled`. */
    cssValue(address) {
      const url = remoteUrl(address);
      return url ? `var(--background-${backgrounds.push(url) - 1})` : 'none';
    },

    /** Keeps the backgrounds that a reader can see. One that waits for a print or a forward is never fetched. */
    keepBackgrounds(elements, rulesForOtherWidths) {
      const judged = new Set();
      for (const element of elements) {
        for (const css of [element.style['background-image'], element.style['background-color']]) {
          if (css && !judged.has(css)) judgeBackgrounds(css, isPixelBox(element));
          judged.add(css);
        }
      }
      for (const { value } of rulesForOtherWidths.flatMap((rule) => rule.declarations))
        judgeBackgrounds(value, false);
    },

    /** The CSS with each kept background as a variable for the app to set. */
    settled: (css) =>
      css.replace(UNSETTLED, (_, index) => {
        const number = remote.indexOf(backgrounds[index]?.href);
        return number < 0 ? 'none' : `var(--image-${number},none)`;
      }),

    found() {
      const owners = [...trackerOwners.values()];
      return {
        remoteImages: remote,
        trackers: [...new Set(owners)].map((name) => ({
          name,
          count: owners.filter((owner) => owner === name).length,
        })),
        shownContentIds: contentIds,
        embeddedImages: [...embedded.values()],
      };
    },
  };
}
