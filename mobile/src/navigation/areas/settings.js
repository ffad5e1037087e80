import { PrivacyScreen } from '../../screens/privacy/PrivacyScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { privacyText } from '../../strings/privacy';
import { settingsText } from '../../strings/settings';

export const settingsArea = {
  screens: [
    { name: 'Settings', path: 'ayarlar', title: settingsText.title, component: SettingsScreen },
    { name: 'Privacy', path: 'gizlilik', title: privacyText.title, component: PrivacyScreen },
  ],
};
