import { homeKindOf, isBin } from '@turna/common/folders';
import { useState } from 'react';
import { useFolders } from '../../../api/mail/hooks';
import { EmptyState } from '../../../components/EmptyState';
import { LongList } from '../../../components/LongList';
import { RowsSkeleton } from '../../../components/Skeleton';
import { useClock } from '../../../hooks/useClock';
import { useLayout } from '../../../hooks/useLayout';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { mailText } from '../../../strings/mail';
import { useKeptPlace } from '../hooks/useKeptPlace';
import { useListBrowsing } from '../hooks/useListBrowsing';
import { useMoveMessages } from '../hooks/useMoveMessages';
import { useRemoveMessages } from '../hooks/useRemoveMessages';
import { FOLDER_ICONS } from './FolderSheet';
import { ListedMessage } from './ListedMessage';

const NO_ANCHOR = { disabled: true };

export function MessageList({ folder, priority, items, selection, loadingMore, onEndReached }) {
  const { listEnd } = useLayout();
  const clock = useClock();
  const refreshControl = usePullToRefresh('mail');
  const [scrollEnabled, setScrollEnabled] = useState(true);
  const moveMessages = useMoveMessages();
  const { remove, question } = useRemoveMessages(folder.id);
  const { data: folders } = useFolders();
  const { listRef, open, openedId } = useListBrowsing(items, selection.toggle);
  useKeptPlace(listRef, items);

  function folderToKeep(message) {
    const wanted = isBin(folder) || folder.kind === 'archive' ? homeKindOf(message) : 'archive';
    return folders.find(({ kind }) => kind === wanted);
  }

  return (
    <>
      <LongList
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
            keepIn={folderToKeep(item)}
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
        maintainVisibleContentPosition={NO_ANCHOR}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingBottom: listEnd }}
        ListEmptyComponent={
          <EmptyState
            icon={FOLDER_ICONS[folder.kind]}
            title={priority && folder.totalCount > 0 ? mailText.emptyPriority : mailText.empty}
            hint={mailText.emptyHints[priority ?? folder.kind]}
          />
        }
        ListFooterComponent={loadingMore ? <RowsSkeleton rows={1} /> : null}
      />
      {question}
    </>
  );
}
