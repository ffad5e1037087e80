import { useNavigation } from '@react-navigation/native';
import { withoutRepeats } from '@turna/common/addresses';
import { dayOf } from '@turna/common/days';
import { formatDay, formatMoment, formatTime } from '@turna/common/format';
import { labelOf } from '@turna/common/people';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { View } from 'react-native';
import { useMe } from '../../../api/profile/hooks';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { PersonLink } from '../../../components/PersonLink';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { useClock } from '../../../hooks/useClock';
import { useLayout } from '../../../hooks/useLayout';
import { mailText, messageText } from '../../../strings/mail';

const fullMoment = (instant, timeZone) =>
  `${formatDay(dayOf(instant, timeZone))} ${formatTime(instant, timeZone)}`;

const Fact = ({ label, children }) => (
  <View className="flex-row gap-2">
    <Text size="caption" tone="textMuted" className="min-w-14 py-[13px]">
      {label}
    </Text>
    <View className="flex-1 justify-center">{children}</View>
  </View>
);

function Details({ message: { from, to, cc, bcc = [], receivedAt }, timeZone }) {
  const lists = Object.entries({ from: [from], to, cc, bcc }).filter(([, people]) =>
    people.some(labelOf),
  );
  return (
    <Card className="px-3.5">
      {lists.map(([field, people]) => (
        <Fact key={field} label={messageText[field]}>
          {withoutRepeats(people).map((person) => (
            <PersonLink
              key={person.email}
              person={person}
              className="min-h-11 justify-center rounded-thumb"
            >
              <Text size="caption" tone="accentText" selectable>
                {[person.name, person.email].filter(Boolean).join(' · ')}
              </Text>
            </PersonLink>
          ))}
        </Fact>
      ))}
      <Fact label={messageText.date}>
        <Text size="caption" tone="textSoft" selectable>
          {fullMoment(receivedAt, timeZone)}
        </Text>
      </Fact>
    </Card>
  );
}

export function SenderBlock({ message }) {
  const navigation = useNavigation();
  const me = useMe();
  const clock = useClock();
  const { wide, roomy } = useLayout();
  const [open, setOpen] = useState(false);
  const sender = labelOf(message.from) || mailText.noSender;
  const recipients = [...message.to, ...message.cc].map((address) =>
    address.email === me.email ? messageText.me : labelOf(address),
  );

  const openSender = () => navigation.push('Person', { email: message.from.email, name: sender });

  return (
    <>
      <View className="flex-row items-center gap-2">
        <Tap
          label={messageText.openSender}
          disabled={!message.from.email}
          className="h-11 w-11 justify-center rounded-full"
          onPress={openSender}
        >
          <Avatar {...message.from} />
        </Tap>
        <Tap
          label={`${sender}, ${messageText.details}`}
          aria-expanded={open}
          className="min-h-11 flex-1 justify-center rounded-thumb"
          onPress={() => setOpen(!open)}
        >
          <View className="flex-row items-center gap-2">
            <Text weight="semibold" lines={1} className="shrink">
              {sender}
            </Text>
            <Text size="caption" tone="textMuted" lines={1} className="flex-1">
              {wide && message.from.name && message.from.email}
            </Text>
            <Text size="meta" tone="textMuted">
              {roomy
                ? fullMoment(message.receivedAt, clock.timeZone)
                : formatMoment(message.receivedAt, clock)}
            </Text>
          </View>
          <View className="flex-row items-center gap-1">
            <Text size="caption" tone="textMuted" lines={1} className="shrink">
              {messageText.to}: {recipients.join(', ') || messageText.hiddenRecipients}
            </Text>
            <Icon as={open ? ChevronUp : ChevronDown} size={14} tone="textMuted" />
          </View>
        </Tap>
      </View>
      {open && <Details message={message} timeZone={clock.timeZone} />}
    </>
  );
}
