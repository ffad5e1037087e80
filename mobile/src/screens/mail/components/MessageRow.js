import { formatListTime } from '@turna/common/format';
import { labelOf } from '@turna/common/people';
import { searchHits } from '@turna/common/search/hits';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { MarkedText } from '../../../components/MarkedText';
import { RowHighlight } from '../../../components/RowHighlight';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { mailText } from '../../../strings/mail';
import { SENDING_STATES, SendingState } from './SendingState';
import { StarMark } from './StarMark';

/** The other side of a message: its sender or, for the user's own mail, its recipients. */
function correspondentOf({ state, from, to, cc, bcc }) {
  if (state === 'received') return { face: from, name: labelOf(from) || mailText.noSender };
  const recipients = [...to, ...cc, ...bcc];
  return { face: recipients[0] ?? from, name: mailText.recipients(recipients.map(labelOf)) };
}

/** As a search's result it takes `found`, `{ typed, folderName }`, and shows the hits in place of the summary. */
export function MessageRow({ message, clock, lit, found, ...tap }) {
  const unread = !message.read;
  const { face, name } = correspondentOf(message);
  const subject = message.subject || mailText.noSubject;
  const summary = found ? message.snippet : message.aiStatus === 'done' && message.aiSummary;
  const time = [found?.folderName, formatListTime(message.receivedAt, clock)]
    .filter(Boolean)
    .join(' · ');
  const attached = message.attachments.length > 0;
  const tone = unread ? 'text' : 'textSoft';
  const spoken = [
    unread && mailText.unread,
    name,
    time,
    subject,
    summary,
    SENDING_STATES[message.state]?.title,
    attached && mailText.hasAttachment,
    message.flagged && mailText.starred,
  ];
  const line = (text, look) => (
    <MarkedText
      hits={found ? searchHits(text, found.typed) : []}
      lines={1}
      className="flex-1"
      {...look}
    >
      {text}
    </MarkedText>
  );

  return (
    <Tap
      label={spoken.filter(Boolean).join(', ')}
      aria-current={lit}
      feedback="row"
      className="select-none flex-row gap-3 pl-4"
      {...tap}
    >
      {lit && <RowHighlight />}
      <View className="pt-3">
        <Avatar {...face} />
      </View>
      <View
        className={`min-h-16 flex-1 gap-px border-b py-2.5 pr-4 ${lit ? 'border-transparent' : 'border-divider'}`}
      >
        <View className="flex-row items-center gap-2">
          {line(name, { tone, weight: unread ? 'bold' : 'medium' })}
          <Text
            size="meta"
            weight={unread ? 'semibold' : 'regular'}
            tone={unread ? 'accentText' : 'textMuted'}
            lines={1}
            className="max-w-[55%]"
          >
            {time}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          {line(subject, { tone, size: 'secondary', weight: unread ? 'medium' : 'regular' })}
          {message.flagged && <StarMark on size={14} />}
          {attached && <Icon as={Paperclip} size={14} tone="textMuted" />}
          {unread && <View className="h-2 w-2 rounded-full bg-accentText" />}
        </View>
        {Boolean(summary) && (
          <View className="flex-row items-center gap-1">
            {!found && <Icon as={Sparkles} size={12} tone="accentText" />}
            {line(summary, { tone: 'textMuted', size: 'caption' })}
          </View>
        )}
        <SendingState state={message.state} />
      </View>
    </Tap>
  );
}
