import { useNavigationState } from '@react-navigation/native';
import { TextButton } from '../../components/Button';
import { Header } from '../../components/Header';
import { conversationText } from '../../strings/chat';
import { ChannelScreen } from './components/ChannelScreen';
import { ChatPane } from './components/ChatPane';
import { titleOf } from './names';

/** `id` is the parent message's. */
export function ThreadScreen({ route, navigation }) {
  const { channelId, id, messageId } = route.params;
  // After a reload or a notification, "back" does not lead to the conversation.
  const overConversation = useNavigationState(({ routes }) =>
    routes.some(({ name, params }) => name === 'Conversation' && params.id === channelId),
  );

  const header = (channel) => (
    <Header title={conversationText.thread} subtitle={titleOf(channel)}>
      {!overConversation && (
        <TextButton
          title={conversationText.toConversation}
          onPress={() => navigation.replace('Conversation', { id: channelId, messageId: id })}
        />
      )}
    </Header>
  );

  return (
    <ChannelScreen id={channelId} header={header}>
      {(channel) => <ChatPane key={id} channel={channel} parentId={id} soughtId={messageId} />}
    </ChannelScreen>
  );
}
