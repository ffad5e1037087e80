import { View } from 'react-native';
import { useSession } from '../api/session/context';
import { Button } from './Button';
import { Text } from './Text';
import { commonText } from '../strings/common';

/** What the user wrote stays on screen until they send it again or give it up. */
export function FailedSave({ entry, className = '' }) {
  const { outbox } = useSession();
  return (
    <View role="alert" className={`gap-1 rounded-card bg-dangerSoft p-3.5 ${className}`}>
      <Text weight="semibold" tone="danger">
        {commonText.notSent}
      </Text>
      <Text size="secondary" tone="textSoft">
        {entry.error}
      </Text>
      <View className="mt-1 flex-row flex-wrap gap-2">
        <Button
          small
          kind="secondary"
          title={commonText.retry}
          onPress={() => outbox.retry(entry)}
        />
        <Button
          small
          kind="secondary"
          title={commonText.discardChange}
          onPress={() => outbox.discard(entry)}
        />
      </View>
    </View>
  );
}
