import Mail from 'lucide-react-native/icons/mail';
import { useFolders } from '../../api/mail/hooks';
import { MailListScreen } from '../../screens/mail/MailListScreen';
import { MessageScreen } from '../../screens/mail/MessageScreen';
import { mailText, messageText } from '../../strings/mail';

const useUnreadMail = () =>
  useFolders().data?.find((folder) => folder.kind === 'inbox').unreadCount;

export const mailArea = {
  tab: {
    name: 'Mail',
    path: 'posta',
    title: mailText.title,
    icon: Mail,
    component: MailListScreen,
    useBadge: useUnreadMail,
    emptyDetail: mailText.pickOne,
  },
  screens: [
    { name: 'Message', path: 'ileti/:id', title: messageText.title, component: MessageScreen },
  ],
  targets: { message: 'Message' },
};
