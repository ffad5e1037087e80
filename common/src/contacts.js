import { nameKey } from './turkish.js';

const PHONE_LIKE = /^[\s()+.-]*(\d[\s().-]*){3,}$/;

/** What a search looks through. The server stores it, so that no phone has to fold a whole address book. */
export const searchKeyOf = ({ name, company, title, emails, phones }) =>
  nameKey([name, company, title, ...emails, ...phones].join(' '));

/** The pieces that a search key must all hold: the starts of words, or any stretch of a phone number. */
export function searchTermsOf(typed) {
  if (PHONE_LIKE.test(typed)) return [typed.replace(/\D/g, '').replace(/^0{1,2}(?=[1-9])/, '')];
  return nameKey(typed).match(/ \S+/g) ?? [];
}

export function searchContacts(contacts, typed) {
  const terms = searchTermsOf(typed);
  return contacts.filter(({ searchKey }) => terms.every((term) => searchKey.includes(term)));
}

/** A colleague in the shape of a Contact. */
export function colleagueAsContact({ id, displayName, title, email, phone }, groups) {
  const details = {
    name: displayName,
    company: null,
    title,
    notes: null,
    emails: [email],
    phones: phone ? [phone] : [],
    groupIds: groups
      .filter(({ colleagueIds }) => colleagueIds.includes(id))
      .map((group) => group.id),
    shared: true,
  };
  return { id, kind: 'internal', ownerId: null, ...details, searchKey: searchKeyOf(details) };
}

/** Other contacts who may be the same person, each with what it has in `common`: 'email', 'phone' or 'name'. */
export function findDuplicates({ id, name, emails, phones }, contacts) {
  const ownName = nameKey(name);
  const signs = {
    email: (other) => other.emails.some((email) => emails.includes(email)),
    name: (other) =>
      ownName !== ' ' && other.searchKey.startsWith(ownName) && nameKey(other.name) === ownName,
    phone: (other) => other.phones.some((phone) => phones.includes(phone)),
  };
  const seen = new Set([id]);
  return Object.entries(signs).flatMap(([common, shows]) =>
    contacts
      .filter((other) => shows(other) && !seen.has(other.id) && seen.add(other.id))
      .map((contact) => ({ contact, common })),
  );
}
