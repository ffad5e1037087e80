import { Header } from '../../components/Header';
import { conversationText } from '../../strings/chat';
import { ChannelScreen } from './components/ChannelScreen';
import { ChatPane } from './components/ChatPane';
import { titleOf } from './names';

const header = (channel) => <Header title={conversationText.thread} subtitle={titleOf(channel)} />;

/** `id` is the parent message's. */
export function ThreadScreen({ route }) {
  const { channelId, id, messageId } = route.params;
  return (
    <ChannelScreen id={channelId} header={header}>
      {(channel) => <ChatPane key={id} channel={channel} parentId={id} soughtId={messageId} />}
    </ChannelScreen>
  );
}
