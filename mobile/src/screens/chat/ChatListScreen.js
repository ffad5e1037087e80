import { chatLimits } from '@turna/common/limits';
import Hash from 'lucide-react-native/icons/hash';
import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { View } from 'react-native';
import { useChannels } from '../../api/chat/channelHooks';
import { IconButton } from '../../components/Button';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { TabHeader } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { RowsSkeleton } from '../../components/Skeleton';
import { useDetail } from '../../hooks/useDetail';
import { useLayout } from '../../hooks/useLayout';
import { chatText } from '../../strings/chat';
import { ChatList } from './components/ChatList';

const STARTS = [
  {
    value: 'NewChannel',
    icon: Hash,
    hue: 'accent',
    title: chatText.newChannel,
    hint: chatText.newChannelHint,
  },
  {
    value: 'NewDirect',
    icon: UserRound,
    hue: 'violet',
    title: chatText.newDirect,
    hint: chatText.newDirectHint,
  },
];

export function ChatListScreen() {
  const { wide } = useLayout();
  const { openDetail } = useDetail();
  const channels = useChannels();
  const [typed, setTyped] = useState('');
  const [starting, setStarting] = useState(false);
  const start = () => setStarting(true);

  const header = (
    <TabHeader title={chatText.title}>
      <IconButton kind="primary" icon={Plus} label={chatText.start} onPress={start} />
    </TabHeader>
  );

  return (
    <Screen glow={!wide} header={header}>
      <View className="px-4 py-1">
        <SearchField
          label={chatText.search}
          value={typed}
          maxLength={chatLimits.searchLength}
          onChangeText={setTyped}
        />
      </View>
      <Loaded query={channels} skeleton={<RowsSkeleton lines={2} />}>
        {(mine) => <ChatList channels={mine} typed={typed.trim()} onStart={start} />}
      </Loaded>
      {starting && (
        <ChoiceSheet
          title={chatText.start}
          options={STARTS}
          onChoose={openDetail}
          onClose={() => setStarting(false)}
        />
      )}
    </Screen>
  );
}
