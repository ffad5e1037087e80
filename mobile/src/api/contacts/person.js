import { withoutTag } from '@turna/common/addresses';
import { colleagueAsContact } from '@turna/common/contacts';
import { labelOf } from '@turna/common/people';
import { nameKey } from '@turna/common/turkish';
import { useDirectory } from '../directory/hooks';
import { useContactGroups, useExternalContacts } from './hooks';

const MISSING = { status: 404 };

function findColleague(directory, { id, email }) {
  if (id) return directory?.byId.get(id);
  return [...(directory?.byId.values() ?? [])].find((one) => one.email === withoutTag(email));
}

function findExternal(contacts = [], { id, email, name = '' }) {
  if (id) return contacts.find((contact) => contact.id === id);
  // Several people may write from one info@ address.
  const holders = contacts.filter(({ emails }) => emails.includes(email));
  return holders.find((contact) => nameKey(contact.name) === nameKey(name)) ?? holders[0];
}

/**
 * A query of whoever `{ id }` or `{ email, name? }` stands for, as a contact. A colleague also says
 * whether they are `disabled`, and an address that nobody has is of the kind 'unknown'.
 */
export function usePerson({ id, email: written = '', name }) {
  const email = written.toLowerCase();
  const sources = [useDirectory(), useExternalContacts()];
  const groups = useContactGroups();
  const [directory, contacts] = sources.map(({ data }) => data);

  const colleague = findColleague(directory, { id, email });
  if (colleague)
    return { data: { ...colleagueAsContact(colleague, groups), disabled: colleague.disabled } };
  const contact = findExternal(contacts, { id, email, name });
  if (contact) return { data: contact };

  const unanswered = sources.find(({ data }) => data === undefined);
  if (unanswered) return unanswered;
  if (id || !email) return { error: sources.some(({ isFetching }) => isFetching) ? null : MISSING };
  return {
    data: {
      kind: 'unknown',
      name: labelOf({ name, email }),
      emails: [email],
      phones: [],
      groupIds: [],
    },
  };
}
