import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { unreadInThreads } from '../../../api/chat/unread';
import { EmptyState } from '../../../components/EmptyState';
import { conversationText } from '../../../strings/chat';
import { feedRowsOf } from '../feedRows';
import { usePane } from '../hooks/pane';
import { useLaidOut } from '../hooks/useLaidOut';
import { useReading } from '../hooks/useReading';
import { FeedStart } from './FeedStart';
import { FollowingList } from './FollowingList';
import { LatestButton } from './LatestButton';
import { MessageRow } from './MessageRow';

/** `history` is useShownHistory's. The `ref` offers `showLatest()`. */
export function MessageFeed({ ref, channel, parentId, history, soughtId }) {
  const { data, loadMore, skipToLatest } = history;
  const {
    people: { myId },
    clock: { timeZone },
  } = usePane();
  const list = useRef(null);
  const [atEnd, setAtEnd] = useState(true);
  const { readUpTo, missed, viewKey } = useReading(channel, parentId, data, atEnd);
  const rows = useMemo(
    () => feedRowsOf(data, { myId, timeZone, readUpTo }),
    [data, myId, timeZone, readUpTo],
  );
  const topmost = useLaidOut(rows[0]?.message.position);

  function showLatest() {
    if (data.hasNewer) skipToLatest();
    else list.current?.follow();
  }
  useImperativeHandle(ref, () => ({ showLatest }));

  if (rows.length === 0 && !parentId)
    return (
      <EmptyState
        icon={MessageSquareMore}
        title={conversationText.empty}
        hint={conversationText.emptyHint}
      />
    );

  const seeking = soughtId && !missed;
  const wanted = rows.findIndex((row) => (seeking ? row.message.id === soughtId : row.firstUnread));
  // A row or two above it show what it follows.
  const start = wanted < 0 ? undefined : Math.max(0, wanted - (seeking ? 2 : 1));
  const unreadThreadIds = new Set(unreadInThreads(channel).map((reply) => reply.parentId));

  return (
    <View role="log" className="flex-1">
      <FollowingList
        key={viewKey}
        ref={list}
        start={start}
        data={rows}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item }) => (
          <MessageRow
            {...item}
            arriving={item.message.position > 0 && item.message.position < topmost}
            sought={item.message.id === soughtId}
            newReplies={unreadThreadIds.has(item.message.id)}
          />
        )}
        endless={data.hasNewer}
        fromBottom={!parentId}
        onStartReached={() => loadMore('older')}
        onStartReachedThreshold={1}
        onEndReached={() => loadMore('newer')}
        onFollowing={setAtEnd}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<FeedStart history={history} />}
      />
      {!atEnd && (
        <LatestButton unreadCount={!parentId && channel.unreadCount} onPress={showLatest} />
      )}
    </View>
  );
}
