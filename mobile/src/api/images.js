import { useQueries, useQuery } from '@tanstack/react-query';
import { toDataUrl } from '../services/dataUrl';
import { useSession } from './session/context';

const IN_MEMORY_MS = 5 * 60_000;

const imageQuery = (http, path, options) => ({
  queryKey: ['image', path],
  // An image never changes, so the copy restored from the device is not fetched again.
  queryFn: ({ client, queryKey, signal }) =>
    client.getQueryData(queryKey) ??
    http.get(path, { responseType: 'blob', timeout: 0, signal }).then(toDataUrl),
  staleTime: 'static',
  gcTime: IN_MEMORY_MS,
  ...options,
});

/** A query for the image at an API `path`, as a data: address. Once loaded, it also shows offline. */
export const useFileImage = (path, options) =>
  useQuery(imageQuery(useSession().http, path, options));

export function useFileImages(paths, options) {
  const { http } = useSession();
  return useQueries({ queries: paths.map((path) => imageQuery(http, path, options)) });
}
