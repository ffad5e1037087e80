import Mail from 'lucide-react-native/icons/mail';
import { useFolders } from '../../api/mail/hooks';
import { MailListScreen } from '../../screens/mail/MailListScreen';
import { MessageScreen } from '../../screens/mail/MessageScreen';
import { SearchScreen } from '../../screens/mail/SearchScreen';
import { SenderRulesScreen } from '../../screens/mail/SenderRulesScreen';
import { SharedMailScreen } from '../../screens/mail/SharedMailScreen';
import { shareText } from '../../strings/joins';
import { mailText, messageText, searchText, senderRuleText } from '../../strings/mail';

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
    {
      name: 'SharedMail',
      path: 'paylasilan-ileti/:id',
      title: shareText.shared,
      component: SharedMailScreen,
    },
    {
      name: 'MailSearch',
      path: 'postada-ara',
      title: searchText.field,
      component: SearchScreen,
      emptyDetail: mailText.pickOne,
    },
    {
      name: 'SenderRules',
      path: 'gonderen-kurallari',
      title: senderRuleText.title,
      component: SenderRulesScreen,
    },
  ],
  targets: { message: 'Message' },
};
