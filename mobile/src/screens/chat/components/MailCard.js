import { useNavigation } from '@react-navigation/native';
import { labelOf } from '@turna/common/people';
import Mail from 'lucide-react-native/icons/mail';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { View } from 'react-native';
import { IconTile } from '../../../components/Icon';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { shareText } from '../../../strings/joins';
import { mailText } from '../../../strings/mail';
import { usePane } from '../hooks/pane';

export function MailCard({ message }) {
  const navigation = useNavigation();
  const { openSheet } = usePane();
  const {
    id,
    position,
    mailId,
    mail: { subject, from, fileCount, suspicious },
  } = message;
  const title = subject || mailText.noSubject;
  const hint = [labelOf(from), fileCount > 0 && shareText.files(fileCount)]
    .filter(Boolean)
    .join(' · ');
  const spoken = [title, hint, suspicious && shareText.suspicious].filter(Boolean).join(', ');
  // Until the server has made its copy, the sharer's own mail stands in.
  const open = () =>
    position === null
      ? navigation.push('Message', { id: mailId })
      : navigation.push('SharedMail', { id });

  return (
    <Tap
      role="link"
      label={`${shareText.shared}: ${spoken}`}
      className="my-1 w-[280px] max-w-full flex-row items-center gap-2.5 rounded-field border border-border bg-bg p-2.5"
      onPress={open}
      onLongPress={() => openSheet('actions', message)}
    >
      <IconTile icon={suspicious ? ShieldAlert : Mail} hue={suspicious ? 'danger' : 'accent'} />
      <View className="flex-1">
        <Text size="secondary" weight="semibold" lines={2}>
          {title}
        </Text>
        <Text size="caption" tone="textMuted" lines={1}>
          {hint}
        </Text>
        {suspicious && (
          <Text size="caption" tone="danger">
            {shareText.suspicious}
          </Text>
        )}
      </View>
    </Tap>
  );
}
