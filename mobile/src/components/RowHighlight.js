import { View } from 'react-native';

/** Lies behind a list row that is open or picked, and covers the row's own hover colour. */
export const RowHighlight = () => (
  <View className="absolute inset-0 bg-bg px-2 py-px">
    <View className="flex-1 rounded-field border border-accentLine bg-accentSoft" />
  </View>
);
