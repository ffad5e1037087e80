import { withoutTracking } from '@turna/common/links';
import { useCallback } from 'react';
import { useServices } from '../services/context';
import { useToast } from './useToast';

const OPENABLE = /^(https?|mailto|tel):/i;

/** Opens a link from someone's text outside the app. Other schemes could reach into other apps, and are ignored. */
export function useOpenLink() {
  const { openLink } = useServices();
  const toast = useToast();
  return useCallback(
    (url) => OPENABLE.test(url) && openLink(withoutTracking(url)).catch(toast.showError),
    [openLink, toast],
  );
}
