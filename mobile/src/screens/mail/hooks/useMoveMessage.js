import { useChangeMessage } from '../../../api/mail/hooks';
import { useToast } from '../../../hooks/useToast';
import { commonText } from '../../../strings/common';
import { messageText } from '../../../strings/mail';

/** Moves a message to a folder, and offers to undo that. */
export function useMoveMessage() {
  const changeMessage = useChangeMessage();
  const toast = useToast();

  return (message, folder) => {
    const undo = () =>
      changeMessage({ ...message, folderId: folder.id }, { folderId: message.folderId });
    changeMessage(message, { folderId: folder.id });
    toast.show(messageText.moved(folder), { action: { label: commonText.undo, onPress: undo } });
  };
}
