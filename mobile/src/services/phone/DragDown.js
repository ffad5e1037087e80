import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

export function DragDown({ enabled, startDistance, onMove, onEnd, children }) {
  const gesture = Gesture.Pan()
    .enabled(enabled)
    .runOnJS(true)
    .activeOffsetY(startDistance)
    .onUpdate(({ translationY }) => onMove(translationY))
    .onEnd(({ translationY, velocityY }, released) =>
      released ? onEnd(translationY, velocityY) : onMove(0),
    );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
