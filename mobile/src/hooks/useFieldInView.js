import { useRef } from 'react';
import { Platform, TextInput } from 'react-native';

const ROOM_BELOW = 32;

/** Props for a ScrollView that the keyboard shrinks. iOS would leave the focused field hidden below it. */
export function useFieldInView() {
  const ref = useRef(null);
  const innerViewRef = useRef(null);

  function onLayout({ nativeEvent: { layout } }) {
    const field = TextInput.State.currentlyFocusedInput();
    field?.measureLayout(innerViewRef.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + ROOM_BELOW - layout.height);
      if (y > 0) ref.current.scrollTo({ y });
    });
  }

  return Platform.OS === 'ios' ? { ref, innerViewRef, onLayout } : {};
}
