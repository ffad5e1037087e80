import { useNavigation } from '@react-navigation/native';
import { isAway } from '@turna/common/schemas/sending';
import Plane from 'lucide-react-native/icons/plane';
import { useOutOfOffice } from '../../../api/compose/outOfOffice';
import { useClock } from '../../../hooks/useClock';
import { outOfOfficeText } from '../../../strings/compose';
import { Strip } from './Strip';

/** Keeps the user from forgetting, once back, that senders are still told otherwise. */
export function AwayStrip() {
  const navigation = useNavigation();
  const { today } = useClock();
  const { data: setting } = useOutOfOffice();
  if (!setting || !isAway(setting, today)) return null;
  return (
    <Strip
      icon={Plane}
      hue="warning"
      text={outOfOfficeText.running}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
