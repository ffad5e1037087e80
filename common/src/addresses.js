import punycode from 'punycode.js';
import { email as emailField } from './schemas/fields.js';
import { oneLine } from './text.js';

// One entry of a list: separators count only outside quotes and angle brackets.
const ENTRY = /(?:"[^"]*"|<[^<>]*>|[^,;\n\t])+/g;
const WORD = /"[^"]*"|<[^<>]*>|\S[^\s<]*/g;
// No Bcc: a link must not add a reader whom the writer could overlook.
const MAILTO_FIELDS = ['to', 'cc', 'subject', 'body'];

export const isEmail = (text) => emailField.safeParse(text).success;

export const domainOf = (email) => email.slice(email.lastIndexOf('@') + 1);

/** name+anything@domain is name@domain's mail. */
export const withoutTag = (email) => email.replace(/\+[^@]*(?=@)/, '');

// Shown as xn-- from then on, so that a slip such as gmaıl.com cannot pass for the real name.
const withAsciiDomain = (text) =>
  text.replace(/(?<=@)[\p{L}\p{M}\d.-]+$/u, (domain) =>
    punycode.toASCII(domain.normalize('NFKC').replaceAll('İ', 'i').toLowerCase()),
  );

function toAddress(name, text) {
  const typed = oneLine(text).replace(/^mailto:|^'(?=.*'$)|(?<=^'.*)'$/gi, '');
  const email = withAsciiDomain(typed);
  return {
    name: oneLine(name).replace(/^["']+|["']+$/g, '') || null,
    email: isEmail(email) ? email.toLowerCase() : typed,
  };
}

// A one-line field turns pasted line breaks into spaces, so an entry can still hold several.
function addressesIn(entry) {
  const addresses = [];
  let words = [];
  for (const word of entry.match(WORD) ?? []) {
    const before = words.join(' ');
    if (/^<.*>$/.test(word)) addresses.push(toAddress(before, word.slice(1, -1)));
    // "selin koc@a.example" is a slip, not Selin at another address.
    else if (/^(?!").*@/.test(word)) addresses.push(toAddress('', `${before} ${word}`));
    else {
      words.push(word);
      continue;
    }
    words = [];
  }
  return [...addresses, toAddress('', words.join(' '))];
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

/** Addresses as `parseAddresses` reads them. */
export const formatAddresses = (addresses) =>
  addresses
    .map(({ name, email }) =>
      name && name !== email ? `"${name.replaceAll('"', '')}" <${email}>` : email,
    )
    .join(', ');

/** The `to`, `cc`, `subject` and `body` that a mailto: link gives (RFC 6068). */
export function readMailto(link) {
  const [, path, query] = link.match(/^mailto:([^?]*)\??(.*)$/is);
  // Here a plus is a plus, not a space.
  const pairs = new URLSearchParams(`to=${path}&${query}`.replaceAll('+', '%2B'));
  const fields = {};
  for (const [key, value] of pairs) {
    const name = key.toLowerCase();
    if (value && MAILTO_FIELDS.includes(name))
      fields[name] = name in fields ? `${fields[name]},${value}` : value;
  }
  return fields;
}
