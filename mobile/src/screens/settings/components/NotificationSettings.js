import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import Sun from 'lucide-react-native/icons/sun';
import { useChangeProfile, useMe } from '../../../api/profile/hooks';
import { SwitchRow } from '../../../components/Toggles';
import { settingsText } from '../../../strings/settings';
import { SettingGroup } from './SettingRow';

const ICONS = { today: Sun, mail: Mail, chat: MessageSquareMore, calendar: CalendarDays };

export function NotificationSettings() {
  const { notifications } = useMe();
  const changeProfile = useChangeProfile();
  return (
    <SettingGroup title={settingsText.notifications}>
      {Object.entries(settingsText.modules).map(([name, title]) => (
        <SwitchRow
          key={name}
          icon={ICONS[name]}
          title={title}
          on={notifications[name]}
          onChange={(on) => changeProfile({ notifications: { [name]: on } })}
        />
      ))}
    </SettingGroup>
  );
}
