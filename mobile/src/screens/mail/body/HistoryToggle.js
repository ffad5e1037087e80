import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { View } from 'react-native';
import { Chip } from '../../../components/Labels';
import { bodyText } from '../../../strings/mailBody';

export function HistoryToggle({ history: { shown, toggle } }) {
  return (
    <View className="items-start">
      <Chip
        icon={shown ? ChevronUp : Ellipsis}
        title={shown ? bodyText.hideHistory : bodyText.showHistory}
        aria-expanded={shown}
        onPress={toggle}
      />
    </View>
  );
}
