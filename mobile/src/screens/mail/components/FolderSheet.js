import Archive from 'lucide-react-native/icons/archive';
import FilePen from 'lucide-react-native/icons/file-pen';
import Folder from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Inbox from 'lucide-react-native/icons/inbox';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useDraftList } from '../../../api/mail/folderHooks';
import { useFolders } from '../../../api/mail/hooks';
import { Button } from '../../../components/Button';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { folderText } from '../../../strings/mail';
import { FolderNameSheet } from './FolderNameSheet';

export const FOLDER_ICONS = {
  inbox: Inbox,
  sent: Send,
  drafts: FilePen,
  archive: Archive,
  junk: OctagonAlert,
  trash: Trash,
  custom: Folder,
};

export const optionOfFolder = ({ id, name, kind }) => ({
  value: id,
  title: name,
  icon: FOLDER_ICONS[kind],
});

/** Chooses a folder, or makes one. `extra` is one more row, `{ title, icon, run }`, under the first. */
export function FolderSheet({ currentId, offers = () => true, extra, onChoose, ...sheet }) {
  const { data: folders = [] } = useFolders();
  const drafts = useDraftList();
  const [creating, setCreating] = useState(false);
  if (creating) return <FolderNameSheet onCreated={onChoose} onClose={sheet.onClose} />;

  function countOf({ kind, unreadCount, totalCount }) {
    if (kind !== 'drafts') return unreadCount;
    // The server's total lacks the drafts that wait on this device.
    return drafts && !drafts.nextCursor ? drafts.items.length : totalCount;
  }

  const options = folders.filter(offers).map((folder) => {
    const count = currentId && countOf(folder);
    return {
      ...optionOfFolder(folder),
      count,
      label: [folder.name, count].filter(Boolean).join(', '),
    };
  });
  if (extra) options.splice(1, 0, { value: extra.title, title: extra.title, icon: extra.icon });

  function choose(id) {
    const chosen = folders.find((folder) => folder.id === id);
    return chosen ? onChoose(chosen) : extra.run();
  }

  return (
    <ChoiceSheet options={options} value={currentId} onChoose={choose} {...sheet}>
      <Button
        kind="soft"
        icon={FolderPlus}
        title={folderText.create}
        onPress={() => setCreating(true)}
      />
    </ChoiceSheet>
  );
}
