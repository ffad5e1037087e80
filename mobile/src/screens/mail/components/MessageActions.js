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
import { FOLDER_ICONS, FolderSheet } from './FolderSheet';

/** Move, archive and delete, for messages of one folder. `onDone` follows each of them. */
export function MessageActions({ messages, keyScope, onDone }) {
  const moveMessages = useMoveMessages();
  const { remove, question } = useRemoveMessages(messages[0].folderId, onDone);
  const archiveFolder = useFolderOfKind('archive');
  const draftsFolder = useFolderOfKind('drafts');
  const [choosing, setChoosing] = useState(false);
  const takesAll = (folder) => messages.every((message) => canMoveTo(folder, message));

  function moveTo(folder) {
    moveMessages(messages, folder);
    onDone();
  }

  const choose = takesAll({ kind: 'custom' }) && (() => setChoosing(true));
  const [archive, restore] = [archiveFolder, draftsFolder].map(
    (folder) => folder && takesAll(folder) && (() => moveTo(folder)),
  );
  const discard = () => remove(messages);
  useShortcuts(
    archiveFolder ? { v: choose, e: archive, '#': discard, Delete: discard } : {},
    keyScope,
  );
  if (!archiveFolder) return null;

  return (
    <>
      {choose && <IconButton icon={FolderInput} label={messageText.move} onPress={choose} />}
      {restore && (
        <IconButton icon={FOLDER_ICONS.drafts} label={messageText.moveBack} onPress={restore} />
      )}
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
