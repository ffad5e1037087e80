import { useQuery } from '@tanstack/react-query';
import { useSession } from '../session/context';
import { chatKeys } from './keys';

/**
 * `[text, keep]` for what is half-typed in a channel or a thread. It is held in the cache,
 * so it outlasts a restart and goes with the session.
 */
export function useKeptDraft(placeId) {
  const { queryClient } = useSession();
  const queryKey = chatKeys.draft(placeId);
  const { data = '' } = useQuery({
    queryKey,
    queryFn: () => queryClient.getQueryData(queryKey) ?? '',
    staleTime: 'static',
  });
  return [data, (text) => queryClient.setQueryData(queryKey, text)];
}
