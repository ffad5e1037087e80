import { PATIENT } from './http';

/** Posts a picked file as the multipart `file`. */
export function postFile(http, path, { mimeType, uri, file }, params) {
  const form = new FormData();
  // React Native sends the file that such a part names.
  form.append('file', file ?? { uri, name: 'file', type: mimeType ?? 'text/plain' });
  return http.postForm(path, form, { params, ...PATIENT });
}
