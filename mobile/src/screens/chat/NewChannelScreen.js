import { useEffect, useState } from 'react';
import { useCreateChannel } from '../../api/chat/channelHooks';
import { useMe } from '../../api/profile/hooks';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Screen } from '../../components/Screen';
import { useServices } from '../../services/context';
import { channelText, chatText } from '../../strings/chat';
import { ChannelFields, useChannelForm } from './components/ChannelFields';
import { MemberPicker } from './components/MemberPicker';

export function NewChannelScreen({ navigation }) {
  const me = useMe();
  const createChannel = useCreateChannel();
  const { control, handleSubmit, formState } = useChannelForm();
  const [id] = useState(useServices().newId);
  const [memberIds, setMemberIds] = useState([]);
  const [created, setCreated] = useState(false);
  const create = handleSubmit(async (details) =>
    setCreated(await createChannel({ ...details, id, type: 'channel', memberIds })),
  );

  // Only once the guard below has let go.
  useEffect(() => {
    if (created) navigation.replace('Conversation', { id });
  }, [created, id, navigation]);

  const header = (
    <Header closes title={chatText.newChannel}>
      <Button small title={channelText.create} onPress={create} />
    </Header>
  );

  return (
    <Screen header={header}>
      <MemberPicker exceptIds={[me.id]} chosenIds={memberIds} onChange={setMemberIds}>
        <ChannelFields control={control} />
      </MemberPicker>
      <LeaveGuard unsaved={!created && (formState.isDirty || memberIds.length > 0)} />
    </Screen>
  );
}
