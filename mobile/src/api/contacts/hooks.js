import { useQuery } from '@tanstack/react-query';
import { colleagueAsContact } from '@turna/common/contacts';
import { useCallback, useMemo } from 'react';
import { useDirectory } from '../directory/hooks';
import { useWaiting } from '../outbox/hooks';
import { useMe } from '../profile/hooks';
import { useSession } from '../session/context';
import { withWaiting } from './effects';
import { bookQuery, groupsQuery } from './queries';

const NO_GROUPS = [];

/** The organisation's groups, in Turkish order. */
export const useContactGroups = () => useQuery(groupsQuery(useSession())).data ?? NO_GROUPS;

/** A query of the external contacts that the user sees, in Turkish order. */
export function useExternalContacts() {
  const waiting = useWaiting('saveContact', 'removeContact');
  return useQuery({
    ...bookQuery(useSession()),
    select: useCallback(({ items }) => waiting.reduce(withWaiting, items), [waiting]),
  });
}

/** A query of the colleagues, as contacts. */
export function useInternalContacts() {
  const { data: directory, error, refetch } = useDirectory();
  const groups = useContactGroups();
  const data = useMemo(
    () => directory?.active.map((colleague) => colleagueAsContact(colleague, groups)),
    [directory, groups],
  );
  return { data, error, refetch };
}

/** `save(details)` adds a contact, or with an `id` replaces it. Both resolve to the id once the write is on the device. */
export function useContactWrites() {
  const { outbox, services } = useSession();
  const ownerId = useMe().id;

  const write = async (kind, payload) => ((await outbox.add(kind, payload)) ? payload.id : null);

  return {
    save: ({ id = services.newId(), ...details }) =>
      write('saveContact', { ...details, id, ownerId }),
    remove: (id) => write('removeContact', { id }),
  };
}
