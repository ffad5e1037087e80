import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import MessageSquareShare from 'lucide-react-native/icons/message-square-share';
import { useFolderOfKind } from '../../../api/mail/folderHooks';
import { useSenderRules, useSetSenderRule } from '../../../api/mail/senderRules';
import { useMe } from '../../../api/profile/hooks';
import { useShortcuts } from '../../../hooks/useShortcuts';
import { shareText } from '../../../strings/joins';
import { junkText, messageText } from '../../../strings/mail';
import { useMarkActions } from '../hooks/useMarkActions';
import { useMoveMessages } from '../hooks/useMoveMessages';
import { usePlanMeeting } from '../hooks/usePlanMeeting';
import { FOLDER_ICONS } from './FolderSheet';
import { MenuButton } from './MenuButton';

export function MessageMenu({ message }) {
  const navigation = useNavigation();
  const me = useMe();
  const moveMessages = useMoveMessages();
  const setSenderRule = useSetSenderRule();
  const { toggleRead, toggleStar } = useMarkActions([message]);
  const { planMeeting } = usePlanMeeting(message);
  const junk = useFolderOfKind('junk');
  const { email } = message.from;
  const rule = useSenderRules().data?.find((entry) => entry.email === email)?.rule ?? null;
  const mayBeJunk = junk && message.state === 'received';

  const leaving = (action) => ({
    ...action,
    run() {
      action.run();
      navigation.goBack();
    },
  });

  function block() {
    setSenderRule({ email, rule: 'blocked' });
    moveMessages([message], junk, {
      text: junkText.blocked(email),
      onUndo: () => setSenderRule({ email, rule }),
    });
  }

  const markJunk =
    mayBeJunk &&
    message.folderId !== junk.id &&
    leaving({
      title: junkText.mark,
      icon: FOLDER_ICONS.junk,
      run: () => moveMessages([message], junk),
    });
  const blockSender =
    mayBeJunk &&
    email &&
    email !== me.email &&
    rule !== 'blocked' &&
    leaving({ title: junkText.block, icon: Ban, hue: 'danger', run: block });
  const markUnread = leaving(toggleRead);
  const share = {
    title: shareText.title,
    icon: MessageSquareShare,
    run: () => navigation.push('ShareMail', { id: message.id }),
  };

  useShortcuts({ s: toggleStar.run, u: markUnread.run, '!': markJunk?.run });

  return (
    <MenuButton
      label={messageText.more}
      actions={[share, planMeeting, toggleStar, markUnread, markJunk, blockSender]}
    />
  );
}
