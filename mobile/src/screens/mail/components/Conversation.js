import { useNavigation } from '@react-navigation/native';
import { formatMoment } from '@turna/common/format';
import { labelOf } from '@turna/common/people';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import { View } from 'react-native';
import { useConversation } from '../../../api/mail/hooks';
import { Avatar } from '../../../components/Avatar';
import { TextButton } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { GroupLabel } from '../../../components/Section';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { useClock } from '../../../hooks/useClock';
import { conversationText, folderText, mailText } from '../../../strings/mail';
import { useOpenedMessage } from '../hooks/useOpenedMessage';
import { FraudWarning } from './FraudWarning';
import { MessageContent } from './MessageContent';
import { SENDING_STATES, SendingState } from './SendingState';

function Unfolded({ id }) {
  const navigation = useNavigation();
  const { message, body } = useOpenedMessage(id);
  return (
    <View className="gap-3 px-3.5">
      {message && <FraudWarning message={message} />}
      <MessageContent body={body} />
      <TextButton
        title={conversationText.open}
        className="-ml-2 -mt-2 self-start"
        onPress={() => navigation.replace('Message', { id })}
      />
    </View>
  );
}

function Entry({ message, isCurrent }) {
  const clock = useClock();
  const [open, setOpen] = useState(false);
  const unread = !message.read && !isCurrent;
  const sender = message.state === 'received' ? labelOf(message.from) : conversationText.you;
  const time = formatMoment(message.receivedAt, clock);
  const gist = isCurrent ? conversationText.current : message.snippet || message.subject;
  const line = open ? message.from.email : gist;

  return (
    <>
      <Tap
        label={[unread && mailText.unread, sender, time, line, SENDING_STATES[message.state]?.title]
          .filter(Boolean)
          .join(', ')}
        aria-expanded={open}
        disabled={isCurrent}
        feedback="row"
        className={`flex-row items-center gap-3 px-3.5 py-2.5 ${isCurrent ? 'bg-accentSoft' : ''}`}
        onPress={() => setOpen(!open)}
      >
        <Avatar {...message.from} size={32} />
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <Text size="secondary" weight={unread ? 'bold' : 'medium'} lines={1} className="flex-1">
              {sender}
            </Text>
            {message.attachments.length > 0 && <Icon as={Paperclip} size={14} tone="textMuted" />}
            <Text size="meta" tone="textMuted">
              {time}
            </Text>
            {unread && <View className="h-2 w-2 rounded-full bg-accentText" />}
          </View>
          <Text size="caption" tone={isCurrent ? 'accentText' : 'textMuted'} lines={1}>
            {line}
          </Text>
          {!isCurrent && <SendingState state={message.state} />}
        </View>
      </Tap>
      {open && <Unfolded id={message.id} />}
    </>
  );
}

/** The whole thread, oldest first. Each of the other messages unfolds in place. */
export function Conversation({ message }) {
  const thread = useConversation(message);
  if (thread.length < 2) return null;
  return (
    <View role="region" aria-label={conversationText.title} className="mt-2">
      <GroupLabel note={folderText.count(thread.length)}>{conversationText.title}</GroupLabel>
      <CardList>
        {[...thread].reverse().map((entry) => (
          <Entry key={entry.id} message={entry} isCurrent={entry.id === message.id} />
        ))}
      </CardList>
    </View>
  );
}
