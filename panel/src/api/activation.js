import { useMutation, useQuery } from '@tanstack/react-query';
import { http } from './http.js';

export const useActivationOffer = (token) =>
  useQuery({
    queryKey: ['activation', token],
    queryFn: () => http.post('/auth/activation', { token }),
    staleTime: Infinity,
  });

export const useActivate = () =>
  useMutation({ mutationFn: (details) => http.post('/auth/activate', details) });
