import { useNavigation, useRoute } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../services/context';

/**
 * Runs `actions[key]` on a key press while this screen is in view, where the device has a keyboard.
 * A list also listens while the screen named `under` is open on it. `first` wins over other listeners.
 */
export function useShortcuts(actions, { under, first = false } = {}) {
  const { onShortcut } = useServices();
  const navigation = useNavigation();
  const { key: routeKey } = useRoute();
  const wanted = useSelector((state) => !state.preferences.shortcutsOff);

  // React 19.2 leaves a useEffectEvent stale inside memo(), so the newest actions are kept by hand.
  const newest = useRef(actions);
  useLayoutEffect(() => {
    newest.current = actions;
  });

  useLayoutEffect(() => {
    function onKey(key) {
      const { routes } = navigation.getState();
      const inView = routes.findLast(({ name }) => name !== under);
      const action =
        navigation.getParent().isFocused() && inView.key === routeKey && newest.current[key];
      if (action) action();
      return Boolean(action);
    }
    return wanted ? onShortcut?.(onKey, { first }) : undefined;
  }, [wanted, onShortcut, first, navigation, routeKey, under]);
}
