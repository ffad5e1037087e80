import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { GroupLabel } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { eventEditorText } from '../../../strings/calendar';
import { HOURS } from '../dayLayout';

const MINUTES = Array.from({ length: 12 }, (_, step) => String(step * 5).padStart(2, '0'));

function NumberGrid({ label, numbers, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label}>
      <GroupLabel>{label}</GroupLabel>
      <View className="flex-row flex-wrap">
        {numbers.map((number) => (
          <Tap
            key={number}
            role="radio"
            aria-checked={number === value}
            label={number}
            className={`min-h-11 w-[16.6%] items-center justify-center rounded-field ${number === value ? 'bg-accent' : ''}`}
            onPress={() => onChange(number)}
          >
            <Text weight="medium" tone={number === value ? 'onAccent' : 'text'}>
              {number}
            </Text>
          </Tap>
        ))}
      </View>
    </View>
  );
}

/** Sets a time, HH:mm, by its hour and its minute. */
export function TimeSheet({ title, value, onChange, onClose }) {
  const [hour, minute] = value.split(':');
  return (
    <Sheet title={title} subtitle={value} onClose={onClose}>
      <NumberGrid
        label={eventEditorText.hour}
        numbers={HOURS}
        value={hour}
        onChange={(chosen) => onChange(`${chosen}:${minute}`)}
      />
      <NumberGrid
        label={eventEditorText.minute}
        numbers={MINUTES}
        value={minute}
        onChange={(chosen) => onChange(`${hour}:${chosen}`)}
      />
      <Button title={eventEditorText.done} onPress={onClose} />
    </Sheet>
  );
}
