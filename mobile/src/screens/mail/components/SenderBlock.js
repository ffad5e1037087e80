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
import { joinText } from '../../../strings/joins';
import { mailText, messageText } from '../../../strings/mail';

const fullMoment = (instant, timeZone) =>
  `${formatDay(dayOf(instant, timeZone))} ${formatTime(instant, timeZone)}`;

const fullAddress = ({ name, email }) => [name, email].filter(Boolean).join(' · ');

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
              label={joinText.openPerson(fullAddress(person))}
              className="min-h-11 rounded-thumb py-[13px]"
            >
              <Text size="caption" tone="accentText" selectable>
                {fullAddress(person)}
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
  const addressees = `${messageText.to}: ${recipients.join(', ') || messageText.hiddenRecipients}`;
  const address = wide && message.from.name && message.from.email;
  const time = roomy
    ? fullMoment(message.receivedAt, clock.timeZone)
    : formatMoment(message.receivedAt, clock);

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
          label={[sender, address, time, addressees, messageText.details]
            .filter(Boolean)
            .join(', ')}
          aria-expanded={open}
          className="min-h-11 flex-1 justify-center rounded-thumb"
          onPress={() => setOpen(!open)}
        >
          <View className="flex-row items-center gap-2">
            <Text weight="semibold" lines={1} className="shrink">
              {sender}
            </Text>
            <Text size="caption" tone="textMuted" lines={1} className="flex-1">
              {address}
            </Text>
            <Text size="meta" tone="textMuted" className="shrink-0">
              {time}
            </Text>
          </View>
          <View className="flex-row items-center gap-1">
            <Text size="caption" tone="textMuted" lines={1} className="shrink">
              {addressees}
            </Text>
            <Icon as={open ? ChevronUp : ChevronDown} size={14} tone="textMuted" />
          </View>
        </Tap>
      </View>
      {open && <Details message={message} timeZone={clock.timeZone} />}
    </>
  );
}
