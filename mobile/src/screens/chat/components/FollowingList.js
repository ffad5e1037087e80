import { useImperativeHandle, useRef, useState } from 'react';
import { LongList } from '../../../components/LongList';

// As a share of the list's height.
const NEAR_END = 0.2;
// As on phones. A browser's is twice that, and each page of older rows redraws all within it.
const DRAW_DISTANCE = 250;

/**
 * A list that opens at `start`, or else at its end, and stays at the end as it grows, until the
 * reader scrolls up. FlashList's own auto-scroll lets go when rows come faster than it scrolls.
 * An `endless` list has more to load below, and is never followed. The `ref` offers `follow()`.
 */
export function FollowingList({ ref, start, endless, fromBottom, onFollowing, ...props }) {
  const list = useRef(null);
  const following = useRef(false);
  const lastOffset = useRef(0);
  const [opening] = useState({ start, last: props.data.length - 1 });

  function setFollowing(value) {
    following.current = value && !endless;
    onFollowing(following.current);
  }

  function keepUp() {
    if (following.current) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function follow() {
    setFollowing(true);
    keepUp();
  }
  useImperativeHandle(ref, () => ({ follow }));

  function endIsNear(index) {
    const rest =
      list.current.getChildContainerDimensions().height - list.current.getLayout(index).y;
    return rest <= list.current.getWindowSize().height;
  }

  function onLoad() {
    if (opening.start === undefined || endIsNear(opening.start)) follow();
    else setFollowing(false);
  }

  function onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    // In a browser, a list that was just replaced reports the end of its scroll, with no size.
    if (layoutMeasurement.height === 0) return;
    const below = contentSize.height - contentOffset.y - layoutMeasurement.height;
    if (below <= layoutMeasurement.height * NEAR_END) setFollowing(true);
    else if (contentOffset.y < lastOffset.current) setFollowing(false);
    lastOffset.current = contentOffset.y;
  }

  return (
    <LongList
      ref={list}
      initialScrollIndex={opening.start ?? (opening.last > 0 ? opening.last : undefined)}
      maintainVisibleContentPosition={{ startRenderingFromBottom: fromBottom }}
      drawDistance={DRAW_DISTANCE}
      onLoad={onLoad}
      onScroll={onScroll}
      onLayout={keepUp}
      onContentSizeChange={keepUp}
      {...props}
    />
  );
}
