import { labelOf } from '@turna/common/people';
import { nameHits } from '@turna/common/turkish';
import { View } from 'react-native';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { MarkedText } from './MarkedText';
import { Tap } from './Tap';
import { Text } from './Text';

// In a browser, a click would first take the focus from the field, and so close the list.
const keepFocus = (event) => event.preventDefault();

export function AddressSuggestions({ people, typed, marked, onPick }) {
  return (
    <Card className="mt-1" onMouseDown={keepFocus}>
      {people.map((person) => (
        <Tap
          key={person.email}
          label={`${labelOf(person)}, ${person.email}`}
          feedback="row"
          tabIndex={-1}
          className={`min-h-[52px] flex-row items-center gap-3 px-3 py-1.5 ${person === marked ? 'bg-raised' : ''}`}
          onPress={() => onPick(person)}
        >
          <Avatar {...person} size={32} />
          <View className="flex-1">
            <MarkedText
              size="secondary"
              weight="medium"
              lines={1}
              hits={nameHits(labelOf(person), typed)}
            >
              {labelOf(person)}
            </MarkedText>
            <Text size="meta" tone="textMuted" lines={1}>
              {person.email}
            </Text>
          </View>
        </Tap>
      ))}
    </Card>
  );
}
