import { useState } from 'react';
import { Animated } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

const START_DISTANCE = 10;
const CLOSING_DISTANCE = 80;
const CLOSING_SPEED = 800;

/** A `gesture` that calls `onClose` once it has dragged far enough down, and its `distance` so far. */
export function useDragAway(onClose) {
  const [distance] = useState(() => new Animated.Value(0));
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(START_DISTANCE)
    .onUpdate(({ translationY }) => distance.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, released) => {
      if (released && (translationY > CLOSING_DISTANCE || velocityY > CLOSING_SPEED)) onClose();
      else distance.setValue(0);
    });
  return { gesture, distance };
}
