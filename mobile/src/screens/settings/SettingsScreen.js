import ListFilter from 'lucide-react-native/icons/list-filter';
import { View } from 'react-native';
import { version } from '../../../package.json';
import { Header } from '../../components/Header';
import { Logo } from '../../components/Logo';
import { FormScroll, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { senderRuleText } from '../../strings/mail';
import { settingsText } from '../../strings/settings';
import { AccountSettings } from './components/AccountSettings';
import { CalendarExport, CalendarImport } from './components/CalendarFiles';
import { NotificationSettings } from './components/NotificationSettings';
import { OutOfOfficeSetting } from './components/OutOfOfficeSetting';
import { ProfileCard } from './components/ProfileCard';
import { SettingGroup, SettingRow } from './components/SettingRow';
import { SignatureSetting } from './components/SignatureSetting';
import { SignOutButton } from './components/SignOutButton';
import { ThemeSetting } from './components/ThemeSetting';
import { TimeZoneSetting } from './components/TimeZoneSetting';

export function SettingsScreen({ navigation }) {
  return (
    <Screen header={<Header title={settingsText.title} />}>
      <FormScroll>
        <ProfileCard />
        <SignatureSetting />
        <NotificationSettings />
        <ThemeSetting />
        <SettingGroup title={settingsText.modules.mail}>
          <OutOfOfficeSetting />
          <SettingRow
            icon={ListFilter}
            title={senderRuleText.title}
            hint={senderRuleText.summary}
            onPress={() => navigation.navigate('SenderRules')}
          />
        </SettingGroup>
        <SettingGroup title={settingsText.timeAndCalendar}>
          <TimeZoneSetting />
          <CalendarImport />
          <CalendarExport />
        </SettingGroup>
        <AccountSettings />
        <SignOutButton />
        <View className="items-center gap-1">
          <View className="flex-row items-center gap-1.5">
            <Logo size={22} />
            <Text size="caption" weight="semibold" tone="textSoft">
              {settingsText.version(version)}
            </Text>
          </View>
          <Text size="meta" tone="textMuted" className="text-center">
            {settingsText.storageNote}
          </Text>
        </View>
      </FormScroll>
    </Screen>
  );
}
