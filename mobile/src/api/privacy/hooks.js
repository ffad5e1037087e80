import { useQuery } from '@tanstack/react-query';
import { useSession } from '../session/context';

export function usePrivacyReport() {
  const { http } = useSession();
  return useQuery({
    queryKey: ['privacy'],
    queryFn: ({ signal }) => http.get('/privacy', { signal }),
    staleTime: 0,
  });
}
