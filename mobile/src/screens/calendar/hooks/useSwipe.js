import { useRef } from 'react';

const CLAIM_DISTANCE = 20;
const TURN_DISTANCE = 56;

/** Props for a View on which a sideways swipe calls `onTurn` with 1 (forwards) or -1. */
export function useSwipe(onTurn) {
  const origin = useRef(null);
  const moved = ({ nativeEvent }, axis) => nativeEvent[axis] - origin.current?.[axis];

  return {
    onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY } }) {
      origin.current = { pageX, pageY };
      return false;
    },
    onMoveShouldSetResponderCapture: (touch) =>
      Math.abs(moved(touch, 'pageX')) >
      Math.max(CLAIM_DISTANCE, 2 * Math.abs(moved(touch, 'pageY'))),
    onResponderTerminationRequest: () => false,
    onResponderRelease(touch) {
      const distance = moved(touch, 'pageX');
      if (Math.abs(distance) > TURN_DISTANCE) onTurn(-Math.sign(distance));
    },
  };
}
