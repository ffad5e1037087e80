import { View } from 'react-native';
import { Avatar } from './Avatar';
import { Ornament } from './Ornament';

const MOST_FACES = 3;

/** The first few of `people` (Addresses), overlapping, then how many more of the `total` there are. */
export function FacePile({ people, total = people.length, size = 24 }) {
  const shown = people.slice(0, MOST_FACES);
  const overlap = Math.round(size / 5);
  return (
    <View aria-hidden className="flex-row" style={{ paddingLeft: overlap }}>
      {shown.map(({ name, email }) => (
        <View key={email} style={{ marginLeft: -overlap }}>
          <Avatar name={name} email={email} size={size} />
        </View>
      ))}
      {total > shown.length && (
        <View
          className="items-center justify-center rounded-full bg-raised px-1"
          style={{ marginLeft: -overlap, minWidth: size, height: size }}
        >
          <Ornament size="micro" letters={`+${total - shown.length}`} />
        </View>
      )}
    </View>
  );
}
