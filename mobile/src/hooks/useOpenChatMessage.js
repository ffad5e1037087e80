import { useNavigation } from '@react-navigation/native';

/** Takes `{ id, channelId, parentId }`, and shows that message in its conversation or thread. */
export function useOpenChatMessage() {
  const navigation = useNavigation();
  return ({ id: messageId, channelId, parentId }) =>
    parentId
      ? navigation.push('Thread', { id: parentId, channelId, messageId })
      : navigation.push('Conversation', { id: channelId, messageId });
}
