import { useQuery } from '@tanstack/react-query';
import { useDelete, useRead, useSave, useWrite } from './hooks.js';
import { http } from './http.js';

export const useSecurity = () => useRead('/me/security');

export const useChangePassword = () => useSave('/me/password');

/** Each call gives another secret, so it is fetched once for as long as it is shown. */
export const useAuthenticatorOffer = () =>
  useQuery({
    queryKey: ['authenticatorOffer'],
    queryFn: () => http.get('/me/authenticator/offer'),
    staleTime: Infinity,
    gcTime: 0,
  });

export const useSetUpAuthenticator = () =>
  useWrite((setup) => http.put('/me/authenticator', setup));

export const useRemoveAuthenticator = () => useSave('/me/authenticator/remove');

export const useSignOutDevice = () => useDelete('/me/devices');
