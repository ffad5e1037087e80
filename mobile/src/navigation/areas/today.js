import Sun from 'lucide-react-native/icons/sun';
import { SearchEverywhereScreen } from '../../screens/today/SearchEverywhereScreen';
import { TodayScreen } from '../../screens/today/TodayScreen';
import { everywhereText } from '../../strings/joins';
import { todayText } from '../../strings/today';

export const todayArea = {
  tab: { name: 'Today', path: 'bugun', title: todayText.title, icon: Sun, component: TodayScreen },
  screens: [
    { name: 'Search', path: 'ara', title: everywhereText.field, component: SearchEverywhereScreen },
  ],
  targets: { today: 'Today' },
};
