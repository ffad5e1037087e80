import { memo } from 'react';
import { View } from 'react-native';
import { tonesOf } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { AccentFill } from './Gradients';

/** A Lucide icon in a token's colour. Icons only decorate: the control around one carries the label. */
export const Icon = memo(({ as: Glyph, size = 20, tone = 'textSoft' }) => {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[tone]} />
    </View>
  );
});

/** An icon on a rounded square of a hue's soft fill or, with `primary`, of the accent gradient. */
export function IconTile({ icon, hue = 'neutral', primary, size = 36 }) {
  const { colors } = useTheme();
  const { ink, fill } = tonesOf(hue);
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-thumb"
      style={{ width: size, height: size, backgroundColor: colors[fill] }}
    >
      {primary && <AccentFill />}
      <Icon as={icon} size={Math.round(size / 2)} tone={primary ? 'onAccent' : ink} />
    </View>
  );
}
