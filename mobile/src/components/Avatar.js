import { hueOf, initialsOf, labelOf } from '@turna/common/people';
import { memo } from 'react';
import { View } from 'react-native';
import { faded, tonesOf } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { Ornament } from './Ornament';

export const Avatar = memo(({ name, email, size = 40, hue = hueOf(email) }) => {
  const { colors } = useTheme();
  const { ink, fill } = tonesOf(hue);
  const initials = initialsOf(labelOf({ name, email }));
  const fontSize = Math.max(11, Math.round(size * 0.35));
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full border"
      style={{
        width: size,
        height: size,
        backgroundColor: colors[fill],
        borderColor: faded(colors[ink], 0.3),
      }}
    >
      <Ornament
        letters={size < 30 ? [...initials][0] : initials}
        tone={ink}
        style={{ fontSize, lineHeight: fontSize + 4 }}
      />
    </View>
  );
});
