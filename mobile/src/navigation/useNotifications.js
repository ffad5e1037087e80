import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useSession } from '../api/session/context';
import { useToast } from '../hooks/useToast';
import { useServices } from '../services/context';
import { commonText } from '../strings/common';
import { screenOfTarget } from './areas';

/** Shows what the PushChannel brings, if the app was given one, and opens its target on a tap. */
export function useNotifications() {
  const { pushChannel } = useServices();
  const session = useSession();
  const toast = useToast();
  const navigator = use(NavigationContainerRefContext);

  useEffect(() => {
    if (!pushChannel) return undefined;

    function show({ title, body, target: { type, ...params } }) {
      const screen = screenOfTarget[type];
      const inView = navigator.getCurrentRoute();
      if (inView.name === screen && inView.params?.id === params.id) return;
      const action = screen && {
        label: commonText.open,
        onPress: () => navigator.navigate(screen, params),
      };
      toast.show(`${title}: ${body}`, { tone: 'notice', action });
    }

    const subscriptions = [pushChannel.onNotification(show), pushChannel.register(session)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [pushChannel, session, toast, navigator]);
}
