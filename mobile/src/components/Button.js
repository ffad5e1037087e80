import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { AccentFill } from './Gradients';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const LOOKS = {
  primary: { face: '', tone: 'onAccent' },
  secondary: { face: 'border border-border bg-surface', tone: 'text' },
  soft: { face: 'bg-accentSoft', tone: 'accentText' },
  danger: { face: 'bg-dangerSoft', tone: 'danger' },
  quiet: { face: '', tone: 'textMuted' },
  disabled: { face: 'bg-raised', tone: 'textMuted' },
};

function Face({ look, className, children }) {
  const { shadows } = useTheme();
  const primary = look === LOOKS.primary;
  return (
    <View
      className={`items-center justify-center overflow-hidden ${look.face} ${className}`}
      style={primary && { boxShadow: shadows.glow }}
    >
      {primary && <AccentFill />}
      {children}
    </View>
  );
}

/** `kind` is primary, secondary, soft or danger. While `busy` it keeps its width and shows a spinner. */
export function Button({
  title,
  kind = 'primary',
  small,
  icon,
  endIcon,
  busy,
  disabled,
  className = '',
  ...props
}) {
  const { colors } = useTheme();
  const look = LOOKS[disabled ? 'disabled' : kind];
  return (
    <Tap
      label={title}
      disabled={disabled || busy}
      aria-busy={busy}
      className={`min-h-11 justify-center rounded-card ${className}`}
      {...props}
    >
      <Face
        look={look}
        className={small ? 'min-h-10 rounded-field px-3.5' : 'min-h-[52px] rounded-card px-4'}
      >
        <View className={`flex-row items-center gap-2 ${busy ? 'opacity-0' : ''}`}>
          {icon && <Icon as={icon} size={small ? 16 : 20} tone={look.tone} />}
          <Text weight="semibold" tone={look.tone} className="shrink text-center">
            {title}
          </Text>
          {endIcon && <Icon as={endIcon} tone={look.tone} />}
        </View>
        {busy && <ActivityIndicator aria-hidden className="absolute" color={colors[look.tone]} />}
      </Face>
    </Tap>
  );
}

/** Takes Button's kinds, and 'quiet' for a bare icon. */
export function IconButton({ icon, kind = 'secondary', disabled, className = '', ...props }) {
  const look = LOOKS[disabled ? 'disabled' : kind];
  return (
    <Tap
      // A browser's tooltip, for which react-native-web has no property.
      ref={(node) => node?.setAttribute?.('title', props.label)}
      disabled={disabled}
      className={`h-11 w-11 items-center justify-center rounded-field ${className}`}
      {...props}
    >
      <Face look={look} className="h-10 w-10 rounded-field">
        <Icon as={icon} tone={look.tone} />
      </Face>
    </Tap>
  );
}

export function TextButton({ title, tone = 'accentText', disabled, className = '', ...props }) {
  return (
    <Tap
      label={title}
      disabled={disabled}
      className={`min-h-11 justify-center rounded-thumb px-2 ${className}`}
      {...props}
    >
      <Text size="caption" weight="semibold" tone={disabled ? 'textMuted' : tone}>
        {title}
      </Text>
    </Tap>
  );
}
