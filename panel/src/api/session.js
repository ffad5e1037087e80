import { useMutation } from '@tanstack/react-query';
import { useRead } from './hooks.js';
import { http } from './http.js';
import { setToken } from './token.js';

export const useMe = () => useRead('/me', { staleTime: 60_000 });

export const useSignIn = () =>
  useMutation({ mutationFn: (credentials) => http.post('/auth/login', credentials) });

export const useResendCode = (pendingToken) =>
  useMutation({ mutationFn: () => http.post('/auth/resend', { pendingToken }) });

export const useVerifyCode = (pendingToken) =>
  useMutation({
    mutationFn: (code) => http.post('/auth/verify', { pendingToken, code }),
    onSuccess: ({ token }) => setToken(token),
  });

export const useSignOut = () =>
  useMutation({ mutationFn: () => http.post('/auth/logout'), onSettled: () => setToken(null) });
