import ChevronDown from 'lucide-react-native/icons/chevron-down';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { useFolders } from '../../api/mail/hooks';
import { useSession } from '../../api/session/context';
import { IconButton } from '../../components/Button';
import { TabHeader } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Segment } from '../../components/Segment';
import { RowsSkeleton } from '../../components/Skeleton';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { mailText, priorityNames } from '../../strings/mail';
import { FolderSheet } from './components/FolderSheet';
import { MessageList } from './components/MessageList';

function FolderSwitch({ folder, onChoose }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tap
        label={mailText.switchFolder(folder.name)}
        className="min-h-11 max-w-full flex-row items-center gap-1.5 rounded-thumb"
        onPress={() => setOpen(true)}
      >
        <Text size="display" lines={1} className="shrink">
          {folder.name}
        </Text>
        <Icon as={ChevronDown} tone="textMuted" />
      </Tap>
      {open && (
        <FolderSheet
          title={mailText.folders}
          currentId={folder.id}
          onChoose={onChoose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function MailListScreen({ route: { params = {} }, navigation }) {
  const { refresh } = useSession();
  const { wide } = useLayout();
  const folders = useFolders();
  const folder = folders.data?.find(({ id }) => id === params.folderId) ?? folders.data?.[0];
  const chosenPriority = Object.hasOwn(priorityNames, params.priority)
    ? params.priority
    : 'important';
  const priority = folder?.kind === 'inbox' ? chosenPriority : undefined;

  const header = (
    <TabHeader
      title={
        folder ? (
          <FolderSwitch
            folder={folder}
            onChoose={({ id }) => navigation.setParams({ folderId: id })}
          />
        ) : (
          mailText.title
        )
      }
    >
      {/* A browser has no pull to refresh. */}
      {Platform.OS === 'web' && (
        <IconButton
          kind="quiet"
          icon={RefreshCw}
          label={mailText.refresh}
          onPress={() => refresh('mail')}
        />
      )}
    </TabHeader>
  );

  return (
    <Screen glow={!wide} header={header}>
      {priority && (
        <View className="px-4 py-1">
          <Segment
            label={mailText.priority}
            options={Object.entries(priorityNames).map(([value, title]) => ({
              value,
              title,
              count: folder.unreadByPriority[value],
            }))}
            value={priority}
            onChange={(chosen) => navigation.setParams({ priority: chosen })}
          />
        </View>
      )}
      <Loaded query={folders} skeleton={<RowsSkeleton />}>
        {() => (
          <MessageList key={`${folder.id} ${priority}`} folderId={folder.id} priority={priority} />
        )}
      </Loaded>
    </Screen>
  );
}
