import { View } from 'react-native';
import { tonesOf } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

/** A small fact. Tags are not tappable; chips are. */
export function Tag({ icon, hue = 'neutral', children }) {
  const { colors } = useTheme();
  const { ink, fill } = tonesOf(hue);
  return (
    <View
      className="min-h-[22px] max-w-full flex-row items-center gap-1 rounded-full px-2"
      style={{ backgroundColor: colors[fill] }}
    >
      {icon && <Icon as={icon} size={12} tone={ink} />}
      <Text size="meta" weight="medium" tone={ink} lines={1} className="shrink">
        {children}
      </Text>
    </View>
  );
}

/** 32 high to the eye and in the layout; its padding makes it 44 to the thumb. */
export function Chip({ title, note, icon, endIcon, active, disabled, ...props }) {
  const lit = active && !disabled;
  const idleTone = disabled ? 'textMuted' : 'text';
  const tone = lit ? 'accentText' : idleTone;
  return (
    <Tap
      label={[title, note].filter(Boolean).join(', ')}
      disabled={disabled}
      className="-my-1.5 max-w-full rounded-full py-1.5"
      {...props}
    >
      <View
        className={`min-h-8 flex-row items-center gap-1.5 rounded-full border px-2.5 ${lit ? 'border-accentLine bg-accentSoft' : 'border-border bg-surface'}`}
      >
        {icon && <Icon as={icon} size={14} tone={tone} />}
        <Text size="caption" weight="medium" tone={tone} lines={1} className="shrink">
          {title}
        </Text>
        {Boolean(note) && (
          <Text size="caption" tone={disabled ? 'textMuted' : 'textSoft'}>
            {note}
          </Text>
        )}
        {endIcon && <Icon as={endIcon} size={14} tone={tone} />}
      </View>
    </Tap>
  );
}

/** A count of new things. Nothing at zero. */
export function Badge({ count, most = 99, className = '' }) {
  if (!count) return null;
  return (
    <View
      className={`min-h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1 ${className}`}
    >
      <Text size="micro" weight="bold" tone="onAccent">
        {count > most ? `${most}+` : count}
      </Text>
    </View>
  );
}

/** A quiet, centred line with an icon. */
export function Footnote({ icon, iconTone = 'textMuted', children }) {
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon as={icon} size={14} tone={iconTone} />
      <Text size="caption" tone="textMuted" className="shrink">
        {children}
      </Text>
    </View>
  );
}
