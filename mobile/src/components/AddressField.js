import { isEmail } from '@turna/common/addresses';
import { Platform, View } from 'react-native';
import { useAddressEntry } from '../hooks/useAddressEntry';
import { AddressSuggestions } from './AddressSuggestions';
import { FieldError, Input } from './Field';
import { PersonChip } from './PersonChip';
import { GroupLabel } from './Section';
import { Text } from './Text';

// A browser's e-mail input drops spaces, which names need.
const INPUT_MODE = Platform.OS === 'web' ? 'text' : 'email';
// Longer text moves to a line of its own if the chips leave it too little room.
const SHORT_TEXT = 4;

/**
 * A list of Addresses as chips, typed, pasted or picked from suggestions. `value` also holds wrong
 * addresses and the one being typed (marked `typing`), so a form never misses either.
 * It is a line of a mail's head or, with `framed`, a field of a form. `end` stands after the input.
 */
export function AddressField({ label, value, onChange, framed, end, error, ...input }) {
  const entry = useAddressEntry(value, onChange);
  const frame = framed ? 'min-h-[52px] rounded-field border bg-surface px-3' : 'border-b';

  return (
    <View>
      {framed && <GroupLabel>{label}</GroupLabel>}
      <View className={`flex-row gap-1 ${frame} ${error ? 'border-danger' : 'border-border'}`}>
        {!framed && (
          <Text size="secondary" tone="textMuted" className="min-w-14 pt-[15px]">
            {label}
          </Text>
        )}
        <View className="flex-1 flex-row flex-wrap content-center items-center gap-x-1.5 gap-y-2 py-2">
          {entry.chosen.map((person) => (
            <PersonChip
              key={person.email}
              person={person}
              title={isEmail(person.email) ? undefined : person.email}
              invalid={!isEmail(person.email)}
              onRemove={() => entry.remove(person)}
            />
          ))}
          <View className="-my-1.5 grow flex-row">
            <Input
              label={label}
              aria-invalid={Boolean(error)}
              inputMode={INPUT_MODE}
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              blurOnSubmit={false}
              className={`min-h-11 grow ${entry.text.length > SHORT_TEXT ? 'w-40' : 'w-11'}`}
              value={entry.text}
              onChangeText={entry.type}
              onKeyPress={entry.pressKey}
              onSubmitEditing={entry.submit}
              {...input}
              onBlur={entry.leave}
            />
            {end}
          </View>
        </View>
      </View>
      {entry.suggestions.length > 0 && (
        <AddressSuggestions
          people={entry.suggestions}
          typed={entry.text}
          marked={entry.marked}
          onPick={entry.pick}
        />
      )}
      <FieldError>{error}</FieldError>
    </View>
  );
}
