import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import Sun from 'lucide-react-native/icons/sun';
import { View } from 'react-native';
import { useChangeProfile, useMe } from '../../../api/profile/hooks';
import { CardList } from '../../../components/Card';
import { GroupLabel } from '../../../components/Section';
import { SwitchRow } from '../../../components/Toggles';
import { settingsText } from '../../../strings/settings';

const ICONS = { today: Sun, mail: Mail, chat: MessageSquareMore, calendar: CalendarDays };

export function NotificationSettings() {
  const { notifications } = useMe();
  const changeProfile = useChangeProfile();
  return (
    <View>
      <GroupLabel>{settingsText.notifications}</GroupLabel>
      <CardList>
        {Object.entries(settingsText.modules).map(([name, title]) => (
          <SwitchRow
            key={name}
            icon={ICONS[name]}
            title={title}
            on={notifications[name]}
            onChange={(on) => changeProfile({ notifications: { [name]: on } })}
          />
        ))}
      </CardList>
    </View>
  );
}
