import AtSign from 'lucide-react-native/icons/at-sign';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageSquareReply from 'lucide-react-native/icons/message-square-reply';
import { unreadInThreads } from '../../../api/chat/unread';
import { Icon } from '../../../components/Icon';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { useOpenChatMessage } from '../../../hooks/useOpenChatMessage';
import { conversationText } from '../../../strings/chat';

/** Leads to what is unread in a channel's threads, which may be far up. */
export function UnreadRepliesBar({ channel }) {
  const openChatMessage = useOpenChatMessage();
  const replies = unreadInThreads(channel);
  if (replies.length === 0) return null;
  const named = channel.unreadMentions.includes(replies[0]);
  return (
    <Tap
      feedback="row"
      className="min-h-11 flex-row items-center justify-center gap-2 bg-accentSoft px-4"
      onPress={() => openChatMessage({ ...replies[0], channelId: channel.id })}
    >
      <Icon as={named ? AtSign : MessageSquareReply} size={16} tone="accentText" />
      <Text size="caption" weight="semibold" tone="accentText" className="shrink">
        {named ? conversationText.mentionInReply : conversationText.newReplies(replies.length)}
      </Text>
      <Icon as={ChevronRight} size={14} tone="accentText" />
    </Tap>
  );
}
