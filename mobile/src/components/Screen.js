import { createContext, use } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFieldInView } from '../hooks/useFieldInView';
import { useLayout } from '../hooks/useLayout';
import { Glow } from './Gradients';
import { OfflineStrip } from './OfflineStrip';

/** True for a screen in the detail pane: the list beside it already says when we are offline. */
export const BesideListContext = createContext(false);

/** A screen's frame: safe areas, room for the keyboard, the offline strip under `header`, and a fixed `footer`. */
export function Screen({ glow, header, footer, children }) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { gutter } = useLayout();
  const besideList = use(BesideListContext);
  return (
    <View
      className="flex-1 bg-bg"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {glow && <Glow />}
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, so the room kept for that may go under it.
        keyboardVerticalOffset={Math.min(12 - bottom, 0)}
        className="flex-1"
      >
        {header}
        {!besideList && <OfflineStrip />}
        <View className="flex-1">{children}</View>
        {footer && (
          <View
            className="border-t border-border pt-3"
            style={{ paddingHorizontal: gutter, paddingBottom: Math.max(bottom, 12) }}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A scrolling column for a form or a page of cards: centred, and at most 560 wide. */
export function FormScroll({ children, ...scroll }) {
  const keepingFieldInView = useFieldInView();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      {...keepingFieldInView}
      {...scroll}
    >
      <View
        className="w-full max-w-[560px] grow gap-4 self-center px-4 pt-2"
        style={{ paddingBottom: bottom + 16 }}
      >
        {children}
      </View>
    </ScrollView>
  );
}
