import { View } from 'react-native';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../hooks/useLayout';
import { mailText } from '../../../strings/mail';
import { useMarkActions } from '../hooks/useMarkActions';
import { MessageMenu } from './MessageMenu';
import { PriorityChip } from './PriorityChip';
import { StarMark } from './StarMark';

const SHORT_SUBJECT = 60;

export function MessageTitle({ message }) {
  const { wide } = useLayout();
  const { toggleStar } = useMarkActions([message]);
  const [usual, smaller] = wide ? ['display', 'title'] : ['title', 'heading'];
  return (
    <View className={`flex-row items-start gap-2 ${wide ? 'pt-3' : ''}`}>
      <Text
        role="heading"
        size={message.subject.length > SHORT_SUBJECT ? smaller : usual}
        selectable
        className="flex-1"
      >
        {message.subject || mailText.noSubject}
      </Text>
      <View className="-my-1.5 -mr-0.5 flex-row items-center">
        {wide && message.state === 'received' && <PriorityChip message={message} />}
        {(wide || message.flagged) && (
          <Tap
            label={toggleStar.title}
            className="h-11 w-11 items-center justify-center rounded-field"
            onPress={toggleStar.run}
          >
            <StarMark on={message.flagged} size={20} />
          </Tap>
        )}
        <MessageMenu message={message} />
      </View>
    </View>
  );
}
