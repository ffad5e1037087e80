import { ScrollView, View } from 'react-native';
import { useLayout } from '../../../hooks/useLayout';

export function ReadingColumn({ children }) {
  const { gutter, listEnd } = useLayout();
  return (
    <ScrollView
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: gutter, paddingBottom: listEnd }}
    >
      <View className="w-full max-w-[760px] grow gap-3 self-center pt-2">{children}</View>
    </ScrollView>
  );
}
