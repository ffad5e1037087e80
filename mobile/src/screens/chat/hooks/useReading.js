import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useWaiting, useWrite } from '../../../api/outbox/hooks';
import { useUnreadLine } from './useUnreadLine';

function onAppStateChange(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isInFront = () => AppState.currentState !== 'background';

/**
 * Marks as read what was there on opening, and what comes while its end is in view.
 * Gives the position that the "new messages" line follows, and a `viewKey` that changes
 * whenever the view should start anew from that line, as for `missed` messages.
 */
export function useReading(channel, parentId, { lastPosition, changeNo }, atEnd) {
  const { id: channelId, readPosition, unreadMentions, unreadReplies, outdated } = channel;
  const markRead = useWrite('markChatRead');
  const focused = useIsFocused();
  const visible = useSyncExternalStore(onAppStateChange, isInFront) && focused;
  const hasUnread = !parentId && channel.unreadCount > 0;
  const { opening, readUpTo } = useUnreadLine(channel, { hasUnread, visible, atEnd });

  const position =
    atEnd || parentId ? lastPosition : Math.min(lastPosition, opening.lastMessage?.position ?? 0);
  const due =
    (hasUnread && position > readPosition) ||
    [...unreadMentions, ...unreadReplies].some(
      (unread) => unread.parentId === parentId && unread.position <= position,
    );

  // One at a time, so that a burst of messages does not queue a mark for each.
  const marking = useWaiting('markChatRead').some(
    ({ payload }) => payload.channelId === channelId && payload.parentId === parentId,
  );
  const ready = visible && !outdated && !marking;
  useEffect(() => {
    if (ready && due) markRead({ channelId, parentId, position });
  }, [ready, due, markRead, channelId, parentId, position]);

  const caughtUp = opening.readUpTo === Infinity || changeNo >= opening.changeNo;
  return { readUpTo, missed: opening.missed, viewKey: `${opening.readUpTo} ${caughtUp}` };
}
