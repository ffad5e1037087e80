import { domainToUnicode } from 'node:url';
import { domainOf } from '@turna/common/addresses';
import { fold } from '@turna/common/turkish';
import { distance } from 'fastest-levenshtein';
import { parse } from 'tldts';
import { setOf, wordLists } from '../text/phrases.js';

const SHARED_MAIL = setOf(wordLists('fraud').sharedMail);
// Registered mail: each provider's domain holds thousands of firms.
const KEP = 'kep.tr';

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

/** What a name reads as at a glance. */
export const shapeOf = (name) => fold(name).replace(ANY_TWIN, (twin) => LETTER_OF.get(twin));

const FIRM_SHAPES = new Set(wordLists('fraud').firmWords.entries.map(shapeOf));

/** A host's registered `domain`, that domain's `name` without its suffix, and the `shape` that the name reads as. */
export function siteOf(host) {
  const parsed = parse(domainToUnicode(host));
  const name = parsed.domainWithoutSuffix ?? host;
  return {
    domain: parsed.domain ?? host,
    subdomain: parsed.subdomain,
    name,
    shape: shapeOf(name),
    free: SHARED_MAIL.has(name) || parsed.publicSuffix === KEP,
  };
}

/** Who stands behind an address: its domain, or at a free mail service the address itself. */
export const partyOf = (email, site = siteOf(domainOf(email))) => (site.free ? email : site.domain);

function isSwapOf(name, other) {
  const at = [...name].findIndex((letter, index) => letter !== other[index]);
  return other === name.slice(0, at) + name[at + 1] + name[at] + name.slice(at + 2);
}

const addsWordTo = (known, { shape }) =>
  `-${shape}-`.includes(`-${known.shape}-`) ||
  (shape.startsWith(known.shape) && FIRM_SHAPES.has(shape.slice(known.shape.length)));

const isNear = (site, known) =>
  known.name.length >= SHORTEST_NEAR_NAME &&
  (distance(site.name, known.name) === 1 ||
    isSwapOf(site.name, known.name) ||
    addsWordTo(known, site));

/**
 * 'disguised' if a site reads as the known one (mue11er for mueller); 'near' if it is a slip of
 * the finger, an added word or another suffix away, or starts with it, as honest domains also can.
 */
export function likenessOf(site, known) {
  if (site.domain === known.domain || site.free) return undefined;
  if (site.name === known.name) return 'near';
  if (site.shape === known.shape) return 'disguised';
  const isPrefixed = `.${site.subdomain}.`.includes(`.${known.domain}.`);
  return isPrefixed || isNear(site, known) ? 'near' : undefined;
}
