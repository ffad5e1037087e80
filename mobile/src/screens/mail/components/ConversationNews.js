import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { View } from 'react-native';
import { useUnsentRows } from '../../../api/compose/unsentRows';
import { useDraftList } from '../../../api/mail/folderHooks';
import { useConversation, useFolders } from '../../../api/mail/hooks';
import { Chip } from '../../../components/Labels';
import { conversationText } from '../../../strings/mail';
import { FOLDER_ICONS } from './FolderSheet';
import { SENDING_STATES } from './SendingState';

/** The user's latest answer in this thread that is a draft, has failed or waits on this device. */
function useUnsentAnswer({ id, threadKey }) {
  const onDevice = useUnsentRows(useFolders().data);
  const drafts = useDraftList()?.items ?? [];
  return (
    onDevice.findLast((row) => row.answeredId === id && row.folderId) ??
    drafts.find((row) => row.threadKey === threadKey)
  );
}

/** Saves the reader from answering twice, and from thinking that an unsent answer has gone. */
export function ConversationNews({ message }) {
  const navigation = useNavigation();
  const unsent = useUnsentAnswer(message);
  const newer = useConversation(message).filter(
    ({ receivedAt }) => receivedAt > message.receivedAt,
  );
  if (newer.length === 0 && !unsent) return null;
  return (
    <View className="flex-row flex-wrap gap-3">
      {newer.length > 0 && (
        <Chip
          icon={MessagesSquare}
          title={conversationText.newer(newer.length)}
          onPress={() => navigation.replace('Message', { id: newer[0].id })}
        />
      )}
      {unsent && (
        <Chip
          active
          icon={SENDING_STATES[unsent.state]?.icon ?? FOLDER_ICONS.drafts}
          title={conversationText.unsent[unsent.state]}
          onPress={() => navigation.navigate('Compose', { draftId: unsent.id })}
        />
      )}
    </View>
  );
}
