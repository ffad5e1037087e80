import { View } from 'react-native';
import { version } from '../../../package.json';
import { CalendarFiles } from '../../components/events/CalendarFiles';
import { Header } from '../../components/Header';
import { Logo } from '../../components/Logo';
import { FormScroll, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { settingsText } from '../../strings/settings';
import { NotificationSettings } from './components/NotificationSettings';
import { OutOfOfficeSetting } from './components/OutOfOfficeSetting';
import { PrivacyLink } from './components/PrivacyLink';
import { ProfileCard } from './components/ProfileCard';
import { SenderRulesLink } from './components/SenderRulesLink';
import { SignatureSetting } from './components/SignatureSetting';
import { SignOutButton } from './components/SignOutButton';
import { ThemeSetting } from './components/ThemeSetting';

export function SettingsScreen() {
  return (
    <Screen header={<Header title={settingsText.title} />}>
      <FormScroll>
        <ProfileCard />
        <SignatureSetting />
        <OutOfOfficeSetting />
        <NotificationSettings />
        <ThemeSetting />
        <CalendarFiles />
        <SenderRulesLink />
        <PrivacyLink />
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
