import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ExternalLink from 'lucide-react-native/icons/external-link';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useSelector } from 'react-redux';
import { useSession } from '../../../api/session/context';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { selectOutbox } from '../../../store/outbox';
import { outboxText } from '../../../strings/outbox';
import { privacyText } from '../../../strings/privacy';
import { settingsText } from '../../../strings/settings';
import { SettingGroup, SettingRow } from './SettingRow';

function describe(entries) {
  const failed = entries.filter(({ error }) => error).length;
  if (failed > 0) return { hint: outboxText.failed(failed), hue: 'danger' };
  if (entries.length > 0) return { hint: outboxText.waiting(entries.length), hue: 'warning' };
  return { hint: outboxText.none };
}

export function AccountSettings() {
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const { serverUrl } = useSession();
  const entries = useSelector(selectOutbox);
  return (
    <SettingGroup title={settingsText.account}>
      <SettingRow
        icon={CloudUpload}
        title={outboxText.title}
        onPress={() => navigation.navigate('Outbox')}
        {...describe(entries)}
      />
      <SettingRow
        icon={ShieldCheck}
        title={privacyText.title}
        hint={privacyText.promise}
        onPress={() => navigation.navigate('Privacy')}
      />
      <SettingRow
        role="link"
        icon={KeyRound}
        endIcon={ExternalLink}
        title={settingsText.accountPage}
        hint={settingsText.accountPageHint}
        onPress={() => openLink(`${serverUrl}/panel/hesap`)}
      />
    </SettingGroup>
  );
}
