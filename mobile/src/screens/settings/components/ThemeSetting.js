import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { GroupLabel } from '../../../components/Section';
import { Segment } from '../../../components/Segment';
import { preferencesChanged } from '../../../store/preferences';
import { settingsText } from '../../../strings/settings';

const ICONS = { dark: Moon, light: Sun, system: Smartphone };
const OPTIONS = Object.entries(settingsText.themes).map(([value, title]) => ({
  value,
  title,
  icon: ICONS[value],
}));

export function ThemeSetting() {
  const dispatch = useDispatch();
  const chosen = useSelector((state) => state.preferences.theme);
  return (
    <View>
      <GroupLabel>{settingsText.appearance}</GroupLabel>
      <Segment
        label={settingsText.appearance}
        options={OPTIONS}
        value={chosen}
        onChange={(theme) => dispatch(preferencesChanged({ theme }))}
      />
    </View>
  );
}
