import { useState } from 'react';
import { useWrite } from '../../api/outbox/hooks';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { channelText } from '../../strings/chat';
import { ChannelScreen } from './components/ChannelScreen';
import { MemberPicker } from './components/MemberPicker';
import { titleOf } from './names';

export function AddMembersScreen({ route: { params }, navigation }) {
  const addMembers = useWrite('addChatMembers');
  const [memberIds, setMemberIds] = useState([]);

  function add() {
    addMembers({ channelId: params.id, memberIds });
    navigation.goBack();
  }

  const header = (channel) => (
    <Header closes title={channelText.addMembers} subtitle={titleOf(channel)}>
      <Button small title={channelText.add} disabled={memberIds.length === 0} onPress={add} />
    </Header>
  );

  return (
    <ChannelScreen id={params.id} header={header}>
      {(channel) => (
        <MemberPicker exceptIds={channel.memberIds} chosenIds={memberIds} onChange={setMemberIds} />
      )}
    </ChannelScreen>
  );
}
