import { FlashList } from '@shopify/flash-list';
import Inbox from 'lucide-react-native/icons/inbox';
import { useCallback } from 'react';
import { useMessageList } from '../../../api/mail/hooks';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { RowsSkeleton } from '../../../components/Skeleton';
import { useClock } from '../../../hooks/useClock';
import { useDetail } from '../../../hooks/useDetail';
import { useLayout } from '../../../hooks/useLayout';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { mailText } from '../../../strings/mail';
import { MessageRow } from './MessageRow';

// At the top, new mail comes into view; further down, the reader keeps their place.
const KEEP_PLACE = { autoscrollToTopThreshold: 40 };

export function MessageList({ folderId, priority }) {
  const { query, loadMore } = useMessageList(folderId, priority);
  const { opened, openDetail } = useDetail();
  const { wide, listEnd } = useLayout();
  const clock = useClock();
  const refreshControl = usePullToRefresh('mail');
  const open = useCallback(({ id }) => openDetail('Message', { id }), [openDetail]);
  const openedId = wide && opened?.params?.id;

  return (
    <Loaded query={query} skeleton={<RowsSkeleton />}>
      {({ items, nextCursor }) => (
        <FlashList
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <MessageRow
              message={item}
              clock={clock}
              selected={item.id === openedId}
              onOpen={open}
            />
          )}
          onEndReached={loadMore}
          onEndReachedThreshold={1}
          maintainVisibleContentPosition={KEEP_PLACE}
          refreshControl={refreshControl}
          contentContainerStyle={{ paddingBottom: listEnd }}
          ListEmptyComponent={
            <EmptyState
              icon={Inbox}
              title={mailText.empty}
              hint={mailText.emptyPriority[priority] ?? mailText.emptyHint}
            />
          }
          ListFooterComponent={nextCursor && query.isFetching ? <RowsSkeleton rows={1} /> : null}
        />
      )}
    </Loaded>
  );
}
