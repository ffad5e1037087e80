import { useNavigation } from '@react-navigation/native';
import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import SearchX from 'lucide-react-native/icons/search-x';
import { View } from 'react-native';
import { messageOf } from '../../../api/ApiError';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FieldError } from '../../../components/Field';
import { LongList } from '../../../components/LongList';
import { GroupLabel } from '../../../components/Section';
import { RowsSkeleton } from '../../../components/Skeleton';
import { useClock } from '../../../hooks/useClock';
import { useDetail } from '../../../hooks/useDetail';
import { useLayout } from '../../../hooks/useLayout';
import { useOpenDirectChat } from '../../../hooks/useOpenDirectChat';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { chatText } from '../../../strings/chat';
import { commonText } from '../../../strings/common';
import { useChatListRows } from '../hooks/useChatListRows';
import { usePeople } from '../hooks/usePeople';
import { ChannelRow } from './ChannelRow';
import { FailedMessages } from './FailedMessages';
import { FoundMessageRow } from './FoundMessageRow';
import { PersonRow } from './PersonRow';

// Rows change places with every message, so the list must not follow any one of them.
const STAY_PUT = { disabled: true };

function NothingListed({ typed, onStart }) {
  if (typed)
    return <EmptyState icon={SearchX} title={commonText.noResults} hint={chatText.noResultsHint} />;
  return (
    <EmptyState
      icon={MessageSquareMore}
      title={chatText.empty}
      hint={chatText.emptyHint}
      action={<Button small kind="secondary" title={chatText.emptyAction} onPress={onStart} />}
    />
  );
}

export function ChatList({ channels, typed, onStart }) {
  const navigation = useNavigation();
  const { rows, searching, searchError, loadMore } = useChatListRows(channels, typed);
  const { opened, openDetail } = useDetail();
  const { listEnd } = useLayout();
  const openDirectChat = useOpenDirectChat();
  const refreshControl = usePullToRefresh('chat');
  const shared = { people: usePeople(), clock: useClock(), typed };

  function openFound({ id: messageId, channelId, parentId }) {
    openDetail('Conversation', { id: channelId, messageId: parentId ?? messageId });
    if (parentId) navigation.navigate('Thread', { id: parentId, channelId, messageId });
  }

  const draw = {
    heading: (title) => (
      <View role="heading" aria-level={2} className="-mb-1 px-4 pt-3">
        <GroupLabel>{title}</GroupLabel>
      </View>
    ),
    channel: (channel) => (
      <ChannelRow
        channel={channel}
        selected={channel.id === (opened?.params?.channelId ?? opened?.params?.id)}
        onPress={() => openDetail('Conversation', { id: channel.id })}
        {...shared}
      />
    ),
    person: (person) => (
      <PersonRow
        person={person}
        typed={typed}
        onPress={() => openDirectChat(person.id, openDetail)}
      />
    ),
    message: (message) => (
      <FoundMessageRow message={message} onPress={() => openFound(message)} {...shared} />
    ),
  };

  return (
    <LongList
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item: { kind, item } }) => draw[kind](item)}
      onEndReached={loadMore}
      maintainVisibleContentPosition={STAY_PUT}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingBottom: listEnd }}
      ListHeaderComponent={<FailedMessages />}
      ListEmptyComponent={
        searching || searchError ? null : <NothingListed typed={typed} onStart={onStart} />
      }
      ListFooterComponent={
        searching ? (
          <RowsSkeleton rows={1} lines={2} />
        ) : (
          <View className="p-4">
            <FieldError>{searchError && messageOf(searchError)}</FieldError>
          </View>
        )
      }
    />
  );
}
