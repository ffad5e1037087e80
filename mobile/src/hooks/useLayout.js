import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const WIDE_FROM = 900;
const ROOMY_FROM = 1200;
const TAB_BAR_ROOM = 112;

/** `wide`: rail, list and detail side by side. `listEnd`: the padding that clears the tab bar. */
export function useLayout() {
  const { width } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const wide = width >= WIDE_FROM;
  return {
    wide,
    roomy: width >= ROOMY_FROM,
    gutter: wide ? 32 : 16,
    listEnd: (wide ? 24 : TAB_BAR_ROOM) + bottom,
  };
}
