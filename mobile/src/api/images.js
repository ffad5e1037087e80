import { useQueries, useQuery } from '@tanstack/react-query';
import { toDataUrl } from '../services/dataUrl';
import { useSession } from './session/context';

const RASTER_TYPES = /^image\/(png|p?jpe?g|gif|webp|bmp|avif)$/;
const IN_MEMORY_MS = 5 * 60_000;

/** Only these are drawn in the app: an SVG is a document that can hold scripts and addresses. */
export const isRasterImage = ({ mimeType }) => RASTER_TYPES.test(mimeType);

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
