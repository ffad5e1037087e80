import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { selectOnline } from '../../store/connection';
import { useWaiting, useWrite } from '../outbox/hooks';
import { useMe } from '../profile/hooks';
import { useSession } from '../session/context';
import { channelsQuery } from './queries';
import { unreadTotalOf } from './unread';
import { channelEffects, withWaitingChannels } from './waitingChannels';
import { MESSAGE_WRITES } from './waitingMessages';

export function useChannels() {
  const waiting = useWaiting(...Object.keys(channelEffects), ...MESSAGE_WRITES);
  return useQuery({
    ...channelsQuery(useSession()),
    select: useCallback((channels) => withWaitingChannels(channels, waiting), [waiting]),
  });
}

/**
 * Shaped like a query. A channel that the list lacks is a 404, since the list holds all of mine.
 * It is `outdated` while it stems from an earlier connection, and the server's word is awaited.
 */
export function useChannel(id) {
  const { socket } = useSession();
  const online = useSelector(selectOnline);
  const { data, error, isFetching, refetch } = useChannels();
  const missing = data && !isFetching ? { status: 404 } : null;
  const channel = data?.find((listed) => listed.id === id);
  const outdated = online && !error && channel?.listedOn !== socket.id;
  return { data: channel && { ...channel, outdated }, error: error ?? missing, refetch };
}

/** Takes `{ id, type, name, description?, memberIds }`, without oneself. */
export function useCreateChannel() {
  const write = useWrite('createChannel');
  const me = useMe();
  return ({ id, memberIds, ...details }) =>
    write({
      ...details,
      channelId: id,
      memberIds: [me.id, ...memberIds],
      createdBy: me.id,
      createdAt: new Date().toISOString(),
    });
}

/** What asks for attention. In a muted conversation, only mentions do. */
export const useChatBadge = () =>
  useChannels().data?.reduce(
    (sum, channel) =>
      sum + (channel.muted ? channel.unreadMentions.length : unreadTotalOf(channel)),
    0,
  );
