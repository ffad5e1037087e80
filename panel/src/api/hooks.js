import { QueryClient, useMutation, useQuery } from '@tanstack/react-query';
import { http } from './http.js';
import { onTokenChange } from './token.js';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', staleTime: 2000 },
    mutations: { networkMode: 'always' },
  },
});

onTokenChange(() => queryClient.removeQueries());

export const useRead = (path, options) =>
  useQuery({ queryKey: ['read', path], queryFn: () => http.get(path), ...options });

const itemsOf = ({ items }) => items;

export const useList = (path, options) => useRead(path, { select: itemsOf, ...options });

/** A write, after which everything on the page is read afresh. */
export const useWrite = (mutationFn) =>
  useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['read'] }),
  });

/** Adds to the collection at `path` or, given a `key`, replaces that item of it. */
export const useSave = (path, key) =>
  useWrite((details) => (key ? http.put(`${path}/${key}`, details) : http.post(path, details)));

export const useDelete = (path) => useWrite((key) => http.delete(`${path}/${key}`));
