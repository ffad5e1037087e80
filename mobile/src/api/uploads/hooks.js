import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { toastShown } from '../../store/toast';
import { commonText } from '../../strings/common';
import { useSession } from '../session/context';
import { forgetFiles } from './uploads';

function createPicker(session) {
  const { services, store } = session;

  function warn() {
    store.dispatch(toastShown({ tone: 'danger', text: commonText.fileNotAdded }));
    return [];
  }

  async function keepOne(picked) {
    const id = services.newId();
    const sizeBytes = await services.keptFiles.keep(id, picked);
    const mimeType = picked.mimeType || 'application/octet-stream';
    return { id, fileName: picked.fileName, mimeType, sizeBytes };
  }

  const keep = async (picked) =>
    (await Promise.all(picked.map((one) => keepOne(one).catch(warn)))).flat();

  return {
    keep,
    pick: (kind) => services.pickFiles(kind).then(keep, warn),
    forget: (files) => forgetFiles(session, files),
  };
}

/**
 * `pick('files' | 'photos')` and `keep(dropped)` resolve to `{ id, fileName, mimeType, sizeBytes }`
 * lists, whose bytes stay on the device until `withUploads` has sent them, or until `forget(files)`.
 */
export function useFilePicker() {
  const session = useSession();
  return useMemo(() => createPicker(session), [session]);
}

/** From 0 to 1 while the file is on its way to the server; otherwise undefined. */
export const useUploadProgress = (fileId) => useSelector((state) => state.uploads[fileId]);
