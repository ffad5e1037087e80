import { PrivacyScreen } from '../../screens/privacy/PrivacyScreen';
import { OutboxScreen } from '../../screens/settings/OutboxScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { outboxText } from '../../strings/outbox';
import { privacyText } from '../../strings/privacy';
import { settingsText } from '../../strings/settings';

export const settingsArea = {
  screens: [
    { name: 'Settings', path: 'ayarlar', title: settingsText.title, component: SettingsScreen },
    { name: 'Outbox', path: 'bekleyenler', title: outboxText.title, component: OutboxScreen },
    { name: 'Privacy', path: 'gizlilik', title: privacyText.title, component: PrivacyScreen },
  ],
};
