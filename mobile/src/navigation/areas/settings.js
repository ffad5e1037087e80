import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { settingsText } from '../../strings/settings';

export const settingsArea = {
  screens: [
    { name: 'Settings', path: 'ayarlar', title: settingsText.title, component: SettingsScreen },
  ],
};
