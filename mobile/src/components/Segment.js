import { View } from 'react-native';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

/** One choice of a few. `options` are `{ value, title, icon?, count? }`. */
export function Segment({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap px-1">
      <View className="absolute inset-x-0 inset-y-0.5 rounded-field border border-border bg-surface" />
      {options.map(({ title, icon, count, ...option }) => {
        const chosen = option.value === value;
        const tone = chosen ? 'onAccent' : 'textSoft';
        return (
          <Tap
            key={option.value}
            role="radio"
            aria-checked={chosen}
            label={count ? `${title}, ${count}` : title}
            className="shrink grow rounded-field py-1.5"
            onPress={() => onChange(option.value)}
          >
            <View
              className={`min-h-8 flex-row items-center justify-center min-w-16 gap-1 rounded-thumb px-1 ${chosen ? 'bg-accent' : ''}`}
            >
              {icon && <Icon as={icon} size={14} tone={tone} />}
              <Text size="secondary" weight="semibold" tone={tone} lines={1} className="shrink">
                {title}
              </Text>
              {count > 0 && (
                <Text size="meta" weight="semibold" tone={chosen ? 'onAccent' : 'textMuted'}>
                  {count}
                </Text>
              )}
            </View>
          </Tap>
        );
      })}
    </View>
  );
}
