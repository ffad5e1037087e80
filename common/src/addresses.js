import { email as emailField } from './schemas/fields.js';
import { oneLine } from './text.js';

// One entry of a list: separators count only outside quotes and angle brackets.
const ENTRY = /(?:"[^"]*"|<[^<>]*>|[^,;\n\t])+/g;
const NAMED = /([^<>]*)<([^<>]*)>/g;

export const isEmail = (text) => emailField.safeParse(text).success;

function toAddress(name, text) {
  const email = oneLine(text).replace(/^mailto:|^'(?=.*'$)|(?<=^'.*)'$/gi, '');
  return {
    name: oneLine(name).replace(/^["']+|["']+$/g, '') || null,
    email: isEmail(email) ? email.toLowerCase() : email,
  };
}

function addressesIn(entry) {
  const named = [...entry.matchAll(NAMED)].map(([, name, email]) => toAddress(name, email));
  const rest = entry.replace(NAMED, '').trim();
  const words = rest.split(/\s+/);
  const bare = words.every((word) => word.includes('@')) ? words : [rest];
  return [...named, ...bare.map((email) => toAddress('', email))];
}

/** The first of each address, whatever its letter case. */
export function withoutRepeats(addresses) {
  const seen = new Set();
  return addresses.filter(
    ({ email }) => !seen.has(email.toLowerCase()) && seen.add(email.toLowerCase()),
  );
}

/**
 * Addresses as people type or paste them: `"Koç, Selin" <selin@a.example>; b@c.example`.
 * What is no address is kept as one all the same, so that it can be shown as wrong.
 */
export const parseAddresses = (text) =>
  withoutRepeats((text.match(ENTRY) ?? []).flatMap(addressesIn).filter(({ email }) => email));
