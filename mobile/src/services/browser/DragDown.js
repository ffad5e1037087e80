import { useRef } from 'react';
import { View } from 'react-native';

/** On pointer events: Gesture Handler would bring Reanimated along, and add a third to the page's script. */
export function DragDown({ enabled, startDistance, onMove, onEnd, children }) {
  const start = useRef(null);
  const isDragging = ({ currentTarget, pointerId }) => currentTarget.hasPointerCapture(pointerId);
  const distanceOf = ({ clientY }) => clientY - start.current.clientY;

  const handlers = {
    style: { touchAction: 'none', userSelect: 'none' },
    onPointerDown: ({ clientY, timeStamp }) => (start.current = { clientY, timeStamp }),
    onPointerMove(event) {
      if (!start.current) return;
      if (distanceOf(event) > startDistance) event.currentTarget.setPointerCapture(event.pointerId);
      if (isDragging(event)) onMove(distanceOf(event));
    },
    onPointerUp(event) {
      if (isDragging(event)) {
        const seconds = (event.timeStamp - start.current.timeStamp) / 1000;
        onEnd(distanceOf(event), distanceOf(event) / seconds);
      }
      start.current = null;
    },
    onPointerLeave: () => (start.current = null),
    onPointerCancel: () => onMove(0),
  };

  return <View {...(enabled && handlers)}>{children}</View>;
}
