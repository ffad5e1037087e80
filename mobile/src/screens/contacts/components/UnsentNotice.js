import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import { useSession } from '../../../api/session/context';
import { TextButton } from '../../../components/Button';
import { Footnote } from '../../../components/Labels';
import { Text } from '../../../components/Text';
import { commonText } from '../../../strings/common';
import { personText } from '../../../strings/contacts';

/** Says that a contact's outbox `entry` waits, or why it failed. */
export function UnsentNotice({ entry }) {
  const { outbox } = useSession();
  if (!entry.error) return <Footnote icon={Clock}>{commonText.queued}</Footnote>;
  return (
    <View role="alert" className="rounded-card bg-dangerSoft px-3.5 pt-3">
      <Text weight="semibold" tone="danger">
        {personText.notSaved}
      </Text>
      <Text size="secondary" tone="textSoft">
        {entry.error}
      </Text>
      <View className="-ml-2 flex-row gap-2">
        <TextButton tone="text" title={commonText.retry} onPress={() => outbox.retry(entry)} />
        <TextButton
          tone="danger"
          title={personText.discard}
          onPress={() => outbox.discard(entry)}
        />
      </View>
    </View>
  );
}
