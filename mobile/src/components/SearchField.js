import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';
import { commonText } from '../strings/common';
import { useTheme } from '../theme/ThemeProvider';
import { IconButton } from './Button';
import { Input } from './Field';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

function Frame({ focused, children }) {
  const { shadows } = useTheme();
  return (
    <View className="min-h-11 flex-row items-center gap-2 pl-3">
      <View
        className={`absolute inset-x-0 inset-y-0.5 rounded-field border bg-surface ${focused ? 'border-accentText' : 'border-border'}`}
        style={focused && { boxShadow: shadows.focus }}
      />
      <Icon as={Search} size={18} tone={focused ? 'accentText' : 'textMuted'} />
      {children}
    </View>
  );
}

export function SearchField({ label, value, onChangeText, ...props }) {
  const [focused, setFocused] = useState(false);
  return (
    <Frame focused={focused}>
      <Input
        role="searchbox"
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="relative min-h-11 min-w-0 flex-1"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...props}
      />
      {Boolean(value) && (
        <IconButton
          kind="quiet"
          icon={CircleX}
          label={commonText.clearSearch}
          onPress={() => onChangeText('')}
        />
      )}
    </Frame>
  );
}

/** Looks like a SearchField, and leads to a screen that has one. */
export const SearchButton = ({ label, onPress }) => (
  <Tap label={label} className="rounded-field" onPress={onPress}>
    <Frame>
      <Text tone="textMuted">{label}</Text>
    </Frame>
  </Tap>
);
