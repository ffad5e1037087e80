import { useNavigation } from '@react-navigation/native';
import { dayOf, inZone } from '@turna/common/days';
import { formatDay } from '@turna/common/format';
import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';
import { useMe } from '../../../api/profile/hooks';
import { IconButton } from '../../../components/Button';
import { SearchButton } from '../../../components/SearchField';
import { SettingsButton } from '../../../components/SettingsButton';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useClock';
import { useLayout } from '../../../hooks/useLayout';
import { useShortcuts } from '../../../hooks/useShortcuts';
import { everywhereText } from '../../../strings/joins';
import { todayText } from '../../../strings/today';

const SHORT_GREETING = 17;

export function Greeting() {
  const navigation = useNavigation();
  const { displayName, timeZone } = useMe();
  const { wide, gutter } = useLayout();
  const now = useNow();
  const search = { label: everywhereText.field, onPress: () => navigation.navigate('Search') };
  const greeting = todayText.greeting(inZone(now, timeZone).getHours(), displayName.split(' ')[0]);
  useShortcuts({ '/': search.onPress, c: () => navigation.push('Compose') });

  return (
    <View
      className={`flex-row items-center ${wide ? 'w-full max-w-[1344px] self-center pb-4 pt-6' : 'py-3'}`}
      style={{ paddingHorizontal: gutter }}
    >
      <View className="flex-1">
        <Text size="caption" weight="medium" tone="textMuted">
          {formatDay(dayOf(now, timeZone))}
        </Text>
        <Text
          role="heading"
          size={wide || greeting.length <= SHORT_GREETING ? 'display' : 'title'}
          lines={2}
        >
          {greeting}
        </Text>
      </View>
      {wide ? (
        <View className="w-72">
          <SearchButton {...search} />
        </View>
      ) : (
        <IconButton kind="quiet" icon={Search} {...search} />
      )}
      {!wide && <SettingsButton onPress={() => navigation.navigate('Settings')} />}
    </View>
  );
}
