import { gistOf } from '@turna/common/chat/rules';
import { formatListTime } from '@turna/common/format';
import { oneLine, shorten } from '@turna/common/text';
import { nameHits } from '@turna/common/turkish';
import AtSign from 'lucide-react-native/icons/at-sign';
import BellOff from 'lucide-react-native/icons/bell-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { useKeptDraft } from '../../../api/chat/drafts';
import { unreadTotalOf } from '../../../api/chat/unread';
import { Icon } from '../../../components/Icon';
import { Badge } from '../../../components/Labels';
import { MarkedText } from '../../../components/MarkedText';
import { Span, Text } from '../../../components/Text';
import { chatText, conversationText } from '../../../strings/chat';
import { commonText } from '../../../strings/common';
import { firstNameOf } from '../names';
import { ChannelFace } from './ChannelFace';
import { ListRow } from './ListRow';

const PREVIEW_LENGTH = 120;

function previewOf({ type, lastMessage }, { myId, personOf }) {
  if (!lastMessage) return conversationText.empty;
  if (lastMessage.deleted) return conversationText.deleted;
  const gist = shorten(gistOf(lastMessage), PREVIEW_LENGTH);
  if (lastMessage.authorId === myId) return `${chatText.you}: ${gist}`;
  return type === 'direct' ? gist : `${firstNameOf(personOf(lastMessage.authorId))}: ${gist}`;
}

export function ChannelRow({ channel, people, clock, typed, selected, onPress }) {
  const { name, lastMessage, createdAt, muted, hasFailure } = channel;
  const unreadCount = unreadTotalOf(channel);
  const [kept] = useKeptDraft(channel.id);
  const unread = unreadCount > 0;
  const draft = !selected && !unread && shorten(oneLine(kept), PREVIEW_LENGTH);
  const mentioned = channel.unreadMentions.length > 0;
  const lit = mentioned || (unread && !muted);
  const onlyReplies = unread && channel.unreadCount === 0;
  const preview = onlyReplies
    ? conversationText.newReplies(unreadCount)
    : previewOf(channel, people);
  const time = formatListTime(lastMessage?.createdAt ?? createdAt, clock);
  const spoken = [
    name,
    time,
    draft ? `${chatText.draft}: ${draft}` : preview,
    unread && chatText.unread(unreadCount),
    mentioned && chatText.mentioned,
    muted && chatText.muted,
    hasFailure && commonText.notSent,
  ];

  return (
    <ListRow
      label={spoken.filter(Boolean).join(', ')}
      face={<ChannelFace channel={channel} people={people} lit={lit} />}
      person={channel.type === 'direct' && people.partnerIn(channel)}
      selected={selected}
      onPress={onPress}
    >
      <View className="flex-row items-center gap-1.5">
        <MarkedText
          hits={nameHits(name, typed)}
          weight={lit ? 'bold' : 'medium'}
          tone={lit ? 'text' : 'textSoft'}
          lines={1}
          className="shrink"
        >
          {name}
        </MarkedText>
        {muted && <Icon as={BellOff} size={14} tone="textMuted" />}
        <Text
          size="meta"
          weight={lit ? 'semibold' : 'regular'}
          tone={lit ? 'accentText' : 'textMuted'}
          className="ml-auto"
        >
          {time}
        </Text>
      </View>
      <View className="flex-row items-center gap-1.5">
        <Text size="secondary" tone={lit ? 'text' : 'textMuted'} lines={1} className="flex-1">
          {Boolean(draft) && <Span tone="warning">{chatText.draft}: </Span>}
          {draft || preview}
        </Text>
        {hasFailure && <Icon as={CircleAlert} size={16} tone="danger" />}
        {mentioned && <Icon as={AtSign} size={16} tone="accentText" />}
        <Badge count={unreadCount} most={Infinity} className={lit ? '' : 'opacity-75'} />
      </View>
    </ListRow>
  );
}
