import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import { AssistantCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { TextSkeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { messageText } from '../../../strings/mail';

export function MessageSummary({ message: { aiStatus, aiSummary } }) {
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
        <Text size="secondary" tone="textMuted">
          {messageText.summaryFailed}
        </Text>
      )}
    </AssistantCard>
  );
}
