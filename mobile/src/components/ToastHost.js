import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { useEffect } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { useEased } from '../hooks/useEased';
import { toastHidden } from '../store/toast';
import { useTheme } from '../theme/ThemeProvider';
import { TextButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const SHOWN_MS = 3000;
const SHOWN_WITH_ACTION_MS = 6000;
const ABOVE_TAB_BAR = 76;

const ICONS = {
  success: { as: CircleCheck, tone: 'success' },
  danger: { as: CircleAlert, tone: 'danger' },
  waiting: { as: Clock, tone: 'accentText' },
  notice: { as: Bell, tone: 'accentText' },
};

// react-native-web understands box-none only in a StyleSheet.
const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    left: 12,
    right: 12,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});

function Toast({ text, detail, action, tone = 'success', onDone }) {
  const { shadows } = useTheme();
  const bottom = Math.max(useSafeAreaInsets().bottom, 12) + ABOVE_TAB_BAR;
  const opacity = useEased(1, { from: 0, duration: 200 });

  function act() {
    onDone();
    action.onPress();
  }

  return (
    <Animated.View style={[styles.lane, { bottom, opacity }]}>
      <View
        role="status"
        className="min-h-14 w-full max-w-[480px] flex-row items-center gap-2.5 rounded-card border border-outline bg-raised px-4 py-1.5"
        style={{ boxShadow: shadows.floating }}
      >
        <Icon {...ICONS[tone]} />
        <Text size="secondary" weight="semibold" lines={3} className="flex-1">
          {text}
        </Text>
        {Boolean(detail) && (
          <Text size="caption" tone="textSoft" lines={1} className="max-w-[55%]">
            {detail}
          </Text>
        )}
        {action && <TextButton title={action.label} className="-mr-2 max-w-[58%]" onPress={act} />}
      </View>
    </Animated.View>
  );
}

export function ToastHost() {
  const dispatch = useDispatch();
  const toast = useSelector((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      () => dispatch(toastHidden()),
      toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, dispatch]);

  return toast && <Toast {...toast} onDone={() => dispatch(toastHidden())} />;
}
