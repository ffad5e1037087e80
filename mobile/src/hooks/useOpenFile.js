import { useMutation } from '@tanstack/react-query';
import { useSession } from '../api/session/context';
import { useServices } from '../services/context';
import { useToast } from './useToast';

/** Downloads the file at an API `path`, and hands it to the phone's share sheet or the browser's downloads. */
export function useOpenFile(path, { fileName, mimeType }) {
  const { http } = useSession();
  const { files } = useServices();
  const { showError } = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => files.open({ http, path, fileName, mimeType }),
    onError: showError,
  });
  return { open: () => isPending || mutate(), opening: isPending };
}
