import EyeOff from 'lucide-react-native/icons/eye-off';
import { CardList, CardRow } from './Card';
import { Tag } from './Labels';

export function TrackerList({ trackers }) {
  return (
    <CardList>
      {trackers.map(({ name, count }) => (
        <CardRow key={name} icon={EyeOff} title={name} end={<Tag>{count}</Tag>} />
      ))}
    </CardList>
  );
}
