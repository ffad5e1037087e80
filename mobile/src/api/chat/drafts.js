// What is half-written in a channel or a thread is held in the cache,
// so it outlasts a restart and goes with the session.
import { useQuery } from '@tanstack/react-query';
import { useSession } from '../session/context';
import { chatKeys } from './keys';

function useKept(queryKey, nothing) {
  const { queryClient } = useSession();
  const { data = nothing } = useQuery({
    queryKey,
    queryFn: () => queryClient.getQueryData(queryKey) ?? nothing,
    staleTime: 'static',
  });
  return [data, (change) => queryClient.setQueryData(queryKey, change)];
}

/** Gives `[text, keep]`. */
export const useKeptDraft = (placeId) => useKept(chatKeys.draft(placeId), '');

export function useKeptFiles(placeId) {
  const [files, change] = useKept(chatKeys.draftFiles(placeId), []);
  return {
    files,
    add: (more) => change((held = []) => [...held, ...more]),
    drop: (gone) => change((held) => held.filter(({ id }) => !gone.some((file) => file.id === id))),
  };
}
