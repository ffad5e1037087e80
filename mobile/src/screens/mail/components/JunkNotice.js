import { View } from 'react-native';
import { useFolder, useFolderOfKind } from '../../../api/mail/folderHooks';
import { useSenderRules, useSetSenderRule } from '../../../api/mail/senderRules';
import { TextButton } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { junkText } from '../../../strings/mail';
import { useMoveMessages } from '../hooks/useMoveMessages';
import { FOLDER_ICONS } from './FolderSheet';

export function JunkNotice({ message }) {
  const moveMessages = useMoveMessages();
  const setSenderRule = useSetSenderRule();
  const inbox = useFolderOfKind('inbox');
  const { email } = message.from;
  const blocked = useSenderRules().data?.some(
    (entry) => entry.email === email && entry.rule === 'blocked',
  );
  if (useFolder(message.folderId)?.kind !== 'junk') return null;

  function rescue() {
    const setRule = (rule) => blocked && setSenderRule({ email, rule });
    setRule(null);
    moveMessages([message], inbox, { onUndo: () => setRule('blocked') });
  }

  return (
    <View className="flex-row items-center gap-2 rounded-field bg-warningSoft py-0.5 pl-3 pr-1">
      <Icon as={FOLDER_ICONS.junk} size={16} tone="warning" />
      <Text size="caption" tone="textSoft" className="flex-1 py-1.5">
        {blocked ? junkText.fromBlocked : junkText.suspect}
      </Text>
      <TextButton
        tone="warning"
        title={blocked ? junkText.unblock : junkText.notJunk}
        className="max-w-[35%]"
        onPress={rescue}
      />
    </View>
  );
}
