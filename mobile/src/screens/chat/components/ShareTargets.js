import { nameFilter, nameKey } from '@turna/common/turkish';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';
import { useChannels } from '../../../api/chat/channelHooks';
import { useDirectory } from '../../../api/directory/hooks';
import { useMe } from '../../../api/profile/hooks';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { LongList } from '../../../components/LongList';
import { SearchField } from '../../../components/SearchField';
import { RowsSkeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { CheckMark } from '../../../components/Toggles';
import { chatText } from '../../../strings/chat';
import { commonText } from '../../../strings/common';
import { shareText } from '../../../strings/joins';
import { ChannelFace } from './ChannelFace';
import { PersonRow } from './PersonRow';

/** Picks one of my channels, or a colleague, whose `type` is then 'direct'. */
export function ShareTargets({ chosenId, onChoose }) {
  const me = useMe();
  const { data: channels = [] } = useChannels();
  const directory = useDirectory();
  const [typed, setTyped] = useState('');
  const matches = nameFilter(typed);
  const targets = [
    ...channels
      .filter(({ type }) => type === 'channel')
      .map((channel) => ({ ...channel, title: chatText.members(channel.memberIds.length) })),
    ...(directory.data?.active ?? [])
      .filter(({ id }) => id !== me.id)
      .map((colleague) => ({ ...colleague, type: 'direct' })),
  ].filter(({ name }) => matches(nameKey(name)));

  const renderItem = ({ item }) => (
    <PersonRow
      person={item}
      typed={typed}
      role="radio"
      aria-checked={item.id === chosenId}
      end={<CheckMark checked={item.id === chosenId} />}
      onPress={() => onChoose(item)}
      {...(item.type === 'channel' && { face: <ChannelFace channel={item} /> })}
    />
  );

  return (
    <View className="w-full max-w-[560px] flex-1 self-center">
      <LongList
        data={targets}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View className="gap-2 px-4 py-1">
            <Text size="caption" tone="textMuted">
              {shareText.explained}
            </Text>
            <SearchField label={shareText.search} value={typed} onChangeText={setTyped} />
          </View>
        }
        ListEmptyComponent={
          <Loaded query={directory} skeleton={<RowsSkeleton lines={2} />}>
            {() => <EmptyState icon={SearchX} title={commonText.noResults} />}
          </Loaded>
        }
      />
    </View>
  );
}
