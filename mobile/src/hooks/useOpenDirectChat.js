import { useNavigation } from '@react-navigation/native';
import { directIdOf } from '@turna/common/chat/directId';
import { useChannels, useCreateChannel } from '../api/chat/channelHooks';
import { useDirectory } from '../api/directory/hooks';
import { useMe } from '../api/profile/hooks';

/**
 * `openDirectChat(userId)` shows the direct conversation with a colleague, making it if need be.
 * A second argument, `(screen, params)`, takes the place of the usual navigation.
 */
export function useOpenDirectChat() {
  const navigation = useNavigation();
  const me = useMe();
  const { data: channels } = useChannels();
  const { data: directory } = useDirectory();
  const createChannel = useCreateChannel();

  return (userId, show = navigation.navigate) => {
    const id = directIdOf(me.id, userId);
    if (!channels?.some((channel) => channel.id === id)) {
      const name = directory?.byId.get(userId)?.name ?? '';
      createChannel({ id, type: 'direct', name, memberIds: [userId] });
    }
    show('Conversation', { id });
  };
}
