import {
  CommonActions,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { useCallback } from 'react';
import { useLayout } from './useLayout';

/**
 * For list screens. `openDetail(name, params)` shows a screen on top of the list, or beside it on
 * a wide screen, in place of what was open. `opened` is the route beside it, for marking its row.
 * A list that is covered is not drawn again for that, and may ask `getOpened()`.
 */
export function useDetail() {
  const navigation = useNavigation();
  const { key } = useRoute();
  const { wide } = useLayout();
  const detailIn = ({ routes }) => routes[routes.findIndex((route) => route.key === key) + 1];
  const opened = useNavigationState((stack) => (wide ? detailIn(stack) : undefined));

  const openDetail = useCallback(
    (name, params) =>
      navigation.dispatch(({ routes, ...stack }) => {
        const kept = routes.slice(0, routes.findIndex((route) => route.key === key) + 1);
        // Under a new key, the stack would replace a browser's history entry instead of adding one.
        return CommonActions.reset({
          ...stack,
          index: kept.length,
          routes: [...kept, { name, params }],
        });
      }),
    [navigation, key],
  );

  return { opened, getOpened: () => detailIn(navigation.getState()), openDetail };
}
