import { nameKey } from '@turna/common/turkish';
import { likenessOf, siteOf } from './domains.js';
import { ROLES } from './words.js';

/** "DEMİR, Ayşe" and "Ayse Demir" are one name. One word, or a role such as "Destek Ekibi", is nobody's. */
function personalName(name) {
  const words = nameKey(name ?? '')
    .trim()
    .split(' ');
  return words.length > 1 && !words.some((word) => ROLES.has(word)) ? words.sort().join(' ') : null;
}

const described = (address) => ({
  ...address,
  site: siteOf(address.email),
  person: personalName(address.name),
});

function imitatedSite(sender, known) {
  const atSameDomain = ({ site }) => site.domain === sender.site.domain;
  if (known.some((other) => atSameDomain(other) && other.trusted)) return undefined;
  // Of two like domains, the one that came first is taken for the real one.
  const own = known.findIndex(atSameDomain);
  return (own < 0 ? known : known.slice(0, own)).find(({ site }) => likenessOf(sender.site, site));
}

function namesakeOf(sender, known) {
  const atSameParty = ({ site }) => site.party === sender.site.party;
  // Two firms that the user deals with can each have a Mehmet Yılmaz.
  if (known.find(atSameParty)?.chosen) return undefined;
  const namesake = known.find(
    ({ person, email }) =>
      (person && person === sender.person) || email === sender.name?.toLowerCase(),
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
  const sender = described(from);
  const known = knownAddresses.map(described);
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
