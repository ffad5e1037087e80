import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { textStyles } from '../theme/typography';
import { Icon } from './Icon';
import { GroupLabel } from './Section';
import { Text } from './Text';

/** A TextInput in the app's type and colours, with no frame of its own. */
export function Input({ label, style, ...props }) {
  const { colors, scheme } = useTheme();
  const { fontFamily, fontSize } = textStyles.body;
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accentText}
      keyboardAppearance={scheme}
      style={[{ fontFamily, fontSize, color: colors.text }, style]}
      {...props}
    />
  );
}

export function FieldError({ children }) {
  if (!children) return null;
  return (
    <View role="alert" className="mt-1.5 flex-row items-center gap-1.5">
      <Icon as={CircleAlert} size={14} tone="danger" />
      <Text size="caption" tone="danger" className="shrink">
        {children}
      </Text>
    </View>
  );
}

/** A labelled input. `note` stands at the label's right, and `end` inside the frame's. */
export function Field({ label, note, icon, end, error, multiline, onBlur, ...props }) {
  const { shadows } = useTheme();
  const [focused, setFocused] = useState(false);
  const calmEdge = focused ? 'border-accentText' : 'border-border';

  function leave(event) {
    setFocused(false);
    onBlur?.(event);
  }

  return (
    <View>
      <GroupLabel note={note}>{label}</GroupLabel>
      <View
        className={`flex-row items-center gap-2.5 rounded-field border bg-surface pl-3.5 ${end ? 'pr-1' : 'pr-3.5'} ${error ? 'border-danger' : calmEdge}`}
        style={focused && !error && { boxShadow: shadows.focus }}
      >
        {icon && <Icon as={icon} tone="accentText" />}
        <Input
          label={label}
          aria-invalid={Boolean(error)}
          multiline={multiline}
          textAlignVertical={multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 ${multiline ? 'min-h-24 py-3' : 'min-h-[50px]'}`}
          onFocus={() => setFocused(true)}
          onBlur={leave}
          {...props}
        />
        {end}
      </View>
      <FieldError>{error}</FieldError>
    </View>
  );
}

/** A Field bound to a react-hook-form `control`. */
export function FormField({ control, name, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
