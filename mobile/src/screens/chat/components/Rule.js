import { View } from 'react-native';
import { Text } from '../../../components/Text';

/** A line across the feed with a few words in it. */
export function Rule({ lit, children }) {
  const line = <View className={`h-px flex-1 ${lit ? 'bg-accentLine' : 'bg-divider'}`} />;
  return (
    <View className="flex-row items-center gap-2.5 pt-2">
      {line}
      <Text size="meta" weight="medium" tone={lit ? 'accentText' : 'textMuted'}>
        {children}
      </Text>
      {line}
    </View>
  );
}
