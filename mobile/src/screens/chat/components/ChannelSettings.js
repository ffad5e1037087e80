import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { View } from 'react-native';
import { useWrite } from '../../../api/outbox/hooks';
import { Button } from '../../../components/Button';
import { CardList, CardRow } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { LinkedText } from '../../../components/LinkedText';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { SwitchRow } from '../../../components/Toggles';
import { channelText } from '../../../strings/chat';
import { commonText } from '../../../strings/common';
import { joinText } from '../../../strings/joins';
import { usePeople } from '../hooks/usePeople';
import { ChannelFace } from './ChannelFace';
import { ChannelFields, useChannelForm } from './ChannelFields';

function EditSheet({ channel, onSave, onClose }) {
  const { control, handleSubmit, formState } = useChannelForm(channel);
  const save = handleSubmit(async (changes) => (await onSave(changes)) && onClose());
  return (
    <Sheet title={channelText.edit} unsaved={formState.isDirty} onClose={onClose}>
      <ChannelFields control={control} />
      <Button title={commonText.save} onPress={save} />
    </Sheet>
  );
}

export function ChannelSettings({ channel }) {
  const { id: channelId, type, name, description, muted } = channel;
  const navigation = useNavigation();
  const people = usePeople();
  const changeChannel = useWrite('changeChannel');
  const leaveChannel = useWrite('leaveChannel');
  const [sheet, setSheet] = useState(null);
  const change = (changes) => changeChannel({ channelId, changes });
  const close = () => setSheet(null);

  function leave() {
    navigation.popToTop();
    leaveChannel({ channelId, userId: people.myId });
  }

  const channelRows = [
    { icon: Pencil, title: channelText.edit, onPress: () => setSheet('edit') },
    {
      icon: UserRoundPlus,
      title: channelText.addMembers,
      onPress: () => navigation.navigate('AddMembers', { id: channelId }),
    },
    { icon: LogOut, hue: 'danger', title: channelText.leave, onPress: () => setSheet('leave') },
  ];

  return (
    <View className="gap-4">
      <View className="items-center gap-1.5">
        <ChannelFace lit channel={channel} people={people} size={64} />
        <Text size="title" className="mt-1 text-center">
          {name}
        </Text>
        {Boolean(description) && (
          <LinkedText size="secondary" tone="textSoft" className="text-center">
            {description}
          </LinkedText>
        )}
      </View>
      <CardList>
        <CardRow
          icon={CalendarPlus}
          title={joinText.planMeeting}
          onPress={() => navigation.push('EventEditor', { channelId })}
        />
        <SwitchRow
          icon={BellOff}
          title={channelText.mute}
          on={muted}
          onChange={(on) => change({ muted: on })}
        />
        {type === 'channel' && channelRows.map((row) => <CardRow key={row.title} {...row} />)}
      </CardList>
      {sheet === 'edit' && <EditSheet channel={channel} onSave={change} onClose={close} />}
      {sheet === 'leave' && (
        <ConfirmSheet
          title={channelText.leaveQuestion}
          text={channelText.leaveWarning}
          confirmTitle={channelText.confirmLeave}
          onConfirm={leave}
          onClose={close}
        />
      )}
    </View>
  );
}
