import { domainToASCII } from 'node:url';
import { withoutTracking } from '@turna/common/links';
import { isText } from 'domhandler';
import { parse } from 'tldts';

const LONGEST_TEXT = 500;
const OPENABLE = ['http:', 'https:', 'mailto:', 'tel:'];
const HOST_IN_TEXT = /(https?:\/\/)?(?:[\p{L}\d-]+\.)+\p{L}{2,}(?![\p{L}\d]|[\w.-]*@)/giu;
// Endings of files that are also those of sites.
const FILE_ENDING = /\.(zip|mov|md|py|sh|ai|ps)$/;

const partsOf = (host) => parse(host, { allowPrivateDomains: true });

/** The part of a host name that has one owner: "ornek.com.tr" of "www.ornek.com.tr". */
export const siteOf = (host) => partsOf(host).domain ?? host;

function seenText(node) {
  if (isText(node)) return node.data;
  return node.removed || 'data-unseen' in node.attribs ? '' : node.children.map(seenText).join('');
}

function sitesNamedIn(link) {
  const text = seenText(link)
    .replace(/\p{Cf}/gu, '')
    .trim()
    .slice(0, LONGEST_TEXT);
  return [...text.matchAll(HOST_IN_TEXT)].flatMap(([written, scheme = '']) => {
    const host = domainToASCII(written.slice(scheme.length));
    const isSite =
      scheme || host.startsWith('www.') || (partsOf(host).isIcann && !FILE_ENDING.test(host));
    return isSite ? siteOf(host) : [];
  });
}

/**
 * Takes the tracking parameters off a link. One whose text names another site than it leads to
 * gets `data-misleads`, holding the named site and the real host.
 */
export function cleanLink(link) {
  const { href = '', ...attributes } = link.attribs;
  const target = URL.parse(href);
  link.attribs = attributes;
  if (!OPENABLE.includes(target?.protocol)) return;
  link.attribs.href = withoutTracking(target.href);
  if (!target.hostname) return;
  const other = sitesNamedIn(link).find((site) => site !== siteOf(target.hostname));
  if (other) link.attribs['data-misleads'] = `${other} ${target.hostname}`;
}
