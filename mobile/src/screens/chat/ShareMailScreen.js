import { chatLimits } from '@turna/common/limits';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { View } from 'react-native';
import { useMessageWrites } from '../../api/chat/useMessageWrites';
import { useMessage } from '../../api/mail/hooks';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { RowsSkeleton } from '../../components/Skeleton';
import { useOpenDirectChat } from '../../hooks/useOpenDirectChat';
import { shareText } from '../../strings/joins';
import { ShareTargets } from './components/ShareTargets';
import { titleOf } from './names';

const cardOf = ({ subject, from, attachments, warnings }) => ({
  subject,
  from,
  fileCount: attachments.length,
  suspicious: warnings.length > 0,
});

export function ShareMailScreen({ route, navigation }) {
  const { message, body } = useMessage(route.params.id);
  const { send } = useMessageWrites();
  const openDirectChat = useOpenDirectChat();
  const [target, setTarget] = useState(null);
  const [note, setNote] = useState('');
  const [busy, setBusy] = useState(false);

  async function shareIn(screen, { id }) {
    setBusy(true);
    const queued = await send({
      channelId: id,
      text: note.trim(),
      mailId: message.id,
      mail: cardOf(message),
    });
    if (queued) navigation.replace(screen, { id });
    else setBusy(false);
  }

  const share = () =>
    target.type === 'channel'
      ? shareIn('Conversation', target)
      : openDirectChat(target.id, shareIn);

  const footer = message && (
    <View className="w-full max-w-[528px] gap-3 self-center">
      <Field
        label={shareText.note}
        maxLength={chatLimits.messageLength}
        value={note}
        onChangeText={setNote}
      />
      <Button
        icon={Send}
        title={target ? shareText.sendTo(titleOf(target)) : shareText.send}
        disabled={!target}
        busy={busy}
        onPress={share}
      />
    </View>
  );

  return (
    <Screen
      header={<Header closes title={shareText.title} subtitle={message?.subject} />}
      footer={footer}
    >
      <Loaded query={message ? { data: message } : body} skeleton={<RowsSkeleton lines={2} />}>
        {() => <ShareTargets chosenId={target?.id} onChoose={setTarget} />}
      </Loaded>
    </Screen>
  );
}
