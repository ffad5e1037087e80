import { useNavigation } from '@react-navigation/native';
import User from 'lucide-react-native/icons/user';
import { useTodoPeople } from '../../../api/today/people';
import { Tag } from '../../../components/Labels';
import { Tap } from '../../../components/Tap';
import { joinText } from '../../../strings/joins';

/** Each name opens its person or, where it is not clear who is meant, a search for it. */
export function TodoPeople({ todo }) {
  const navigation = useNavigation();
  const peopleOf = useTodoPeople();
  return peopleOf(todo).map(({ name, email }) => (
    <Tap
      key={name}
      role="link"
      label={joinText.openPerson(name)}
      className="-mb-[15px] -mt-[7px] max-w-full rounded-full pb-[15px] pt-[7px]"
      onPress={() =>
        email ? navigation.push('Person', { email, name }) : navigation.push('Search', { q: name })
      }
    >
      <Tag icon={User}>{name}</Tag>
    </Tap>
  ));
}
