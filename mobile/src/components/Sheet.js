import X from 'lucide-react-native/icons/x';
import { Animated, Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDragAway } from '../hooks/useDragAway';
import { useEased } from '../hooks/useEased';
import { useLayout } from '../hooks/useLayout';
import { useServices } from '../services/context';
import { commonText } from '../strings/common';
import { IconButton } from './Button';
import { IconTile } from './Icon';
import { Overlay } from './Overlay';
import { Text } from './Text';

/**
 * Rises from the foot of a phone; a centred dialog on a wide screen. It is open for as long as it is rendered.
 * While it holds something `unsaved`, a tap beside it only puts the keyboard away.
 */
export function Sheet({ title, subtitle, icon, unsaved, onClose, children }) {
  const { wide } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  const { DragDown } = useServices();
  const { drag, distance } = useDragAway(onClose);
  const rising = useEased(0, { from: wide ? 16 : 240, duration: 280 });

  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        className={`flex-1 items-center bg-scrim ${wide ? 'justify-center' : 'justify-end'}`}
      >
        <View
          className="absolute inset-0"
          onStartShouldSetResponder={() => true}
          onResponderRelease={unsaved ? Keyboard.dismiss : onClose}
        />
        <Animated.View
          style={{
            width: '100%',
            maxWidth: wide ? 480 : 560,
            flexShrink: 1,
            marginTop: top + 32,
            transform: [{ translateY: Animated.add(rising, distance) }],
          }}
        >
          <View
            className={`shrink border-border bg-surface ${wide ? 'mb-8 rounded-sheet border pt-2' : 'rounded-t-sheet border-t'}`}
          >
            <DragDown enabled={!wide} {...drag}>
              {!wide && <View className="mt-2 h-1 w-9 self-center rounded-full bg-outline" />}
              <View className="flex-row items-center gap-3 py-2.5 pl-4 pr-3.5">
                {icon && <IconTile primary icon={icon} size={40} />}
                <View className="flex-1">
                  <Text role="heading" size="title">
                    {title}
                  </Text>
                  {Boolean(subtitle) && (
                    <Text size="caption" tone="textMuted">
                      {subtitle}
                    </Text>
                  )}
                </View>
                <IconButton icon={X} label={commonText.close} onPress={onClose} />
              </View>
            </DragDown>
            <ScrollView keyboardShouldPersistTaps="handled">
              <View className="gap-3 px-4 pt-1" style={{ paddingBottom: 16 + (wide ? 0 : bottom) }}>
                {children}
              </View>
            </ScrollView>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
