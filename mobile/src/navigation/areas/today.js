import Sun from 'lucide-react-native/icons/sun';
import { TodayScreen } from '../../screens/today/TodayScreen';
import { todayText } from '../../strings/today';

export const todayArea = {
  tab: { name: 'Today', path: 'bugun', title: todayText.title, icon: Sun, component: TodayScreen },
  targets: { today: 'TodayTab' },
};
