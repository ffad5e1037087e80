import { useMutation } from '@tanstack/react-query';
import { messageOf } from '../ApiError';
import { useSession } from '../session/context';

function importFile(http, { fileName, mimeType, uri, file }, shared) {
  const form = new FormData();
  // React Native sends the file that such a part names.
  form.append('file', file ?? { uri, name: 'contacts', type: mimeType ?? 'text/plain' });
  const headers = { 'Content-Type': 'multipart/form-data' };
  return http.post('/contacts/import', form, { params: { shared }, headers, timeout: 0 }).then(
    (result) => ({ fileName, result }),
    (error) => ({ fileName, error: messageOf(error) }),
  );
}

/** A mutation that sends picked `files` in turn, and gives each one's `fileName` with its `result` or `error`. */
export function useImportContacts() {
  const { http, refresh } = useSession();
  return useMutation({
    async mutationFn({ files, shared }) {
      const outcomes = [];
      for (const file of files) outcomes.push(await importFile(http, file, shared));
      refresh('contacts');
      return outcomes;
    },
  });
}
