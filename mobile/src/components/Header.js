import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { commonText } from '../strings/common';
import { IconButton } from './Button';
import { Text } from './Text';

/** A tab's header. `title` is text or a control of the screen's own; the children are its actions. */
export function TabHeader({ title, children }) {
  return (
    <View className="mt-2 min-h-[52px] flex-row items-center gap-1 pl-4 pr-3.5">
      <View className="flex-1 items-start">
        {typeof title === 'string' ? (
          <Text role="heading" size="display" lines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}

/** An inner screen's header: back, or with `closes` a cross; a heading; and the children as actions. */
export function Header({ title, subtitle, closes, children }) {
  const navigation = useNavigation();
  const { wide } = useLayout();
  return (
    <View
      className={`mt-2 min-h-[52px] flex-row items-center gap-1 ${wide ? 'px-[30px]' : 'px-3.5'}`}
    >
      <IconButton
        icon={closes ? X : ChevronLeft}
        label={closes ? commonText.close : commonText.back}
        onPress={() => navigation.goBack()}
      />
      <View className="flex-1 pl-1.5">
        {Boolean(title) && (
          <Text role="heading" size="heading" lines={1}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text size="meta" tone="textMuted" lines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
