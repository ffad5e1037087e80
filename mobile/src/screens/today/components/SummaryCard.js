import { useNavigation } from '@react-navigation/native';
import { assistantLimits } from '@turna/common/limits';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import { useRegenerateSummary } from '../../../api/today/hooks';
import { AssistantCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { FieldError } from '../../../components/Field';
import { IconTile } from '../../../components/Icon';
import { Chip } from '../../../components/Labels';
import { TextSkeleton } from '../../../components/Skeleton';
import { Tap } from '../../../components/Tap';
import { Span, Text } from '../../../components/Text';
import { useToast } from '../../../hooks/useToast';
import { summaryText } from '../../../strings/today';

const LEAD = /^(.{1,40}?)(: .*)$/;

function Bullet({ text, sourceId }) {
  const navigation = useNavigation();
  const [, lead, rest = text] = text.match(LEAD) ?? [];
  return (
    <Tap
      role="link"
      disabled={!sourceId}
      className="flex-row gap-2.5 py-1"
      onPress={() => navigation.navigate('Message', { id: sourceId })}
    >
      <View className="ml-0.5 mt-[7px] h-1.5 w-1.5 rotate-45 bg-accentText" />
      <Text size="secondary" tone="textSoft" className="flex-1">
        <Span weight="semibold" tone="text">
          {lead}
        </Span>
        {rest}
      </Text>
    </Tap>
  );
}

export function SummaryCard({
  summary: { status, bullets, bulletSources, sourceMessageIds, regenCount },
}) {
  const toast = useToast();
  const regenerate = useRegenerateSummary();
  const triesLeft = assistantLimits.regenerationsPerDay - regenCount;
  const pending = status === 'pending' || regenerate.isPending;

  if (status === 'ready' && bullets.length === 0) {
    return (
      <AssistantCard>
        <EmptyState title={summaryText.empty} hint={summaryText.emptyHint} />
      </AssistantCard>
    );
  }

  return (
    <AssistantCard role="region" aria-label={summaryText.title}>
      <View className="mb-2 flex-row items-center gap-2.5">
        <IconTile primary icon={Sparkles} />
        <View className="flex-1">
          <Text role="heading" aria-level={2} size="heading">
            {summaryText.title}
          </Text>
          {(pending || bullets.length > 0) && (
            <Text size="meta" tone="textMuted">
              {pending ? summaryText.pending : summaryText.covers(sourceMessageIds.length)}
            </Text>
          )}
        </View>
        <Chip
          active
          icon={RefreshCw}
          title={summaryText.regenerate}
          note={summaryText.triesLeft(triesLeft)}
          disabled={pending || triesLeft === 0}
          onPress={() => regenerate.mutate(undefined, { onError: toast.showError })}
        />
      </View>
      {pending ? (
        <TextSkeleton lines={5} />
      ) : (
        bullets.map((text, index) => (
          <Bullet key={index} text={text} sourceId={bulletSources[index][0]} />
        ))
      )}
      {status === 'failed' && !pending && <FieldError>{summaryText.failed}</FieldError>}
    </AssistantCard>
  );
}
