import { formatListTime } from '@turna/common/format';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SmilePlus from 'lucide-react-native/icons/smile-plus';
import { View } from 'react-native';
import { FacePile } from '../../../components/FacePile';
import { Icon } from '../../../components/Icon';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { conversationText, messageActionText } from '../../../strings/chat';
import { usePane } from '../hooks/pane';

/** 28 high to the eye and in the layout; its padding makes it 44 to the thumb. */
const Pill = ({ lit, children, ...tap }) => (
  <Tap className="-my-2 min-w-11 items-start rounded-full py-2" {...tap}>
    <View
      className={`min-h-7 flex-row items-center gap-1 rounded-full border px-2 ${lit ? 'border-accentLine bg-accentSoft' : 'border-border bg-surface'}`}
    >
      {children}
    </View>
  </Tap>
);

/** A pill for each emoji and, if `inviting`, one for adding another. */
export function Reactions({ message, inviting }) {
  const { people, writes, openSheet } = usePane();
  return (
    <>
      {Object.entries(message.reactions).map(([emoji, userIds]) => {
        const mine = userIds.includes(people.myId);
        return (
          <Pill
            key={emoji}
            lit={mine}
            label={messageActionText.reaction(emoji, userIds.length)}
            aria-pressed={mine}
            onPress={() => writes.react(message, emoji)}
            onLongPress={() => openSheet('reactors', message)}
          >
            <Text size="secondary">{emoji}</Text>
            <Text size="caption" weight="semibold" tone={mine ? 'accentText' : 'textSoft'}>
              {userIds.length}
            </Text>
          </Pill>
        );
      })}
      {inviting && (
        <Pill label={messageActionText.react} onPress={() => openSheet('emoji', message)}>
          <Icon as={SmilePlus} size={16} tone="textMuted" />
        </Pill>
      )}
    </>
  );
}

export function ThreadLink({ message, lit }) {
  const { people, clock, openThread } = usePane();
  const replies = conversationText.replies(message.replyCount);
  const time = formatListTime(message.lastReplyAt, clock);
  return (
    <Pill lit={lit} label={`${replies}. ${time}`} onPress={() => openThread(message)}>
      <View className="-ml-1">
        <FacePile people={message.replierIds.map(people.personOf)} size={20} />
      </View>
      <Text size="caption" weight="semibold" tone="accentText">
        {replies}
      </Text>
      <Text size="meta" tone="textMuted">
        {time}
      </Text>
      {lit ? (
        <View className="mx-[3px] h-2 w-2 rounded-full bg-accentText" />
      ) : (
        <Icon as={ChevronRight} size={14} tone="textMuted" />
      )}
    </Pill>
  );
}
