import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';
import { CardList } from './Card';
import { Icon } from './Icon';
import { GroupLabel } from './Section';
import { Tap } from './Tap';
import { Text } from './Text';
import { todayText } from '../strings/today';

const STEP = 20;

export const MoreRow = ({ title, onPress }) => (
  <Tap
    feedback="row"
    className="min-h-11 flex-row items-center justify-center gap-1"
    onPress={onPress}
  >
    <Text size="caption" weight="semibold" tone="accentText">
      {title}
    </Text>
    <Icon as={ChevronDown} size={14} tone="accentText" />
  </Tap>
);

/** A card with the `first` few items, each drawn by `children(item)`, and a row that shows more. */
export function ShortList({ label, items, first, children }) {
  const [wanted, setWanted] = useState(first);
  // One last item takes no more room than the row that would hide it.
  const shown = items.length > wanted + 1 ? items.slice(0, wanted) : items;
  const hidden = items.length - shown.length;

  return (
    <View>
      {Boolean(label) && <GroupLabel note={hidden > 0 && items.length}>{label}</GroupLabel>}
      <CardList>
        {shown.map(children)}
        {hidden > 0 && (
          <MoreRow title={todayText.showMore(hidden)} onPress={() => setWanted(wanted + STEP)} />
        )}
      </CardList>
    </View>
  );
}
