import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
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

  const onKey = useEffectEvent((key) => {
    const { routes } = navigation.getState();
    const inView = routes.findLast(({ name }) => name !== under);
    const action = navigation.getParent().isFocused() && inView.key === routeKey && actions[key];
    if (action) action();
    return Boolean(action);
  });

  useEffect(
    () => (wanted ? onShortcut?.((key) => onKey(key), { first }) : undefined),
    [wanted, onShortcut, first],
  );
}
