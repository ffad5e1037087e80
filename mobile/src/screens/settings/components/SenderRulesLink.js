import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { Card, CardRow } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { senderRuleText } from '../../../strings/mail';

export function SenderRulesLink() {
  const navigation = useNavigation();
  return (
    <Card>
      <CardRow
        icon={ListFilter}
        title={senderRuleText.title}
        hint={senderRuleText.summary}
        end={<Icon as={ChevronRight} tone="textMuted" />}
        onPress={() => navigation.navigate('SenderRules')}
      />
    </Card>
  );
}
