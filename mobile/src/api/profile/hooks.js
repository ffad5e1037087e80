import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useWaiting, useWrite } from '../outbox/hooks';

const withChange = (user, { payload }) => ({
  ...user,
  ...payload,
  notifications: { ...user.notifications, ...payload.notifications },
});

/** The signed-in user. */
export function useMe() {
  const user = useSelector((state) => state.account.user);
  const waiting = useWaiting('changeProfile');
  return useMemo(() => waiting.reduce(withChange, user), [user, waiting]);
}

export const useChangeProfile = () => useWrite('changeProfile');
