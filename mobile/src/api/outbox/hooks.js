import { useCallback } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { selectOutbox } from '../../store/outbox';
import { useSession } from '../session/context';

/** A function that queues a write of this kind. */
export function useWrite(kind) {
  const { outbox } = useSession();
  return useCallback((payload) => outbox.add(kind, payload), [outbox, kind]);
}

/**
 * The outbox's entries of these kinds, oldest first. Hooks lay them over the server's
 * data as they read it, so that no refetch can hide a change that still waits.
 */
export const useWaiting = (...kinds) =>
  useSelector(
    (state) => selectOutbox(state).filter((entry) => kinds.includes(entry.kind)),
    shallowEqual,
  );

export const useFailed = (kind) => useWaiting(kind).findLast(({ error }) => error);
