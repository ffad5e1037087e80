import { FlashList } from '@shopify/flash-list';
import { isBin } from '@turna/common/folders';
import { useState } from 'react';
import { useFolderOfKind } from '../../../api/mail/folderHooks';
import { EmptyState } from '../../../components/EmptyState';
import { RowsSkeleton } from '../../../components/Skeleton';
import { useClock } from '../../../hooks/useClock';
import { useLayout } from '../../../hooks/useLayout';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { mailText } from '../../../strings/mail';
import { useListBrowsing } from '../hooks/useListBrowsing';
import { useMoveMessages } from '../hooks/useMoveMessages';
import { useRemoveMessages } from '../hooks/useRemoveMessages';
import { FOLDER_ICONS } from './FolderSheet';
import { ListedMessage } from './ListedMessage';

// At the top, new mail comes into view; further down, the reader keeps their place.
const KEEP_PLACE = { autoscrollToTopThreshold: 40 };

export function MessageList({ folder, priority, items, selection, loadingMore, onEndReached }) {
  const { listEnd } = useLayout();
  const clock = useClock();
  const refreshControl = usePullToRefresh('mail');
  const [scrollEnabled, setScrollEnabled] = useState(true);
  const moveMessages = useMoveMessages();
  const { remove, question } = useRemoveMessages(folder.id);
  const keepIn = useFolderOfKind(isBin(folder) || folder.kind === 'archive' ? 'inbox' : 'archive');
  const { listRef, open, openedId } = useListBrowsing(items, (current) => ({
    x: current && (() => selection.toggle(current)),
  }));

  return (
    <>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ListedMessage
            message={item}
            clock={clock}
            opened={item.id === openedId}
            ticked={selection.ids.has(item.id)}
            selecting={selection.messages.length > 0}
            keepIn={keepIn}
            onOpen={open}
            onToggle={selection.toggle}
            onMove={moveMessages}
            onRemove={remove}
            setScrollEnabled={setScrollEnabled}
          />
        )}
        scrollEnabled={scrollEnabled}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={KEEP_PLACE}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingBottom: listEnd }}
        ListEmptyComponent={
          <EmptyState
            icon={FOLDER_ICONS[folder.kind]}
            title={mailText.empty}
            hint={mailText.emptyHints[priority ?? folder.kind]}
          />
        }
        ListFooterComponent={loadingMore ? <RowsSkeleton rows={1} /> : null}
      />
      {question}
    </>
  );
}
