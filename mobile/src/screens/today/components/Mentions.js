import AtSign from 'lucide-react-native/icons/at-sign';
import { View } from 'react-native';
import { useUnreadMentions } from '../../../api/chat/messageHooks';
import { ChatLink } from '../../../components/LinkRows';
import { Section } from '../../../components/Section';
import { ShortList } from '../../../components/ShortList';
import { joinText } from '../../../strings/joins';

export function Mentions() {
  const mentions = useUnreadMentions();
  if (mentions.length === 0) return null;
  return (
    <View role="region" aria-label={joinText.mentions}>
      <Section title={joinText.mentions}>
        <ShortList items={mentions} first={2}>
          {(message) => <ChatLink key={message.id} message={message} icon={AtSign} hue="warning" />}
        </ShortList>
      </Section>
    </View>
  );
}
