import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useSession } from '../api/session/context';
import { useToast } from '../hooks/useToast';
import { useServices } from '../services/context';
import { commonText } from '../strings/common';
import { screenOfTarget, stackNameOf, tabs } from './areas';

const tabOf = (screen) => tabs.find(({ name }) => name === screen);

// A chat's `messageId` only says where in the conversation to open it.
const shows = (route, screen, { messageId, ...ids }) =>
  route?.name === screen &&
  (tabOf(screen) || Object.entries(ids).every(([name, id]) => route.params?.[name] === id));

function open(navigator, screen, params) {
  const tab = tabOf(screen);
  if (tab) navigator.navigate(stackNameOf(tab), { screen, pop: true });
  // Pushed, since navigating would reuse an open screen of that kind, such as a half-written mail.
  else navigator.dispatch(StackActions.push(screen, params));
}

/** Shows what the PushChannel brings, if the app was given one, and opens its target on a tap. */
export function useNotifications() {
  const { pushChannel } = useServices();
  const session = useSession();
  const toast = useToast();
  const navigator = use(NavigationContainerRefContext);

  useEffect(() => {
    if (!pushChannel) return undefined;

    const { store } = session;
    let next = null;

    function show({ title, body, target: { type, ...params } }) {
      const screen = screenOfTarget[type];
      if (shows(navigator.getCurrentRoute(), screen, params)) return;
      const action = screen && {
        label: commonText.open,
        onPress: () => open(navigator, screen, params),
      };
      toast.show(`${title}: ${body}`, { tone: 'notice', action });
    }

    // News must not take away a "Geri al" or an error that the user has yet to read.
    function offer(notification) {
      const inView = store.getState().toast;
      next = inView && inView.tone !== 'notice' ? notification : null;
      if (!next) show(notification);
    }

    const subscriptions = [
      store.subscribe(() => next && offer(next)),
      pushChannel.onNotification(offer),
      pushChannel.register(session),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [pushChannel, session, toast, navigator]);
}
