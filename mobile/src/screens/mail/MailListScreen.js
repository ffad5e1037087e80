import { isBin } from '@turna/common/folders';
import { View } from 'react-native';
import { useSweep } from '../../api/mail/folderHooks';
import { useFolders, useMessageList } from '../../api/mail/hooks';
import { TabHeader } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Segment } from '../../components/Segment';
import { RowsSkeleton } from '../../components/Skeleton';
import { useLayout } from '../../hooks/useLayout';
import { mailText, priorityNames } from '../../strings/mail';
import { AwayStrip } from './components/AwayStrip';
import { BinBar } from './components/BinBar';
import { FolderHeader } from './components/FolderHeader';
import { FolderMenu } from './components/FolderMenu';
import { MessageList } from './components/MessageList';
import { SelectionHeader } from './components/SelectionHeader';
import { UnsentStrip } from './components/UnsentStrip';
import { useSelection } from './hooks/useSelection';

function FolderView({ folder, priority, onPriority }) {
  const { wide } = useLayout();
  const { query, loadMore } = useMessageList(folder.id, priority);
  const items = query.data?.items ?? [];
  const selection = useSelection(items);
  const sweep = useSweep({ folderId: folder.id, priority }, query.data);
  const hasMail = items.length > 0;
  const unread = priority ? folder.unreadByPriority[priority] : folder.unreadCount;

  function choosePriority(chosen) {
    selection.clear();
    onPriority(chosen);
  }

  const header =
    selection.messages.length > 0 ? (
      <SelectionHeader selection={selection} />
    ) : (
      <FolderHeader folder={folder}>
        <FolderMenu
          folder={folder}
          onSelectAll={hasMail && selection.selectAll}
          onMarkAllRead={hasMail && unread > 0 && (() => sweep('markFolderRead'))}
        />
      </FolderHeader>
    );

  return (
    <Screen glow={!wide} header={header}>
      <View className="px-4 py-1">
        {priority && (
          <Segment
            label={mailText.priority}
            options={Object.entries(priorityNames).map(([value, title]) => ({
              value,
              title,
              count: folder.unreadByPriority[value],
            }))}
            value={priority}
            onChange={choosePriority}
          />
        )}
      </View>
      {folder.kind === 'inbox' && <AwayStrip />}
      <UnsentStrip shownId={folder.id} />
      {isBin(folder) && query.data && (
        <BinBar folder={folder} onEmpty={() => sweep('emptyFolder')} />
      )}
      <Loaded query={query} skeleton={<RowsSkeleton />}>
        {({ nextCursor }) => (
          <MessageList
            key={`${folder.id} ${priority}`}
            folder={folder}
            priority={priority}
            items={items}
            selection={selection}
            loadingMore={Boolean(nextCursor) && query.isFetching}
            onEndReached={loadMore}
          />
        )}
      </Loaded>
    </Screen>
  );
}

export function MailListScreen({ route: { params = {} }, navigation }) {
  const folders = useFolders();
  const folder = folders.data?.find(({ id }) => id === params.folderId) ?? folders.data?.[0];
  if (!folder)
    return (
      <Screen header={<TabHeader title={mailText.title} />}>
        <Loaded query={folders} skeleton={<RowsSkeleton />} />
      </Screen>
    );

  const chosen = Object.hasOwn(priorityNames, params.priority) ? params.priority : 'important';
  return (
    <FolderView
      folder={folder}
      priority={folder.kind === 'inbox' ? chosen : undefined}
      onPriority={(priority) => navigation.setParams({ priority })}
    />
  );
}
