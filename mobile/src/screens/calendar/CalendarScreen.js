import { mondayOf } from '@turna/common/calendar/times';
import { addDays } from '@turna/common/days';
import { day as dayText } from '@turna/common/schemas/fields';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { TabHeader } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Segment } from '../../components/Segment';
import { ShortcutHelp } from '../../components/ShortcutSheet';
import { Bone } from '../../components/Skeleton';
import { useClock } from '../../hooks/useClock';
import { useLayout } from '../../hooks/useLayout';
import { useShortcuts } from '../../hooks/useShortcuts';
import { calendarText, eventEditorText } from '../../strings/calendar';
import { shortcutText } from '../../strings/shortcuts';
import { AllDayRow } from './components/AllDayRow';
import { DateBar } from './components/DateBar';
import { DayStrip, WeekHeading } from './components/DayHeadings';
import { HolidayBanners } from './components/HolidayBanners';
import { HourGrid } from './components/HourGrid';
import { useSwipe } from './hooks/useSwipe';
import { useWeek } from './hooks/useWeek';

const VIEWS = Object.entries(calendarText.views).map(([value, title]) => ({ value, title }));

const skeleton = (
  <View className="gap-6 py-6 pl-14 pr-4">
    {[32, 88, 58, 58].map((height, index) => (
      <Bone key={index} height={height} radius={10} />
    ))}
  </View>
);

export function CalendarScreen({ navigation, route: { params = {} } }) {
  const { today } = useClock();
  const { wide } = useLayout();
  const day = dayText.safeParse(params.day).data ?? today;
  const view = (params.view ? params.view === 'week' : wide) ? 'week' : 'day';
  const { query, columns } = useWeek(mondayOf(day));
  const shown =
    view === 'week' ? columns : [{ ...columns.find((column) => column.day === day), share: 1 }];

  const goTo = (wanted) => navigation.setParams({ day: wanted === today ? undefined : wanted });
  const turn = (steps) => goTo(addDays(day, steps * shown.length));
  const create = () => navigation.navigate('EventEditor', { day });
  useShortcuts({ j: () => turn(1), k: () => turn(-1), t: () => goTo(today), c: create });
  const swipe = useSwipe(turn);

  const header = (
    <TabHeader title={calendarText.title}>
      <Segment
        label={calendarText.view}
        options={VIEWS}
        value={view}
        onChange={(wanted) => navigation.setParams({ view: wanted })}
      />
      <IconButton kind="primary" icon={Plus} label={eventEditorText.newTitle} onPress={create} />
    </TabHeader>
  );

  return (
    <Screen glow={!wide} header={header}>
      <DateBar
        view={view}
        day={day}
        days={shown.map((column) => column.day)}
        onGoTo={goTo}
        onTurn={turn}
      />
      <View className="flex-1 select-none" {...swipe}>
        {view === 'day' && <DayStrip columns={columns} chosen={day} onChoose={goTo} />}
        <HolidayBanners
          holidays={shown.flatMap(({ holiday }) => holiday ?? [])}
          dated={view === 'week'}
        />
        {view === 'week' && (
          <WeekHeading
            columns={columns}
            onChoose={(wanted) => navigation.setParams({ day: wanted, view: 'day' })}
          />
        )}
        <AllDayRow columns={shown} />
        <Loaded query={query} skeleton={skeleton}>
          {() => <HourGrid key={`${view} ${wide}`} columns={shown} />}
        </Loaded>
      </View>
      <ShortcutHelp keys={shortcutText.calendar} />
    </Screen>
  );
}
