import { useQuery } from '@tanstack/react-query';
import { useSession } from '../session/context';
import { directoryQuery } from './queries';

function withLookup({ items }) {
  const people = items.map((colleague) => ({ ...colleague, name: colleague.displayName }));
  return {
    active: people.filter(({ disabled }) => !disabled),
    byId: new Map(people.map((person) => [person.id, person])),
  };
}

/** Its data is `{ active, byId }`. Each colleague is also an Address; `byId` knows those who have left, too. */
export function useDirectory() {
  return useQuery({ ...directoryQuery(useSession()), select: withLookup });
}
