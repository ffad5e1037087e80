import { isBin } from '@turna/common/folders';
import { useCallback, useState } from 'react';
import { useDiscardWaiting } from '../../../api/compose/hooks';
import { useFolder, useFolderOfKind } from '../../../api/mail/folderHooks';
import { useDeleteForGood } from '../../../api/mail/hooks';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { messageText } from '../../../strings/mail';
import { useMoveMessages } from './useMoveMessages';

const isOnDevice = ({ onDevice }) => onDevice;

/**
 * `remove(messages)` moves a folder's messages to Trash. Those in a bin, and those that only this
 * device has, are deleted for good after `question`.
 */
export function useRemoveMessages(folderId, onDone) {
  const moveMessages = useMoveMessages();
  const deleteForGood = useDeleteForGood();
  const discard = useDiscardWaiting();
  const trash = useFolderOfKind('trash');
  const inBin = isBin(useFolder(folderId) ?? {});
  const [asked, setAsked] = useState(null);

  const remove = useCallback(
    (messages) => {
      if (inBin || messages.some(isOnDevice)) return setAsked(messages);
      moveMessages(messages, trash);
      return onDone?.();
    },
    [inBin, moveMessages, trash, onDone],
  );

  function confirm() {
    const stored = asked.filter((message) => !isOnDevice(message));
    if (inBin) deleteForGood(stored);
    else if (stored.length > 0) moveMessages(stored, trash);
    asked.filter(isOnDevice).forEach(discard);
    onDone?.();
  }

  const question = asked && (
    <ConfirmSheet
      title={messageText.forGoodQuestion((inBin ? asked : asked.filter(isOnDevice)).length)}
      text={messageText.cannotUndo}
      confirmTitle={messageText.removeForGood}
      onConfirm={confirm}
      onClose={() => setAsked(null)}
    />
  );

  return { remove, question };
}
