import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import { useChangeMessages } from '../../../api/mail/hooks';
import { messageText } from '../../../strings/mail';

/** `{ icon, title, run }` for turning these messages read or unread, and starred or not. */
export function useMarkActions(messages) {
  const changeMessages = useChangeMessages();
  const read = messages.some((message) => !message.read);
  const flagged = messages.some((message) => !message.flagged);

  return {
    toggleRead: {
      icon: read ? MailOpen : Mail,
      title: read ? messageText.markRead : messageText.markUnread,
      run: () => changeMessages(messages, { read }),
    },
    toggleStar: {
      icon: flagged ? Star : StarOff,
      title: flagged ? messageText.star : messageText.unstar,
      run: () => changeMessages(messages, { flagged }),
    },
  };
}
