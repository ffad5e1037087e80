import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Flag from 'lucide-react-native/icons/flag';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Inbox from 'lucide-react-native/icons/inbox';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useChangeMessage, useFolders } from '../../../api/mail/hooks';
import { IconButton } from '../../../components/Button';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { Chip } from '../../../components/Labels';
import { mailText, messageText, priorityNames } from '../../../strings/mail';
import { useMoveMessage } from '../hooks/useMoveMessage';
import { FolderSheet } from './FolderSheet';

const PRIORITY_ICONS = { important: Flag, other: Inbox, canWait: Hourglass };
const PRIORITIES = Object.entries(priorityNames).map(([value, title]) => ({
  value,
  title,
  icon: PRIORITY_ICONS[value],
}));
const SHORTCUTS = {
  archive: { icon: Archive, label: messageText.archive },
  trash: { icon: Trash, label: messageText.remove },
};

export function MessageActions({ message }) {
  const navigation = useNavigation();
  const changeMessage = useChangeMessage();
  const moveMessage = useMoveMessage();
  const { data: folders = [] } = useFolders();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  const priorityName = priorityNames[message.priority];
  const canReceive = (folder) =>
    folder.id !== message.folderId && !['drafts', 'sent'].includes(folder.kind);

  function moveTo(folder) {
    moveMessage(message, folder);
    navigation.goBack();
  }

  return (
    <>
      <Chip
        active={message.priority === 'important'}
        icon={PRIORITY_ICONS[message.priority]}
        endIcon={ChevronDown}
        title={priorityName}
        label={messageText.changePriority(priorityName)}
        onPress={() => setSheet('priority')}
      />
      <IconButton icon={FolderInput} label={messageText.move} onPress={() => setSheet('folder')} />
      {folders
        .filter((folder) => folder.kind in SHORTCUTS && canReceive(folder))
        .map((folder) => (
          <IconButton key={folder.id} {...SHORTCUTS[folder.kind]} onPress={() => moveTo(folder)} />
        ))}
      {sheet === 'priority' && (
        <ChoiceSheet
          title={mailText.priority}
          options={PRIORITIES}
          value={message.priority}
          onChoose={(priority) => changeMessage(message, { priority })}
          onClose={closeSheet}
        />
      )}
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
