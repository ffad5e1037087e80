import { useNavigation } from '@react-navigation/native';
import { formatNearDay, formatTime } from '@turna/common/format';
import { hueOf } from '@turna/common/people';
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Icon } from '../../../components/Icon';
import { FaceLink } from '../../../components/PersonLink';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../hooks/useLayout';
import { chatText, conversationText } from '../../../strings/chat';
import { commonText } from '../../../strings/common';
import { tonesOf } from '../../../theme/colors';
import { usePane } from '../hooks/pane';
import { MessageContent } from './MessageContent';
import { Holdable, HoverActions } from './MessageControls';
import { Reactions, ThreadLink } from './Reactions';
import { Rule } from './Rule';
import { SendFailure } from './SendFailure';

const MY_BUBBLE = 'rounded-br-tail border-accentLine bg-accentSoft';
const THEIR_BUBBLE = 'rounded-tl-tail border-border bg-surface';

function Stamp({ message: { createdAt, entry } }) {
  const { clock } = usePane();
  if (entry?.error) return null;
  return (
    <View className="flex-row items-center gap-1">
      {entry && <Icon as={Clock} size={12} tone="textMuted" />}
      <Text size="meta" tone="textMuted">
        {entry ? commonText.queued : formatTime(createdAt, clock.timeZone)}
      </Text>
    </View>
  );
}

function Footer({ message, mine, stamped, newReplies }) {
  const reacted = Object.keys(message.reactions).length > 0;
  const threaded = message.replyCount > 0;
  if (!stamped && !reacted && !threaded) return null;
  return (
    <View className={`mt-1 flex-row flex-wrap items-center gap-1.5 ${mine ? 'justify-end' : ''}`}>
      {stamped && <Stamp message={message} />}
      <Reactions message={message} inviting={reacted && !threaded && !mine} />
      {threaded && <ThreadLink message={message} lit={newReplies} />}
    </View>
  );
}

function Row({ message, newDay, firstUnread, opens, closes, sought, newReplies }) {
  const navigation = useNavigation();
  const { people, clock } = usePane();
  const { wide, gutter } = useLayout();
  const author = people.personOf(message.authorId);
  const mine = author.id === people.myId;
  const divider = [
    newDay && formatNearDay(newDay, clock.today),
    firstUnread && conversationText.newMessages,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={{ paddingHorizontal: gutter }}>
      {Boolean(divider) && <Rule lit={firstUnread}>{divider}</Rule>}
      <View
        role="article"
        aria-label={mine ? chatText.you : author.name}
        aria-current={sought}
        className={`group flex-row gap-2 py-0.5 ${opens ? 'mt-1.5' : ''} ${mine ? 'justify-end' : ''}`}
      >
        {sought && <View className="absolute -inset-x-2 -inset-y-0.5 rounded-field bg-accent/15" />}
        {!mine && <View className="w-8">{opens && <FaceLink person={author} size={32} />}</View>}
        <View
          className={`max-w-[560px] shrink ${wide ? 'w-[65%]' : 'w-[82%]'} ${mine ? 'items-end' : 'items-start'}`}
        >
          {opens && !mine && (
            <View className="mb-1 max-w-full flex-row items-center gap-1.5">
              <Text
                onPress={() => navigation.push('Person', { id: author.id })}
                size="caption"
                weight="semibold"
                tone={tonesOf(hueOf(author.email)).ink}
                lines={1}
                className="shrink"
              >
                {author.name}
              </Text>
              <Stamp message={message} />
            </View>
          )}
          <View className="max-w-full">
            <Holdable
              message={message}
              className={`gap-1.5 rounded-card border px-3 py-2 ${mine ? MY_BUBBLE : THEIR_BUBBLE}`}
            >
              <MessageContent message={message} />
            </Holdable>
            <HoverActions message={message} mine={mine} />
          </View>
          <Footer
            message={message}
            mine={mine}
            newReplies={newReplies}
            stamped={mine && (closes || Boolean(message.entry))}
          />
          <SendFailure message={message} />
        </View>
      </View>
    </View>
  );
}

// FlashList first hands a page of older rows to the cells in view, and then scrolls back to the
// reader's place, all before painting. Drawing them while they are `arriving` would be wasted.
export const MessageRow = memo(Row, (drawn, next) => next.arriving || shallowEqual(drawn, next));
