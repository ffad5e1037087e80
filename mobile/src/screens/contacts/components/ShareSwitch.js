import UsersRound from 'lucide-react-native/icons/users-round';
import { Card } from '../../../components/Card';
import { SwitchRow } from '../../../components/Toggles';
import { editorText } from '../../../strings/contacts';

export const ShareSwitch = (row) => (
  <Card>
    <SwitchRow icon={UsersRound} title={editorText.share} {...row} />
  </Card>
);
