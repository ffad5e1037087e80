import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import AtSign from 'lucide-react-native/icons/at-sign';
import MessageSquareReply from 'lucide-react-native/icons/message-square-reply';
import { View } from 'react-native';
import { unreadInThreads } from '../../../api/chat/unread';
import { IconButton } from '../../../components/Button';
import { Badge } from '../../../components/Labels';
import { useLayout } from '../../../hooks/useLayout';
import { conversationText } from '../../../strings/chat';
import { usePane } from '../hooks/pane';

function Floating({ count, className, ...button }) {
  const { gutter } = useLayout();
  return (
    <View className={`absolute items-center ${className}`} style={{ right: gutter }}>
      <Badge count={count} className="z-10 -mb-2" />
      <IconButton {...button} />
    </View>
  );
}

/** Float over the feed: the way to what is unread in a thread, and back to the newest message. */
export function FeedButtons({ channel, atEnd, onShowLatest }) {
  const navigation = useNavigation();
  const { inThread } = usePane();
  const replies = inThread ? [] : unreadInThreads(channel);
  const named = channel.unreadMentions.includes(replies[0]);

  function openReply() {
    const [{ id: messageId, parentId }] = replies;
    navigation.navigate('Thread', { id: parentId, channelId: channel.id, messageId });
  }

  return (
    <>
      {replies.length > 0 && (
        <Floating
          className="top-2"
          icon={named ? AtSign : MessageSquareReply}
          label={named ? conversationText.toMention : conversationText.toReply}
          count={replies.length}
          onPress={openReply}
        />
      )}
      {!atEnd && (
        <Floating
          className="bottom-1"
          icon={ArrowDown}
          label={conversationText.toLatest}
          count={!inThread && channel.unreadCount}
          onPress={onShowLatest}
        />
      )}
    </>
  );
}
