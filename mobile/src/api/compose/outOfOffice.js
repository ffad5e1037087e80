import { useQuery } from '@tanstack/react-query';
import { useFailed, useWaiting, useWrite } from '../outbox/hooks';
import { useSession } from '../session/context';

const KEY = ['outOfOffice'];
const PATH = '/me/out-of-office';

export const outOfOfficeWrites = {
  setOutOfOffice: {
    topic: 'outOfOffice',
    authored: true,
    lane: () => 'outOfOffice',
    replacesFailed: () => true,
    send: ({ http }, setting) => http.put(PATH, setting),
    settle: ({ queryClient }, saved) => queryClient.setQueryData(KEY, saved),
  },
};

export const outOfOfficeQuery = ({ http }) => ({ queryKey: KEY, queryFn: () => http.get(PATH) });

export function useOutOfOffice() {
  const waiting = useWaiting('setOutOfOffice').findLast(({ error }) => !error)?.payload;
  return useQuery({
    ...outOfOfficeQuery(useSession()),
    select: (saved) => waiting ?? saved,
  });
}

export const useSetOutOfOffice = () => useWrite('setOutOfOffice');
export const useFailedOutOfOffice = () => useFailed('setOutOfOffice');
