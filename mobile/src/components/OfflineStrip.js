import { useNavigation, useRoute } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectOnline } from '../store/connection';
import { selectOutbox } from '../store/outbox';
import { commonText } from '../strings/common';
import { outboxText } from '../strings/outbox';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const Band = ({ children }) => (
  <View className="min-h-[34px] flex-row flex-wrap content-center items-center justify-center gap-x-2 bg-warningSoft px-4">
    <Icon as={WifiOff} size={14} tone="warning" />
    <Text role="alert" size="caption" weight="semibold" tone="warning">
      {commonText.offline}
    </Text>
    {children}
  </View>
);

function Strip() {
  const navigation = useNavigation();
  const { name } = useRoute();
  const count = useSelector((state) => selectOutbox(state).length);
  if (count === 0 || name === 'Outbox') return <Band />;
  // The padding makes it 44 high to the thumb, without moving the screen.
  return (
    <Tap
      label={`${commonText.offline}, ${outboxText.waiting(count)}`}
      className="-my-[5px] py-[5px]"
      onPress={() => navigation.navigate('Outbox')}
    >
      <Band>
        <Text size="caption" tone="warning">
          {outboxText.waiting(count)}
        </Text>
        <Icon as={ChevronRight} size={14} tone="warning" />
      </Band>
    </Tap>
  );
}

export function OfflineStrip() {
  if (useSelector(selectOnline)) return null;
  return (
    <View className="my-1">
      <Strip />
    </View>
  );
}
