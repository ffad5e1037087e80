import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useHistory } from '../../../api/chat/messageHooks';
import { useWrite } from '../../../api/outbox/hooks';

/**
 * The stretch of history to show: around the sought message, around the first unread one when that
 * lies beyond the newest page, or else the newest. It is useHistory's, with the `place` that it
 * is around and `skipToLatest()`.
 */
export function useShownHistory(channel, parentId, soughtId) {
  const { id: channelId, outdated, readPosition } = channel;
  const navigation = useNavigation();
  const markRead = useWrite('markChatRead');
  const [backlogStart, setBacklogStart] = useState();
  const place = soughtId ?? backlogStart;
  const latest = useHistory(channel, parentId);
  const around = useHistory(channel, parentId, place);

  const hasUnread = !parentId && !outdated && channel.unreadCount > 0;
  const beyondReach = latest.data?.hasOlder && latest.data.items[0]?.position > readPosition;
  if (!place && hasUnread && beyondReach) setBacklogStart(readPosition + 1);

  async function skipToLatest() {
    if (hasUnread && latest.data)
      await markRead({ channelId, parentId, position: latest.data.lastPosition });
    setBacklogStart(undefined);
    navigation.setParams({ messageId: undefined });
  }

  return { ...(around.error && !around.data ? latest : around), place, skipToLatest };
}
