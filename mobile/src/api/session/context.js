import { createContext, use } from 'react';

export const AccountContext = createContext(null);
export const SessionContext = createContext(null);

export const useAccount = () => use(AccountContext);

/** `{ http, socket, queryClient, outbox, refresh }`, or null while signed out. */
export const useSession = () => use(SessionContext);
