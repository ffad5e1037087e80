// Rows by which one area lists, and leads to, the things of another.
import { useNavigation } from '@react-navigation/native';
import { dayIn } from '@turna/common/calendar/times';
import { formatEventHours } from '@turna/common/calendar/wording';
import { gistOf } from '@turna/common/chat/rules';
import { isUnsent } from '@turna/common/folders';
import { formatListTime, formatNearDay } from '@turna/common/format';
import { labelOf } from '@turna/common/people';
import { searchHits, snippetOf } from '@turna/common/search/hits';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import Send from 'lucide-react-native/icons/send';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { View } from 'react-native';
import { useChannel } from '../api/chat/channelHooks';
import { useDirectory } from '../api/directory/hooks';
import { useClock } from '../hooks/useClock';
import { useOpenChatMessage } from '../hooks/useOpenChatMessage';
import { chatText } from '../strings/chat';
import { shareText } from '../strings/joins';
import { mailText } from '../strings/mail';
import { hueOfEvent, paramsOfEvent } from './events/looks';
import { IconTile } from './Icon';
import { MarkedText } from './MarkedText';
import { Tap } from './Tap';
import { Text } from './Text';

const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** What was `typed` is marked in the title and the hint. */
export function LinkRow({ icon, hue, face, title, hint, note, typed = '', onPress }) {
  return (
    <Tap
      role="link"
      label={dotted(title, note, hint)}
      feedback="row"
      className="flex-row items-center gap-3 px-3.5 py-2.5"
      onPress={onPress}
    >
      {face ?? <IconTile icon={icon} hue={hue} />}
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <MarkedText
            hits={searchHits(title, typed)}
            weight="medium"
            lines={hint ? 1 : 2}
            className="flex-1"
          >
            {title}
          </MarkedText>
          <Text size="meta" tone="textMuted">
            {note}
          </Text>
        </View>
        {Boolean(hint) && (
          <MarkedText hits={searchHits(hint, typed)} size="caption" tone="textMuted" lines={2}>
            {hint}
          </MarkedText>
        )}
      </View>
    </Tap>
  );
}

export function MailLink({
  mail: { id, state, subject, from, snippet, receivedAt, warnings },
  typed,
}) {
  const navigation = useNavigation();
  const received = state === 'received';
  const sender = typed && !snippet.startsWith(labelOf(from)) && labelOf(from);
  const suspicious = warnings.length > 0 && {
    icon: ShieldAlert,
    hue: 'danger',
    hint: dotted(shareText.suspicious, from.email),
  };
  return (
    <LinkRow
      icon={received ? Mail : Send}
      title={subject || mailText.noSubject}
      hint={dotted(received ? sender : chatText.you, snippet)}
      note={formatListTime(receivedAt, useClock())}
      typed={typed}
      onPress={() =>
        isUnsent({ state })
          ? navigation.push('Compose', { draftId: id })
          : navigation.push('Message', { id })
      }
      {...suspicious}
    />
  );
}

export function ChatLink({ message, typed = '', ...look }) {
  const openChatMessage = useOpenChatMessage();
  const channel = useChannel(message.channelId).data;
  const author = useDirectory().data?.byId.get(message.authorId);
  return (
    <LinkRow
      icon={MessageSquareMore}
      title={dotted(
        author?.name ?? chatText.someone,
        channel?.type === 'channel' && `#${channel.name}`,
      )}
      hint={snippetOf(gistOf(message), typed)}
      note={formatListTime(message.createdAt, useClock())}
      typed={typed}
      onPress={() => openChatMessage(message)}
      {...look}
    />
  );
}

export function EventLink({ event, typed }) {
  const navigation = useNavigation();
  const { today, timeZone } = useClock();
  return (
    <LinkRow
      icon={CalendarDays}
      hue={hueOfEvent(event)}
      title={event.title}
      hint={dotted(
        formatNearDay(dayIn(event.start, timeZone), today),
        formatEventHours(event, timeZone),
        event.location,
      )}
      typed={typed}
      onPress={() => navigation.push('Event', paramsOfEvent(event))}
    />
  );
}
