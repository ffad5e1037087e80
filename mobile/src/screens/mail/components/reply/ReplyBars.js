import Forward from 'lucide-react-native/icons/forward';
import Reply from 'lucide-react-native/icons/reply';
import ReplyAll from 'lucide-react-native/icons/reply-all';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import { Button, IconButton } from '../../../../components/Button';
import { Icon } from '../../../../components/Icon';
import { Tap } from '../../../../components/Tap';
import { Text } from '../../../../components/Text';
import { useLayout } from '../../../../hooks/useLayout';
import { replyText } from '../../../../strings/compose';

const MODES = Object.entries({ reply: Reply, replyAll: ReplyAll, forward: Forward });

/** The ways to answer, at the foot of a phone's screen. */
export function ReplyBar({ onAnswer, onSuggest }) {
  return (
    <View className="flex-row flex-wrap items-center gap-1">
      {MODES.map(([mode, icon]) => (
        <Tap
          key={mode}
          label={replyText[mode]}
          className="min-h-[52px] min-w-11 grow items-center justify-center gap-1 rounded-field"
          onPress={() => onAnswer({ mode })}
        >
          <Icon as={icon} tone="text" />
          <Text size="micro" weight="medium" tone="textSoft">
            {replyText[mode]}
          </Text>
        </Tap>
      ))}
      {onSuggest && (
        <Button icon={Sparkles} title={replyText.suggest} className="grow" onPress={onSuggest} />
      )}
    </View>
  );
}

function Tool({ title, ...props }) {
  const { roomy } = useLayout();
  return roomy ? (
    <Button small title={title} {...props} />
  ) : (
    <IconButton label={title} {...props} />
  );
}

/** The same, atop a wide screen. */
export function ReplyToolbar({ suggesting, onAnswer, onSuggest }) {
  return (
    <View className="flex-row items-center gap-1.5">
      {MODES.map(([mode, icon]) => (
        <Tool
          key={mode}
          kind="secondary"
          icon={icon}
          title={replyText[mode]}
          onPress={() => onAnswer({ mode })}
        />
      ))}
      {onSuggest && (
        <Tool
          kind="soft"
          icon={Sparkles}
          title={replyText.suggest}
          aria-expanded={suggesting}
          onPress={onSuggest}
        />
      )}
    </View>
  );
}
