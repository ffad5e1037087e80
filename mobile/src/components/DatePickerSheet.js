import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { commonText } from '../strings/common';
import { Loaded } from './Loaded';
import { Sheet } from './Sheet';
import { Bone } from './Skeleton';

// Six weeks, so that the arrows stay under the thumb from month to month.
const MONTH_HEIGHT = 332;

/** The month's library is large, so browsers get it as a script of its own, after start-up. */
export const monthGridQuery = {
  queryKey: ['monthGrid'],
  queryFn: () => import('./MonthGrid'),
  staleTime: Infinity,
  structuralSharing: false,
  meta: { transient: true },
};

/**
 * A month to choose a day from; choosing closes it. `value`, `earliest` and `latest` are optional
 * days (YYYY-MM-DD). The children, such as shortcuts, stand under the month.
 */
export function DatePickerSheet({
  title = commonText.chooseDay,
  onChoose,
  onClose,
  children,
  ...days
}) {
  const query = useQuery(monthGridQuery);

  function choose(day) {
    onClose();
    onChoose(day);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={{ minHeight: MONTH_HEIGHT }}>
        <Loaded query={query} skeleton={<Bone height={MONTH_HEIGHT} radius={18} />}>
          {({ MonthGrid }) => <MonthGrid {...days} onChoose={choose} />}
        </Loaded>
      </View>
      {children}
    </Sheet>
  );
}
