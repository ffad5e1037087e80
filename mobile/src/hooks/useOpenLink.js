import { useNavigation } from '@react-navigation/native';
import { readMailto } from '@turna/common/addresses';
import { withoutTracking } from '@turna/common/links';
import { useCallback } from 'react';
import { useServices } from '../services/context';
import { useToast } from './useToast';

const OPENABLE = /^(https?|tel):/i;

/**
 * Opens a link from someone's text: mailto: in Compose, the web and tel: outside the app.
 * Other schemes could reach into other apps, and are ignored.
 */
export function useOpenLink() {
  const { openLink } = useServices();
  const navigation = useNavigation();
  const toast = useToast();
  return useCallback(
    (url) => {
      if (/^mailto:/i.test(url)) navigation.navigate('Compose', readMailto(url));
      else if (OPENABLE.test(url)) openLink(withoutTracking(url)).catch(toast.showError);
    },
    [navigation, openLink, toast],
  );
}
