import { domainToUnicode } from 'node:url';
import { fold } from '@turna/common/turkish';
import { distance } from 'fastest-levenshtein';
import { parse } from 'tldts';
import { domainOf } from '../../formats/addresses.js';
import { FREE_MAIL } from './words.js';

// Shorter names are one letter apart by chance.
const SHORTEST_NEAR_NAME = 6;

// Each Latin letter, with the digits, pairs and Cyrillic or Greek letters that pass for it.
const TWINS = {
  a: 'а α',
  c: 'с',
  d: 'cl ԁ',
  e: 'е 3',
  k: 'к κ',
  l: '1 i і ι ӏ',
  m: 'rn',
  o: '0 о ο',
  p: 'р ρ',
  s: '5 ѕ',
  v: 'ν',
  w: 'vv',
  x: 'х',
  y: 'у',
};
const LETTER_OF = new Map(
  Object.entries(TWINS).flatMap(([letter, twins]) =>
    twins.split(' ').map((twin) => [twin, letter]),
  ),
);
const ANY_TWIN = new RegExp([...LETTER_OF.keys()].join('|'), 'g');

const shapeOf = (name) => fold(name).replace(ANY_TWIN, (twin) => LETTER_OF.get(twin));

/** A host's registered `domain`, that domain's `name` without its suffix, and the `shape` that the name reads as. */
export function siteOf(host) {
  const parsed = parse(domainToUnicode(host));
  const name = parsed.domainWithoutSuffix ?? host;
  return { domain: parsed.domain ?? host, name, shape: shapeOf(name), free: FREE_MAIL.has(name) };
}

/** Who stands behind an address: its domain, or at a free mail service the address itself. */
export const partyOf = (email, site = siteOf(domainOf(email))) => (site.free ? email : site.domain);

function isSwapOf(name, other) {
  const at = [...name].findIndex((letter, index) => letter !== other[index]);
  return other === name.slice(0, at) + name[at + 1] + name[at] + name.slice(at + 2);
}

const isNear = (name, known) =>
  known.length >= SHORTEST_NEAR_NAME &&
  (distance(name, known) === 1 || isSwapOf(name, known) || name.split('-').includes(known));

/**
 * 'disguised' if a site reads as the known one (mue11er for mueller); 'near' if it is a slip of
 * the finger, an added word or another suffix away, as honest domains also can be.
 */
export function likenessOf(site, known) {
  if (site.domain === known.domain || site.free) return undefined;
  if (site.name === known.name) return 'near';
  if (site.shape === known.shape) return 'disguised';
  return isNear(site.name, known.name) ? 'near' : undefined;
}
