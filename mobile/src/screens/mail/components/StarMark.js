import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';
import { palettes } from '../../../theme/colors';
import { useTheme } from '../../../theme/ThemeProvider';

export function StarMark({ on, size }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Star
        size={size}
        color={on ? colors.warning : colors.textMuted}
        fill={on ? palettes.dark.warning : 'none'}
      />
    </View>
  );
}
