import { View } from 'react-native';
import { Icon } from './Icon';
import { Logo } from './Logo';
import { Text } from './Text';

/** An icon, or without one the crane, inside fading rings. `size` is the inner circle's. */
export function Halo({ icon, size = 72 }) {
  const ring = { padding: Math.round(size / 8) };
  return (
    <View className="self-center rounded-full bg-accent/[0.03]" style={ring}>
      <View className="rounded-full bg-accent/[0.06]" style={ring}>
        <View
          className="items-center justify-center rounded-full border border-accentLine bg-accentSoft"
          style={{ width: size, height: size }}
        >
          {icon ? (
            <Icon as={icon} size={size * 0.42} tone="accentText" />
          ) : (
            <Logo size={size * 0.68} />
          )}
        </View>
      </View>
    </View>
  );
}

export function EmptyState({ icon, title, hint, action }) {
  return (
    <View className="grow items-center justify-center px-5 py-7">
      <Halo icon={icon} size={icon ? 72 : 108} />
      <Text size="heading" className="mt-3 text-center">
        {title}
      </Text>
      {Boolean(hint) && (
        <Text size="secondary" tone="textMuted" className="mt-1.5 max-w-xs text-center">
          {hint}
        </Text>
      )}
      {action && <View className="mt-4">{action}</View>}
    </View>
  );
}
