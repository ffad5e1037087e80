import { formatListTime } from '@turna/common/format';
import { labelOf } from '@turna/common/people';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { mailText } from '../../../strings/mail';

function Row({ message, clock, selected, onOpen }) {
  const unread = !message.read;
  const sender = labelOf(message.from) || mailText.noSender;
  const subject = message.subject || mailText.noSubject;
  const summary = message.aiStatus === 'done' && message.aiSummary;
  const time = formatListTime(message.receivedAt, clock);
  const attached = message.attachments.length > 0;
  const tone = unread ? 'text' : 'textSoft';
  const spoken = [
    unread && mailText.unread,
    sender,
    subject,
    summary,
    attached && mailText.hasAttachment,
    time,
  ];

  return (
    <Tap
      label={spoken.filter(Boolean).join(', ')}
      aria-current={selected}
      feedback="row"
      className="flex-row gap-3 pl-4"
      onPress={() => onOpen(message)}
    >
      {selected && (
        <View className="absolute inset-x-2 inset-y-0 rounded-field border border-accentLine bg-accentSoft" />
      )}
      <View className="pt-3">
        <Avatar {...message.from} />
      </View>
      <View
        className={`min-h-16 flex-1 gap-px border-b py-2.5 pr-4 ${selected ? 'border-transparent' : 'border-divider'}`}
      >
        <View className="flex-row items-center gap-2">
          <Text weight={unread ? 'bold' : 'medium'} tone={tone} lines={1} className="flex-1">
            {sender}
          </Text>
          <Text
            size="meta"
            weight={unread ? 'semibold' : 'regular'}
            tone={unread ? 'accentText' : 'textMuted'}
          >
            {time}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text
            size="secondary"
            weight={unread ? 'medium' : 'regular'}
            tone={tone}
            lines={1}
            className="flex-1"
          >
            {subject}
          </Text>
          {attached && <Icon as={Paperclip} size={14} tone="textMuted" />}
          {unread && <View className="h-2 w-2 rounded-full bg-accentText" />}
        </View>
        {Boolean(summary) && (
          <View className="flex-row items-center gap-1">
            <Icon as={Sparkles} size={12} tone="accentText" />
            <Text size="caption" tone="textMuted" lines={1} className="flex-1">
              {summary}
            </Text>
          </View>
        )}
      </View>
    </Tap>
  );
}

export const MessageRow = memo(Row);
