import { useNavigation } from '@react-navigation/native';
import { labelOf } from '@turna/common/people';
import { joinText } from '../strings/joins';
import { Avatar } from './Avatar';
import { Tap } from './Tap';

const TARGET = 44;

/** Opens the page of `person`, an Address. */
export function PersonLink({ person, ...tap }) {
  const navigation = useNavigation();
  const name = labelOf(person);
  return (
    <Tap
      role="link"
      label={joinText.openPerson(name)}
      disabled={!person.email.includes('@')}
      onPress={() => navigation.push('Person', { email: person.email, name })}
      {...tap}
    />
  );
}

/** Takes the room of an Avatar of that `size`, and is 44 to the thumb. */
export const FaceLink = ({ person, size }) => (
  <PersonLink
    person={person}
    className="h-11 w-11 items-center justify-center rounded-full"
    style={{ margin: (size - TARGET) / 2 }}
  >
    <Avatar name={person.name} email={person.email} size={size} />
  </PersonLink>
);
