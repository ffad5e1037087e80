import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useWaiting, useWrite } from '../outbox/hooks';
import { useSession } from '../session/context';
import { todayKey, withTodoChange } from './writes';

export function useToday() {
  const { http } = useSession();
  const waiting = useWaiting('changeTodo');
  return useQuery({
    queryKey: todayKey,
    queryFn: () => http.get('/today'),
    select: useCallback(
      (today) => waiting.reduce((shown, { payload }) => withTodoChange(shown, payload), today),
      [waiting],
    ),
  });
}

export function useRegenerateSummary() {
  const { http, queryClient } = useSession();
  return useMutation({
    mutationFn: () => http.post('/today/regenerate'),
    onSuccess: (today) => queryClient.setQueryData(todayKey, today),
  });
}

export const useChangeTodo = () => useWrite('changeTodo');
