import { isEmail } from '@turna/common/addresses';
import { nameKey } from '@turna/common/turkish';
import { useMemo } from 'react';
import { useExternalContacts, useInternalContacts } from '../contacts/hooks';

function emailOf(name, contacts) {
  if (isEmail(name)) return name;
  const key = `${nameKey(name)} `;
  const bearers = contacts.filter(
    (contact) => contact.searchKey.startsWith(key) && `${nameKey(contact.name)} `.startsWith(key),
  );
  return bearers.length === 1 ? bearers[0].emails[0] : undefined;
}

/**
 * Gives a to-do's people as `{ name, email? }`. A name is looked up in the to-do's source, then
 * among colleagues and contacts; one that several bear has no address.
 */
export function useTodoPeople() {
  const colleagues = useInternalContacts().data;
  const external = useExternalContacts().data;
  const contacts = useMemo(
    () => [...(colleagues ?? []), ...(external ?? [])],
    [colleagues, external],
  );
  return ({ people, addresses = [] }) =>
    people.map(
      (name) =>
        addresses.find((address) => address.name === name) ?? {
          name,
          email: emailOf(name, contacts),
        },
    );
}
