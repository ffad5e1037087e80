import { canHold } from '@turna/common/folders';
import { useCallback } from 'react';
import { useChangeMessages } from '../../../api/mail/hooks';
import { useToast } from '../../../hooks/useToast';
import { commonText } from '../../../strings/common';
import { messageText } from '../../../strings/mail';

/** Gönderilenler is only for the user's own mail, and Gereksiz only for that of others. */
export const canMoveTo = (folder, message) =>
  // The server cannot move what it has not been given yet.
  !message.onDevice &&
  folder.id !== message.folderId &&
  canHold(folder, message) &&
  folder.kind !== (message.state === 'received' ? 'sent' : 'junk');

/** Moves messages of one folder to another, and offers to undo that. */
export function useMoveMessages() {
  const changeMessages = useChangeMessages();
  const toast = useToast();

  return useCallback(
    (messages, folder, { text = messageText.moved(folder, messages.length), onUndo } = {}) => {
      function undo() {
        const moved = messages.map((message) => ({ ...message, folderId: folder.id }));
        changeMessages(moved, { folderId: messages[0].folderId });
        onUndo?.();
      }

      changeMessages(messages, { folderId: folder.id });
      toast.show(text, { action: { label: commonText.undo, onPress: undo } });
    },
    [changeMessages, toast],
  );
}
