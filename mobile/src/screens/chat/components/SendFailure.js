import { View } from 'react-native';
import { TextButton } from '../../../components/Button';
import { FieldError } from '../../../components/Field';
import { commonText } from '../../../strings/common';
import { usePane } from '../hooks/pane';

/** Under a message, or an edit, that the server did not take. */
export function SendFailure({ message }) {
  const { writes, openSheet } = usePane();
  const { entry, position } = message;
  if (!entry?.error) return null;
  const giveUp = () => (position === null ? openSheet('remove', message) : writes.discard(entry));
  return (
    <View className="max-w-full items-end">
      <FieldError>{`${commonText.notSent}: ${entry.error}`}</FieldError>
      <View className="-mr-2 flex-row">
        <TextButton title={commonText.cancel} tone="textMuted" onPress={giveUp} />
        <TextButton title={commonText.retry} onPress={() => writes.retry(entry)} />
      </View>
    </View>
  );
}
