import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { CardList, CardRow } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { GroupLabel } from '../../../components/Section';

export const SettingGroup = ({ title, note, children }) => (
  <View>
    <GroupLabel note={note}>{title}</GroupLabel>
    <CardList>{children}</CardList>
  </View>
);

export const SettingRow = ({ endIcon = ChevronRight, ...row }) => (
  <CardRow dense end={<Icon as={endIcon} size={18} tone="textMuted" />} {...row} />
);
