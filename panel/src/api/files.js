import { useToast } from '../useToast.js';
import { http } from './http.js';

export const postFile = (path, file, params) =>
  http.postForm(path, { file }, { params, timeout: 0 });

/** A plain link would not carry the token. */
export function useDownload() {
  const toast = useToast();
  return async (path, fileName) => {
    try {
      const href = URL.createObjectURL(await http.get(path, { responseType: 'blob' }));
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      URL.revokeObjectURL(href);
    } catch (error) {
      toast.showError(error);
    }
  };
}
