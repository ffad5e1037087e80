import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { FacePile } from '../../components/FacePile';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { FaceLink } from '../../components/PersonLink';
import { Tap } from '../../components/Tap';
import { Span } from '../../components/Text';
import { channelText, chatText } from '../../strings/chat';
import { ChannelScreen } from './components/ChannelScreen';
import { ChatPane } from './components/ChatPane';
import { usePeople } from './hooks/usePeople';

function ConversationHeader({ channel, onOpenDetails }) {
  const { membersOf, partnerIn } = usePeople();
  const detailsButton = (face) => (
    <Tap
      label={channelText.details}
      className="min-h-11 min-w-11 items-center justify-center rounded-field"
      onPress={onOpenDetails}
    >
      {face}
    </Tap>
  );

  if (channel.type === 'direct') {
    const partner = partnerIn(channel);
    return (
      <Header title={channel.name} subtitle={partner.disabled ? channelText.closed : partner.title}>
        <FaceLink person={partner} size={40} />
        {detailsButton(<Icon as={EllipsisVertical} tone="textMuted" />)}
      </Header>
    );
  }

  const total = channel.memberIds.length;

  const title = (
    <>
      <Span tone="accentText"># </Span>
      {channel.name}
    </>
  );
  return (
    <Header title={title} subtitle={chatText.members(total)}>
      {detailsButton(<FacePile people={membersOf(channel)} total={total} size={28} />)}
    </Header>
  );
}

export function ConversationScreen({ route, navigation }) {
  const { id, messageId } = route.params;
  const header = (channel) => (
    <ConversationHeader
      channel={channel}
      onOpenDetails={() => navigation.navigate('ChannelDetails', { id })}
    />
  );
  return (
    <ChannelScreen id={id} header={header}>
      {(channel) => <ChatPane key={id} channel={channel} parentId={null} soughtId={messageId} />}
    </ChannelScreen>
  );
}
