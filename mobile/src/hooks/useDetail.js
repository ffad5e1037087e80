import {
  CommonActions,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * For list screens. `openDetail(name, params)` shows a screen on top of the list, or beside it on
 * a wide screen, in place of what was open. `opened` is that route, for marking its row.
 */
export function useDetail() {
  const navigation = useNavigation();
  const { key } = useRoute();
  const opened = useNavigationState(
    ({ routes }) => routes[routes.findIndex((route) => route.key === key) + 1],
  );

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

  return { opened, openDetail };
}
