import { useInfiniteQuery } from '@tanstack/react-query';
import { useList, useRead } from './hooks.js';
import { http } from './http.js';

export const useStorageUse = () => useRead('/admin/storage');

export const useMailVolume = () => useList('/admin/mail-volume');

export const useServiceStatus = () => useList('/admin/status', { refetchInterval: 60_000 });

export const useAuditEntries = (path) =>
  useInfiniteQuery({
    queryKey: ['read', path],
    queryFn: ({ pageParam }) => http.get(path, { params: { limit: 15, cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
