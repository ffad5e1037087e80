import { useEffect, useRef, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';

const COMMIT_SHARE = 0.4;
const TILE_INSET = 8;
const TILE_GAP = 6;
// More than a thumb wobbles during a tap or a scroll.
const START_DISTANCE = 12;
const SPRING = {
  friction: 12,
  tension: 120,
  restSpeedThreshold: 200,
  restDisplacementThreshold: 20,
};

// `side` is -1 for the tile at the row's left and 1 for that at its right.
function Tile({ action: { icon, title, fill }, side, width, offset }) {
  const translateX = Animated.add(offset, side * (width - TILE_INSET + TILE_GAP));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ translateX }] }]}>
      <View
        className={`flex-1 justify-center rounded-field ${fill} ${side < 0 ? 'items-end' : 'items-start'}`}
      >
        <View className="w-20 items-center gap-1">
          <Icon as={icon} tone="onStatus" />
          <Text size="caption" weight="semibold" tone="onStatus">
            {title}
          </Text>
        </View>
      </View>
    </Animated.View>
  );
}

// SwipeRow hands `swipeAnimatedValue` to both of its children.
const Underside = ({ shown, toRight, toLeft, width, swipeAnimatedValue: offset }) =>
  shown && (
    <View aria-hidden className="mx-2 my-1 flex-1 overflow-hidden rounded-field">
      {toRight && <Tile action={toRight} side={-1} width={width} offset={offset} />}
      <Tile action={toLeft} side={1} width={width} offset={offset} />
    </View>
  );

// Left to itself, a browser takes a sideways drag for Back or Forward.
const Face = ({ lifted, onLayout, children }) => (
  <View
    className={`web:[touch-action:pan-y_pinch-zoom] ${lifted ? 'overflow-hidden rounded-card bg-raised' : ''}`}
    onLayout={onLayout}
  >
    {children}
  </View>
);

/**
 * A row that follows the finger. `toLeft` and the optional `toRight` are `{ icon, title, fill, run }`.
 * `children(swiping)` must ignore presses while swiping: a mouse ends its drag with a click.
 */
export function Swipeable({ id, toRight, toLeft, setScrollEnabled, children }) {
  const row = useRef(null);
  const [width, setWidth] = useState(0);
  const [swiping, setSwiping] = useState(false);
  // SwipeRow also acts on a drag that the system took away, as for a call.
  const released = useRef(false);

  // Lists reuse rows. One that was swiped starts anew, so that no gesture passes to another message.
  const [swiped, setSwiped] = useState({ id: null, key: 0 });
  if (swiped.id && swiped.id !== id) {
    setSwiped({ id: null, key: swiped.key + 1 });
    setSwiping(false);
  }

  // A row that leaves in mid-swipe must not leave its list locked.
  useEffect(() => {
    if (!swiping) return undefined;
    setScrollEnabled(false);
    return () => setScrollEnabled(true);
  }, [swiping, setScrollEnabled]);

  function begin() {
    released.current = false;
    setSwiping(true);
    setSwiped({ ...swiped, id });
  }

  function commit(action) {
    if (released.current) action.run();
    row.current?.closeRowWithoutAnimation();
  }

  return (
    <SwipeRow
      key={swiped.key}
      ref={row}
      style={{ overflow: 'hidden' }}
      closeOnRowPress={false}
      disableHiddenLayoutCalculation
      disableRightSwipe={!toRight}
      directionalDistanceChangeThreshold={START_DISTANCE}
      leftActivationValue={width * COMMIT_SHARE}
      rightActivationValue={-width * COMMIT_SHARE}
      leftActionValue={width}
      rightActionValue={-width}
      onLeftAction={() => commit(toRight)}
      onRightAction={() => commit(toLeft)}
      swipeGestureBegan={begin}
      swipeGestureEnded={() => (released.current = true)}
      onRowDidClose={() => setSwiping(false)}
      useNativeDriver={Platform.OS !== 'web'}
      {...SPRING}
    >
      <Underside shown={swiping} toRight={toRight} toLeft={toLeft} width={width} />
      <Face lifted={swiping} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {children(swiping)}
      </Face>
    </SwipeRow>
  );
}
