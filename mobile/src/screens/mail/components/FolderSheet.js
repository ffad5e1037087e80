import Archive from 'lucide-react-native/icons/archive';
import FilePen from 'lucide-react-native/icons/file-pen';
import Folder from 'lucide-react-native/icons/folder';
import Inbox from 'lucide-react-native/icons/inbox';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import { useFolders } from '../../../api/mail/hooks';
import { ChoiceSheet } from '../../../components/ChoiceSheet';

const ICONS = {
  inbox: Inbox,
  sent: Send,
  drafts: FilePen,
  archive: Archive,
  trash: Trash,
  custom: Folder,
};

export function FolderSheet({ currentId, offers = () => true, onChoose, ...sheet }) {
  const { data: folders = [] } = useFolders();
  const options = folders.filter(offers).map(({ id, name, kind, unreadCount }) => ({
    value: id,
    title: name,
    icon: ICONS[kind],
    count: unreadCount,
  }));
  return (
    <ChoiceSheet
      options={options}
      value={currentId}
      onChoose={(id) => onChoose(folders.find((folder) => folder.id === id))}
      {...sheet}
    />
  );
}
