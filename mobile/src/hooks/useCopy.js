import { useCallback } from 'react';
import { useServices } from '../services/context';
import { commonText } from '../strings/common';
import { useToast } from './useToast';

/** Puts text on the clipboard, and says so. */
export function useCopy() {
  const { copyText } = useServices();
  const toast = useToast();
  return useCallback(
    (text) =>
      copyText(text).then(() => toast.show(commonText.copied, { detail: text }), toast.showError),
    [copyText, toast],
  );
}
