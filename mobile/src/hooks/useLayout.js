import { Dimensions, Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const WIDE_FROM = 900;
const ROOMY_FROM = 1200;
const TAB_BAR_ROOM = 112;
const TABLET_FROM = 600;

const screen = Dimensions.get('screen');

/** A large phone on its side is over 900 wide, but too low for the rail. */
export const CAN_BE_WIDE =
  Platform.OS === 'web' || Math.min(screen.width, screen.height) >= TABLET_FROM;

/** `wide`: rail, list and detail side by side. `listEnd`: the padding that clears the tab bar. */
export function useLayout() {
  const { width } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const wide = CAN_BE_WIDE && width >= WIDE_FROM;
  return {
    wide,
    roomy: width >= ROOMY_FROM,
    gutter: wide ? 32 : 16,
    listEnd: (wide ? 24 : TAB_BAR_ROOM) + bottom,
  };
}
