import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import { useRetrySummary } from '../../../api/mail/hooks';
import { TextButton } from '../../../components/Button';
import { AssistantCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { TextSkeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { commonText } from '../../../strings/common';
import { messageText } from '../../../strings/mail';

export function MessageSummary({ message: { id, aiStatus, aiSummary } }) {
  const retry = useRetrySummary();
  if (aiStatus === 'done' && !aiSummary) return null;
  return (
    <AssistantCard role="region" aria-label={messageText.summary} className="gap-1">
      <View className="flex-row items-center gap-1.5">
        <Icon as={Sparkles} size={14} tone="accentText" />
        <Text size="caption" weight="semibold" tone="accentText">
          {messageText.summary}
        </Text>
      </View>
      {aiStatus === 'pending' && <TextSkeleton lines={2} />}
      {aiStatus === 'done' && (
        <Text size="secondary" tone="textSoft" selectable>
          {aiSummary}
        </Text>
      )}
      {aiStatus === 'failed' && (
        <View className="-my-3 flex-row items-center justify-between gap-2">
          <Text size="secondary" tone="textMuted" className="shrink">
            {messageText.summaryFailed}
          </Text>
          <TextButton title={commonText.retry} onPress={() => retry({ id })} />
        </View>
      )}
    </AssistantCard>
  );
}
