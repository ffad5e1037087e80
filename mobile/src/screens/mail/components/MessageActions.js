import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useFolders } from '../../../api/mail/hooks';
import { IconButton } from '../../../components/Button';
import { messageText } from '../../../strings/mail';
import { useMoveMessage } from '../hooks/useMoveMessage';
import { FolderSheet } from './FolderSheet';
import { PriorityChip } from './PriorityChip';

const SHORTCUTS = {
  archive: { icon: Archive, label: messageText.archive },
  trash: { icon: Trash, label: messageText.remove },
};

export function MessageActions({ message }) {
  const navigation = useNavigation();
  const moveMessage = useMoveMessage();
  const { data: folders = [] } = useFolders();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  const canReceive = (folder) =>
    folder.id !== message.folderId && !['drafts', 'sent'].includes(folder.kind);

  function moveTo(folder) {
    moveMessage(message, folder);
    navigation.goBack();
  }

  return (
    <>
      <PriorityChip message={message} />
      <IconButton icon={FolderInput} label={messageText.move} onPress={() => setSheet('folder')} />
      {folders
        .filter((folder) => folder.kind in SHORTCUTS && canReceive(folder))
        .map((folder) => (
          <IconButton key={folder.id} {...SHORTCUTS[folder.kind]} onPress={() => moveTo(folder)} />
        ))}
      {sheet === 'folder' && (
        <FolderSheet
          title={messageText.move}
          offers={canReceive}
          onChoose={moveTo}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
