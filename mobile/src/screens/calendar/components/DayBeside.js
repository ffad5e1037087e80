import { dayIn, mondayOf } from '@turna/common/calendar/times';
import { formatDay } from '@turna/common/format';
import { use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Loaded } from '../../../components/Loaded';
import { BesideListContext } from '../../../components/Screen';
import { RowsSkeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useClock } from '../../../hooks/useClock';
import { useLayout } from '../../../hooks/useLayout';
import { useWeek } from '../hooks/useWeek';
import { AllDayRow } from './AllDayRow';
import { HolidayBanners } from './HolidayBanners';
import { HourGrid } from './HourGrid';

function DayPane({ times, onPickSlot }) {
  const { roomy } = useLayout();
  const { top } = useSafeAreaInsets();
  const day = dayIn(times.start, useClock().timeZone);
  const { query, columns } = useWeek(mondayOf(day));
  const shown = columns.filter((column) => column.day === day);
  return (
    <View
      role="region"
      aria-label={formatDay(day)}
      className={`border-r border-border bg-bg ${roomy ? 'w-96' : 'w-80'}`}
      style={{ paddingTop: top }}
    >
      <View className="my-2 min-h-[52px] justify-center px-4">
        <Text size="title">{formatDay(day, 'd MMMM EEEE')}</Text>
      </View>
      <HolidayBanners holidays={shown.flatMap(({ holiday }) => holiday ?? [])} />
      <AllDayRow columns={shown} />
      <Loaded query={query} skeleton={<RowsSkeleton lines={2} />}>
        {() => <HourGrid columns={shown} outlined={times} onPickSlot={onPickSlot} />}
      </Loaded>
    </View>
  );
}

/** On a wide screen, shows the day of an event's `times` at the left of its screen, where no list stands. */
export function DayBeside({ children, ...pane }) {
  const { wide } = useLayout();
  const besideList = use(BesideListContext);
  return (
    <View className="flex-1 flex-row-reverse">
      <View className="flex-1">{children}</View>
      {wide && !besideList && pane.times && <DayPane {...pane} />}
    </View>
  );
}
