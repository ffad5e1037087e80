import { gistOf } from '@turna/common/chat/rules';
import { View } from 'react-native';
import { useMessageWrites } from '../../../api/chat/useMessageWrites';
import { useWaiting } from '../../../api/outbox/hooks';
import { TextButton } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { FieldError } from '../../../components/Field';
import { GroupLabel } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useCopy } from '../../../hooks/useCopy';
import { chatText, messageActionText } from '../../../strings/chat';
import { commonText } from '../../../strings/common';

/** Words that the server did not take. Their thread may be far up, or their channel gone. */
export function FailedMessages() {
  const { discard, retry } = useMessageWrites();
  const copy = useCopy();
  const failed = useWaiting('sendChatMessage', 'editChatMessage').filter(({ error }) => error);
  if (failed.length === 0) return null;

  return (
    <View className="px-4 pt-3">
      <GroupLabel>{chatText.failed}</GroupLabel>
      <CardList>
        {failed.map((entry) => (
          <View key={entry.id} className="px-3.5 pt-3">
            <Text lines={3}>{gistOf({ attachments: [], ...entry.payload })}</Text>
            <FieldError>{entry.error}</FieldError>
            <View className="flex-row justify-end gap-3">
              <TextButton title={messageActionText.copy} onPress={() => copy(entry.payload.text)} />
              <TextButton
                title={messageActionText.remove}
                tone="danger"
                className="min-w-11 items-center"
                onPress={() => discard(entry)}
              />
              <TextButton title={commonText.retry} onPress={() => retry(entry)} />
            </View>
          </View>
        ))}
      </CardList>
    </View>
  );
}
