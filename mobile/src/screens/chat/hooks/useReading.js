import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useWaiting, useWrite } from '../../../api/outbox/hooks';

function onAppStateChange(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isInFront = () => AppState.currentState !== 'background';

/**
 * Marks as read what was there on opening, and what comes while its end is in view.
 * Gives the position that the "new messages" line follows, and whether the history has
 * `caughtUp` with what was unread on opening.
 */
export function useReading(channel, parentId, { lastPosition, changeNo }, atEnd) {
  const { id: channelId, readPosition, unreadMentions } = channel;
  const markRead = useWrite('markChatRead');
  const focused = useIsFocused();
  const visible = useSyncExternalStore(onAppStateChange, isInFront) && focused;
  const hasUnread = !parentId && channel.unreadCount > 0;
  const [opening] = useState({ ...channel, hasUnread });

  const [readUpTo, setReadUpTo] = useState(hasUnread ? readPosition : Infinity);
  if (hasUnread && !(visible && atEnd) && readUpTo === Infinity) setReadUpTo(readPosition);

  const position =
    atEnd || parentId ? lastPosition : Math.min(lastPosition, opening.lastMessage?.position ?? 0);
  const due =
    (hasUnread && position > readPosition) ||
    unreadMentions.some((mention) => mention.parentId === parentId && mention.position <= position);

  // One at a time, so that a burst of messages does not queue a mark for each.
  const marking = useWaiting('markChatRead').some(
    ({ payload }) => payload.channelId === channelId && payload.parentId === parentId,
  );
  useEffect(() => {
    if (visible && due && !marking) markRead({ channelId, parentId, position });
  }, [visible, due, marking, markRead, channelId, parentId, position]);

  return { readUpTo, caughtUp: !opening.hasUnread || changeNo >= opening.changeNo };
}
