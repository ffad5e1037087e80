import { oneLine } from '@turna/common/text';
import Ban from 'lucide-react-native/icons/ban';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import List from 'lucide-react-native/icons/list';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Zap from 'lucide-react-native/icons/zap';
import { View } from 'react-native';
import { useReplyDrafts } from '../../../../api/compose/hooks';
import { Icon, IconTile } from '../../../../components/Icon';
import { Footnote } from '../../../../components/Labels';
import { Loaded } from '../../../../components/Loaded';
import { GroupLabel } from '../../../../components/Section';
import { Sheet } from '../../../../components/Sheet';
import { Bone } from '../../../../components/Skeleton';
import { Tap } from '../../../../components/Tap';
import { Text } from '../../../../components/Text';
import { replyText, toneNames } from '../../../../strings/compose';

const TONES = {
  short: { icon: Zap, hue: 'accent' },
  detailed: { icon: List, hue: 'violet' },
  decline: { icon: Ban, hue: 'warning' },
};

// The same in all three, and a third of a small card.
const GREETING = /^.*,\n/;

function DraftCard({ draft: { tone, body }, inRow, onPress }) {
  const shown = inRow ? oneLine(body.replace(GREETING, '')) : body.replace(/\n+/g, '\n');
  return (
    <Tap
      label={`${toneNames[tone]}: ${oneLine(shown)}`}
      className={`gap-1.5 rounded-card border border-border px-3.5 py-3 ${inRow ? 'flex-1 bg-surface' : 'bg-raised'}`}
      onPress={onPress}
    >
      <View className="flex-row items-center gap-2">
        <IconTile {...TONES[tone]} size={28} />
        <Text weight="semibold" className="flex-1">
          {toneNames[tone]}
        </Text>
        <Icon as={ChevronRight} size={16} tone="textMuted" />
      </View>
      <Text size={inRow ? 'caption' : 'secondary'} tone="textSoft" lines={inRow ? 3 : 6}>
        {shown}
      </Text>
    </Tap>
  );
}

function DraftCards({ messageId, inRow, onAnswer }) {
  const drafts = useReplyDrafts(messageId);
  const layout = `gap-2 ${inRow ? 'flex-row' : ''}`;
  const skeleton = (
    <View className={layout}>
      {Object.keys(TONES).map((tone) => (
        <View key={tone} className={inRow ? 'flex-1' : ''}>
          <Bone height={104} radius={18} />
        </View>
      ))}
    </View>
  );

  return (
    <Loaded query={drafts} skeleton={skeleton}>
      {(items) => (
        <View className={layout}>
          {items.length === 0 && <Text tone="textSoft">{replyText.noSuggestions}</Text>}
          {items.map((draft) => (
            <DraftCard
              key={draft.tone}
              draft={draft}
              inRow={inRow}
              onPress={() => onAnswer({ mode: 'reply', tone: draft.tone })}
            />
          ))}
        </View>
      )}
    </Loaded>
  );
}

export function SuggestionSheet({ onClose, ...cards }) {
  return (
    <Sheet
      icon={Sparkles}
      title={replyText.suggest}
      subtitle={replyText.suggestHint}
      onClose={onClose}
    >
      <DraftCards {...cards} />
      <Footnote icon={ShieldCheck} iconTone="accentText">
        {replyText.nothingIsSent}
      </Footnote>
    </Sheet>
  );
}

export function SuggestionRow(cards) {
  return (
    <View className="w-full max-w-[760px] self-center">
      <GroupLabel note={replyText.nothingIsSent}>{replyText.suggested}</GroupLabel>
      <DraftCards inRow {...cards} />
    </View>
  );
}
