import { formatDay } from '@turna/common/format';
import { assistantLimits } from '@turna/common/limits';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useRegenerateSummary } from '../../../api/today/hooks';
import { TextButton } from '../../../components/Button';
import { AssistantCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { FieldError } from '../../../components/Field';
import { IconTile } from '../../../components/Icon';
import { Chip } from '../../../components/Labels';
import { MoreRow } from '../../../components/ShortList';
import { TextSkeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../hooks/useLayout';
import { useToast } from '../../../hooks/useToast';
import { commonText } from '../../../strings/common';
import { summaryText } from '../../../strings/today';
import { SummaryLine } from './SummaryLine';

const ROOM_FOR_ICON = 380;
// More would push the day's events and to-dos off a phone's first screen.
const FIRST_LINES = 3;

function Lines({ summary }) {
  const { bullets, bulletLeads, bulletSources, sources, arrivedCount, newCount } = summary;
  const { wide } = useLayout();
  const [unfolded, setUnfolded] = useState(false);
  const folded = !wide && !unfolded && bullets.length > FIRST_LINES + 1;
  const covered = summary.sourceMessageIds.length;
  const notes = [
    arrivedCount > covered && summaryText.leftOut(arrivedCount, covered),
    newCount > 0 && summaryText.since(newCount),
  ].filter(Boolean);

  return (
    <>
      {(folded ? bullets.slice(0, FIRST_LINES) : bullets).map((text, index) => (
        <SummaryLine
          key={index}
          text={text}
          lead={bulletLeads[index]}
          sources={sources.filter(({ id }) => bulletSources[index].includes(id))}
        />
      ))}
      {folded && (
        <View className={`-mx-3.5 -mt-1 ${notes.length > 0 ? '-mb-2' : '-mb-3.5'}`}>
          <MoreRow
            title={summaryText.moreLines(bullets.length - FIRST_LINES)}
            onPress={() => setUnfolded(true)}
          />
        </View>
      )}
      {notes.length > 0 && (
        <View className="mt-2 border-t border-border pt-2.5">
          <Text size="caption" tone="textMuted">
            {notes.join(' ')}
          </Text>
        </View>
      )}
    </>
  );
}

export function SummaryCard({ summary, today }) {
  const { date, status, bullets, sourceMessageIds, regenCount } = summary;
  const { width } = useWindowDimensions();
  const toast = useToast();
  const { mutate, isPending } = useRegenerateSummary();
  const regenerate = () => mutate(undefined, { onError: toast.showError });
  const triesLeft = assistantLimits.regenerationsPerDay - regenCount;
  const pending = status === 'pending' || isPending;
  const hasLines = bullets.length > 0;
  // Offline, the stored summary may be an earlier day's, and so its "bugün".
  const title = date < today ? summaryText.ofDay(formatDay(date, 'd MMMM')) : summaryText.title;

  if (status === 'ready' && !hasLines) {
    return (
      <AssistantCard>
        <EmptyState title={summaryText.empty} hint={summaryText.emptyHint} />
      </AssistantCard>
    );
  }

  return (
    <AssistantCard role="region" aria-label={summaryText.title} aria-busy={pending}>
      <View className="mb-2 flex-row items-center gap-2.5">
        <IconTile primary icon={Sparkles} />
        <View className="flex-1">
          <Text role="heading" aria-level={2} size="heading">
            {title}
          </Text>
          {(pending || hasLines) && (
            <Text size="meta" tone="textMuted">
              {pending ? summaryText.pending : summaryText.covers(sourceMessageIds.length)}
            </Text>
          )}
        </View>
        {hasLines && (
          <Chip
            active
            icon={width >= ROOM_FOR_ICON ? RefreshCw : undefined}
            title={summaryText.regenerate}
            note={summaryText.triesLeft(triesLeft)}
            disabled={pending || triesLeft === 0}
            onPress={regenerate}
          />
        )}
      </View>
      {pending ? <TextSkeleton lines={5} /> : <Lines summary={summary} />}
      {status === 'failed' && !pending && (
        <View className="-mb-2 flex-row items-center gap-2">
          <View className="mb-1.5 flex-1">
            <FieldError>{hasLines ? summaryText.failedAgain : summaryText.failed}</FieldError>
          </View>
          <TextButton title={commonText.retry} onPress={regenerate} />
        </View>
      )}
    </AssistantCard>
  );
}
