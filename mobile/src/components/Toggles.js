import Check from 'lucide-react-native/icons/check';
import { Animated, View } from 'react-native';
import { useEased } from '../hooks/useEased';
import { palettes } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { CardRow } from './Card';
import { Icon } from './Icon';

/** The round mark of something ticked. The row or Tap around it is the control. */
export function CheckMark({ checked }) {
  return (
    <View
      className={`h-[22px] w-[22px] items-center justify-center rounded-full ${checked ? 'bg-accent' : 'border-[1.5px] border-outline'}`}
    >
      {checked && <Icon as={Check} size={14} tone="onAccent" />}
    </View>
  );
}

export function SwitchMark({ on }) {
  const { colors } = useTheme();
  const translateX = useEased(on ? 18 : 0);
  return (
    <View
      className={`h-7 w-[46px] justify-center rounded-full border-[1.5px] px-[2.5px] ${on ? 'border-accent bg-accent' : 'border-outline bg-raised'}`}
    >
      <Animated.View style={{ width: 20, transform: [{ translateX }] }}>
        <View
          className="h-5 w-5 rounded-full"
          style={{ backgroundColor: on ? palettes.light.surface : colors.textMuted }}
        />
      </Animated.View>
    </View>
  );
}

export const SwitchRow = ({ on, onChange, ...row }) => (
  <CardRow
    role="switch"
    aria-checked={on}
    onPress={() => onChange(!on)}
    end={<SwitchMark on={on} />}
    {...row}
  />
);
