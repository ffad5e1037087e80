import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Card, CardRow } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { privacyText } from '../../../strings/privacy';

export function PrivacyLink() {
  const navigation = useNavigation();
  return (
    <Card>
      <CardRow
        icon={ShieldCheck}
        hue="success"
        title={privacyText.title}
        hint={privacyText.promise}
        end={<Icon as={ChevronRight} tone="textMuted" />}
        onPress={() => navigation.navigate('Privacy')}
      />
    </Card>
  );
}
