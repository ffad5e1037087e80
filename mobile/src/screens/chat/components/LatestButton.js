import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Badge } from '../../../components/Labels';
import { useLayout } from '../../../hooks/useLayout';
import { conversationText } from '../../../strings/chat';

/** Floats over the feed, and leads back to the newest message. */
export function LatestButton({ unreadCount, onPress }) {
  const { gutter } = useLayout();
  return (
    <View className="absolute bottom-1 items-center" style={{ right: gutter }}>
      <Badge count={unreadCount} className="z-10 -mb-2" />
      <IconButton icon={ArrowDown} label={conversationText.toLatest} onPress={onPress} />
    </View>
  );
}
