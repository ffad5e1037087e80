import { useState } from 'react';
import { Animated } from 'react-native';

const START_DISTANCE = 10;
const CLOSING_DISTANCE = 80;
const CLOSING_SPEED = 800;

/** `drag` has a DragDown call `onClose` once it has gone far enough. `distance` is how far it is. */
export function useDragAway(onClose) {
  const [distance] = useState(() => new Animated.Value(0));
  const drag = {
    startDistance: START_DISTANCE,
    onMove: (down) => distance.setValue(Math.max(0, down)),
    onEnd: (down, speed) =>
      down > CLOSING_DISTANCE || speed > CLOSING_SPEED ? onClose() : distance.setValue(0),
  };
  return { drag, distance };
}
