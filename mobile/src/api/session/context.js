import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useSyncExternalStore } from 'react';

const AccountContext = createContext(null);
const SessionContext = createContext(null);

export function AccountProvider({ account, children }) {
  const session = useSyncExternalStore(account.subscribe, account.currentSession);
  return (
    <AccountContext value={account}>
      <SessionContext value={session}>{children}</SessionContext>
    </AccountContext>
  );
}

export const useAccount = () => use(AccountContext);

/** `{ http, socket, queryClient, outbox, refresh }`, or null while signed out. */
export const useSession = () => use(SessionContext);

/** Wraps the signed-in screens, giving their queries the session's cache. */
export const SessionQueries = ({ children }) => (
  <QueryClientProvider client={useSession().queryClient}>{children}</QueryClientProvider>
);
