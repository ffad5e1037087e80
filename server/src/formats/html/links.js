import { domainToASCII } from 'node:url';
import { withoutTracking } from '@turna/common/links';
import { isText } from 'domhandler';
import { parse } from 'tldts';

const LONGEST_TEXT = 500;
const OPENABLE = ['http:', 'https:', 'mailto:', 'tel:'];
const WITHOUT_SCHEME = /^\s*(\/\/|(?=www\.))/i;
const HOST_IN_TEXT =
  /(https?:\/\/|(?<![\p{L}\d-]\.?))((?:[\p{L}\d-]+\.)+\p{L}{2,})(?![\p{L}\d])([\w.-]*@)?/giu;
const BLOCK = /^(br|div|p|h\d|li|td|th)$/;
// Endings of files that are also those of sites.
const FILE_ENDING = /\.(zip|mov|md|py|sh|ai|ps)$/;

const partsOf = (host) => parse(host, { allowPrivateDomains: true });

/** The part of a host name that has one owner: "ornek.com.tr" of "www.ornek.com.tr". */
export const siteOf = (host) => partsOf(host).domain ?? host;

function seenText(node) {
  if (isText(node)) return node.data;
  if (node.removed || 'data-unseen' in node.attribs) return '';
  const text = node.children.map(seenText).join('');
  const standsApart = BLOCK.test(node.name) && !/inline|contents/.test(node.style.display);
  return standsApart ? ` ${text} ` : text;
}

function sitesNamedIn(link) {
  const text = seenText(link)
    .replace(/\p{Cf}/gu, '')
    .replaceAll('İ', 'i')
    .trim()
    .slice(0, LONGEST_TEXT);
  return [...text.matchAll(HOST_IN_TEXT)].flatMap(([, scheme, written, beforeAt]) => {
    const host = domainToASCII(written);
    const isBareSite = !beforeAt && partsOf(host).isIcann && !FILE_ENDING.test(host);
    return scheme || host.startsWith('www.') || isBareSite ? siteOf(host) : [];
  });
}

/**
 * Takes the tracking parameters off a link. One whose text names another site than it leads to
 * gets `data-misleads`, holding the named site and the real host.
 */
export function cleanLink(link) {
  const { href = '', ...attributes } = link.attribs;
  const target = URL.parse(href.replace(WITHOUT_SCHEME, 'https://'));
  link.attribs = attributes;
  if (!OPENABLE.includes(target?.protocol)) return;
  link.attribs.href = withoutTracking(target.href);
  if (!target.hostname) return;
  const other = sitesNamedIn(link).find((site) => site !== siteOf(target.hostname));
  if (other) link.attribs['data-misleads'] = `${other} ${target.hostname}`;
}
