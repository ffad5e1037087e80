import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useFailed, useWaiting, useWrite } from '../outbox/hooks';

const withChange = (user, { payload }) => ({
  ...user,
  ...payload,
  notifications: { ...user.notifications, ...payload.notifications },
});

/** The signed-in user. */
export function useMe() {
  const user = useSelector((state) => state.account.user);
  const waiting = useWaiting('changeProfile', 'setSignature');
  return useMemo(() => waiting.reduce(withChange, user), [user, waiting]);
}

export const useChangeProfile = () => useWrite('changeProfile');
export const useSetSignature = () => useWrite('setSignature');
export const useFailedSignature = () => useFailed('setSignature');
