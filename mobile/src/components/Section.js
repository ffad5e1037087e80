import { View } from 'react-native';
import { Text } from './Text';

/** The small label above a field or a group of rows, with an optional note at its right. */
export function GroupLabel({ children, note }) {
  return (
    <View className="mb-1.5 flex-row justify-between gap-3">
      <Text size="caption" weight="semibold" tone="textMuted" className="shrink">
        {children}
      </Text>
      {Boolean(note) && (
        <Text size="caption" tone="textMuted">
          {note}
        </Text>
      )}
    </View>
  );
}

/** A headed part of a screen. */
export function Section({ title, end, children }) {
  return (
    <View>
      <View className="min-h-11 flex-row items-center justify-between gap-3">
        <Text role="heading" aria-level={2} size="heading" className="shrink">
          {title}
        </Text>
        {end}
      </View>
      {children}
    </View>
  );
}
