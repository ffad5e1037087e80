import Building2 from 'lucide-react-native/icons/building-2';
import Lock from 'lucide-react-native/icons/lock';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import { View } from 'react-native';
import { useContactGroups } from '../../../api/contacts/hooks';
import { Tag } from '../../../components/Labels';
import { Text } from '../../../components/Text';
import { contactsText, personText } from '../../../strings/contacts';
import { ContactAvatar } from './ContactAvatar';

function standingOf({ kind, disabled, shared }) {
  if (kind === 'unknown') return { children: personText.unknown };
  if (disabled) return { icon: UserRoundX, hue: 'danger', children: personText.disabled };
  if (kind === 'internal')
    return { icon: Building2, hue: 'accent', children: contactsText.kinds.internal };
  if (shared) return { icon: UsersRound, hue: 'success', children: personText.shared };
  return { icon: Lock, hue: 'violet', children: personText.private };
}

export function PersonHeading({ person }) {
  const groups = useContactGroups().filter(({ id }) => person.groupIds.includes(id));
  const role = [person.title, person.company].filter(Boolean).join(' · ');
  return (
    <View className="items-center">
      <ContactAvatar contact={person} size={84} />
      <Text role="heading" size="title" selectable className="mt-3 max-w-full text-center">
        {person.name}
      </Text>
      {Boolean(role) && (
        <Text size="secondary" tone="textSoft" selectable className="mt-0.5 max-w-full text-center">
          {role}
        </Text>
      )}
      <View className="mt-3 max-w-full flex-row flex-wrap justify-center gap-1.5">
        <Tag {...standingOf(person)} />
        {groups.map(({ id, name }) => (
          <Tag key={id}>{name}</Tag>
        ))}
      </View>
    </View>
  );
}
