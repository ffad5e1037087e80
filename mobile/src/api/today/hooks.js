import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useWaiting, useWrite } from '../outbox/hooks';
import { useSession } from '../session/context';
import { todayEffects } from './effects';
import { todayKey, todayQuery } from './queries';

export function useToday() {
  const waiting = useWaiting(...Object.keys(todayEffects));
  return useQuery({
    ...todayQuery(useSession()),
    select: useCallback(
      (today) =>
        waiting.reduce((shown, { kind, payload }) => todayEffects[kind](shown, payload), today),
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

/** `add(fields)`, `edit(todo, fields)`, and `mark(todo, { done })` or `mark(todo, { dismissed })`. */
export function useTodoWrites() {
  const { outbox, services } = useSession();
  return {
    add: (fields) =>
      outbox.add('addTodo', {
        todo: { id: services.newId(), messageId: null, done: false, ...fields },
      }),
    edit: (todo, changes) => outbox.add('editTodo', { todo, changes }),
    mark: (todo, changes) => outbox.add('markTodo', { todo, changes }),
  };
}

/** If the server would not take a to-do's words: the ways to `retry` or `discard` them. */
export function useUnsavedTodo(id) {
  const { outbox } = useSession();
  const entry = useWaiting('addTodo', 'editTodo').find(
    ({ error, payload }) => error && payload.todo.id === id,
  );
  return entry && { retry: () => outbox.retry(entry), discard: () => outbox.discard(entry) };
}

/** Takes `{ list, mail, dismissed }`, where `list` is 'alerts', 'toAnswer' or 'awaited'. */
export const useDismissFromToday = () => useWrite('dismissFromToday');

/** A message's fraud warnings, and `verify` for vouching for it. */
export function useWarnings({ id, warnings = [] }) {
  const write = useWrite('verifyMessage');
  const verified = useWaiting('verifyMessage').some(({ payload }) => payload.id === id);
  return { warnings: verified ? [] : warnings, verify: () => write({ id }) };
}
