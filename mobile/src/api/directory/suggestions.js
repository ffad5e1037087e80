import { withoutRepeats } from '@turna/common/addresses';
import { searchContacts } from '@turna/common/contacts';
import { nameFilter, nameKey } from '@turna/common/turkish';
import { useMemo } from 'react';
import { useExternalContacts } from '../contacts/hooks';
import { useDirectory } from './hooks';

const MOST_SUGGESTIONS = 5;
const MOST_CONTACTS = 50;

const searchable = ({ name, email, company }) => ({
  name,
  email,
  key: nameKey([name, email, company].join(' ')),
});

function useKnownAddresses() {
  const colleagues = useDirectory().data?.active;
  return useMemo(() => withoutRepeats(colleagues ?? []).map(searchable), [colleagues]);
}

// The server's search keys narrow a large address book down first: folding all of it would stall typing.
const contactAddressesFor = (contacts, typed, start) =>
  searchContacts(contacts, typed)
    .filter(({ emails }) => emails.length > 0)
    .sort((left, right) => right.searchKey.startsWith(start) - left.searchKey.startsWith(start))
    .slice(0, MOST_CONTACTS)
    .flatMap(({ name, company, emails }) =>
      emails.map((email) => searchable({ name, email, company })),
    );

/** The Addresses that `typed` could mean, without those already `chosen`. Names that start with it come first. */
export function useAddressSuggestions(typed, chosen) {
  const known = useKnownAddresses();
  const { data: contacts = [] } = useExternalContacts();
  const start = nameKey(typed);
  if (!start.trim()) return [];
  const matches = nameFilter(typed);
  const taken = new Set(chosen.map(({ email }) => email));
  const offered = [...known, ...contactAddressesFor(contacts, typed, start)];
  return withoutRepeats(offered.filter(({ key, email }) => matches(key) && !taken.has(email)))
    .sort((left, right) => right.key.startsWith(start) - left.key.startsWith(start))
    .slice(0, MOST_SUGGESTIONS)
    .map(({ name, email }) => ({ name, email }));
}
