import { QueryClientProvider } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AccountContext, SessionContext, useSession } from './context';

export function AccountProvider({ account, children }) {
  const session = useSyncExternalStore(account.subscribe, account.currentSession);
  return (
    <AccountContext value={account}>
      <SessionContext value={session}>{children}</SessionContext>
    </AccountContext>
  );
}

/** Wraps the signed-in screens, giving their queries the session's cache. */
export const SessionQueries = ({ children }) => (
  <QueryClientProvider client={useSession().queryClient}>{children}</QueryClientProvider>
);
