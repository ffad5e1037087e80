import Archive from 'lucide-react-native/icons/archive';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useFolderOfKind } from '../../../api/mail/folderHooks';
import { IconButton } from '../../../components/Button';
import { useShortcuts } from '../../../hooks/useShortcuts';
import { messageText } from '../../../strings/mail';
import { canMoveTo, useMoveMessages } from '../hooks/useMoveMessages';
import { useRemoveMessages } from '../hooks/useRemoveMessages';
import { FolderSheet } from './FolderSheet';

/** Move, archive and delete, for messages of one folder. `onDone` follows each of them. */
export function MessageActions({ messages, keyScope, onDone }) {
  const moveMessages = useMoveMessages();
  const { remove, question } = useRemoveMessages(messages[0].folderId, onDone);
  const archiveFolder = useFolderOfKind('archive');
  const [choosing, setChoosing] = useState(false);
  const takesAll = (folder) => messages.every((message) => canMoveTo(folder, message));

  function moveTo(folder) {
    moveMessages(messages, folder);
    onDone();
  }

  const choose = () => setChoosing(true);
  const archive = archiveFolder && takesAll(archiveFolder) && (() => moveTo(archiveFolder));
  const discard = () => remove(messages);
  useShortcuts(
    archiveFolder ? { v: choose, e: archive, '#': discard, Delete: discard } : {},
    keyScope,
  );
  if (!archiveFolder) return null;

  return (
    <>
      <IconButton icon={FolderInput} label={messageText.move} onPress={choose} />
      {archive && <IconButton icon={Archive} label={messageText.archive} onPress={archive} />}
      <IconButton icon={Trash} label={messageText.remove} onPress={discard} />
      {choosing && (
        <FolderSheet
          title={messageText.move}
          offers={takesAll}
          onChoose={moveTo}
          onClose={() => setChoosing(false)}
        />
      )}
      {question}
    </>
  );
}
