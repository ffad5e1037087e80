import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { View } from 'react-native';
import { IconTile } from '../../../components/Icon';
import { ShortList } from '../../../components/ShortList';
import { Span, Text } from '../../../components/Text';
import { warningText } from '../../../strings/assistant';
import { alertText } from '../../../strings/today';
import { DismissibleMail } from './DismissibleMail';

export function Alerts({ alerts }) {
  if (alerts.length === 0) return null;
  return (
    <View role="region" aria-label={alertText.title} className="mt-1.5">
      <ShortList items={alerts} first={2}>
        {(mail) => (
          <DismissibleMail key={mail.id} list="alerts" mail={mail}>
            <IconTile icon={ShieldAlert} hue="danger" />
            <View className="flex-1">
              <Text size="secondary" weight="semibold">
                <Span tone="danger">{alertText.one}</Span>
                {warningText.names[mail.warnings.at(-1).kind]}
              </Text>
              <Text size="caption" tone="textSoft">
                {mail.from.email}
              </Text>
            </View>
          </DismissibleMail>
        )}
      </ShortList>
    </View>
  );
}
