import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';

/**
 * In a browser, spares a covered screen all painting and keeps the keyboard out of it. Not with
 * `display: none`: a list would find its rows 0 high, and draw ever more of them.
 */
export function HiddenWhenCovered({ children }) {
  const hiding = useIsFocused() ? '' : 'web:[content-visibility:hidden]';
  return <View className={`flex-1 web:[contain:strict] ${hiding}`}>{children}</View>;
}
