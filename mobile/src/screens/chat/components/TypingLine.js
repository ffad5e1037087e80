import { View } from 'react-native';
import { useTypists } from '../../../api/chat/typing';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useClock';
import { conversationText } from '../../../strings/chat';
import { useTheme } from '../../../theme/ThemeProvider';
import { usePane } from '../hooks/pane';
import { firstNameOf } from '../names';

const STEP_MS = 400;
const SHADES = [1, 0.6, 0.35];

function Dots() {
  const { reducedMotion } = useTheme();
  const now = useNow(STEP_MS);
  const step = reducedMotion ? 0 : Math.round(now / STEP_MS) % SHADES.length;
  return (
    <View className="h-5 flex-row items-center gap-1 rounded-full border border-border bg-surface px-2">
      {SHADES.map((_, dot) => (
        <View
          key={dot}
          className="h-[5px] w-[5px] rounded-full bg-accentText"
          style={{ opacity: SHADES.at(dot - step) }}
        />
      ))}
    </View>
  );
}

/** Keeps its height while nobody writes, so that the messages above stay still. */
export function TypingLine({ channelId, parentId }) {
  const { people } = usePane();
  const names = useTypists(channelId, parentId).map((id) => firstNameOf(people.personOf(id)));
  return (
    <View className="min-h-7 flex-row items-center gap-2">
      {names.length > 0 && (
        <>
          <Dots />
          <Text size="caption" tone="textMuted" lines={1} className="shrink">
            {conversationText.typing(names)}
          </Text>
        </>
      )}
    </View>
  );
}
