import { useNavigation } from '@react-navigation/native';
import { formatAddresses } from '@turna/common/addresses';
import { labelOf } from '@turna/common/people';
import { useState } from 'react';
import { View } from 'react-native';
import { useDirectory } from '../../../api/directory/hooks';
import { useMe } from '../../../api/profile/hooks';
import { Avatar } from '../../../components/Avatar';
import { TextButton } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { RESPONSE_LOOKS } from '../../../components/events/looks';
import { Tag } from '../../../components/Labels';
import { PersonLink } from '../../../components/PersonLink';
import { GroupLabel } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { answerText, eventText } from '../../../strings/calendar';

const SHOWN_AT_FIRST = 12;

function PersonRow({ person, hint }) {
  const label = labelOf(person);
  const name = useMe().id === person.userId ? eventText.me(label) : label;
  return (
    <View
      role="group"
      aria-label={label}
      className="min-h-14 flex-row items-center gap-3 px-3.5 py-2"
    >
      <PersonLink
        person={person}
        label={`${name}. ${hint}`}
        className="-my-1 min-h-11 flex-1 flex-row items-center gap-3 rounded-thumb"
      >
        <Avatar name={person.name} email={person.email} size={32} />
        <View className="flex-1">
          <Text weight="medium" lines={2}>
            {name}
          </Text>
          <Text size="caption" tone="textMuted" lines={person.response ? 1 : 3} selectable>
            {hint}
          </Text>
        </View>
      </PersonLink>
      {person.response && (
        <Tag {...RESPONSE_LOOKS[person.response]}>{answerText.theirs[person.response]}</Tag>
      )}
    </View>
  );
}

export function AttendeeList({ event: { title, organiser, attendees } }) {
  const colleagues = useDirectory().data?.byId;
  const navigation = useNavigation();
  const me = useMe();
  const others = [organiser, ...attendees].filter(({ userId }) => userId !== me.id);
  const [count, setCount] = useState(SHOWN_AT_FIRST);
  const hintOf = ({ userId, email }) =>
    colleagues?.get(userId)?.title ??
    (email.endsWith(`@${me.organisation.mailDomain}`) ? email : eventText.outsider);
  // An outsider chooses their own name, so their address stands beside it.
  const organiserHint = [eventText.organiser, !organiser.userId && organiser.email]
    .filter(Boolean)
    .join(' · ');

  return (
    <View>
      <GroupLabel note={eventText.headcount(attendees.length + 1)}>
        {eventText.attendees}
      </GroupLabel>
      <CardList>
        <PersonRow person={organiser} hint={organiserHint} />
        {attendees.slice(0, count).map((attendee) => (
          <PersonRow key={attendee.email} person={attendee} hint={hintOf(attendee)} />
        ))}
        {attendees.length > count && (
          <TextButton
            title={eventText.showAll(attendees.length + 1)}
            className="items-center"
            onPress={() => setCount(Infinity)}
          />
        )}
      </CardList>
      {others.length > 0 && (
        <TextButton
          title={eventText.writeToAll}
          className="self-center"
          onPress={() =>
            navigation.push('Compose', { to: formatAddresses(others), subject: title })
          }
        />
      )}
    </View>
  );
}
