import { domainOf } from '@turna/common/addresses';
import { nameKey } from '@turna/common/turkish';
import { setOf, wordLists } from '../text/phrases.js';
import { remembering } from '../text/words.js';
import { likenessOf, partyOf, shapeOf, siteOf } from './domains.js';

const ROLES = setOf(wordLists('fraud').roles);
const HONORIFICS = setOf(wordLists('fraud').honorifics);
// What people put after their name: a title, a firm or an address.
const ADDITION = /(?<=\S) ?([|([<·]| [-–—/] ).*/;
// Each new sender is compared with the same thousands of people.
const MOST_REMEMBERED = 30_000;

/**
 * "DEMİR, Ayşe" and "Dr. Ayse Demir | Genel Müdür" are one name. One word, or a role such as
 * "Destek Ekibi", is nobody's.
 */
const personalName = remembering((name) => {
  const words = nameKey((name ?? '').replace(/\p{Cf}/gu, '').replace(ADDITION, ''))
    .split(' ')
    .filter((word) => word && !HONORIFICS.has(word));
  const isPersonal = words.length > 1 && !words.some((word) => ROLES.has(word));
  return isPersonal ? shapeOf(words.join(' ')).split(' ').sort().join(' ') : null;
}, MOST_REMEMBERED);

const knownSite = remembering(siteOf, MOST_REMEMBERED);

function described({ name, email, colleague, chosen, trusted }) {
  const site = knownSite(domainOf(email));
  return { name, email, colleague, chosen, trusted, site, party: partyOf(email, site) };
}

function imitatedSite(sender, known) {
  const atSameDomain = ({ site }) => site.domain === sender.site.domain;
  if (known.some((other) => atSameDomain(other) && other.trusted)) return undefined;
  // Of two like domains, the one that came first is taken for the real one.
  const own = known.findIndex(atSameDomain);
  return (own < 0 ? known : known.slice(0, own)).find(({ site }) => likenessOf(sender.site, site));
}

function namesakeOf(sender, known) {
  const atSameParty = ({ party }) => party === sender.party;
  const person = personalName(sender.name);
  const shownAddress = sender.name?.toLowerCase().match(/[\w.+-]+@[\w.-]+/)?.[0];
  // Two firms that the user deals with can each have a Mehmet Yılmaz.
  if (known.find(atSameParty)?.chosen) return undefined;
  const namesake = known.find(
    ({ name, email }) => (person && person === personalName(name)) || email === shownAddress,
  );
  return namesake && !atSameParty(namesake) ? namesake : undefined;
}

/**
 * Whom a sender may be posing as: `[{ kind, known, sure }]`.
 *
 * `knownAddresses` are `{ name, email, colleague, chosen, trusted }`, longest known first. One is
 * `chosen` if the user saved it or wrote to it, and `trusted` if it passed this check or theirs.
 */
export function findImpersonation(from, knownAddresses) {
  if (knownAddresses.find(({ email }) => email === from.email)?.chosen) return [];
  const [sender, ...known] = [from, ...knownAddresses].map(described);
  const imitated = imitatedSite(sender, known);
  const namesake = namesakeOf(sender, known);

  const signs = [];
  if (imitated) {
    const disguised = likenessOf(sender.site, imitated.site) === 'disguised';
    const sure = Boolean(disguised || namesake || imitated.colleague);
    signs.push({ kind: 'lookAlikeDomain', known: imitated.site.domain, sure });
  }
  if (namesake) signs.push({ kind: 'knownName', known: namesake.email, sure: Boolean(imitated) });
  return signs;
}
