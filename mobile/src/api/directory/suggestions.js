import { withoutRepeats } from '@turna/common/addresses';
import { nameFilter, nameKey } from '@turna/common/turkish';
import { useMemo } from 'react';
import { useDirectory } from './hooks';

const MOST_SUGGESTIONS = 5;

const searchable = ({ name, email }) => ({ name, email, key: nameKey(`${name ?? ''} ${email}`) });

function useKnownAddresses() {
  const colleagues = useDirectory().data?.active;
  return useMemo(() => withoutRepeats(colleagues ?? []).map(searchable), [colleagues]);
}

/** The Addresses that `typed` could mean, without those already `chosen`. Names that start with it come first. */
export function useAddressSuggestions(typed, chosen) {
  const known = useKnownAddresses();
  const start = nameKey(typed);
  if (!start.trim()) return [];
  const matches = nameFilter(typed);
  const taken = new Set(chosen.map(({ email }) => email));
  return known
    .filter(({ key, email }) => matches(key) && !taken.has(email))
    .sort((left, right) => right.key.startsWith(start) - left.key.startsWith(start))
    .slice(0, MOST_SUGGESTIONS)
    .map(({ name, email }) => ({ name, email }));
}
