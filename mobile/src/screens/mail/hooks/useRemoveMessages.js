import { isBin } from '@turna/common/folders';
import { useCallback, useState } from 'react';
import { useFolder, useFolderOfKind } from '../../../api/mail/folderHooks';
import { useDeleteForGood } from '../../../api/mail/hooks';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { messageText } from '../../../strings/mail';
import { useMoveMessages } from './useMoveMessages';

/** `remove(messages)` moves a folder's messages to Trash or, in a bin, shows `question` and deletes them for good. */
export function useRemoveMessages(folderId, onDone) {
  const moveMessages = useMoveMessages();
  const deleteForGood = useDeleteForGood();
  const trash = useFolderOfKind('trash');
  const forGood = isBin(useFolder(folderId) ?? {});
  const [asked, setAsked] = useState(null);

  const remove = useCallback(
    (messages) => {
      if (forGood) return setAsked(messages);
      moveMessages(messages, trash);
      return onDone?.();
    },
    [forGood, moveMessages, trash, onDone],
  );

  function confirm() {
    deleteForGood(asked);
    onDone?.();
  }

  const question = asked && (
    <ConfirmSheet
      title={messageText.forGoodQuestion(asked.length)}
      text={messageText.cannotUndo}
      confirmTitle={messageText.removeForGood}
      onConfirm={confirm}
      onClose={() => setAsked(null)}
    />
  );

  return { remove, question };
}
