import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectOnline } from '../store/connection';
import { commonText } from '../strings/common';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineStrip() {
  if (useSelector(selectOnline)) return null;
  return (
    <View
      role="alert"
      className="mb-1 min-h-[34px] flex-row items-center justify-center gap-2 bg-warningSoft px-4"
    >
      <Icon as={WifiOff} size={14} tone="warning" />
      <Text size="caption" weight="semibold" tone="warning">
        {commonText.offline}
      </Text>
    </View>
  );
}
