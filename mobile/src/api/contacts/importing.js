import { useMutation } from '@tanstack/react-query';
import { messageOf } from '../ApiError';
import { postFile } from '../postFile';
import { useSession } from '../session/context';

function importFile(http, { fileName, ...picked }, shared) {
  return postFile(http, '/contacts/import', picked, { shared }).then(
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
