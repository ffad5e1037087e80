import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useSession } from '../api/session/context';
import { useServices } from '../services/context';
import { fileText } from '../strings/files';
import { useToast } from './useToast';

/**
 * Downloads the file at an API `path`, and hands it to the browser's downloads or, on a phone, to an
 * app that can `open` it or to the `share` sheet. Meanwhile `status` says how far it has come.
 */
export function useOpenFile(path, { fileName, mimeType, sizeBytes }) {
  const { http } = useSession();
  const { files } = useServices();
  const { showError } = useToast();
  const [percent, setPercent] = useState(0);
  const onProgress = (bytes) => setPercent(sizeBytes ? Math.floor((100 * bytes) / sizeBytes) : 0);
  const { mutate, isPending } = useMutation({
    mutationFn: (toShare) => files.open({ http, path, fileName, mimeType, toShare, onProgress }),
    onMutate: () => setPercent(0),
    onError: showError,
  });
  return {
    open: () => isPending || mutate(false),
    share: () => isPending || mutate(true),
    opening: isPending,
    status: isPending && fileText.downloading(percent),
  };
}
